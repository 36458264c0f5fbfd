import { createLiveActivity, createWidget } from 'expo-widgets';
import { Platform } from 'react-native';

import { type BreakGlance, breakGlanceOf, glanceTimeline, WIDGET_NAME } from '@/lib/domain/outside/glance';
import type { Instant } from '@/lib/domain/time/units';
import type { PhoneWidgets } from '@/lib/outside/widgets';

import { BreakActivity } from './BreakActivity';
import { IosWidget } from './IosWidget';
import { nothingToShow, widgetColors } from './look';

const widget = createWidget(WIDGET_NAME, IosWidget);
const activities = createLiveActivity('BreakActivity', BreakActivity);
/** An activity is started once for each break, so one that the wearer swiped away stays away. */
let shownOutAt: Instant | null = null;

/** Starts, updates or ends the one Live Activity. An earlier process may have left it running. */
async function showBreak(glance: BreakGlance | null, schemes = widgetColors()): Promise<void> {
  const [running] = activities.getInstances();
  if (!glance) {
    await running?.end('immediate');
    shownOutAt = null;
    return;
  }
  // When iOS draws it again, as stale.
  const staleAt = new Date(glance.first.endsAt);
  if (running) await running.update({ glance, schemes }, staleAt);
  else if (shownOutAt !== glance.outAt) {
    try {
      activities.start({ glance, schemes }, undefined, staleAt);
    } catch {
      // Live Activities are switched off, or the app is not yet in front. The next drawing tries again.
      return;
    }
  }
  shownOutAt = glance.outAt;
}

/** Their buttons are links into the app, because code in the widget extension could not set the overrun alert. */
export const phoneWidgets: PhoneWidgets = {
  async draw(wear) {
    if (!wear) {
      widget.updateTimeline([{ date: new Date(), props: { message: nothingToShow(), schemes: widgetColors() } }]);
      return showBreak(null);
    }
    const glances = glanceTimeline(wear.view, wear.situation);
    const schemes = widgetColors(glances[0].isOut);
    const isBeforeIos17 = parseInt(String(Platform.Version), 10) < 17;
    widget.updateTimeline(
      glances.map((glance) => ({ date: new Date(glance.at), props: { glance, schemes, isBeforeIos17 } })),
    );
    await showBreak(breakGlanceOf(wear.view, wear.situation), schemes);
  },
};
