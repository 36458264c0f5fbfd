import { addDays, type LocalDate, type Weekday } from '../time/dates';
import { runningDate } from '../wear/day';
import type { WearView } from '../wear/view';
import { addPeriods, type DateRange, earlierOf, type Grain, laterOf, periodOf } from './periods';

export const BARS_PER_PAGE: Record<Grain, number> = { day: 14, week: 12, month: 12 };

/** What the chart is showing. It counts back from the present, so the latest page stays the latest past midnight. */
export interface ChartPlace {
  tab: Grain;
  /** One week or month is open to show its days, and pages are then single weeks or months. */
  opened: boolean;
  pagesBack: number;
}

export interface ChartPage extends DateRange {
  grain: Grain;
  hasEarlier: boolean;
  hasLater: boolean;
}

/** From the plan start or the first wear, whichever came first, to the date that wear is counting towards. */
export function trackedRange(view: WearView): DateRange {
  const last = laterOf(view.today, runningDate(view).date);
  return { first: earlierOf(earlierOf(view.plan.startDate, last), view.firstLogged ?? last), last };
}

export function pageAt({ tab, opened, pagesBack }: ChartPlace, tracked: DateRange, firstWeekday: Weekday): ChartPage {
  const length = opened ? 1 : BARS_PER_PAGE[tab];
  const latest = periodOf(tracked.last, tab, firstWeekday).first;
  const first = addPeriods(latest, tab, 1 - length * (pagesBack + 1));
  const last = addDays(addPeriods(first, tab, length), -1);
  return { first, last, grain: opened ? 'day' : tab, hasEarlier: first > tracked.first, hasLater: pagesBack > 0 };
}

/** The page of that kind which holds the date. */
export function placeOf(
  date: LocalDate,
  kind: Omit<ChartPlace, 'pagesBack'>,
  tracked: DateRange,
  firstWeekday: Weekday,
): ChartPlace {
  const place = { ...kind, pagesBack: 0 };
  while (pageAt(place, tracked, firstWeekday).first > date) place.pagesBack += 1;
  return place;
}

export function latestPlace(tab: Grain): ChartPlace {
  return { tab, opened: false, pagesBack: 0 };
}

/** The place itself, the pages on either side of it and the latest of each tab. One can be listed twice. */
export function placesAround(place: ChartPlace, hasEarlier: boolean): ChartPlace[] {
  const steps = [0, ...(hasEarlier ? [1] : []), ...(place.pagesBack > 0 ? [-1] : [])];
  const tabs = Object.keys(BARS_PER_PAGE) as Grain[];
  return [...steps.map((step) => ({ ...place, pagesBack: place.pagesBack + step })), ...tabs.map(latestPlace)];
}
