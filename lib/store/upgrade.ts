// Brings the records of an earlier format up to date, in the same write that marks the store as current.
// Format 1's shards need no rewriting: they are all recent ones, and old records move to the archive by themselves.
import { currentBreak, settleOverrun } from '@/lib/domain/alerts/overrun';
import type { Change } from '@/lib/domain/records/entities';
import { isUnansweredRepeat, withOldConfirmation } from '@/lib/domain/records/history/old-formats';
import { localValue } from '@/lib/domain/records/records';
import { planOf } from '@/lib/domain/records/settings';
import { fromIso } from '@/lib/domain/time/units';

import type { Draft } from './draft';

const KEPT_LONG_SESSION = 'keptLongSession';

/** Format 1 counted the days before a wearer's first log as failed ones. */
function countFromFirstLog({ records }: Draft): Change[] {
  const plan = planOf(records);
  if (!plan || plan.countFrom) return [];
  return [{ entity: 'Plan', id: records.userId, data: { ...plan, countFrom: 'first-log' } }];
}

/** Format 1 kept "I wore them throughout" on the device alone. */
function confirmLongSession(draft: Draft): Change[] {
  const kept = localValue<string>(KEPT_LONG_SESSION);
  const session = draft.records.WearSession.get(kept.read(draft.records) ?? '');
  if (!session) return [kept.set(null)];
  const until = session.data.endUtc ?? draft.stored('Local', KEPT_LONG_SESSION)!.updatedAt;
  return [kept.set(null), { entity: 'WearSession', id: session.id, data: withOldConfirmation(session.data, until) }];
}

/** Format 2 only asked about a repeated tap. Those that nobody answered for now get the tap that they lack. */
function assumeUnansweredTaps(draft: Draft): void {
  const repeats = draft.records.WearEvent.rows().filter(({ data }) => isUnansweredRepeat(data));
  if (repeats.length === 0) return;
  const breakBefore = currentBreak(draft.records);
  const from = repeats.reduce((first, { data }) => Math.min(first, fromIso(data.atUtc)), Infinity);
  draft.mend({ from, to: Infinity });
  draft.apply(settleOverrun(breakBefore, draft.records, null), 'mend');
}

export function upgradeFrom(format: number, draft: Draft): void {
  if (format === 1) draft.apply([...countFromFirstLog(draft), ...confirmLongSession(draft)], 'upgrade');
  if (format === 2) assumeUnansweredTaps(draft);
}
