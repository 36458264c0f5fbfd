import { stageSchedule } from '@/lib/domain/plan/schedule';
import { addDays } from '@/lib/domain/time/dates';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { toIso } from '@/lib/domain/time/units';
import { instantAt } from '@/lib/domain/time/zones';
import { buildHistory } from '@/lib/domain/wear/history';
import { wearView } from '@/lib/domain/wear/view';

export const ZONE = 'Europe/Berlin';
export const PLAN = { startDate: '2026-06-01', dailyGoalMin: 1320, tzMode: 'device', alignerCount: 20, defaultDays: 7 };
export const LIMITS = { planLimitMin: 60, notifications: new Map() };

/** `2026-06-01 08:30` on the zone's clocks. */
export function at(text, zone = ZONE) {
  const [date, hours, minutes] = text.split(/[ :]/);
  return instantAt({ date, minuteOfDay: Number(hours) * 60 + Number(minutes) }, zone);
}

export function session(start, end, zone = ZONE) {
  return { startUtc: toIso(at(start, zone)), endUtc: end && toIso(at(end, zone)), startTz: zone, source: 'manual' };
}

/** One session a day from midnight, of so many hours each. A zero leaves the day unlogged. */
export function days(first, hoursByDay) {
  return hoursByDay.flatMap((hours, index) => {
    const date = addDays(first, index);
    return hours ? [session(`${date} 00:00`, `${date} ${Math.floor(hours)}:${(hours % 1) * 60}`)] : [];
  });
}

export function historyOf(sessions) {
  return buildHistory(sessions.map((data, index) => ({ id: `s${index}`, data })));
}

export function viewOf(sessions, now, plan = {}) {
  return wearView(historyOf(sessions), { ...PLAN, ...plan }, at(now), ZONE);
}

export function reportOf(view, first, last, overrides = {}) {
  const schedule = stageSchedule({ ...PLAN, ...view.plan }, []);
  const conventions = NEUTRAL_CONVENTIONS;
  return { view, range: { first, last }, schedule, brand: 'Spark', limits: LIMITS, conventions, ...overrides };
}
