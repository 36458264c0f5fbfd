import { addDays } from '@/lib/domain/time/dates';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { toIso } from '@/lib/domain/time/units';
import { instantAt } from '@/lib/domain/time/zones';
import { buildTreatment } from '@/lib/domain/treatment/treatment';
import { buildHistory } from '@/lib/domain/records/history/history';
import { buildWearView } from '@/lib/domain/wear/view';

const ZONE = 'Europe/Berlin';
export const PLAN = {
  brand: 'Spark',
  startDate: '2026-06-01',
  dailyGoalMin: 1320,
  tzMode: 'device',
  alignerCount: 20,
  defaultDays: 7,
};
export const LIMITS = () => 60;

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

function historyOf(sessions) {
  return buildHistory(sessions.map((data, index) => ({ id: `s${index}`, data })));
}

/** Sessions around the given breaks, from the first day's midnight to the last day's. A break is `08:00-08:35`. */
export function withBreaks(first, breaksByDay) {
  const edges = breaksByDay.flatMap((breaks, index) =>
    breaks.flatMap((times) => times.split('-').map((time) => `${addDays(first, index)} ${time}`)),
  );
  const all = [`${first} 00:00`, ...edges, `${addDays(first, breaksByDay.length)} 00:00`];
  return all.flatMap((start, index) => (index % 2 === 0 ? [session(start, all[index + 1])] : []));
}

/** Takes the shape of the worked histories in `tests/fixtures`. */
export function viewOfCase({ sessions, plan, now, deviceTz, series = [], timeOff = [], stages = [] }) {
  const rows = (list) => list.map((data, index) => ({ id: `r${index}`, data }));
  const moment = { now: Date.parse(now), deviceZone: deviceTz };
  const records = {
    planId: 'plan',
    plan: { ...PLAN, ...plan },
    series: rows(series),
    timeOff: rows(timeOff),
    stages: rows(stages),
  };
  const history = historyOf(sessions.filter(({ deleted }) => !deleted));
  return buildWearView(history, buildTreatment(records, moment), moment.now, deviceTz);
}

export function viewOf(sessions, now, { series, timeOff, stages, deviceTz = ZONE, ...plan } = {}) {
  return viewOfCase({ sessions, plan, series, timeOff, stages, now: toIso(at(now, deviceTz)), deviceTz });
}

export function reportOf(view, first, last, { brand = view.plan.brand, ...overrides } = {}) {
  const branded = { ...view, plan: { ...view.plan, brand } };
  return {
    view: branded,
    range: { first, last },
    name: '',
    limits: LIMITS,
    conventions: NEUTRAL_CONVENTIONS,
    ...overrides,
  };
}

/** The printed report's words, without its markup. */
export function wordsOf(page) {
  return page.replace(/<style>.*<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
}

/** The spreadsheet's rows by heading. It does not read quoted cells. */
export function rowsOf(csv) {
  const [headings, ...rows] = csv
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  return rows.map((cells) => Object.fromEntries(headings.map((heading, index) => [heading, cells[index]])));
}
