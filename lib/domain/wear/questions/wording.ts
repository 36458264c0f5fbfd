import { type Conventions, formatBriefDuration, formatDate } from '../../time/format';
import { lengthOf } from '../../time/spans';
import { DAY, type Instant } from '../../time/units';
import { dateAt } from '../../time/zones';
import { countOf } from '../../wording';
import type { Forgotten } from './forgotten';
import { type Answer, lastWornAt, partsToLeaveOut, usualOuts, wearInGap } from './answers';
import { habitsAround } from '../timeline/habits';
import { timeSeenFrom } from '../days/labels';
import type { WearView } from '../view';

export interface AnswerWording {
  answer: Answer;
  label: string;
  /** What choosing it would do. */
  effect: string;
  /** What is said once it is saved. */
  done: string;
}

export interface ForgottenWording {
  title: string;
  answers: AnswerWording[];
}

/** The question about a forgotten stretch, with each answer's effect spelt out beforehand. */
export function wordForgotten(view: WearView, forgotten: Forgotten, conventions: Conventions): ForgottenWording {
  const { side, from, to, zone, parts, isRunning } = forgotten;
  const { date, byNight } = parts[parts.length - 1];
  const unit = byNight ? 'night' : 'day';
  const habits = habitsAround(view, parts[0].date);
  const time = (instant: Instant): string => timeSeenFrom(view.today, instant, view.deviceZone, conventions);

  const usualEffect = (): string => {
    const worn = side === 'out' && !byNight ? wearInGap(forgotten, usualOuts(forgotten, habits)) : [];
    if (worn.length === 1) return `Back in at ${time(worn[0].from)}`;
    if (!habits.areKnownFor(date) && !byNight) return 'Three 30 m meals a day';
    const week = parts.slice(-7);
    const outMs = lengthOf(week.flatMap((part) => habits.outsOn(part.date, zone))) / week.length;
    return `About ${formatBriefDuration(DAY - outMs)} a ${unit}`;
  };
  const leftOut = partsToLeaveOut(forgotten).map((part) => part.date);
  const leftOutEnds = [...new Set([leftOut[0], leftOut[leftOut.length - 1]])];

  const answers: AnswerWording[] = [
    { answer: 'usual', label: `My usual ${unit}s`, effect: usualEffect(), done: 'Filled in as an estimate' },
    {
      answer: 'not-worn',
      label: 'Not worn',
      effect: side === 'out' ? 'Stays as it is' : `Out from ${time(lastWornAt(forgotten, habits))}`,
      done: 'Counted as not worn',
    },
    {
      answer: 'worn',
      label: 'Worn throughout',
      effect: side === 'in' ? 'Stays as it is' : `Adds ${formatBriefDuration(lengthOf(parts))}`,
      done: 'Counted as worn',
    },
    {
      answer: 'uncounted',
      label: `Don’t count ${leftOut.length === 1 ? `this ${unit}` : `these ${unit}s`}`,
      effect: leftOutEnds.map((end) => formatDate(end, 'short', conventions)).join(' – '),
      done: `${countOf(leftOut.length, unit)} left out`,
    },
  ];
  const endsToday = dateAt(to, view.deviceZone) === view.today;
  const when = isRunning ? `since ${time(from)}` : `from ${time(from)} to ${time(to)}${endsToday ? ' today' : ''}`;
  return {
    title: `No taps ${when}. What happened?`,
    answers: answers.filter(({ answer }) => !(byNight && side === 'out' && answer === 'worn')),
  };
}
