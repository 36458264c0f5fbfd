// Saves an import, shows what it would do, and removes one.
import type { Change } from '../records/entities';
import type { WearHistory } from '../records/history/history';
import { OLD_IMPORTS_ID } from '../records/history/old-formats';
import type { Edit, Occasion, Records } from '../records/records';
import { MAX_IMPORT_NAME_LENGTH, type WearNote } from '../records/wear';
import { withChanges } from '../records/with-changes';
import { type OnStep, partOf, piecesOf } from '../steps';
import { eachDate, earlierOf, type LocalDate } from '../time/dates';
import type { Span } from '../time/spans';
import { fromIso, type Instant, toIso } from '../time/units';
import { dateAt } from '../time/zones';
import { type Average, trailingAverage } from '../wear/days/averages';
import { edgesOf, wearDateAt } from '../wear/days/edges';
import { type DayTotal, dayTotals } from '../wear/days/totals';
import { madeUtcOf, packParts } from '../wear/timeline/notes';
import { viewForEdit, type WearView } from '../wear/view';
import type { ImportedWear } from './imported-wear';

/** About a month to a note, so that old ones move to the archive and the app starts without them. */
const IN_A_NOTE = { totals: 31, parts: 300 };
const DAYS_IN_A_STEP = 60;

type Group = Pick<ImportedWear, 'totals' | 'parts'>;

function groupsOf({ totals, parts }: ImportedWear): Group[] {
  return [
    ...[...piecesOf(totals, IN_A_NOTE.totals)].map(({ content }) => ({ totals: content, parts: [] })),
    ...[...piecesOf(parts, IN_A_NOTE.parts)].map(({ content }) => ({ totals: [], parts: content })),
  ];
}

function spanOfDays({ treatment, now }: WearView, first: LocalDate, last: LocalDate): Span {
  const { zone } = treatment;
  return { from: edgesOf(treatment, first, zone).from, to: Math.min(now, edgesOf(treatment, last, zone).to) };
}

function spanOf(view: WearView, { totals, parts }: Group): Span {
  if (totals.length > 0) return spanOfDays(view, totals[0][0], totals.at(-1)![0]);
  return { from: parts[0].from, to: parts.at(-1)!.to };
}

/**
 * One edit for each record, so that years of wear can be saved with pauses in between. The import's own record comes
 * first, so that whatever is saved of it can be removed, should storage fail halfway.
 */
export function importWear(wear: ImportedWear, name: string): { edits: Edit[]; undo: Edit } {
  const groups = groupsOf(wear);
  // The first edit sets these, and the notes share them.
  let [importId, madeUtc] = ['', ''];
  const shared = ({ treatment }: WearView, { from, to }: Span) => {
    return { fromUtc: toIso(from), toUtc: toIso(to), zone: treatment.zone, madeUtc };
  };
  const ownRecord: Edit = (records, occasion) => {
    const view = viewForEdit(records, occasion);
    const dateOf = (at: Instant): LocalDate => wearDateAt(view.treatment, at, view.treatment.zone);
    const whole = spanOfDays(view, dateOf(spanOf(view, groups[0]).from), dateOf(spanOf(view, groups.at(-1)!).to - 1));
    const shortName = [...name].slice(0, MAX_IMPORT_NAME_LENGTH / 2).join('');
    [importId, madeUtc] = [occasion.newId(), madeUtcOf(records.history, whole, occasion)];
    return [{ entity: 'WearImport', id: importId, data: { name: shortName, ...shared(view, whole) } }];
  };
  const notes = groups.map((group): Edit => (records, occasion) => {
    const view = viewForEdit(records, occasion);
    const content = group.totals.length > 0 ? { parts: [], totals: group.totals } : { parts: packParts(group.parts) };
    const data: WearNote = { kind: 'imported', importId, ...shared(view, spanOf(view, group)), ...content };
    return [{ entity: 'WearNote', id: occasion.newId(), data }];
  });
  return {
    edits: groups.length > 0 ? [ownRecord, ...notes] : [],
    undo: (records, occasion) => removeImport(importId)(records, occasion),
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

async function totalsFrom(view: WearView, first: LocalDate, onStep: OnStep): Promise<DayTotal[]> {
  const totals: DayTotal[] = [];
  for (const { content: dates, done } of piecesOf(eachDate(first, view.currentDate), DAYS_IN_A_STEP)) {
    await onStep(done);
    totals.push(...dayTotals(view, dates[0], dates.at(-1)!));
  }
  return totals;
}

/** What an import would do if it were saved now. */
export async function effectOf(
  wear: ImportedWear,
  records: Records,
  moment: Pick<Occasion, 'now' | 'deviceZone'>,
  onStep: OnStep,
): Promise<ImportEffect> {
  let ids = 0;
  const occasion = { ...moment, deviceId: '', newId: () => `unsaved-${ids++}` };
  const changes: Change[] = [];
  const { edits } = importWear(wear, '');
  for (const [index, edit] of edits.entries()) {
    changes.push(...edit(records, occasion));
    await onStep(index / edits.length / 4);
  }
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
  const was = await totalsFrom(before, first, partOf(onStep, 0.25, 0.4));
  const becomes = await totalsFrom(after, first, partOf(onStep, 0.4, 1));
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

interface ListedImport {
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
