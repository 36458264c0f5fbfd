/** The edits that decide which days count: where the figures begin, and time off. */
import type { Edit } from '../records/context';
import type { CountFrom } from '../records/plan';
import { planOf } from '../records/settings';
import type { TimeOff } from '../records/time-off';
import { addDays, type LocalDate } from '../time/dates';
import { todayFor } from '../time/zones';
import { covers, currentSeries } from './day';
import { noteRunningHold } from './moves';
import { saveMove } from './stage-patches';
import { treatmentOf } from './treatment';

export function setCountFrom(countFrom: CountFrom): Edit {
  return (records) => {
    const plan = planOf(records);
    return plan ? [{ entity: 'Plan', id: records.userId, data: { ...plan, countFrom } }] : [];
  };
}

export function addTimeOff(timeOff: TimeOff): Edit {
  return (records, occasion) => {
    const treatment = treatmentOf(records, occasion);
    const hold = treatment ? saveMove(currentSeries(treatment).id, noteRunningHold)(records, occasion) : [];
    return [{ entity: 'TimeOff', id: occasion.newId(), data: timeOff }, ...hold];
  };
}

export function removeTimeOff(id: string): Edit {
  return () => [{ entity: 'TimeOff', id, data: null }];
}

/** A pause that covers today, or days left out that have no end. */
export function canEndToday(timeOff: TimeOff, today: LocalDate): boolean {
  return covers(timeOff, today) && (timeOff.kind === 'pause' || !timeOff.to);
}

/** Today counts again. Time off that only began today is removed. */
export const endTimeOff: Edit = (records, { now, deviceZone }) => {
  const today = todayFor(planOf(records), now, deviceZone);
  return records.TimeOff.rows()
    .filter(({ data }) => canEndToday(data, today))
    .map(({ id, data }) => ({
      entity: 'TimeOff',
      id,
      data: data.from < today ? { ...data, to: addDays(today, -1) } : null,
    }));
};
