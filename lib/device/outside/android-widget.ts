import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { isAlertButton } from '@/lib/domain/alerts/alert';
import { WIDGET_NAME } from '@/lib/domain/outside/glance';
import type { Press } from '@/lib/domain/outside/press';

export type WidgetSize = Pick<WidgetInfo, 'width' | 'height'>;

/** Draws each copy that is on the home screen, and answers whether there is one. */
export async function drawAndroidWidgets(treesFor: (size: WidgetSize) => WidgetRepresentation): Promise<boolean> {
  let isPlaced = true;
  await requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: treesFor,
    widgetNotFound: () => (isPlaced = false),
  });
  return isPlaced;
}

/** The handler gets null when a widget was added, resized, removed, or is due its half-hourly drawing. */
export function listenToAndroidWidgets(handler: (press: Press | null) => Promise<void>): void {
  registerWidgetTaskHandler(({ widgetInfo, clickAction: action, clickActionData }) => {
    if (!isAlertButton(action)) return handler(null);
    // The library's patch adds this.
    const { clickedAt } = widgetInfo as WidgetInfo & { clickedAt: number };
    return handler({ action, at: clickedAt, mark: { userId: String(clickActionData?.userId) } });
  });
}
