// Works out from the wearer's habits what most likely happened while they tapped nothing.
import type { Side } from '../../records/wear';
import { addDays, eachDate } from '../../time/dates';
import { type Span, spansLeft } from '../../time/spans';
import { HOUR, type Instant } from '../../time/units';
import { dateAt, type Zone } from '../../time/zones';
import { treatmentOn } from '../../treatment/day';
import { edgesOf, wearDateAt } from '../days/edges';
import { beginsANight, type Evidence, LEFT_RUNNING } from './facts';
import { habitsBefore } from './habits';

/** A tap this near to a usual break was made for that break. */
const SAME_MEAL = 2 * HOUR;

interface Untapped extends Span {
  zone: Zone;
  /** The tap at `from`, if there was one. */
  beganWith: Side | null;
  /** The tap at `to`, if there was one. */
  endedWith: Side | null;
}

/** The usual break that a tap belongs to: an Out is near its start, and an In near its end. */
export function mealAt(meals: Span[], side: Side, at: Instant): Span | undefined {
  const distance = (meal: Span): number => Math.abs((side === 'out' ? meal.from : meal.to) - at);
  return meals.filter((meal) => distance(meal) <= SAME_MEAL).sort((a, b) => distance(a) - distance(b))[0];
}

/**
 * When a wearer of night retainers most likely took them out, after an In at this time. That is their usual time of
 * waking. A sleep at another hour, which that time would make too long or too short, gets the usual length instead.
 */
export function likelyWaking(evidence: Evidence, inAt: Instant, zone: Zone): Instant {
  const dayZone = evidence.fixedZone ?? zone;
  const night = habitsBefore(evidence, inAt).nightOn(wearDateAt(evidence.treatment, inAt, dayZone), dayZone);
  const fits = night.to - inAt >= HOUR && night.to - inAt <= LEFT_RUNNING.night;
  return fits ? night.to : inAt + night.to - night.from;
}

/**
 * The time that the aligners were most likely out, which may reach past either end of the span.
 *
 * Take an Out at 12:30 and the next tap, another Out, at 19:00. The first began lunch, so lunch lasts its usual 35
 * minutes from 12:30. The second began dinner, so the usual dinner is not added as well. That leaves the usual snack.
 */
export function usualTimeOut(evidence: Evidence, untapped: Untapped): Span[] {
  const { treatment } = evidence;
  const { from, to, zone, beganWith, endedWith } = untapped;
  const habits = habitsBefore(evidence, from);
  const dates = eachDate(addDays(dateAt(from, zone), -1), dateAt(to, zone));
  const meals = dates.flatMap((date) => (treatmentOn(treatment, date).byNight ? [] : habits.breaksOn(date, zone)));
  const daytimes = dates
    .filter((date) => treatmentOn(treatment, date).byNight)
    .flatMap((date) => spansLeft(edgesOf(treatment, date, zone), [habits.nightOn(date, zone)]));

  const tapped = [beganWith && mealAt(meals, beganWith, from), endedWith && mealAt(meals, endedWith, to)];
  // Where no tap began the stretch, as after a typed end at 19:00, a meal that is under way by then keeps the rest of its time.
  const untappedMeals = meals
    .filter((meal) => !tapped.includes(meal) && (beganWith ? meal.from : meal.to) > from && meal.to < to)
    .map((meal) => ({ ...meal, from: Math.max(meal.from, from) }));
  const outs = [...untappedMeals, ...daytimes];
  if (beganWith === 'out' && !beginsANight(evidence, from, zone)) {
    outs.push({ from, to: from + habits.breakLength('from', from, zone) });
  }
  if (endedWith === 'in' && !beginsANight(evidence, to, zone)) {
    outs.push({ from: to - habits.breakLength('to', to, zone), to });
  }
  return outs;
}
