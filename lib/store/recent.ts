// Says which records the app needs in order to start, and which are old enough to wait in the archive.
import { firstIndexWhere } from '@/lib/domain/search';
import { toDayNumber } from '@/lib/domain/time/dates';
import { DAY, fromIso, type Instant, MINUTE, toIso } from '@/lib/domain/time/units';
import type { Records } from '@/lib/domain/records/records';
import { LEARNT_FROM } from '@/lib/domain/wear/timeline/habits';

import type { StoredRecord } from './stored-record';

/** Covers the 30-day average in any zone, by days or by nights. */
const RECENT_DAYS = 35;
/** A session's taps may lie a little outside it. */
const MARGIN = 2 * DAY;

type Times = Partial<Record<'startUtc' | 'endUtc' | 'atUtc' | 'toUtc' | 'fireAtUtc', string | null>>;

/** The kinds that grow by several records a day, and when each record is over. All others are always read. */
const OVER_AT = new Map<string, (data: Times) => string | null | undefined>([
  ['WearSession', ({ endUtc }) => endUtc],
  ['WearEvent', ({ endUtc, atUtc }) => endUtc ?? atUtc],
  ['WearNote', ({ toUtc }) => toUtc],
  ['Notification', ({ fireAtUtc }) => fireAtUtc],
  ['ChewieSession', ({ startUtc }) => startUtc],
]);

/**
 * Today and a tap need nothing that was over before this instant. It reaches back past the recent days to the wear
 * before them, which shows that logging had begun, and to any session that is still open.
 *
 * A waking with night retainers is not stored, but assumed at each reading from the four weeks of nights before it.
 * So those nights are needed too, or Today's average would change once the archive had been read.
 */
export function recentFrom({ history: { sessions }, Series }: Records, now: Instant): Instant {
  const shownFrom = now - RECENT_DAYS * DAY;
  const nights = Series.rows().filter(({ data }) => data.kind === 'night-retainer');
  const nightsBegan = Math.min(shownFrom, ...nights.map(({ data }) => toDayNumber(data.startDate) * DAY));
  const recentDays = Math.max(nightsBegan, shownFrom - LEARNT_FROM);
  let index = firstIndexWhere(sessions, ({ from }) => from > recentDays) - 1;
  while (index >= 0 && sessions[index].to - sessions[index].from < MINUTE) index -= 1;
  const open = sessions.find(({ data }) => !data.endUtc);
  return Math.min(recentDays, sessions[Math.max(index, 0)]?.from ?? Infinity, open?.from ?? Infinity) - MARGIN;
}

/** A tombstone shows nothing, so it stays only for as long as its deletion is likely to be undone. */
export function archiveTest(from: Instant, now: Instant): (record: StoredRecord) => boolean {
  const [overBy, deletedBy] = [toIso(from), toIso(now - DAY)];
  return ({ entity, deleted, updatedAt, data }) => {
    const overAt = OVER_AT.get(entity);
    if (!overAt) return false;
    // Finished alerts are deleted for good, and by the thousand after an upgrade.
    return deleted ? entity === 'Notification' || updatedAt < deletedBy : (overAt(data) ?? overBy) < overBy;
  };
}

/** When the last of these archived records was over. */
export function latestMomentOf(records: StoredRecord[]): Instant {
  return records.reduce(
    (latest, { entity, data }) => Math.max(latest, fromIso(OVER_AT.get(entity)?.(data) ?? '') || 0),
    0,
  );
}
