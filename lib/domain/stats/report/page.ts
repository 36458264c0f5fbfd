/** The printable report: one self-contained page, with no script and nothing to fetch. */
import { languageHabits, sentences, t } from '../../language';
import { html, type Markup } from '../../markup';
import { careTitle } from '../../plan/care-events';
import { earlierOf } from '../../time/dates';
import { formatBriefDuration, formatDate } from '../../time/format';
import { type Average, averageOf, countedDays, lastCompleteDate, trailingAverage } from '../../wear/days/averages';
import type { DayTotal } from '../../wear/days/totals';
import { cutAtFigures, NO_BREAK_SPACE, notMedicalAdvice } from '../../wording';
import { type AlignerWear, hasUnloggedDays, isCutByRange, leastWornLine, wearByAligner } from '../figures/aligners';
import { ROLLING_DAYS } from '../periods/bars';
import { doubtLine, loggedCount, loggedDaysLine } from '../figures/basis';
import { breaksPerDay, limitLine } from '../breaks/wording';
import { breakHabits, countOverLimit, estimatedBreaksLine } from '../breaks/breaks';
import { countedRange, hitRate } from '../figures/comparison';
import type { ReportSource } from './report';
import { daysLine, goalsLine, treatmentLine } from './basis';
import { reportChart } from './chart';
import { REPORT_STYLE } from './style';
import { streaksIn } from '../figures/streaks';
import { sharesLine, sharesOf } from '../figures/verdicts';
import { averageName, dotted, formatFigure, formatRange, formatRate, streakLength, unitOf } from '../wording';

/** As many as fit on one page of A4 or US Letter, which is fewer when nights have a row of figures too. */
const MOST_ALIGNERS = { usual: 30, withNights: 12 };

function withFiguresWhole(text: string): string {
  return cutAtFigures(text)
    .map((part, index) => (index % 2 === 1 ? part.replaceAll(' ', NO_BREAK_SPACE) : part))
    .join('');
}

function figure(name: string, value: string, detail: string | null): Markup {
  return html`<div>
    <dt>${name}</dt>
    <dd><b>${value}</b><small>${detail && withFiguresWhole(detail)}</small></dd>
  </div>`;
}

function wearFigures(average: Average, { view }: ReportSource): Markup[] {
  const { days, byNight, averageMs } = average;
  const over = t(
    '{unit, select, night {Over {count, plural, one {# complete night} other {# complete nights}}} other {Over {count, plural, one {# complete day} other {# complete days}}}}',
    { unit: unitOf(average), count: days.length, context: 'the days that an average covers' },
  );
  const shares = sharesLine(sharesOf(view, average));
  return [
    figure(averageName(average), formatFigure(averageMs), loggedDaysLine(average) ?? over),
    figure(byNight ? t('Nightly goal hit rate') : t('Goal hit rate'), formatRate(hitRate(average)), shares),
  ];
}

/** What the 7-day card read as the range ended. After a week's pause that is no figure, so the report has none. */
function latestWeekFigure({ view, range, conventions }: ReportSource): Markup | null {
  const week = trailingAverage(view, ROLLING_DAYS, earlierOf(range.last, lastCompleteDate(view)));
  const dates = countedRange(week);
  if (!dates || dates.first <= range.first) return null;
  return figure(
    t('{unit, select, night {Latest {length}-night average} other {Latest {length}-day average}}', {
      unit: unitOf(week),
      length: ROLLING_DAYS,
    }),
    formatFigure(week.averageMs),
    dotted(formatRange(dates, view.today, conventions), loggedCount(week), doubtLine(week.days)),
  );
}

function habitFigures(counted: DayTotal[], { view, limits }: ReportSource): Markup[] {
  const { best } = streaksIn(counted);
  const streak = figure(t('Best streak'), streakLength(best), doubtLine(best) ?? t('In a row with the goal met'));
  const habits = breakHabits(view, counted);
  if (habits.days.length === 0) return [streak];
  if (habits.medianMs === null) return [streak, figure(t('Breaks a day'), breaksPerDay(habits), t('No break logged'))];
  const usual = t('Usually {duration} long', { duration: formatBriefDuration(habits.medianMs) });
  return [
    streak,
    figure(t('Breaks a day'), breaksPerDay(habits), dotted(usual, estimatedBreaksLine(habits.breaks))),
    figure(
      t('Breaks over the limit'),
      t('{count} of {total}', { count: countOverLimit(habits, limits), total: habits.breaks.length }),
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
  const parts = shown.filter(isCutByRange).map(({ name, average, allDays }) =>
    t('{aligner}, {count} of its {days, plural, one {# day} other {# days}}', {
      aligner: name,
      count: average.days.length,
      days: allDays,
    }),
  );
  const notes = sentences(
    leastWornLine(all),
    parts.length > 0 && t('* Only partly in this range: {aligners}.', { aligners: parts.join('; ') }),
    shown.some(isInDoubt) && t('† Has estimated or unconfirmed days.'),
    shown.some(hasUnloggedDays) && t('‡ Has days with no wear logged, which count as zero.'),
    shown.some(({ datesEstimated }) => datesEstimated) &&
      t('Change dates from before the wearer joined are estimates.'),
  );
  const heading =
    all.length > shown.length
      ? t('Each aligner’s daily average and days met (the latest {count})', { count: shown.length })
      : t('Each aligner’s daily average and days met');
  return html`<h2>${heading}</h2>
    <ul>
      ${rows}
    </ul>
    <p class="note">${withFiguresWhole(notes)}</p>`;
}

/** They come after the summary, which so stays on its one sheet however long they are. */
function careNotes({ noted = [], conventions }: ReportSource): Markup | null {
  if (noted.length === 0) return null;
  const notes = noted.map(
    (event) =>
      html`<p class="care">
        <b>${formatDate(event.date, 'withYear', conventions)} · ${careTitle(event, conventions)}</b><br />
        <bdi>${event.note!}</bdi>
      </p>`,
  );
  return html`<section class="notes">
    <h2>${t('The wearer’s notes')}</h2>
    ${notes}
  </section>`;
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
      : html`<p class="none">
          ${t('This range has no complete day of the plan that counts, so it has no averages.')}
        </p>`;
  const aligners = alignerList(source, averages.length > 1 ? MOST_ALIGNERS.withNights : MOST_ALIGNERS.usual);
  const method = t(
    'Made on {date} from the wearer’s own log. Tapped days have times that were tapped or typed. Estimated days were mostly filled in or imported. Unconfirmed days are part of over 24 hours with no tap, counted as worn. Averages count a day with no wear logged as zero.',
    { date: dated(view.today) },
  );
  return html`<!doctype html>
    <html lang="${languageHabits().tag}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t('Wear report')}, ${dates}</title>
        ${REPORT_STYLE}
      </head>
      <body>
        <header>
          <h1>${t('Wear report')}</h1>
          <p class="dates">${name !== '' && html`<bdi>${name}</bdi> · `}${dates}</p>
          <p><bdi>${view.plan.brand}</bdi> · ${treatmentLine(source)}</p>
          <div class="basis">
            ${counted.length > 0 && html`<p><b>${t('Goal')}</b> ${withFiguresWhole(goalsLine(counted, source))}</p>`}
            <p><b>${t('Days', { context: 'report heading' })}</b> ${daysLine(source)}</p>
          </div>
        </header>
        <main>${figures}${reportChart(source)}${aligners}</main>
        <footer class="note">
          <p>${method}</p>
          <p><b>${notMedicalAdvice()}</b></p>
        </footer>
        ${careNotes(source)}
      </body>
    </html>`.source;
}
