import { type Edit, Refusal } from '../records/context';
import type { Change } from '../records/entities';
import { addDays, type LocalDate } from '../time/dates';
import { toIso } from '../time/units';
import { wearViewOf } from '../wear/view';
import { importedWear } from './imported-wear';
import type { SheetRows } from './rows';

function runsOf(dates: LocalDate[]): { from: LocalDate; to: LocalDate }[] {
  const ends = dates.filter((date, index) => dates[index + 1] !== addDays(date, 1));
  const starts = dates.filter((date, index) => dates[index - 1] !== addDays(date, -1));
  return starts.map((from, index) => ({ from, to: ends[index] }));
}

/** Works the import out afresh, since a tap or a sync may have logged something while the preview was open. */
export function importWear(rows: SheetRows): Edit {
  return (records, { now, deviceZone, newId }) => {
    const view = wearViewOf(records, now, deviceZone);
    if (!view) throw new Refusal('Set up your plan before importing wear.');
    const { spans, daysOff } = importedWear(rows, view);
    const shared = { startTz: view.treatment.zone, source: 'manual', estimated: true } as const;
    return [
      ...spans.map(({ from, to }): Change => ({
        entity: 'WearSession',
        id: newId(),
        data: { startUtc: toIso(from), endUtc: toIso(to), ...shared },
      })),
      ...runsOf(daysOff).map((run): Change => ({
        entity: 'TimeOff',
        id: newId(),
        data: { kind: 'untracked', ...run },
      })),
    ];
  };
}
