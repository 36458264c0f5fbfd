import { savePlan, suggestedPlan } from '@/lib/domain/plan/setup';
import { treatmentOn } from '@/lib/domain/treatment/day';
import { alignerProgress } from '@/lib/domain/treatment/progress';
import { saveMove } from '@/lib/domain/treatment/edits/stage-patches';
import { treatmentOf } from '@/lib/domain/treatment/treatment';

import { TestDevice } from './device';

export const PLAN = { ...suggestedPlan('2027-01-01'), alignerCount: 3, defaultDays: 7 };
export const january = (day) => `2027-01-${String(day).padStart(2, '0')}`;

export async function setUp(today, details = {}, joining = null) {
  const device = await new TestDevice({ now: `${january(today)}T12:00Z` }).restart();
  await device.perform(savePlan(PLAN, { details: { ...PLAN, ...details }, joining }));
  return device;
}

export const treatmentIn = ({ records, now, zone }) => treatmentOf(records, { now, deviceZone: zone });
export const progressIn = (device) => alignerProgress(treatmentIn(device));
export const dayIn = (device, date = treatmentIn(device).today) => treatmentOn(treatmentIn(device), date);
export const onDate = (device, date) => device.at(`${date}T12:00Z`);

/** Makes a move in the series of the device's today. */
export const make = (device, move) => device.perform(saveMove(dayIn(device).series.id, move));

export function editPlan(device, changed, reach = {}) {
  const { today } = treatmentIn(device);
  const plan = { ...treatmentIn(device).plan, dailyGoalMin: dayIn(device).series.goals.dailyGoalMin };
  return device.perform(
    savePlan(plan, { details: { ...plan, ...changed }, daysReach: 'from-now', goalFrom: today, ...reach }),
  );
}

/** The current series, as `number@MM-DD` for each stint. */
export const runOf = (device) =>
  dayIn(device)
    .series.stints.map(({ number, startDate }) => `${number}@${startDate.slice(5)}`)
    .join(' ');

/** Every start that the records hold, in use or not, as `number@date`. */
export const storedMarksIn = ({ records }) =>
  records.Stage.rows()
    .flatMap(({ data: { number, changedAt, changedOn, restartedOn } }) => [
      ...(changedAt ? [`${number + 1}@${changedOn}`] : []),
      ...(restartedOn ?? []).map((date) => `${number}@${date}`),
    ])
    .sort();

/** On 14 of 36 since 3 January, and silent since the 6th. */
export async function joinerOn(date, details = {}) {
  const joining = { number: 14, since: january(3), knowsStart: false };
  return onDate(await setUp(6, { alignerCount: 36, ...details }, joining), date);
}
