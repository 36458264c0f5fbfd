import { type Phrase, t } from '../../language';
import { daysBetween } from '../../time/dates';
import { type Conventions, formatDate, formatDuration, formatTime } from '../../time/format';
import { dateAt } from '../../time/zones';
import { treatmentOn } from '../../treatment/day';
import { wornNoun } from '../../treatment/wording';
import { type GoalTone, goalTone, TONE_NAMES } from './goal';
import type { Outlook } from './outlook';
import { reasonForNoGoal } from './totals';
import { LEFT_RUNNING } from '../timeline/facts';
import { shownState } from '../timeline/state';
import type { WearView } from '../view';

const TITLES = {
  aligners: {
    none: () => t('Aligners'),
    in: () => t('Aligners in', { context: 'state' }),
    out: () => t('Aligners out', { context: 'state' }),
  },
  retainers: {
    none: () => t('Retainers'),
    in: () => t('Retainers in', { context: 'state' }),
    out: () => t('Retainers out', { context: 'state' }),
  },
};

/** `Aligners in` and `Since 13:10`. The day is named once it is not today, or `always` for words that cannot be redrawn. */
export function stateInWords(
  view: WearView,
  conventions: Conventions,
  namesTheDay?: 'always',
): { title: string; since: string } {
  const { treatment, today, now, deviceZone } = view;
  const state = shownState(view);
  const title = TITLES[wornNoun(treatmentOn(treatment, today).series)][state.side]();
  if (state.side === 'none') return { title, since: t('No tap yet') };
  const date = dateAt(state.since, deviceZone);
  const daysAgo = daysBetween(date, dateAt(now, deviceZone));
  const time = formatTime(state.since, deviceZone, conventions);
  if (daysAgo === 0 && !namesTheDay) return { title, since: t('Since {time}', { time }) };
  const day = formatDate(date, daysAgo < 7 ? 'weekday' : 'short', conventions);
  return { title, since: t('Since {day} {time}', { day, time }) };
}

export interface Prospect {
  tone: GoalTone;
  /** `≈ Heading for 21 h 20 m`. The sign is the one on the week's marks, so the tone does not rest on colour. */
  text: string;
  /** With the tone in words, for a screen reader. */
  spoken: string;
}

const TONE_SIGNS: Record<GoalTone, string> = { met: '✓', close: '≈', under: '–' };
const SPOKEN_FORECASTS: Record<GoalTone, Phrase> = { ...TONE_NAMES, met: () => t('On course') };

/** How the ring's day has ended or is likely to. A side that was left running gives no forecast, as it may be untrue. */
export function prospectOf({ now, today }: WearView, { state, day, forecast }: Outlook): Prospect | null {
  if (state.side === 'none' || reasonForNoGoal(day) || day.kind === 'unconfirmed') return null;
  const isNightOver = day.byNight && state.side === 'out' && day.date < today && day.wornMs > 0;
  if (day.met || isNightOver) {
    const tone = goalTone(day.wornMs, day.goalMs);
    return { tone, text: `${TONE_SIGNS[tone]} ${TONE_NAMES[tone]()}`, spoken: TONE_NAMES[tone]() };
  }
  if (!forecast || now - state.since > LEFT_RUNNING[state.side]) return null;
  const tone = goalTone(forecast.wornMs, day.goalMs);
  const total = formatDuration(forecast.wornMs);
  const words =
    state.side === 'in'
      ? t('Heading for {duration}', { duration: total })
      : t('{duration} if in now', { duration: total });
  return { tone, text: `${TONE_SIGNS[tone]} ${words}`, spoken: `${SPOKEN_FORECASTS[tone]()}. ${words}` };
}
