import { type ChewiePlan, MAX_CHEWIE_RUNS } from '../records/chewies';
import type { Change } from '../records/entities';
import { DEFAULT_CHEWIE_PLAN } from '../records/settings';
import { type Edit, localValue, type Records } from '../records/records';
import type { Span } from '../time/spans';
import { type Instant, SECOND, toIso } from '../time/units';
import { dateAt, type Zone } from '../time/zones';

/** Timestamps and no ticks, so that it runs on in the background and through a restart. */
export interface ChewieTimer {
  /** Chosen at the start, so that logging it again would only write the same record. */
  sessionId: string;
  startedAt: Instant;
  zone: Zone;
  plannedMs: number;
  /** Up to the last pause. */
  elapsedMs: number;
  /** When it ran, up to the last pause. */
  runs?: Span[];
  /** Null while paused. */
  resumedAt: Instant | null;
}

export const chewieTimer = localValue<ChewieTimer>('chewie-timer');

export function chewiePlanOf(records: Pick<Records, 'ChewiePlan' | 'userId'>): ChewiePlan {
  return records.ChewiePlan.get(records.userId)?.data ?? DEFAULT_CHEWIE_PLAN;
}

export function elapsedAt({ plannedMs, elapsedMs, resumedAt }: ChewieTimer, now: Instant): number {
  return Math.min(plannedMs, elapsedMs + Math.max(0, now - (resumedAt ?? now)));
}

/** When a running timer reaches zero. Null while it is paused, or when there is none. */
export function chewieTimerEnd(timer: ChewieTimer | null): Instant | null {
  return timer && timer.resumedAt !== null ? timer.resumedAt + timer.plannedMs - timer.elapsedMs : null;
}

/** When the timer has run, up to now. */
export function timerRuns(timer: ChewieTimer, now: Instant): Span[] {
  const { runs = [], resumedAt, elapsedMs } = timer;
  if (resumedAt === null) return runs;
  return [...runs, { from: resumedAt, to: resumedAt + elapsedAt(timer, now) - elapsedMs }].slice(-MAX_CHEWIE_RUNS);
}

function logAndClear(timer: ChewieTimer, now: Instant): Change[] {
  const durationSec = Math.floor(elapsedAt(timer, now) / SECOND);
  if (durationSec === 0) return [chewieTimer.set(null)];
  const runs = timerRuns(timer, now).map(({ from, to }): [string, string] => [toIso(from), toIso(to)]);
  const session = { startUtc: toIso(timer.startedAt), startTz: timer.zone, durationSec, retroactive: false };
  const data = runs.length > 1 ? { ...session, runs } : session;
  return [{ entity: 'ChewieSession', id: timer.sessionId, data }, chewieTimer.set(null)];
}

/** A session that is taken up again on another day is logged under that day. */
function resumed(timer: ChewieTimer, now: Instant, zone: Zone): ChewieTimer {
  if (timer.resumedAt !== null) return timer;
  const isSameDay = dateAt(timer.startedAt, timer.zone) === dateAt(now, zone);
  return { ...timer, resumedAt: now, ...(!isSameDay && { startedAt: now - timer.elapsedMs, zone }) };
}

/** Starts a session, or resumes a paused one. */
export const runChewieTimer: Edit = (records, { now, deviceZone, newId }) => {
  const timer = chewieTimer.read(records);
  if (timer) return [chewieTimer.set(resumed(timer, now, deviceZone))];
  const plannedMs = chewiePlanOf(records).secondsPerSession * SECOND;
  return [
    chewieTimer.set({ sessionId: newId(), startedAt: now, zone: deviceZone, plannedMs, elapsedMs: 0, resumedAt: now }),
  ];
};

/** Logs the planned length once the time is up, however long ago that was. Before then it does nothing. */
export const finishChewieTimer: Edit = (records, { now }) => {
  const timer = chewieTimer.read(records);
  return timer && elapsedAt(timer, now) === timer.plannedMs ? logAndClear(timer, now) : [];
};

export const pauseChewieTimer: Edit = (records, { now }) => {
  const timer = chewieTimer.read(records);
  if (!timer) return [];
  const elapsedMs = elapsedAt(timer, now);
  return elapsedMs === timer.plannedMs
    ? logAndClear(timer, now)
    : [chewieTimer.set({ ...timer, elapsedMs, runs: timerRuns(timer, now), resumedAt: null })];
};

/** Logs the time done so far. */
export const stopChewieTimer: Edit = (records, { now }) => {
  const timer = chewieTimer.read(records);
  return timer ? logAndClear(timer, now) : [];
};
