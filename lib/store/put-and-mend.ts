import type { WearEvent, WearSession } from '@/lib/domain/records/wear';
import { fromIso, type Instant } from '@/lib/domain/time/units';
import { mendSessions } from '@/lib/domain/wear/taps/mend';
import { currentBreak, settleOverrun } from '@/lib/domain/alerts/overrun';

import type { Draft } from './draft';
import { isShown, type StoredRecord } from './stored-record';

function earliestWearTime(record: StoredRecord | undefined): Instant {
  if (!record || !isShown(record) || (record.entity !== 'WearSession' && record.entity !== 'WearEvent'))
    return Infinity;
  const data = record.data as WearSession | WearEvent;
  return fromIso('startUtc' in data ? data.startUtc : data.atUtc);
}

/** Stores versions that were made elsewhere, then mends the sessions and the overrun alert that they disturb. */
export function putAndMend(draft: Draft, records: StoredRecord[]): void {
  const breakBefore = currentBreak(draft.records);
  let disturbedSince = Infinity;
  for (const record of records) {
    const replaced = draft.stored(record.entity, record.id);
    if (replaced?.data !== record.data)
      disturbedSince = Math.min(disturbedSince, earliestWearTime(replaced), earliestWearTime(record));
  }
  draft.put(records);
  const wasUndone = (eventId: string): boolean => draft.stored('WearEvent', eventId)?.deleted === true;
  if (disturbedSince < Infinity) draft.apply(mendSessions(draft.records, disturbedSince, wasUndone), 'mend');
  draft.apply(settleOverrun(breakBefore, draft.records, null), 'mend');
}
