/** The edits that decide which days count: where the figures begin, and time off. */
import type { Edit } from '../records/context';
import type { CountFrom } from '../records/plan';
import { planOf } from '../records/settings';
import type { TimeOff } from '../records/time-off';
import { addDays } from '../time/dates';
import { todayFor } from '../time/today';
import { covers } from './day';

export function setCountFrom(countFrom: CountFrom): Edit {
  return (records) => {
    const plan = planOf(records);
    return plan ? [{ entity: 'Plan', id: records.userId, data: { ...plan, countFrom } }] : [];
  };
}

export function addTimeOff(timeOff: TimeOff): Edit {
  return (_, { newId }) => [{ entity: 'TimeOff', id: newId(), data: timeOff }];
}

export function removeTimeOff(id: string): Edit {
  return () => [{ entity: 'TimeOff', id, data: null }];
}

/** Today counts again. A pause that only began today is removed. */
export const endPause: Edit = (records, { now, deviceZone }) => {
  const today = todayFor(planOf(records), now, deviceZone);
  return records.TimeOff.rows()
    .filter(({ data }) => data.kind === 'pause' && covers(data, today))
    .map(({ id, data }) => ({
      entity: 'TimeOff',
      id,
      data: data.from < today ? { ...data, to: addDays(today, -1) } : null,
    }));
};
