import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { ButtonProps } from '@/components/ui/Button';
import { confirmRemove } from '@/components/ui/confirm';
import { useConventions } from '@/hooks/useClock';
import { saveRepair } from '@/hooks/useRepair';
import { sentences, t } from '@/lib/domain/language';
import { formatBriefDuration } from '@/lib/domain/time/format';
import { momentAt, readMoment, retimed } from '@/lib/domain/time/typed-moment';
import { type Instant, MINUTE } from '@/lib/domain/time/units';
import { timeSeenFrom } from '@/lib/domain/wear/days/labels';
import { correctMistimedTaps } from '@/lib/domain/wear/taps/taps';
import type { WearView } from '@/lib/domain/wear/view';
import type { MistimedTap } from '@/lib/domain/wear/taps/wrong-clock';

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
  const count = taps.length;
  const { side } = last;
  const time = timeSeenFrom(today, last.at, zone, conventions);
  // A wrong date is commoner than a wrong time of day.
  const dated = momentAt(last.at, zone);
  const sameTimeOfDay = readMoment(retimed(dated, dated.minuteOfDay, zone, now), zone, conventions).instant ?? now;
  const suggested = now > view.now ? Math.min(now, last.at + now - view.now) : sameTimeOfDay;

  const remove = async (): Promise<void> => {
    const message = t('Check this device’s date and time first. If those are wrong, the taps may be right.');
    if (await confirmRemove(t('Remove {count, plural, one {# tap} other {# taps}}?', { count }), message))
      await saveRepair(correctMistimedTaps(null), t('Removed {count, plural, one {# tap} other {# taps}}', { count }));
  };
  const keep = {
    label: t('It is right', { context: 'the time of a tap' }),
    onPress: () =>
      saveRepair(correctMistimedTaps(0), t('Counted {count, plural, one {# tap} other {# taps}}', { count })),
  };
  const actions: ButtonProps[] = [
    { label: t('Set the time'), variant: 'primary', onPress: () => setTyping(true), testID: 'retime-taps' },
    ...(isAhead ? [] : [keep]),
    { label: t('Remove'), onPress: remove, testID: 'remove-taps' },
  ];
  const isSlow = now > view.now && !isAhead;
  const title = isSlow
    ? t('This device’s clock is {duration} slow', {
        duration: formatBriefDuration(Math.round((now - view.now) / MINUTE) * MINUTE),
      })
    : isAhead
      ? t('A tap is dated in the future')
      : t('A tap was set aside');
  const advice = isSlow ? t('Set the clock in the device’s settings.') : t('Check this device’s clock.');
  const uncounted =
    side === 'in'
      ? t(
          '{count, plural, one {The In dated {time} does not count yet.} other {# taps, up to the In dated {time}, do not count yet.}}',
          { count, time },
        )
      : t(
          '{count, plural, one {The Out dated {time} does not count yet.} other {# taps, up to the Out dated {time}, do not count yet.}}',
          { count, time },
        );
  return (
    <>
      <Banner
        tone="warning"
        icon="schedule"
        title={title}
        message={sentences(uncounted, advice)}
        actions={actions}
        testID="future-tap"
      />
      {isTyping && (
        <TapTimeSheet
          title={t('When was it really?')}
          hint={sentences(
            side === 'in' ? t('This is the In dated {time}.', { time }) : t('This is the Out dated {time}.', { time }),
            count > 1 && t('The taps before it move by as much.'),
          )}
          suggested={suggested}
          latest={now}
          repairAt={(at) => correctMistimedTaps(at - last.at)}
          done={t('Moved {count, plural, one {# tap} other {# taps}}', { count })}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}
