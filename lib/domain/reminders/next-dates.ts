import { t } from '../language';
import { byCareTime, CARE_LABELS } from '../plan/care-events';
import { isKnown } from '../records/fields';
import type { LocalDate } from '../time/dates';
import { type Conventions, formatMinuteOfDay, formatNearDate } from '../time/format';
import { alignerProgress } from '../treatment/progress';
import { alignerName } from '../treatment/wording';
import { appointmentName, type DatedCare, isAppointment } from './appointments';
import { careOutlook, type CareSources, RECURRING_CARE } from './care';
import { changeName, upcomingChanges } from './changes';
import type { ReminderKind } from './reminder';

interface NextDate {
  kind: ReminderKind;
  title: string;
  when: string;
  date: LocalDate;
  overdue?: boolean;
}

/** With nothing recorded, the app cannot know that care is overdue, so it asks. */
const QUESTIONS = { toothbrush: () => t('Replaced your toothbrush?'), cleaning: () => t('Had your teeth cleaned?') };

/** At most one for each kind of reminder. */
export function nextDates(sources: CareSources, conventions: Conventions): NextDate[] {
  const { treatment, careEvents } = sources;
  const { today } = treatment;
  const near = (date: LocalDate): string => formatNearDate(date, today, conventions);
  const dueOn = (date: LocalDate): string => (date === today ? t('Due today') : t('Due {date}', { date: near(date) }));
  const namedWithTime = ({ date, minuteOfDay }: DatedCare): string => {
    const day = date === today ? t('today', { context: 'in place of the date in “Planned for {date}”' }) : near(date);
    return minuteOfDay == null ? day : `${day}, ${formatMinuteOfDay(minuteOfDay, conventions)}`;
  };
  const booked = careEvents.filter((event) => isAppointment(event, today)).sort(byCareTime);
  const next: NextDate[] = [];

  const change = upcomingChanges(treatment, today).at(0);
  const progress = alignerProgress(treatment);
  // An unanswered change is still the next one, however long ago it was due.
  if (progress?.due && progress.due.date < today) {
    const { to, date } = progress.due;
    next.push({
      kind: 'change_due',
      title: alignerName(progress.series, to.number),
      when: t('Was due {date}', { date: near(date) }),
      date,
    });
  } else if (change)
    next.push({ kind: 'change_due', title: changeName(change), when: dueOn(change.date), date: change.date });

  for (const kind of RECURRING_CARE) {
    const { dueDate, lastDone } = careOutlook(kind, sources);
    const bookedFor = booked.find(({ type }) => type === kind);
    const overdue = dueDate < today;
    if (overdue && !lastDone && !bookedFor) {
      next.push({ kind, title: QUESTIONS[kind](), when: t('Add the day to your calendar'), date: dueDate });
      continue;
    }
    const due = overdue ? t('Overdue since {date}', { date: near(dueDate) }) : dueOn(dueDate);
    next.push({
      kind,
      title: CARE_LABELS[kind](),
      when: bookedFor ? `${due} · ${t('planned for {date}', { date: namedWithTime(bookedFor) })}` : due,
      date: bookedFor?.date ?? dueDate,
      overdue,
    });
  }

  const appointments = booked.filter(({ type }) => !isKnown(RECURRING_CARE, type));
  const [soonest] = appointments;
  if (soonest) {
    const title = appointmentName(appointments.filter((event) => byCareTime(event, soonest) === 0));
    next.push({
      kind: 'appointment',
      title,
      when: t('Planned for {date}', { date: namedWithTime(soonest) }),
      date: soonest.date,
    });
  }
  return next;
}
