import { createElement } from 'react';

import { wakeAppAt } from '@/lib/alerts/scheduler';
import { drawAndroidWidgets, listenToAndroidWidgets } from '@/lib/device/outside/android-widget';
import { glanceOf } from '@/lib/domain/outside/glance';
import type { PhoneWidgets } from '@/lib/outside/widgets';

import { AndroidWidget } from './AndroidWidget';
import { widgetColors } from './look';

export const phoneWidgets: PhoneWidgets = {
  async draw(wear) {
    const wearer = wear && { userId: wear.situation.records.userId, glance: glanceOf(wear.view, wear.situation) };
    const { light, dark } = widgetColors(wearer?.glance.isOut);
    const isPlaced = await drawAndroidWidgets(({ width, height }) => ({
      light: createElement(AndroidWidget, { wearer, colors: light, width, height }),
      dark: createElement(AndroidWidget, { wearer, colors: dark, width, height }),
    }));
    await wakeAppAt(isPlaced && wearer ? wearer.glance.turnsAt : null);
  },
  listen: listenToAndroidWidgets,
};
