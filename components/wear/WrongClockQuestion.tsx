import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { ButtonProps } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { useConventions } from '@/hooks/useClock';
import { saveRepair } from '@/hooks/useRepair';
import { formatBriefDuration } from '@/lib/domain/time/format';
import { momentAt, readMoment, retimed } from '@/lib/domain/time/typed-moment';
import { type Instant, MINUTE } from '@/lib/domain/time/units';
import { TAP_NAMES, timeSeenFrom } from '@/lib/domain/wear/days/labels';
import { correctMistimedTaps } from '@/lib/domain/wear/taps/taps';
import type { WearView } from '@/lib/domain/wear/view';
import type { MistimedTap } from '@/lib/domain/wear/taps/wrong-clock';
import { countOf } from '@/lib/domain/wording';

import { TapTimeSheet } from './TapTimeSheet';

interface WrongClockQuestionProps {
  view: WearView;
  taps: MistimedTap[];
  /** Later than the view's, on a device that is known to be slow. */
  trueNow: Instant;
}

/** Asks when taps made on a wrong clock really were. The clock was wrong by one amount, so the last one's time settles all. */
export function WrongClockQuestion({ view, taps, trueNow: now }: WrongClockQuestionProps): ReactNode {
  const conventions = useConventions();
  const [isTyping, setTyping] = useState(false);
  const { today, deviceZone: zone } = view;
  const last = taps[taps.length - 1];
  const isAhead = last.at > now;
  const count = countOf(taps.length, 'tap');
  const named = `${TAP_NAMES[last.side]} dated ${timeSeenFrom(today, last.at, zone, conventions)}`;
  // A wrong date is commoner than a wrong time of day.
  const dated = momentAt(last.at, zone);
  const sameTimeOfDay = readMoment(retimed(dated, dated.minuteOfDay, zone, now), zone, conventions).instant ?? now;
  const suggested = now > view.now ? Math.min(now, last.at + now - view.now) : sameTimeOfDay;

  const remove = async (): Promise<void> => {
    const message = 'Check this device’s date and time first. If those are wrong, the taps may be right.';
    if (await confirm({ title: `Remove ${count}?`, message, confirmLabel: 'Remove', destructive: true })) {
      await saveRepair(correctMistimedTaps(null), `Removed ${count}`);
    }
  };
  const keep = { label: 'It is right', onPress: () => saveRepair(correctMistimedTaps(0), `Counted ${count}`) };
  const actions: ButtonProps[] = [
    { label: 'Set the time', variant: 'primary', onPress: () => setTyping(true), testID: 'retime-taps' },
    ...(isAhead ? [] : [keep]),
    { label: 'Remove', onPress: remove, testID: 'remove-taps' },
  ];
  const isSlow = now > view.now && !isAhead;
  const title = isSlow
    ? `This device’s clock is ${formatBriefDuration(Math.round((now - view.now) / MINUTE) * MINUTE)} slow`
    : isAhead
      ? 'A tap is dated in the future'
      : 'A tap was set aside';
  const advice = isSlow ? 'Set the clock in the device’s settings.' : 'Check this device’s clock.';
  const which = taps.length === 1 ? `The ${named} does` : `${count}, up to the ${named}, do`;
  return (
    <>
      <Banner
        tone="warning"
        icon="schedule"
        title={title}
        message={`${which} not count yet. ${advice}`}
        actions={actions}
        testID="future-tap"
      />
      {isTyping && (
        <TapTimeSheet
          title="When was it really?"
          hint={`This is the ${named}.${taps.length > 1 ? ' The taps before it move by as much.' : ''}`}
          suggested={suggested}
          latest={now}
          repairAt={(at) => correctMistimedTaps(at - last.at)}
          done={`Moved ${count}`}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}
