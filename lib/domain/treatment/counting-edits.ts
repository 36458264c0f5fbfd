/** The edits that decide which days count: where the figures begin, and time off. */
import { type Edit, Refusal } from '../records/context';
import type { Change } from '../records/entities';
import type { CountFrom } from '../records/plan';
import { planOf } from '../records/settings';
import type { TimeOff } from '../records/time-off';
import { addDays } from '../time/dates';
import { todayFor } from '../time/today';
import { covers } from './day';

export const ENDS_BEFORE_IT_BEGINS = 'The last day cannot be before the first.';

export function setCountFrom(countFrom: CountFrom): Edit {
  return (records) => {
    const plan = planOf(records);
    return plan ? [{ entity: 'Plan', id: records.userId, data: { ...plan, countFrom } }] : [];
  };
}

function timeOffChange(id: string, data: TimeOff): Change {
  if (data.to && data.to < data.from) throw new Refusal(ENDS_BEFORE_IT_BEGINS);
  return { entity: 'TimeOff', id, data };
}

export function addTimeOff(timeOff: TimeOff): Edit {
  return (_, { newId }) => [timeOffChange(newId(), timeOff)];
}

export function changeTimeOff(id: string, changed: Partial<TimeOff>): Edit {
  return (records) => {
    const saved = records.TimeOff.get(id);
    if (!saved) throw new Refusal('This time off was removed on another device.');
    return [timeOffChange(id, { ...saved.data, ...changed })];
  };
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
