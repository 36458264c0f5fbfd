import { createElement } from 'react';
import { registerWidgetTaskHandler, requestWidgetUpdate, type WidgetInfo } from 'react-native-android-widget';

import { wakeAppAt } from '@/lib/alerts/scheduler';
import { isAlertButton } from '@/lib/domain/alerts/alert';
import { glanceOf, WIDGET_NAME } from '@/lib/domain/outside/glance';
import type { PhoneWidgets } from '@/lib/outside/widgets';

import { AndroidWidget } from './AndroidWidget';
import { widgetColors } from './look';

export const phoneWidgets: PhoneWidgets = {
  async draw(wear) {
    const wearer = wear && { userId: wear.situation.records.userId, glance: glanceOf(wear.view, wear.situation) };
    const { light, dark } = widgetColors(wearer?.glance.isOut);
    let isPlaced = true;
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: ({ width, height }) => ({
        light: createElement(AndroidWidget, { wearer, colors: light, width, height }),
        dark: createElement(AndroidWidget, { wearer, colors: dark, width, height }),
      }),
      widgetNotFound: () => (isPlaced = false),
    });
    await wakeAppAt(isPlaced && wearer ? wearer.glance.turnsAt : null);
  },

  listen(handler) {
    registerWidgetTaskHandler(({ widgetInfo, clickAction: action, clickActionData }) => {
      // A widget was added, resized or removed, or is due its half-hourly drawing.
      if (!isAlertButton(action)) return handler(null);
      // The library's patch adds this.
      const { clickedAt } = widgetInfo as WidgetInfo & { clickedAt: number };
      return handler({ action, at: clickedAt, mark: { userId: String(clickActionData?.userId) } });
    });
  },
};
