/** The printable report: one self-contained page, with no script and nothing to fetch. */
import { html, type Markup } from '../../markup';
import { earlierOf } from '../../time/dates';
import { formatBriefDuration, formatDate } from '../../time/format';
import { type Average, averageOf, countedDays, lastCompleteDate, trailingAverage } from '../../wear/days/averages';
import type { DayTotal } from '../../wear/days/totals';
import { countOf, notMedicalAdvice } from '../../wording';
import { type AlignerWear, hasUnloggedDays, isCutByRange, leastWornLine, wearByAligner } from '../figures/aligners';
import { ROLLING_DAYS } from '../periods/bars';
import { doubtLine, loggedCount, loggedDaysLine } from '../figures/basis';
import { breaksPerDay, limitLine } from '../breaks/wording';
import { breakHabits, countEstimated, countOverLimit } from '../breaks/breaks';
import { countedRange, hitRate } from '../figures/comparison';
import type { ReportSource } from './report';
import { daysLine, goalsLine, treatmentLine } from './basis';
import { careNotes } from './care-notes';
import { reportChart } from './chart';
import { REPORT_STYLE } from './style';
import { streaksIn } from '../figures/streaks';
import { sharesLine, sharesOf } from '../figures/verdicts';
import { dotted, formatFigure, formatRange, formatRate, streakLength, unitOf } from '../wording';

/** As many as fit on one page of A4 or US Letter, which is fewer when nights have a row of figures too. */
const MOST_ALIGNERS = { usual: 30, withNights: 12 };

function figure(name: string, value: string, detail: string | null): Markup {
  return html`<div>
    <dt>${name}</dt>
    <dd><b>${value}</b><small>${detail}</small></dd>
  </div>`;
}

function wearFigures(average: Average, { view }: ReportSource): Markup[] {
  const { days, byNight, averageMs } = average;
  const over = `Over ${countOf(days.length, `complete ${unitOf(average)}`)}`;
  const shares = sharesLine(sharesOf(view, average));
  return [
    figure(byNight ? 'Nightly average' : 'Daily average', formatFigure(averageMs), loggedDaysLine(average) ?? over),
    figure(byNight ? 'Nightly goal hit rate' : 'Goal hit rate', formatRate(hitRate(average)), shares),
  ];
}

/** What the 7-day card read as the range ended. After a week's pause that is no figure, so the report has none. */
function latestWeekFigure({ view, range, conventions }: ReportSource): Markup | null {
  const week = trailingAverage(view, ROLLING_DAYS, earlierOf(range.last, lastCompleteDate(view)));
  const dates = countedRange(week);
  if (!dates || dates.first <= range.first) return null;
  return figure(
    `Latest ${ROLLING_DAYS}-${unitOf(week)} average`,
    formatFigure(week.averageMs),
    dotted(formatRange(dates, view.today, conventions), loggedCount(week), doubtLine(week.days)),
  );
}

function habitFigures(counted: DayTotal[], { view, limits }: ReportSource): Markup[] {
  const { best } = streaksIn(view, counted);
  const streak = figure('Best streak', streakLength(best), doubtLine(best) ?? 'In a row with the goal met');
  const habits = breakHabits(view, counted);
  if (habits.days.length === 0) return [streak];
  if (habits.medianMs === null) return [streak, figure('Breaks a day', breaksPerDay(habits), 'No break logged')];
  const estimated = countEstimated(habits.breaks);
  const usual = `Usually ${formatBriefDuration(habits.medianMs)} long`;
  return [
    streak,
    figure('Breaks a day', breaksPerDay(habits), dotted(usual, estimated > 0 && `${estimated} estimated`)),
    figure(
      'Breaks over the limit',
      `${countOverLimit(habits, limits)} of ${habits.breaks.length}`,
      limitLine(habits, limits),
    ),
  ];
}

function alignerList({ view, range }: ReportSource, most: number): Markup | null {
  const all = wearByAligner(view, range);
  const shown = all.slice(-most);
  if (shown.length === 0) return null;
  const isInDoubt = ({ average }: AlignerWear): boolean => average.estimatedDays + average.unconfirmedDays > 0;
  const marksOf = (aligner: AlignerWear): string =>
    `${isCutByRange(aligner) ? '*' : ''}${isInDoubt(aligner) ? '†' : ''}${hasUnloggedDays(aligner) ? '‡' : ''}`;
  const rows = shown.map(
    (aligner) =>
      html`<li>
        <span>${aligner.briefName}${marksOf(aligner)}</span><b>${formatFigure(aligner.wornMs)}</b>
        <small>${aligner.average.metDays}/${aligner.average.days.length}</small>
      </li>`,
  );
  const parts = shown
    .filter(isCutByRange)
    .map(({ name, average, allDays }) => `${name}, ${average.days.length} of its ${allDays} days`);
  const notes = [
    leastWornLine(all),
    parts.length > 0 && `* Only partly in this range: ${parts.join('; ')}.`,
    shown.some(isInDoubt) && '† Has estimated or unconfirmed days.',
    shown.some(hasUnloggedDays) && '‡ Has days with no wear logged, which count as zero.',
    shown.some(({ datesEstimated }) => datesEstimated) && 'Change dates from before the wearer joined are estimates.',
  ];
  return html`<h2>
      Each aligner’s daily average and days met${all.length > shown.length && ` (the latest ${shown.length})`}
    </h2>
    <ul>
      ${rows}
    </ul>
    <p class="note">${notes.filter(Boolean).join(' ')}</p>`;
}

export function reportPage(source: ReportSource): string {
  const { view, range, name, conventions } = source;
  const dated = (date: string): string => formatDate(date, 'withYear', conventions);
  const dates = `${dated(range.first)} – ${dated(range.last)}`;
  const counted = countedDays(view, range.first, range.last);
  const averages = [false, true].map((byNight) => averageOf(counted, byNight)).filter(({ days }) => days.length > 0);
  const figures =
    counted.length > 0
      ? html`<dl>
          ${averages.flatMap((average) => wearFigures(average, source))}${latestWeekFigure(source)}${habitFigures(counted, source)}
        </dl>`
      : html`<p class="none">This range has no complete day of the plan that counts, so it has no averages.</p>`;
  const aligners = alignerList(source, averages.length > 1 ? MOST_ALIGNERS.withNights : MOST_ALIGNERS.usual);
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
          <p class="dates">${name !== '' && html`<bdi>${name}</bdi> · `}${dates}</p>
          <p><bdi>${view.plan.brand}</bdi> · ${treatmentLine(source)}</p>
          <div class="basis">
            ${counted.length > 0 && html`<p><b>Goal</b> ${goalsLine(counted, source)}</p>`}
            <p><b>Days</b> ${daysLine(source)}</p>
          </div>
        </header>
        <main>${figures}${reportChart(source)}${aligners}</main>
        <footer class="note">
          <p>
            Made on ${dated(view.today)} from the wearer’s own log. Tapped days have times that were tapped or typed.
            Estimated days were mostly filled in or imported. Unconfirmed days are part of over 24 hours with no tap,
            counted as worn. Averages count a day with no wear logged as zero.
          </p>
          <p><b>${notMedicalAdvice()}</b></p>
        </footer>
        ${careNotes(source)}
      </body>
    </html>`.source;
}
