/** Shares the timeline out among dates. */
import { type DayNumber, fromDayNumber, type LocalDate, toDayNumber } from '../../time/dates';
import type { Span } from '../../time/spans';
import { DAY, type Instant } from '../../time/units';
import { startOfDayNumber, type Zone } from '../../time/zones';
import { hasNights, treatmentOn } from '../../treatment/day';
import { LEFT_RUNNING, type Stretch } from '../timeline/facts';
import { timelineBetween } from '../timeline/timeline';
import type { WearView } from '../view';
import { edgesOf, reachOf, startOfWearDay } from './edges';

/** Some dates in a row, with all of the timeline that can fall on them. */
interface Days {
  firstDay: DayNumber;
  lastDay: DayNumber;
  reach: Span;
  timeline: Stretch[];
}

export function daysFrom(view: WearView, first: LocalDate, last: LocalDate): Days {
  const [firstDay, lastDay] = [toDayNumber(first), toDayNumber(last)];
  const reach = reachOf(first, last);
  return { firstDay, lastDay, reach, timeline: timelineBetween(view, reach.from, reach.to) };
}

type VisitPiece = (day: DayNumber, from: Instant, to: Instant, stretch: Stretch) => void;

/**
 * Cuts wear and unknown time, up to now, into the share of each date. Each instant goes to one date: the one that it
 * has in its stretch's zone, or in the plan's fixed one.
 *
 * With night retainers, a sleep is not cut. It goes whole to the night in which it begins, which runs from noon to
 * noon and has the date of its evening. So 08:00 to 16:00 on the 12th is 8 hours of the night of the 11th.
 */
export function eachPiece(view: WearView, { firstDay, lastDay, reach, timeline }: Days, visit: VisitPiece): void {
  const { now, fixedZone, treatment } = view;
  const anyNights = hasNights(treatment);
  const isNight = (day: DayNumber): boolean => treatmentOn(treatment, fromDayNumber(day)).byNight;
  const limit = Math.min(now, reach.to);
  // Most stretches fall on the same day as the one before, so that day's end is kept from one to the next.
  let zone: Zone | null = null;
  let day = firstDay;
  let dayEnd = -Infinity;
  let sleep: { day: DayNumber; of: Stretch | undefined; to: Instant } | undefined;

  for (const stretch of timeline) {
    if (stretch.side !== 'in' && stretch.side !== 'unknown') continue;
    let from = stretch.from > reach.from ? stretch.from : reach.from;
    const to = stretch.to < limit ? stretch.to : limit;
    if (zone !== (fixedZone ?? stretch.zone)) {
      zone = fixedZone ?? stretch.zone;
      // The date in any zone is later than this one. The loop below steps up to it.
      day = Math.floor(from / DAY) - 2;
      dayEnd = -Infinity;
    }
    while (from < to) {
      while (dayEnd <= from) {
        day += 1;
        dayEnd = startOfDayNumber(day + 1, zone);
      }
      let own = day;
      let end = to < dayEnd ? to : dayEnd;
      if (anyNights && isNight(day)) {
        if (isNight(day - 1) && from < startOfWearDay(day, zone, true)) own = day - 1;
        // A sleep that the wearer has lengthened by hand is two stretches.
        if (sleep?.to === from && sleep.of && sleep.of === stretch.partOf) own = sleep.day;
        const isOneSleep = stretch.side === 'in' && to - stretch.from <= LEFT_RUNNING.in;
        end = isOneSleep ? to : Math.min(to, startOfWearDay(own + 1, zone, true));
        sleep = isOneSleep ? { day: own, of: stretch.partOf, to } : undefined;
      }
      if (own >= firstDay && own <= lastDay) visit(own, from, end, stretch);
      from = end;
    }
  }
}

/**
 * The time that changes of zone took from each date. A tap in Paris at 20:00 ends a session from New York, where it is
 * 14:00. That date had ten hours to run and now has four, so it has lost six. A flight west gives a negative loss.
 */
export function timeLostToTravel({ treatment, fixedZone }: WearView, { timeline }: Days): Map<LocalDate, number> {
  const lost = new Map<LocalDate, number>();
  const flights = fixedZone ? [] : timeline.filter(({ zone }, index) => index > 0 && zone !== timeline[index - 1].zone);
  let zoneLeft = timeline[0]?.zone;
  for (const { from: at, zone } of flights) {
    const stillToRun = ({ from, to }: Span): number => Math.max(0, to - Math.max(from, at));
    for (const days of [-2, -1, 0, 1]) {
      const date = fromDayNumber(Math.floor(at / DAY) + days);
      const loss = stillToRun(edgesOf(treatment, date, zoneLeft)) - stillToRun(edgesOf(treatment, date, zone));
      lost.set(date, (lost.get(date) ?? 0) + loss);
    }
    zoneLeft = zone;
  }
  return lost;
}
