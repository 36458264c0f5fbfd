import { t } from '../../language';
import type { Change } from '../../records/entities';
import { dateField } from '../../records/fields';
import type { Occasion, Records } from '../../records/records';
import { addDays, type LocalDate } from '../../time/dates';
import { formatDuration } from '../../time/format';
import { wholeMinutes } from '../../time/units';
import { type DayTotal, dayTotals } from './totals';
import { mended } from '../taps/mend';
import { isLoaded, wearViewOf } from '../view';
import { withChanges } from '../../records/with-changes';

export interface DayChange {
  date: LocalDate;
  before: DayTotal;
  after: DayTotal;
}

function datesIn(records: Records, change: Change): (string | undefined)[] {
  if (change.entity === 'TimeOff') return [change.data?.from];
  if (change.entity === 'WearNote')
    return [change.data, records.WearNote.get(change.id)?.data].map((data) => data?.fromUtc.slice(0, 10));
  if (change.entity !== 'WearSession') return [];
  return [change.data, records.WearSession.get(change.id)?.data].map((data) => data?.startUtc.slice(0, 10));
}

/** The days whose total a repair would change, or that it would take out of the figures. */
export function dayChanges(records: Records, unmended: Change[], occasion: Occasion): DayChange[] {
  const { now, deviceZone } = occasion;
  const changes = mended(() => unmended)(records, occasion);
  const [before, after] = [records, withChanges(records, changes)].map((each) => wearViewOf(each, now, deviceZone));
  const [earliest] = changes.flatMap((change) => datesIn(records, change)).sort();
  if (!before || !after || !earliest || !dateField.safeParse(earliest).success) return [];
  // `earliest` is a date in UTC, and a day or night in another zone can lie up to two dates off.
  const [first, last] = [addDays(earliest, -2), addDays(before.today, 2)];
  if (!isLoaded(before, first)) return [];
  const totals = dayTotals(before, first, last);
  return dayTotals(after, first, last)
    .map((total, index) => ({ date: total.date, before: totals[index], after: total }))
    .filter((day) => wholeMinutes(day.before.wornMs) !== wholeMinutes(day.after.wornMs) || isLeftOut(day));
}

function isLeftOut({ before, after }: DayChange): boolean {
  return after.notCounted === 'untracked' && before.notCounted !== 'untracked';
}

/** What a day's total was and what it becomes, as they are shown. */
export function beforeAndAfter(day: DayChange): [before: string, after: string] {
  return [formatDuration(day.before.wornMs), isLeftOut(day) ? t('not counted') : formatDuration(day.after.wornMs)];
}
