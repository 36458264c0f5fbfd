// The words of Today's questions about wear.
import { type Conventions, formatBriefDuration, formatDate } from '../../time/format';
import { lengthOf } from '../../time/spans';
import { DAY, type Instant } from '../../time/units';
import { countOf } from '../../wording';
import { timeSeenFrom } from '../days/labels';
import { WHEN_WAS } from '../edits/earlier';
import { habitsBefore } from '../timeline/habits';
import type { WearView } from '../view';
import { type Answer, daysToLeaveOut, lastWornAt, partsFor } from './answers';
import type { Forgotten } from './forgotten';
import type { MissingTap } from './missing-tap';

interface AnswerWording {
  answer: Answer;
  label: string;
  /** What choosing it would do. */
  effect: string;
  /** What is said once it is saved. */
  done: string;
}

interface ForgottenWording {
  title: string;
  /** The first is the likeliest. */
  answers: AnswerWording[];
}

function timeIn({ today, deviceZone }: WearView, conventions: Conventions): (instant: Instant) => string {
  return (instant) => timeSeenFrom(today, instant, deviceZone, conventions);
}

function usualWear(view: WearView, forgotten: Forgotten): { from: Instant; to: Instant }[] {
  return partsFor(view, forgotten, 'usual').filter(({ side }) => side === 'in');
}

function leaveOutAnswer(view: WearView, forgotten: Forgotten, conventions: Conventions): AnswerWording[] {
  const days = daysToLeaveOut(view, forgotten);
  if (days.length === 0) return [];
  const ends = [...new Set([days[0].date, days[days.length - 1].date])];
  const effect = ends.map((end) => formatDate(end, 'short', conventions)).join(' – ');
  const label = days.length === 1 ? 'Don’t count that day' : 'Don’t count these days';
  return [{ answer: 'uncounted', label, effect, done: `${countOf(days.length, 'day')} left out` }];
}

function wordNights(view: WearView, forgotten: Forgotten, conventions: Conventions): ForgottenWording {
  const { parts } = forgotten;
  const nightMs = lengthOf(usualWear(view, forgotten)) / parts.length;
  const isLastNight = parts.length === 1 && view.now - parts[0].to < DAY / 2;
  const first = formatDate(parts[0].date, 'withWeekday', conventions);
  const title =
    parts.length > 1 ? `Wore them on the ${parts.length} nights from ${first}?` : `Wore them on the night of ${first}?`;
  return {
    title: isLastNight ? 'Wore them last night?' : title,
    answers: [
      {
        answer: 'usual',
        label: 'Yes',
        effect: `About ${formatBriefDuration(nightMs)}`,
        done: 'Filled in as an estimate',
      },
      { answer: 'not-worn', label: 'No', effect: 'Counts as not worn', done: 'Counted as not worn' },
      ...(parts.length > 1 ? leaveOutAnswer(view, forgotten, conventions) : []),
    ],
  };
}

/** An Out of under a day may well be true, so the answer that says so comes first while it is still short. */
function wordLongBreak(view: WearView, forgotten: Forgotten, conventions: Conventions): ForgottenWording {
  const { from, to, isRunning } = forgotten;
  const time = timeIn(view, conventions);
  const [worn] = usualWear(view, forgotten);
  const length = formatBriefDuration(to - from);
  const stayedOut: AnswerWording = {
    answer: 'not-worn',
    label: isRunning ? 'Still out' : 'They were out',
    effect: isRunning ? `Since ${time(from)}` : `For ${length}`,
    done: 'Counted as time out',
  };
  const forgot: AnswerWording[] = worn
    ? [
        {
          answer: 'usual',
          label: 'I forgot to tap',
          effect: `Back in at ${time(worn.from)}`,
          done: 'Filled in as an estimate',
        },
      ]
    : [];
  return {
    title: isRunning ? 'Are they still out?' : `Were they out from ${time(from)} to ${time(to)}?`,
    answers: isRunning && to - from < DAY / 4 ? [stayedOut, ...forgot] : [...forgot, stayedOut],
  };
}

/** The question about a forgotten stretch, with each answer's effect spelt out beforehand. */
export function wordForgotten(view: WearView, forgotten: Forgotten, conventions: Conventions): ForgottenWording {
  const { side, from, to, parts, isRunning } = forgotten;
  if (side === 'out' && parts.every(({ byNight }) => byNight)) return wordNights(view, forgotten, conventions);
  if (side === 'out' && to - from < DAY) return wordLongBreak(view, forgotten, conventions);
  const time = timeIn(view, conventions);
  // Each date counts whole, since a part day that ends before lunch would flatter the figure.
  const { breaksOn } = habitsBefore(view, from);
  const usualDayMs = DAY - lengthOf(parts.flatMap(({ date }) => breaksOn(date, forgotten.zone))) / parts.length;
  return {
    title: isRunning
      ? `No taps since ${time(from)}. What happened?`
      : `No taps from ${time(from)} to ${time(to)}. What happened?`,
    answers: [
      {
        answer: 'usual',
        label: 'My usual days',
        effect: `About ${formatBriefDuration(usualDayMs)} a day`,
        done: 'Filled in as an estimate',
      },
      {
        answer: 'not-worn',
        label: 'They were out',
        effect: `From ${time(lastWornAt(view, forgotten))}`,
        done: 'Counted as time out',
      },
      { answer: 'worn', label: 'They stayed in', effect: 'With no breaks', done: 'Counted as worn' },
      ...leaveOutAnswer(view, forgotten, conventions),
    ],
  };
}

export function wordMissingTap(
  view: WearView,
  missing: MissingTap,
  conventions: Conventions,
): { title: string; message: string } {
  const { side, assumedAt } = missing;
  const [from, to, at] = [missing.from, missing.to, assumedAt ?? missing.to].map(timeIn(view, conventions));
  if (assumedAt === null) {
    const message =
      side === 'in' ? `You tapped Out at ${from} and again at ${to}.` : `You tapped In at ${from} and again at ${to}.`;
    return { title: WHEN_WAS[side], message };
  }
  return side === 'in'
    ? { title: `No In after ${from}`, message: `Counted as back in at ${at}, as usual.` }
    : { title: `No Out before ${to}`, message: `Counted as out from ${at}, as usual.` };
}
