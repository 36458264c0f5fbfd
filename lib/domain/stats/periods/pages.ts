import type { Conventions } from '../../time/format';
import type { WearView } from '../../wear/view';
import { type BandSpan, bandSpans } from '../chart/band';
import { type Bar, type Chart, chartOf } from './bars';
import { pageLine } from '../figures/basis';
import { type ChartPage, type ChartPlace, pageAt, trackedRange } from './paging';
import { includesDate } from './periods';
import { pageName, spokenBar } from '../wording';

/** Everything that one page of the chart shows and says. */
export interface PreparedPage extends ChartPage, Chart {
  name: string;
  line: string;
  spans: BandSpan[];
  /** What a screen reader says for each bar. */
  spoken: string[];
}

export function preparePage(view: WearView, place: ChartPlace, conventions: Conventions): PreparedPage {
  const page = pageAt(place, trackedRange(view), conventions.firstWeekday);
  const chart = chartOf(view, page, page.grain, conventions.firstWeekday);
  const spans = bandSpans(view.treatment, page, page.grain);
  const begunIn = (bar: Bar): string | undefined =>
    spans.findLast(({ first, begins }) => begins && includesDate(bar, first))?.names[0];
  return {
    ...page,
    ...chart,
    spans,
    name: pageName(page, view.today, conventions),
    line: pageLine(chart),
    spoken: chart.bars.map((bar) => spokenBar(bar, page.grain, conventions, begunIn(bar))),
  };
}
