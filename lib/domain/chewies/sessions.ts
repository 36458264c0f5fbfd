import { formatNumber, t } from '../language';
import type { ChewiePlan, ChewieTarget } from '../records/chewies';
import { type Edit, Refusal } from '../records/records';
import type { Row } from '../records/entities';
import type { Plan } from '../records/plan';
import { addDays, type LocalDate } from '../time/dates';
import { lengthOf, type Span, spansLeft } from '../time/spans';
import { fromIso, type Instant, MINUTE, SECOND, toIso, wholeMinutes } from '../time/units';
import { instantAt, todayFor, wallTimeAt, type Zone } from '../time/zones';
import { chewiePlanOf, chewieTimer, timerRuns } from './timer';

export type ChewieRow = Row<'ChewieSession'>;

export function chewieTargetOn(plan: ChewiePlan, date: LocalDate): ChewieTarget {
  const { sessionsPerDay, secondsPerSession } = plan.history?.find(({ before }) => date < before) ?? plan;
  return { sessionsPerDay, secondsPerSession };
}

/** The change applies from today, and earlier days keep the plan that they had. */
export function changeChewiePlan(changed: Partial<ChewieTarget>): Edit {
  return (records, { now, deviceZone }) => {
    // Untouched defaults are not saved, or they would overwrite a plan that is still on its way from another device.
    if (Object.keys(changed).length === 0) return [];
    const { userId, Plan, ChewiePlan, ChewieSession } = records;
    const plan = chewiePlanOf(records);
    const today = todayFor(Plan.get(userId)?.data ?? null, now, deviceZone);
    const earlier = (plan.history ?? []).filter(({ before }) => before < today);
    // A default that was never used is no past plan. On a new phone, it would hide the real one that has yet to sync.
    const hasPast = ChewiePlan.get(userId) || ChewieSession.rows().length > 0;
    const history = hasPast ? [...earlier, { ...chewieTargetOn(plan, addDays(today, -1)), before: today }] : undefined;
    return [{ entity: 'ChewiePlan', id: userId, data: { ...plan, ...changed, history } }];
  };
}

/** The time that a session took up, which leaves out its pauses. */
function spansOf({ data: { startUtc, durationSec, runs } }: ChewieRow): Span[] {
  if (runs) return runs.map(([from, to]) => ({ from: fromIso(from), to: fromIso(to) }));
  return [{ from: fromIso(startUtc), to: fromIso(startUtc) + durationSec * SECOND }];
}

export function addPastChewieSession(start: Instant, durationSec: number): Edit {
  return (records, { now, deviceZone, newId }) => {
    const end = start + durationSec * SECOND;
    const overlaps = ({ from, to }: Span): boolean => from < end && to > start;
    if (start > now) throw new Refusal(t('That time is in the future. Choose one that has passed.'));
    if (end > now)
      throw new Refusal(t('That session would end in the future. Choose an earlier time or a shorter length.'));
    if (records.ChewieSession.rows().flatMap(spansOf).some(overlaps))
      throw new Refusal(t('That overlaps a session that is already logged. Choose another time.'));
    const timer = chewieTimer.read(records);
    if (timer && timerRuns(timer, now).some(overlaps))
      throw new Refusal(t('That overlaps the session on the timer. Choose an earlier time.'));
    const data = { startUtc: toIso(start), startTz: deviceZone, durationSec, retroactive: true };
    return [{ entity: 'ChewieSession', id: newId(), data }];
  };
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
  if (rest === 0) return t('{minutes} m', { minutes });
  return minutes === 0 ? t('{seconds} s', { seconds: rest }) : t('{minutes} m {seconds} s', { minutes, seconds: rest });
}

/**
 * The seconds that each session adds to those before it, leaving out any that adds none. Two devices can log the same
 * minutes before they sync: 08:00 to 08:05 and 08:03 to 08:08 add 5 m and 3 m.
 */
function addedSeconds(earliestFirst: readonly ChewieRow[]): number[] {
  const counted: Span[] = [];
  return earliestFirst.flatMap((row) => {
    const spans = spansOf(row);
    const repeatedMs = lengthOf(spans) - lengthOf(spans.flatMap((span) => spansLeft(span, counted)));
    counted.push(...spans);
    const added = row.data.durationSec - Math.round(repeatedMs / SECOND);
    return added > 0 ? added : [];
  });
}

/** The plan is met by its number of sessions and its whole time, so three sessions of a second do not meet it. */
export function chewieProgress(sessions: readonly ChewieRow[], plan: ChewieTarget): { met: boolean; summary: string } {
  const lengths = addedSeconds(sessions);
  const count = t('{done} of {sessions, plural, one {# session} other {# sessions}}', {
    done: lengths.length,
    sessions: plan.sessionsPerDay,
  });
  if (lengths.length < plan.sessionsPerDay) return { met: false, summary: count };
  const done = lengths.reduce((sum, seconds) => sum + seconds, 0);
  const planned = plan.sessionsPerDay * plan.secondsPerSession;
  const met = done >= planned;
  return {
    met,
    summary: `${count} · ${met ? t('plan met') : t('{done} of {planned}', { done: formatChewieLength(done), planned: formatChewieLength(planned), context: 'durations' })}`,
  };
}

/** In minutes, to two places, which is enough to give the same seconds back. */
export function chewieLengthAsTyped(seconds: number): string {
  return formatNumber(Number((seconds / 60).toFixed(2)));
}

/** A whole minute for the form to open on: a session that ended about now, or at this time of day on an earlier date. */
export function suggestedChewieStart(daysAgo: number, seconds: number, now: Instant, zone: Zone): Instant {
  const start = wholeMinutes(now - (daysAgo > 0 ? 0 : seconds * SECOND)) * MINUTE;
  const wall = wallTimeAt(start, zone);
  return daysAgo > 0 ? instantAt({ ...wall, date: addDays(wall.date, -daysAgo) }, zone) : start;
}
