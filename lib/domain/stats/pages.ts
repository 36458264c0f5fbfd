import type { Schedule } from '../plan/schedule';
import type { Conventions } from '../time/format';
import type { WearView } from '../wear/view';
import { type AlignerSpan, alignerSpans } from './aligners';
import { type Chart, chartOf } from './bars';
import { type ChartPage, type ChartPlace, pageAt, trackedRange } from './paging';
import { pageLine, pageName, spokenBar } from './wording';

/** Everything that one page of the chart shows and says. */
export interface PreparedPage extends ChartPage, Chart {
  key: string;
  name: string;
  line: string;
  /** Null where bars are too long to show a change of aligner. */
  aligners: AlignerSpan[] | null;
  /** What a screen reader says for each bar. */
  spoken: string[];
}

export type PageSource = (place: ChartPlace) => PreparedPage;

/** Works each page out once, and answers the same object for it from then on. */
export function pageSource(view: WearView, schedule: Schedule, conventions: Conventions): PageSource {
  const { firstWeekday } = conventions;
  const pages = new Map<string, PreparedPage>();
  const prepare = (place: ChartPlace, key: string): PreparedPage => {
    const page = pageAt(place, trackedRange(view), firstWeekday);
    const chart = chartOf(view, page, page.grain, firstWeekday);
    const aligners = page.grain === 'day' ? alignerSpans(schedule, page) : null;
    const startedOn = (date: string): number | undefined =>
      aligners?.find(({ first, startsHere }) => startsHere && first === date)?.number;
    return {
      ...page,
      ...chart,
      key,
      aligners,
      name: pageName(page, place, view.today, conventions),
      line: pageLine(view, chart.overall, page, conventions),
      spoken: chart.bars.map((bar) => spokenBar(bar, page.grain, conventions, startedOn(bar.first))),
    };
  };
  return (place) => {
    const key = `${place.tab} ${place.opened} ${place.pagesBack}`;
    if (!pages.has(key)) pages.set(key, prepare(place, key));
    return pages.get(key)!;
  };
}
