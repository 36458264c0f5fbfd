/** What a running break counts down to: its limit, or the end of the day's out time if that comes first. */
import { type Phrase, t } from '../language';
import type { Instant } from '../time/units';
import { outTimeLeftMs } from '../wear/days/outlook';
import type { RunningBreak } from './overrun';
import { buildWearView, type WearView } from '../wear/view';

// The system draws the running clock, so these are captions beside it and cannot hold the time themselves.
export const untilLimit: Phrase = () => t('until your limit', { context: 'caption after a running clock' });
export const overLimit: Phrase = () => t('over your limit', { context: 'caption after a running clock' });

export interface Countdown {
  endsAt: Instant;
  /** Follows the time that is left: `26 m until your limit`. */
  label: string;
}

/** The first moment between `after` and the break's limit at which a day's goal goes out of reach, if there is one. */
export function outTimeEnd(view: WearView, { limitAt }: RunningBreak, after: Instant): Instant | null {
  // A break across midnight draws on two days' out time, so both of its ends are asked.
  for (const at of [after, limitAt]) {
    const left = outTimeLeftMs(buildWearView(view.history, view.treatment, at, view.deviceZone));
    if (left !== null && at + left > after && at + left < limitAt) return at + left;
  }
  return null;
}

export function countdownOf(view: WearView, running: RunningBreak, now: Instant): Countdown {
  const endsAt = outTimeEnd(view, running, Math.max(now, running.outAt));
  return endsAt === null
    ? { endsAt: running.limitAt, label: untilLimit() }
    : { endsAt, label: t('of out time left today', { context: 'caption after a running clock' }) };
}
