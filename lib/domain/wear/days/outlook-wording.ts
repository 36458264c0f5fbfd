// Today's outlook in words: the headline, the out time that is left, and the forecast.
import { type Conventions, formatBriefDuration, formatDate, formatDuration, formatZone } from '../../time/format';
import { lengthOf } from '../../time/spans';
import { HOUR, MINUTE } from '../../time/units';
import type { Zone } from '../../time/zones';
import { countOf } from '../../wording';
import type { WearView } from '../view';
import { goalTone } from './goal';
import { type Meal, mealOf } from './labels';
import type { Forecast, Outlook } from './outlook';

const SHORT_MEAL: Record<Meal, string> = {
  breakfast: 'A short breakfast will do it.',
  lunch: 'A short lunch will do it.',
  snack: 'A short break will do it.',
  dinner: 'A short dinner will do it.',
};

const WITH_USUAL: Record<Meal, (total: string) => string> = {
  breakfast: (total) => `${total} today, with your usual breakfast.`,
  lunch: (total) => `${total} today, with your usual lunch.`,
  snack: (total) => `${total} today, with your usual break.`,
  dinner: (total) => `${total} today, with your usual dinner.`,
};

function goalInWords(goalMs: number): string {
  return goalMs % HOUR === 0 ? countOf(goalMs / HOUR, 'hour') : formatBriefDuration(goalMs);
}

function nightHeadline({ state, current }: Outlook): string {
  if (current.met) return 'The night’s goal is met.';
  return state.side === 'in' ? 'In for the night.' : 'Out until bedtime.';
}

function forecastHeadline({ ahead, wornMs }: Forecast, { current: { goalMs }, spareMs, day }: Outlook): string {
  if (wornMs >= goalMs) return `On course for your ${goalInWords(goalMs)}.`;
  // Nobody eats dinner in nine minutes, so that is not held out as a way to the goal.
  if (spareMs * 2 >= lengthOf(ahead) && ahead.length > 0) {
    return ahead.length > 1 ? 'Short breaks will do it.' : SHORT_MEAL[mealOf(ahead[0].from, day.endZone)];
  }
  return goalTone(wornMs, goalMs) === 'close' ? 'Close to your goal today.' : 'Every hour still counts.';
}

export function headlineOf(outlook: Outlook, isOverLimit: boolean): string {
  const { state, current, spareMs, isFirstDay, forecast } = outlook;
  if (current.notCounted === 'pause') return 'Tracking is paused.';
  if (state.side === 'none') return 'Ready when you are.';
  if (isOverLimit && !current.byNight) return 'Time to put them back in.';
  if (current.notCounted === 'untracked' && !current.byNight) return 'A day off from the figures.';
  if (current.byNight) return nightHeadline(outlook);
  if (state.side === 'out') return 'Taking a break.';
  if (current.met) return 'Today’s goal is met.';
  if (isFirstDay && spareMs < 0) return 'Your first day is under way.';
  if (forecast) return forecastHeadline(forecast, outlook);
  return spareMs < 0 ? 'Every hour still counts.' : 'Today’s goal is within reach.';
}

/** Names the day that the ring shows, which after a flight or with night retainers is not simply today. */
export function ringLabel(view: WearView, { day, state, foreignZone }: Outlook, conventions: Conventions): string {
  const zone = foreignZone ?? (view.fixedZone === view.deviceZone ? null : view.fixedZone);
  if (zone) return `${formatDate(day.date, 'withWeekday', conventions)} in ${formatZone(zone)}`;
  if (!day.byNight || day.notCounted === 'switch') return 'Worn today';
  return day.date < view.today && state.side !== 'in' ? 'Last night' : 'Tonight';
}

export function spareTimeLine({ state, day, current, spareMs, isFirstDay }: Outlook): string {
  const { met, byNight, notCounted, goalMs, wornMs } = current;
  if (notCounted === 'pause') return 'Paused days are not counted';
  if (byNight) {
    if (met) return 'Goal met for the night';
    if (state.side !== 'in') return wornMs > 0 ? `${formatBriefDuration(wornMs)} worn` : 'No wear logged yet';
    return `${formatBriefDuration(Math.ceil((goalMs - wornMs) / MINUTE) * MINUTE)} to the night’s goal`;
  }
  if (notCounted === 'untracked') return 'Today is not counted';
  if (met) return 'Goal met for today';
  if (state.side !== 'in' && day.wornMs === 0) return 'Nothing logged today';
  if (state.side === 'out') return `${formatBriefDuration(day.outMs)} out so far today`;
  if (isFirstDay && spareMs < 0) return 'Your day so far';
  return spareMs < MINUTE ? 'No out time left today' : `${formatBriefDuration(spareMs)} of out time left`;
}

/** The total that `forecastLine` gives, so that a screen can set it off. */
export function forecastFigure({ forecast, reachableMs }: Outlook): string {
  return formatDuration(forecast?.wornMs ?? reachableMs);
}

function countsByLine(zone: Zone): string {
  return `Wear counts by ${formatZone(zone)} time until your next tap.`;
}

/** Empty where there is no forecast to give: nobody sleeps until noon to reach a goal, and a day off has none. */
export function forecastLine(outlook: Outlook): string {
  const { state, day, current, forecast, foreignZone, withoutTap } = outlook;
  if (foreignZone) {
    return `${countsByLine(foreignZone)} Tap In, and the ring shows today here: ${formatBriefDuration(current.wornMs)} so far.`;
  }
  if (current.byNight || current.notCounted === 'pause' || current.notCounted === 'untracked') return '';
  if (withoutTap) {
    return `${countsByLine(withoutTap.zone)} Without one, today reaches ${formatBriefDuration(withoutTap.wornMs)}.`;
  }
  const total = forecastFigure(outlook);
  if (!forecast) return `${total} is still possible today.`;
  if (state.side === 'out') return `Put them in now for ${total} today.`;
  if (forecast.ahead.length === 0) return `${total} today, if they stay in.`;
  if (forecast.ahead.length > 1) return `${total} today, with your usual breaks.`;
  return WITH_USUAL[mealOf(forecast.ahead[0].from, day.endZone)](total);
}
