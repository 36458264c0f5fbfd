/** The wearer's own notes, after the printable summary, which so stays on its one sheet however long they are. */
import { t } from '../../language';
import { html, type Markup } from '../../markup';
import { byCareTime, careTitle } from '../../plan/care-events';
import type { CareEvent } from '../../records/care';
import { formatDate } from '../../time/format';
import { lastCompleteDate } from '../../wear/days/averages';
import type { WearView } from '../../wear/view';
import type { DateRange } from '../periods/periods';
import type { ReportSource } from './report';

const STYLE = html`<style>
  .notes h2 {
    break-after: avoid;
  }
  .care {
    break-inside: avoid;
    margin-top: 4pt;
    overflow-wrap: anywhere;
  }
  .care bdi {
    white-space: pre-wrap;
  }
</style>`;

/**
 * The events in a range that have a note, earliest first. The usual ranges stop at yesterday only because today's wear
 * is unfinished, so they take today's notes too: this morning's lost attachment is what the checkup needs to hear of.
 */
export function notedIn(events: readonly CareEvent[], view: WearView, { first, last }: DateRange): CareEvent[] {
  const end = last >= lastCompleteDate(view) ? view.today : last;
  return events.filter(({ date, note }) => date >= first && date <= end && note?.trim()).sort(byCareTime);
}

export function careNotes({ noted = [], conventions }: ReportSource): Markup | null {
  if (noted.length === 0) return null;
  const notes = noted.map(
    (event) =>
      html`<p class="care">
        <b>${formatDate(event.date, 'withYear', conventions)} · ${careTitle(event, conventions)}</b><br />
        <bdi>${event.note!}</bdi>
      </p>`,
  );
  return html`${STYLE}
    <section class="notes">
      <h2>${t('The wearer’s notes')}</h2>
      ${notes}
    </section>`;
}
