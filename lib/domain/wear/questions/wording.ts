// The words of Today's questions about wear.
import { t } from '../../language';
import { type Conventions, formatBriefDuration, formatDate } from '../../time/format';
import { lengthOf } from '../../time/spans';
import { DAY, type Instant } from '../../time/units';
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
  const label = days.length === 1 ? t('Don’t count that day') : t('Don’t count these days');
  return [
    {
      answer: 'uncounted',
      label,
      effect,
      done: t('{days, plural, one {# day left out} other {# days left out}}', { days: days.length }),
    },
  ];
}

function wordNights(view: WearView, forgotten: Forgotten, conventions: Conventions): ForgottenWording {
  const { parts } = forgotten;
  const nightMs = lengthOf(usualWear(view, forgotten)) / parts.length;
  const isLastNight = parts.length === 1 && view.now - parts[0].to < DAY / 2;
  const first = formatDate(parts[0].date, 'withWeekday', conventions);
  const title = t(
    '{nights, plural, one {Wore them on the night of {date}?} other {Wore them on the # nights from {date}?}}',
    { nights: parts.length, date: first },
  );
  return {
    title: isLastNight ? t('Wore them last night?') : title,
    answers: [
      {
        answer: 'usual',
        label: t('Yes'),
        effect: t('About {duration}', { duration: formatBriefDuration(nightMs), context: 'roughly' }),
        done: t('Filled in as an estimate'),
      },
      { answer: 'not-worn', label: t('No'), effect: t('Counts as not worn'), done: t('Counted as not worn') },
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
    label: isRunning ? t('Still out', { context: 'aligners are out' }) : t('They were out'),
    effect: isRunning
      ? t('Since {time}', { time: time(from) })
      : t('For {duration}', { duration: length, context: 'how long they were out' }),
    done: t('Counted as time out'),
  };
  const forgot: AnswerWording[] = worn
    ? [
        {
          answer: 'usual',
          label: t('I forgot to tap'),
          effect: t('Back in at {time}', { time: time(worn.from) }),
          done: t('Filled in as an estimate'),
        },
      ]
    : [];
  return {
    title: isRunning
      ? t('Are they still out?')
      : t('Were they out from {from} to {to}?', { from: time(from), to: time(to) }),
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
      ? t('No taps since {time}. What happened?', { time: time(from) })
      : t('No taps from {from} to {to}. What happened?', { from: time(from), to: time(to) }),
    answers: [
      {
        answer: 'usual',
        label: t('My usual days'),
        effect: t('About {duration} a day', { duration: formatBriefDuration(usualDayMs) }),
        done: t('Filled in as an estimate'),
      },
      {
        answer: 'not-worn',
        label: t('They were out'),
        effect: t('From {time}', { time: time(lastWornAt(view, forgotten)) }),
        done: t('Counted as time out'),
      },
      { answer: 'worn', label: t('They stayed in'), effect: t('With no breaks'), done: t('Counted as worn') },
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
      side === 'in'
        ? t('You tapped Out at {from} and again at {to}.', { from, to })
        : t('You tapped In at {from} and again at {to}.', { from, to });
    return { title: WHEN_WAS[side](), message };
  }
  return side === 'in'
    ? { title: t('No In after {from}', { from }), message: t('Counted as back in at {time}, as usual.', { time: at }) }
    : { title: t('No Out before {to}', { to }), message: t('Counted as out from {time}, as usual.', { time: at }) };
}
