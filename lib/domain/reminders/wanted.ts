import { daysAheadInWords, type Schedule, type SchedulePlan, stageSchedule } from '../plan/schedule';
import type { CareEvent } from '../records/care';
import type { Stage } from '../records/plan';
import type { ReminderSettings } from '../records/reminders';
import { addDays, addMonths, daysBetween, type LocalDate } from '../time/dates';
import { type Conventions, formatDate, NEUTRAL_CONVENTIONS } from '../time/format';
import type { Instant } from '../time/units';
import { dateAt, instantAt, type Zone } from '../time/zones';

export const REMINDER_MINUTE_OF_DAY = 9 * 60;

export type ReminderKind = 'change_due' | 'toothbrush' | 'cleaning';

export interface Reminder {
  /** Made of the kind and the due date, so a change of zone moves a reminder and does not replace it. */
  id: string;
  kind: ReminderKind;
  /** The morning on which it fires. No two reminders share both this and their kind. */
  dueDate: LocalDate;
  fireAt: Instant;
  title: string;
  body: string;
}

export interface ReminderSources {
  plan: SchedulePlan;
  stages: readonly Stage[];
  careEvents: readonly Pick<CareEvent, 'type' | 'date'>[];
  settings: Pick<ReminderSettings, 'changeLeadDays' | 'toothbrushCycleDays' | 'cleaningCycleMonths'>;
}

/** The wording is left until it is known to be wanted, as formatting dates is most of the cost. */
interface Morning {
  kind: ReminderKind;
  dueDate: LocalDate;
  wording(conventions: Conventions): Pick<Reminder, 'title' | 'body'>;
}

function changeMornings(schedule: Schedule, leadDays: number, from: LocalDate): Morning[] {
  const changesByMorning = new Map<LocalDate, Schedule>();
  for (const stage of schedule.slice(1)) {
    if (stage.startMarked || stage.startDate < from) continue;
    for (const date of new Set([addDays(stage.startDate, -leadDays), stage.startDate])) {
      if (date >= from) changesByMorning.set(date, [...(changesByMorning.get(date) ?? []), stage]);
    }
  }
  return [...changesByMorning].map(([dueDate, changes]) => ({
    kind: 'change_due',
    dueDate,
    wording(conventions) {
      const when = daysAheadInWords(dueDate, changes[0].startDate);
      const sentences = changes.map(
        ({ number, startDate }) =>
          `Aligner ${number} of ${schedule.length} starts on ${formatDate(startDate, 'long', conventions)}.`,
      );
      return { title: `Change to aligner ${changes[0].number} ${when}`, body: sentences.join(' ') };
    },
  }));
}

const LONGEST_MONTH_DAYS = 31;

const CARE = {
  toothbrush: { title: 'Time for a new toothbrush', last: 'You last replaced it', add: addDays, unitDays: 1 },
  cleaning: {
    title: 'Time for a dental cleaning',
    last: 'Your last cleaning was',
    add: addMonths,
    unitDays: LONGEST_MONTH_DAYS,
  },
} as const;

/** Each cycle is counted from the anchor and not from the one before, or a short month would pull all later ones back. */
function careMornings(
  kind: keyof typeof CARE,
  cycle: number,
  { plan, careEvents }: ReminderSources,
  from: LocalDate,
  limit: number,
): Morning[] {
  const { title, last, add, unitDays } = CARE[kind];
  const latest = careEvents.reduce((found, { type, date }) => (type === kind && date > found ? date : found), '');
  const anchor = latest || plan.startDate;
  const wording: Morning['wording'] = (conventions) => {
    const since = `${latest ? last : 'Your plan started'} on ${formatDate(anchor, 'withYear', conventions)}.`;
    return { title, body: `${since} Add it to the calendar when it is done, and the count starts again.` };
  };
  const mornings: Morning[] = [];
  let cycles = Math.max(1, Math.floor(daysBetween(anchor, from) / (cycle * unitDays)));
  for (; mornings.length < limit; cycles += 1) {
    const dueDate = add(anchor, cycles * cycle);
    if (dueDate >= from) mornings.push({ kind, dueDate, wording });
  }
  return mornings;
}

/** The next `limit` change and care reminders later than `after`, earliest first, each at 09:00 in the zone. */
export function wantedReminders(
  sources: ReminderSources,
  zone: Zone,
  after: Instant,
  limit: number,
  conventions: Conventions = NEUTRAL_CONVENTIONS,
): Reminder[] {
  const { plan, stages, settings } = sources;
  const fireAt = (date: LocalDate): Instant => instantAt({ date, minuteOfDay: REMINDER_MINUTE_OF_DAY }, zone);
  const today = dateAt(after, zone);
  const from = fireAt(today) > after ? today : addDays(today, 1);
  return [
    ...changeMornings(stageSchedule(plan, stages, zone), settings.changeLeadDays, from),
    ...careMornings('toothbrush', settings.toothbrushCycleDays, sources, from, limit),
    ...careMornings('cleaning', settings.cleaningCycleMonths, sources, from, limit),
  ]
    .sort((a, b) => Number(a.dueDate > b.dueDate) - Number(a.dueDate < b.dueDate))
    .slice(0, limit)
    .map(({ kind, dueDate, wording }) => ({
      id: `${kind}-${dueDate}`,
      kind,
      dueDate,
      fireAt: fireAt(dueDate),
      ...wording(conventions),
    }));
}
