// Saves an import, shows what it would do, and removes one.
import type { Edit, Occasion } from '../records/context';
import type { Change } from '../records/entities';
import type { WearHistory } from '../records/history/history';
import { OLD_IMPORTS_ID } from '../records/history/old-formats';
import type { Records } from '../records/table';
import { MAX_IMPORT_NAME_LENGTH, type WearNote } from '../records/wear';
import { withChanges } from '../records/with-changes';
import { earlierOf, type LocalDate } from '../time/dates';
import type { Span } from '../time/spans';
import { fromIso, toIso } from '../time/units';
import { dateAt } from '../time/zones';
import { type Average, trailingAverage } from '../wear/days/averages';
import { edgesOf, wearDateAt } from '../wear/days/edges';
import { type DayTotal, dayTotals } from '../wear/days/totals';
import { madeUtcOf, packParts } from '../wear/timeline/notes';
import { viewForEdit } from '../wear/view';
import type { ImportedWear } from './imported-wear';

/** About a month to a note, so that old ones move to the archive and the app starts without them. */
const IN_A_NOTE = { totals: 31, parts: 300 };

function inGroupsOf<Item>(size: number, items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** The import's own record comes first, so that whatever is saved of it can be removed, should storage fail halfway. */
export function importWear({ totals, parts }: ImportedWear, name: string): Edit {
  return (records, occasion) => {
    const { treatment, now } = viewForEdit(records, occasion);
    const { zone } = treatment;
    const spanOf = (first: LocalDate, last: LocalDate): Span => ({
      from: edgesOf(treatment, first, zone).start,
      to: Math.min(now, edgesOf(treatment, last, zone).end),
    });
    const groups: (Span & Pick<WearNote, 'parts' | 'totals'>)[] = [
      ...inGroupsOf(IN_A_NOTE.totals, totals).map((days) => ({
        ...spanOf(days[0][0], days.at(-1)![0]),
        parts: [],
        totals: days,
      })),
      ...inGroupsOf(IN_A_NOTE.parts, parts).map((times) => ({
        from: times[0].from,
        to: times.at(-1)!.to,
        parts: packParts(times),
      })),
    ];
    if (groups.length === 0) return [];

    const importId = occasion.newId();
    const whole = spanOf(
      wearDateAt(treatment, groups[0].from, zone),
      wearDateAt(treatment, groups.at(-1)!.to - 1, zone),
    );
    const shared = { zone, madeUtc: madeUtcOf(records.history, whole, occasion) };
    const ends = ({ from, to }: Span): { fromUtc: string; toUtc: string } => ({
      fromUtc: toIso(from),
      toUtc: toIso(to),
    });
    const shortName = [...name].slice(0, MAX_IMPORT_NAME_LENGTH / 2).join('');
    return [
      { entity: 'WearImport', id: importId, data: { name: shortName, ...ends(whole), ...shared } },
      ...groups.map(({ from, to, ...content }): Change => ({
        entity: 'WearNote',
        id: occasion.newId(),
        data: { kind: 'imported', importId, ...ends({ from, to }), ...shared, ...content },
      })),
    ];
  };
}

export interface ImportEffect {
  /** Each day from the file's first to its last that it gives wear or time out for, as it will then read. */
  days: DayTotal[];
  /** Days on which the wearer's own taps stand, and the file changes nothing. */
  unchangedDays: number;
  /** Days that will be in no average, as nothing is known of them. */
  uncountedDays: number;
  averages: { length: 7 | 30; before: Average; after: Average }[];
}

/** What an import would do if it were saved now. */
export function effectOf(
  wear: ImportedWear,
  records: Records,
  moment: Pick<Occasion, 'now' | 'deviceZone'>,
): ImportEffect {
  let ids = 0;
  const occasion = { ...moment, deviceId: '', newId: () => `unsaved-${ids++}` };
  const changes = importWear(wear, '')(records, occasion);
  const [before, after] = [records, withChanges(records, changes)].map((each) => viewForEdit(each, occasion));
  const averages = ([7, 30] as const).map((length) => ({
    length,
    before: trailingAverage(before, length),
    after: trailingAverage(after, length),
  }));
  const whole = after.history.imports.find(({ id }) => id === changes[0]?.id)?.data;
  if (!whole) return { days: [], unchangedDays: 0, uncountedDays: 0, averages };

  const [first, last] = [fromIso(whole.fromUtc), fromIso(whole.toUtc) - 1].map((at) =>
    wearDateAt(after.treatment, at, whole.zone),
  );
  const [was, becomes] = [before, after].map((view) => dayTotals(view, first, view.currentDate));
  const listed = new Set(wear.totals.map(([date]) => date));
  const isInFile = ({ date, wornMs }: DayTotal): boolean =>
    listed.size > 0 ? listed.has(date) : date <= last && wornMs > 0;
  const isUncounted = ({ notCounted }: DayTotal): boolean => notCounted === 'untracked';
  return {
    days: becomes.filter(isInFile),
    unchangedDays: becomes.filter((day, index) => isInFile(day) && day.wornMs > 0 && day.wornMs === was[index].wornMs)
      .length,
    uncountedDays: becomes.filter((day, index) => isUncounted(day) && !isUncounted(was[index])).length,
    averages,
  };
}

export interface ListedImport {
  id: string;
  /** Null for all that 2.0.0 imported, which kept no names. */
  name: string | null;
  first: LocalDate;
  last: LocalDate;
}

/** The latest first. */
export function importsIn({ imports, notes }: WearHistory): ListedImport[] {
  const listed = [...imports]
    .sort((a, b) => (a.data.madeUtc < b.data.madeUtc ? 1 : -1))
    .map(({ id, data: { name, fromUtc, toUtc, zone } }): ListedImport => {
      return { id, name, first: dateAt(fromIso(fromUtc), zone), last: dateAt(fromIso(toUtc) - 1, zone) };
    });
  const old = notes.filter(({ data }) => data.importId === OLD_IMPORTS_ID);
  if (old.length === 0) return listed;
  const first = old.map(({ from, data }) => dateAt(from, data.zone)).reduce(earlierOf);
  const { to, data } = old[old.length - 1];
  return [...listed, { id: OLD_IMPORTS_ID, name: null, first, last: dateAt(to - 1, data.zone) }];
}

export function removeImport(importId: string): Edit {
  return ({ history }) => {
    const entity = importId === OLD_IMPORTS_ID ? 'WearSession' : 'WearNote';
    const notes = history.notes.filter(({ data }) => data.importId === importId);
    const own: Change[] = importId === OLD_IMPORTS_ID ? [] : [{ entity: 'WearImport', id: importId, data: null }];
    return [...notes.map(({ id }): Change => ({ entity, id, data: null })), ...own];
  };
}
