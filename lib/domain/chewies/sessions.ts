import type { ChewiePlan } from '../records/chewies';
import { type Edit, Refusal } from '../records/context';
import type { Row } from '../records/entities';
import type { Plan } from '../records/plan';
import { addDays, type LocalDate } from '../time/dates';
import { fromIso, type Instant, MINUTE, SECOND, toIso, wholeMinutes } from '../time/units';
import { instantAt, wallTimeAt, type Zone } from '../time/zones';
import { todayFor } from '../time/today';
import { countOf } from '../wording';
import { chewiePlanOf } from './timer';

export type ChewieRow = Row<'ChewieSession'>;

export function changeChewiePlan(changed: Partial<ChewiePlan>): Edit {
  return (records) => [{ entity: 'ChewiePlan', id: records.userId, data: { ...chewiePlanOf(records), ...changed } }];
}

function overlaps({ data }: ChewieRow, start: Instant, end: Instant): boolean {
  const otherStart = fromIso(data.startUtc);
  return otherStart < end && otherStart + data.durationSec * SECOND > start;
}

export function addPastChewieSession(start: Instant, durationSec: number): Edit {
  return ({ ChewieSession }, { now, deviceZone, newId }) => {
    const end = start + durationSec * SECOND;
    if (start > now) throw new Refusal('That time is in the future. Choose one that has passed.');
    if (end > now)
      throw new Refusal('That session would end in the future. Choose an earlier time or a shorter length.');
    if (ChewieSession.rows().some((row) => overlaps(row, start, end)))
      throw new Refusal('That overlaps a session that is already logged. Choose another time.');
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

/** The plan is met by its number of sessions and its whole time, so three sessions of a second do not meet it. */
export function chewieProgress(sessions: readonly ChewieRow[], plan: ChewiePlan): { met: boolean; summary: string } {
  const count = `${sessions.length} of ${countOf(plan.sessionsPerDay, 'session')}`;
  if (sessions.length < plan.sessionsPerDay) return { met: false, summary: count };
  const done = sessions.reduce((seconds, { data }) => seconds + data.durationSec, 0);
  const planned = plan.sessionsPerDay * plan.secondsPerSession;
  const met = done >= planned;
  return {
    met,
    summary: `${count} · ${met ? 'plan met' : `${formatChewieLength(done)} of ${formatChewieLength(planned)}`}`,
  };
}

/** In minutes, to two places, which is enough to give the same seconds back. */
export function chewieLengthAsTyped(seconds: number): string {
  return String(Number((seconds / 60).toFixed(2)));
}

/** A whole minute for the form to open on: a session that ended about now, or at this time of day on an earlier date. */
export function suggestedChewieStart(daysAgo: number, seconds: number, now: Instant, zone: Zone): Instant {
  const start = wholeMinutes(now - (daysAgo > 0 ? 0 : seconds * SECOND)) * MINUTE;
  const wall = wallTimeAt(start, zone);
  return daysAgo > 0 ? instantAt({ ...wall, date: addDays(wall.date, -daysAgo) }, zone) : start;
}
