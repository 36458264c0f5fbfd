import { formatBriefDuration, formatDate, formatDuration } from '../time/format';
import { MINUTE } from '../time/units';
import { averageBetween, averageOf } from '../wear/averages';
import { countOf, NOT_MEDICAL_ADVICE } from '../wording';
import { wearByAligner } from './aligners';
import { ROLLING_DAYS } from './bars';
import { breaksPerDay } from './break-wording';
import { breakHabits } from './breaks';
import { countedRange, hitRate } from './comparison';
import { html, type Markup } from '../markup';
import type { ReportSource } from './report';
import { reportChart } from './report-chart';
import { REPORT_STYLE } from './report-style';
import { streaksIn } from './streaks';
import { formatFigure, formatRange, formatRate, goalMetLine, loggedCount, loggedDaysLine } from './wording';

/** As many as fit on one page of A4 or US Letter. */
const MOST_ALIGNERS = 27;

function figure(name: string, value: string, detail: string): Markup {
  return html`<div>
    <dt>${name}</dt>
    <dd><b>${value}</b><small>${detail}</small></dd>
  </div>`;
}

function figures({ view, range, limits, conventions }: ReportSource): Markup {
  const average = averageBetween(view, range.first, range.last);
  const habits = breakHabits(view, average.days, limits);
  const lastWeek = averageOf(average.days.slice(-ROLLING_DAYS));
  const weekDates = countedRange(lastWeek);
  if (!weekDates) return html`<p class="none">This range has no complete day of the plan, so it has no averages.</p>`;
  const counted = `Over ${countOf(average.days.length, 'complete day')}`;
  const limit = formatBriefDuration(view.plan.outLimitMin * MINUTE);
  const usual = habits.medianMs === null ? 'No break logged' : `Usually ${formatBriefDuration(habits.medianMs)} long`;
  return html`<dl>
    ${figure('Daily average', formatFigure(average.averageMs), loggedDaysLine(average) ?? counted)}
    ${
      average.days.length > ROLLING_DAYS
        ? figure(
            `Latest ${ROLLING_DAYS}-day average`,
            formatFigure(lastWeek.averageMs),
            loggedCount(lastWeek) ?? formatRange(weekDates, view.today, conventions),
          )
        : figure('Total wear', formatDuration(average.sumMs), counted)
    }
    ${figure('Goal hit rate', formatRate(hitRate(average)), goalMetLine(average))}
    ${figure('Best streak', countOf(streaksIn(average.days).best?.length ?? 0, 'day'), 'In a row with the goal met')}
    ${figure('Breaks a day', breaksPerDay(habits), usual)}
    ${figure('Breaks over the limit', `${habits.overLimit} of ${habits.count}`, `The limit is ${limit}`)}
  </dl>`;
}

function aligners({ view, schedule, range }: ReportSource): Markup | null {
  const all = wearByAligner(view, schedule, range);
  const rows = all
    .slice(-MOST_ALIGNERS)
    .map(
      ({ number, wornMs, average }) =>
        html`<li>
          Aligner ${number}<b>${formatFigure(wornMs)}</b><small>${average.metDays}/${average.days.length} met</small>
        </li>`,
    );
  if (rows.length === 0) return null;
  return html`<h2>Daily average for each aligner${all.length > rows.length && ` (the latest ${rows.length})`}</h2>
    <ul>
      ${rows}
    </ul>`;
}

/** One self-contained page, with no script and nothing to fetch. */
export function reportPage(source: ReportSource): string {
  const { view, range, schedule, brand, conventions } = source;
  const dated = (date: string): string => formatDate(date, 'withYear', conventions);
  const dates = `${dated(range.first)} – ${dated(range.last)}`;
  const goal = formatBriefDuration(view.plan.dailyGoalMin * MINUTE);
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Wear report, ${dates}</title>
        ${REPORT_STYLE}
      </head>
      <body>
        <header>
          <h1>Wear report</h1>
          <p class="dates">${dates}</p>
          <p>
            <bdi>${brand}</bdi> · ${countOf(schedule.length, 'aligner')} from ${dated(view.plan.startDate)} · current
            goal ${goal} a day
          </p>
        </header>
        <main>${figures(source)}${reportChart(source)}${aligners(source)}</main>
        <footer class="note">
          <p>
            Made on ${dated(view.today)} from times that the wearer logged. Averages count complete days since the plan
            start, with an unlogged day as zero. A gap of a day or more is not counted as a break.
          </p>
          <p><b>${NOT_MEDICAL_ADVICE}</b></p>
        </footer>
      </body>
    </html>`.source;
}
