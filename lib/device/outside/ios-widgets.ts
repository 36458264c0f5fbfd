import { createLiveActivity, createWidget, type LiveActivityComponent, type WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import { WIDGET_NAME } from '@/lib/domain/outside/glance';
import type { Instant } from '@/lib/domain/time/units';

/** Answers a function that replaces what the widget will show, and when. */
export function iosWidget<Props extends object>(
  layout: (props: Props, environment: WidgetEnvironment) => JSX.Element,
): (timeline: { at: Instant; props: Props }[]) => void {
  const widget = createWidget(WIDGET_NAME, layout);
  return (timeline) => widget.updateTimeline(timeline.map(({ at, props }) => ({ date: new Date(at), props })));
}

interface WantedActivity<Props> {
  /** An activity is started once for each key, so one that the wearer swiped away stays away. */
  key: number;
  props: Props;
  /** When iOS draws it again, as stale. */
  staleAt: Instant;
}

/** Answers a function that starts, updates or ends the one Live Activity. An earlier process may have left it running. */
export function iosLiveActivity<Props extends object>(
  layout: LiveActivityComponent<Props>,
): (wanted: WantedActivity<Props> | null) => Promise<void> {
  const activities = createLiveActivity('BreakActivity', layout);
  let shownKey: number | null = null;

  return async (wanted) => {
    const [running] = activities.getInstances();
    if (!wanted) await running?.end('immediate');
    else if (running) await running.update(wanted.props, new Date(wanted.staleAt));
    else if (shownKey !== wanted.key) {
      try {
        activities.start(wanted.props, undefined, new Date(wanted.staleAt));
      } catch {
        // Live Activities are switched off, or the app is not yet in front. The next drawing tries again.
        return;
      }
    }
    shownKey = wanted?.key ?? null;
  };
}
