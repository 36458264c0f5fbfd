import { Platform } from 'react-native';

import { iosLiveActivity, iosWidget } from '@/lib/device/outside/ios-widgets';
import { breakGlanceOf, glanceTimeline } from '@/lib/domain/outside/glance';
import type { PhoneWidgets } from '@/lib/outside/widgets';

import { BreakActivity } from './BreakActivity';
import { IosWidget } from './IosWidget';
import { nothingToShow, widgetColors } from './look';

const setTimeline = iosWidget(IosWidget);
const setActivity = iosLiveActivity(BreakActivity);

/** Their buttons are links into the app, because code in the widget extension could not set the overrun alert. */
export const phoneWidgets: PhoneWidgets = {
  async draw(wear) {
    if (!wear) {
      setTimeline([{ at: Date.now(), props: { message: nothingToShow(), schemes: widgetColors() } }]);
      return setActivity(null);
    }
    const glances = glanceTimeline(wear.view, wear.situation);
    const schemes = widgetColors(glances[0].isOut);
    const isBeforeIos17 = parseInt(String(Platform.Version), 10) < 17;
    setTimeline(glances.map((glance) => ({ at: glance.at, props: { glance, schemes, isBeforeIos17 } })));
    const glance = breakGlanceOf(wear.view, wear.situation);
    await setActivity(glance && { key: glance.outAt, props: { glance, schemes }, staleAt: glance.first.endsAt });
  },
};
