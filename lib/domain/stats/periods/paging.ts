/** Which dates a page of the chart holds. */
import { addDays, addMonths, earlierOf, laterOf, type LocalDate, startOfMonth, type Weekday } from '../../time/dates';
import type { TreatmentSeries } from '../../treatment/treatment';
import { runningDate } from '../../wear/days/day';
import type { WearView } from '../../wear/view';
import { addPeriods, type DateRange, type Grain, periodOf, rangeUntil } from './periods';

const BARS_PER_PAGE: Record<Grain, number> = { day: 14, week: 12, month: 12 };
const FIRST_HALF_DAYS = 15;

/** What the chart is showing. It counts back from the present, so the latest page stays the latest past midnight. */
export interface ChartPlace {
  tab: Grain;
  /** One week or month is open to show its days, and pages are then single weeks or half months. */
  opened: boolean;
  pagesBack: number;
}

export interface ChartPage extends DateRange {
  grain: Grain;
  hasEarlier: boolean;
  hasLater: boolean;
}

/** From the first day that counts or has wear to the date that wear is counting towards, within the view's series. */
export function trackedRange(view: WearView): DateRange {
  const { currentDate, countedFrom, firstLogged, onlySeries } = view;
  const latest = laterOf(currentDate, runningDate(view).date);
  const earliest = earlierOf(earlierOf(countedFrom, latest), firstLogged ?? latest);
  const series = onlySeries && rangeUntil(onlySeries, latest);
  return series ? { first: laterOf(earliest, series.first), last: series.last } : { first: earliest, last: latest };
}

/** The series that the figures can be narrowed to: those with tracked days, when there are several. */
export function seriesToChoose(view: WearView): TreatmentSeries[] {
  const tracked = view.treatment.series.filter((onlySeries) => {
    const { first, last } = trackedRange({ ...view, onlySeries });
    return first <= last;
  });
  return tracked.length > 1 ? tracked : [];
}

/** A month opens in halves, as 31 bars would each be too narrow to tap. */
function halfMonthBefore(date: LocalDate, halves: number): DateRange {
  const back = halves + (Number(date.slice(8)) <= FIRST_HALF_DAYS ? 1 : 0);
  const month = periodOf(addMonths(startOfMonth(date), -Math.floor(back / 2)), 'month', 0);
  const middle = addDays(month.first, FIRST_HALF_DAYS);
  return back % 2 === 1 ? { ...month, last: addDays(middle, -1) } : { ...month, first: middle };
}

function datesAt({ tab, opened, pagesBack }: ChartPlace, latest: LocalDate, firstWeekday: Weekday): DateRange {
  if (opened && tab === 'month') return halfMonthBefore(latest, pagesBack);
  const length = opened ? 1 : BARS_PER_PAGE[tab];
  const first = addPeriods(periodOf(latest, tab, firstWeekday).first, tab, 1 - length * (pagesBack + 1));
  return { first, last: addDays(addPeriods(first, tab, length), -1) };
}

/** Weeks and months begin with the first that was tracked, so that a new wearer's bars fill the chart. */
export function pageAt(place: ChartPlace, tracked: DateRange, firstWeekday: Weekday): ChartPage {
  const dates = datesAt(place, tracked.last, firstWeekday);
  const grain = place.opened ? 'day' : place.tab;
  const earliest = periodOf(earlierOf(tracked.first, dates.last), grain, firstWeekday).first;
  const first = grain === 'day' ? dates.first : laterOf(dates.first, earliest);
  return { first, last: dates.last, grain, hasEarlier: dates.first > tracked.first, hasLater: place.pagesBack > 0 };
}

/** The page of that kind which holds the date. */
export function placeOf(
  date: LocalDate,
  kind: Omit<ChartPlace, 'pagesBack'>,
  tracked: DateRange,
  firstWeekday: Weekday,
): ChartPlace {
  const place = { ...kind, pagesBack: 0 };
  while (datesAt(place, tracked.last, firstWeekday).first > date) place.pagesBack += 1;
  return place;
}

export function latestPlace(tab: Grain): ChartPlace {
  return { tab, opened: false, pagesBack: 0 };
}
