import { DAY, fromIso, type Instant } from '../time/units';
import type { Session } from '../records/history/history';

export const LONG_SESSION = DAY;

export function isEstimated({ data }: Session): boolean {
  return Boolean(data.estimated);
}

/** The instant up to which the wearer has vouched for a session. */
export function confirmedUntil({ start, data }: Session): Instant {
  return data.wornUntilUtc ? Math.max(start, fromIso(data.wornUntilUtc)) : start;
}

/** Whether over 24 hours of a session have passed with no word from the wearer. That part follows `confirmedUntil`. */
export function isUnconfirmed(session: Session, now: Instant): boolean {
  const { start, end, data } = session;
  if (end - start <= LONG_SESSION) return false;
  // Such a session came from the API or from 1.0.0's form, with both of its ends chosen on purpose.
  const wasEnteredWhole =
    data.endUtc && !data.outEventId && !data.edited && (data.source === 'manual' || data.editedAt);
  return !wasEnteredWhole && Math.min(end, now) - confirmedUntil(session) > LONG_SESSION;
}
