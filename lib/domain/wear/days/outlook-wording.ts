// Today's outlook in words: the headline, the out time that is left, and the forecast.
import { type Phrase, sentences, t } from '../../language';
import { type Conventions, formatBriefDuration, formatDate, formatDuration, formatZone } from '../../time/format';
import { lengthOf } from '../../time/spans';
import { HOUR, MINUTE } from '../../time/units';
import type { Zone } from '../../time/zones';
import { NOT_COUNTED_LABELS } from '../../treatment/wording';
import type { WearView } from '../view';
import { goalTone } from './goal';
import { type Meal, mealOf } from './labels';
import type { Forecast, Outlook } from './outlook';

const SHORT_MEAL: Record<Meal, Phrase> = {
  breakfast: () => t('A short breakfast will do it.'),
  lunch: () => t('A short lunch will do it.'),
  snack: () => t('A short break will do it.'),
  dinner: () => t('A short dinner will do it.'),
};

const WITH_USUAL: Record<Meal, (total: string) => string> = {
  breakfast: (total) => t('{duration} today, with your usual breakfast.', { duration: total }),
  lunch: (total) => t('{duration} today, with your usual lunch.', { duration: total }),
  snack: (total) => t('{duration} today, with your usual break.', { duration: total }),
  dinner: (total) => t('{duration} today, with your usual dinner.', { duration: total }),
};

function onCourseHeadline(goalMs: number): string {
  return goalMs % HOUR === 0
    ? t('{hours, plural, one {On course for your # hour.} other {On course for your # hours.}}', {
        hours: goalMs / HOUR,
      })
    : t('On course for your {duration}.', { duration: formatBriefDuration(goalMs) });
}

function nightHeadline({ state, current }: Outlook): string {
  // A changeover day's total holds that morning's wear, which is no part of the night.
  if (current.met && current.notCounted !== 'switch') return t('The night’s goal is met.');
  return state.side === 'in' ? t('In for the night.') : t('Out until bedtime.');
}

function forecastHeadline({ ahead, wornMs }: Forecast, { current: { goalMs }, spareMs, day }: Outlook): string {
  if (wornMs >= goalMs) return onCourseHeadline(goalMs);
  // Nobody eats dinner in nine minutes, so that is not held out as a way to the goal.
  if (spareMs * 2 >= lengthOf(ahead) && ahead.length > 0) {
    return ahead.length > 1 ? t('Short breaks will do it.') : SHORT_MEAL[mealOf(ahead[0].from, day.endZone)]();
  }
  return goalTone(wornMs, goalMs) === 'close' ? t('Close to your goal today.') : t('Every hour still counts.');
}

export function headlineOf(outlook: Outlook, isOverLimit: boolean): string {
  const { state, current, spareMs, isFirstDay, forecast } = outlook;
  if (current.notCounted === 'pause') return t('Tracking is paused.');
  if (state.side === 'none') return t('Ready when you are.');
  if (isOverLimit && !current.byNight) return t('Time to put them back in.');
  if (current.notCounted === 'untracked' && !current.byNight) return t('A day off from the figures.');
  if (current.byNight) return nightHeadline(outlook);
  if (state.side === 'out') return t('Taking a break.');
  if (current.met) return t('Today’s goal is met.');
  if (isFirstDay && spareMs < 0) return t('Your first day is under way.');
  if (forecast) return forecastHeadline(forecast, outlook);
  return spareMs < 0 ? t('Every hour still counts.') : t('Today’s goal is within reach.');
}

/** Names the day that the ring shows, which after a flight or with night retainers is not simply today. */
export function ringLabel(view: WearView, { day, state, foreignZone }: Outlook, conventions: Conventions): string {
  const zone = foreignZone ?? (view.fixedZone === view.deviceZone ? null : view.fixedZone);
  if (zone)
    return t('{date} in {zone}', {
      date: formatDate(day.date, 'withWeekday', conventions),
      zone: formatZone(zone),
      context: 'a date in a city’s time zone',
    });
  if (day.notCounted === 'switch' && day.date < view.today) return formatDate(day.date, 'withWeekday', conventions);
  if (!day.byNight || day.notCounted === 'switch') return t('Worn today');
  return day.date < view.today && state.side !== 'in' ? t('Last night') : t('Tonight');
}

export function spareTimeLine({ state, day, current, spareMs, withoutTap, isFirstDay }: Outlook): string {
  const { met, byNight, notCounted, goalMs, wornMs } = current;
  if (notCounted === 'pause') return t('Paused days are not counted');
  if (byNight) {
    if (notCounted === 'switch' || notCounted === 'night-off') return NOT_COUNTED_LABELS[notCounted]();
    if (met) return t('Goal met for the night');
    if (state.side !== 'in')
      return wornMs > 0 ? t('{duration} worn', { duration: formatBriefDuration(wornMs) }) : t('No wear logged yet');
    return t('{duration} to the night’s goal', {
      duration: formatBriefDuration(Math.ceil((goalMs - wornMs) / MINUTE) * MINUTE),
    });
  }
  if (notCounted === 'untracked') return t('Today is not counted');
  if (met) return t('Goal met for today');
  if (state.side !== 'in' && day.wornMs === 0) return t('Nothing logged today');
  if (state.side === 'out') return t('{duration} out so far today', { duration: formatBriefDuration(day.outMs) });
  if (isFirstDay && spareMs < 0) return t('Your day so far');
  // Until the next tap the totals go by the old zone, whose day is still whole.
  if (current.isCutShort || (spareMs < 0 && withoutTap && withoutTap.wornMs >= goalMs))
    return t('Travel made this day too short for the goal');
  return spareMs < MINUTE
    ? t('No out time left today')
    : t('{duration} of out time left', { duration: formatBriefDuration(spareMs) });
}

/** The total that `forecastLine` gives, so that a screen can set it off. */
export function forecastFigure({ forecast, reachableMs }: Outlook): string {
  return formatDuration(forecast?.wornMs ?? reachableMs);
}

function countsByLine(zone: Zone): string {
  return t('Wear counts by {zone} time until your next tap.', { zone: formatZone(zone) });
}

/** Empty where there is no forecast to give: nobody sleeps until noon to reach a goal, and a day off has none. */
export function forecastLine(outlook: Outlook): string {
  const { state, day, current, forecast, foreignZone, withoutTap } = outlook;
  if (foreignZone) {
    return sentences(
      countsByLine(foreignZone),
      t('Tap In, and the ring shows today here: {duration} so far.', { duration: formatBriefDuration(current.wornMs) }),
    );
  }
  if (current.byNight || current.notCounted === 'pause' || current.notCounted === 'untracked') return '';
  if (withoutTap) {
    return sentences(
      countsByLine(withoutTap.zone),
      t('Without one, today reaches {duration}.', {
        duration: formatBriefDuration(withoutTap.wornMs),
        context: 'without a tap',
      }),
    );
  }
  const total = forecastFigure(outlook);
  if (!forecast) return t('{duration} is still possible today.', { duration: total });
  if (state.side === 'out') return t('Put them in now for {duration} today.', { duration: total });
  if (forecast.ahead.length === 0) return t('{duration} today, if they stay in.', { duration: total });
  if (forecast.ahead.length > 1) return t('{duration} today, with your usual breaks.', { duration: total });
  return WITH_USUAL[mealOf(forecast.ahead[0].from, day.endZone)](total);
}
