import type { ChewiePlan } from '../records/care';
import { type Edit, Refusal } from '../records/context';
import type { Row } from '../records/entities';
import type { Plan } from '../records/plan';
import type { LocalDate } from '../time/dates';
import { fromIso, type Instant, SECOND, toIso } from '../time/units';
import type { Zone } from '../time/zones';
import { todayFor } from '../wear/view';

export type ChewieRow = Row<'ChewieSession'>;

export function changeChewiePlan(plan: ChewiePlan): Edit {
  return ({ userId }) => [{ entity: 'ChewiePlan', id: userId, data: plan }];
}

/** Null when the whole session lies in the past. */
export function futureProblem(start: Instant, durationSec: number, now: Instant): string | null {
  if (start > now) return 'That time is in the future. Choose one that has passed.';
  if (start + durationSec * SECOND > now)
    return 'That session would end in the future. Choose an earlier time or a shorter length.';
  return null;
}

export function addPastChewieSession(start: Instant, durationSec: number): Edit {
  return (_, { now, deviceZone, newId }) => {
    const problem = futureProblem(start, durationSec, now);
    if (problem) throw new Refusal(problem);
    const data = { startUtc: toIso(start), startTz: deviceZone, durationSec, retroactive: true };
    return [{ entity: 'ChewieSession', id: newId(), data }];
  };
}

export function deleteChewieSession(id: string): Edit {
  return () => [{ entity: 'ChewieSession', id, data: null }];
}

/** Each day's sessions, earliest first. A session has the date that it began on where it was recorded, or in the fixed zone. */
export function chewieDays(
  rows: readonly ChewieRow[],
  plan: Pick<Plan, 'tzMode' | 'fixedTz'> | null,
  deviceZone: Zone,
): Map<LocalDate, ChewieRow[]> {
  const days = new Map<LocalDate, ChewieRow[]>();
  for (const row of [...rows].sort((a, b) => (a.data.startUtc + a.id < b.data.startUtc + b.id ? -1 : 1))) {
    const date = todayFor(plan, fromIso(row.data.startUtc), row.data.startTz ?? deviceZone);
    days.set(date, [...(days.get(date) ?? []), row]);
  }
  return days;
}

/** `45 s`, `5 m`, `2 m 30 s`. */
export function formatChewieLength(seconds: number): string {
  const [minutes, rest] = [Math.floor(seconds / 60), seconds % 60];
  return [minutes > 0 && `${minutes} m`, rest > 0 && `${rest} s`].filter(Boolean).join(' ');
}
