// Turns a change into the record's next version: checked, stamped, and with a note of when each field was edited.
import { isSameValue, namesThatDiffer } from '@/lib/domain/records/changed-fields';
import { checkEdit, type Fields, mergeRulesOf, withoutUndefined } from '@/lib/domain/records/content';
import { Refusal } from '@/lib/domain/records/records';
import type { Change, Entity } from '@/lib/domain/records/entities';
import { type EditTimes, MAX_UNDONE_DELETIONS } from '@/lib/domain/records/sync-record';
import { fromIso, type Instant, toIso } from '@/lib/domain/time/units';

import { fingerprintsOf, type Pending, type StoredRecord } from './stored-record';

/**
 * Who is writing: the wearer, the app on their behalf, a repair that any device would make alike, or an upgrade that
 * fills in a new field. What the last two write never outranks anybody's edit.
 */
export type Author = 'wearer' | 'app' | 'mend' | 'upgrade';

interface Writing {
  author: Author;
  /** By the server's clock, as far as the device knows it. */
  at: Instant;
  /** The number that the badge counts this action by, if it is the wearer's. */
  change: number;
}

export const BEFORE_EVERY_EDIT = '2000-01-01T00:00:00.000Z';

export function editTimesOf({ editTimes, updatedAt }: StoredRecord): EditTimes {
  return editTimes ?? { whole: updatedAt, fields: {} };
}

function isEdit({ author }: Writing): boolean {
  return author === 'wearer' || author === 'app';
}

/** Now, but after what it replaces, even on a clock that has gone back. */
function stampAfter(previous: string | undefined, { at }: Writing): string {
  return toIso(Math.max(at, fromIso(previous ?? BEFORE_EVERY_EDIT) + 1));
}

function withEdited(times: EditTimes, names: string[], writing: Writing): EditTimes {
  const fields = { ...times.fields };
  for (const name of names)
    fields[name] = isEdit(writing) ? stampAfter(fields[name] ?? times.whole, writing) : BEFORE_EVERY_EDIT;
  return { ...times, fields };
}

/** Undefined when the record's own stamp dates all of it. */
function timesOfNew(entity: Entity, data: Fields, writing: Writing): EditTimes | undefined {
  const implied = isEdit(writing) ? mergeRulesOf(entity).implied?.(data) : data;
  if (!implied) return undefined;
  return withEdited({ whole: BEFORE_EVERY_EDIT, fields: {} }, namesThatDiffer(implied, data), writing);
}

function timesOfRevived(tombstone: StoredRecord, data: Fields, writing: Writing): EditTimes {
  const { editTimes, pending, updatedAt } = tombstone;
  const undid = [...(editTimes?.undid ?? []), updatedAt].slice(-MAX_UNDONE_DELETIONS);
  // Undoing a deletion that has not synced yet edits only what then differs from the server's version.
  if (editTimes && pending?.baseFields)
    return withEdited({ ...editTimes, undid }, namesThatDiffer(pending.baseFields, fingerprintsOf(data)), writing);
  return { whole: isEdit(writing) ? stampAfter(updatedAt, writing) : BEFORE_EVERY_EDIT, fields: {}, undid };
}

function pendingAfter(previous: StoredRecord | undefined, { author, change }: Writing): Pending {
  const { base, baseFields, onlyMended } = previous?.pending ?? {
    base: previous?.updatedAt,
    baseFields: fingerprintsOf(previous?.data ?? {}),
    onlyMended: true,
  };
  return {
    change: author === 'wearer' ? change : (previous?.pending?.change ?? 0),
    base,
    baseFields,
    onlyMended: author === 'mend' ? onlyMended : undefined,
  };
}

/** Null when the change changes nothing. Throws a `Refusal` when it breaks the record's rules. */
export function nextVersion(previous: StoredRecord | undefined, change: Change, writing: Writing): StoredRecord | null {
  const { entity, id } = change;
  const live = previous?.deleted ? undefined : previous;
  if (!live && !change.data) return null;
  // A mend or an upgrade is stamped just after the version that it replaces, so that any edit made meanwhile still wins.
  const updatedAt =
    previous && !isEdit(writing) ? toIso(fromIso(previous.updatedAt) + 1) : stampAfter(previous?.updatedAt, writing);
  if (entity === 'Local') {
    if (isSameValue(live?.data, change.data)) return null;
    return { entity, id, updatedAt, deleted: !change.data, data: change.data ?? {} };
  }
  const pending = pendingAfter(previous, writing);
  if (!change.data) return { entity, id, updatedAt, deleted: true, data: {}, pending, editTimes: editTimesOf(live!) };

  const edit = checkEdit(entity, live?.data as Fields | undefined, change.data);
  if (!edit.ok) throw new Refusal(edit.message);
  const data = withoutUndefined(edit.data);
  let editTimes: EditTimes | undefined;
  if (live) {
    const edited = namesThatDiffer(edit.before, data);
    if (edited.length === 0) return null;
    editTimes = withEdited(editTimesOf(live), edited, writing);
  } else {
    editTimes = previous ? timesOfRevived(previous, data, writing) : timesOfNew(entity, data, writing);
  }
  return { entity, id, updatedAt, deleted: false, data, pending, editTimes };
}
