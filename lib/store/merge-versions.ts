// Decides what becomes of one record when the server holds another version of it than this device does.
// Each field goes to whoever edited it last, and a deletion beats every edit that had not seen it.
import { isSameValue } from '@/lib/domain/records/changed-fields';
import { type Fields, isReadable, mergeRulesOf, withoutUndefined } from '@/lib/domain/records/content';
import { compareVersions, MAX_UNDONE_DELETIONS } from '@/lib/domain/records/sync-record';
import { fromIso, toIso } from '@/lib/domain/time/units';

import { BEFORE_EVERY_EDIT, editTimesOf } from './next-version';
import { fingerprintOf, type Fingerprints, fingerprintsOf, type Pending, type StoredRecord } from './stored-record';

type Unsynced = StoredRecord & { pending: Pending };

/** Sorts before every stamp. */
const NOT_EDITED = '';

/** A field with no time of its own was written with the whole record, which was no edit if it kept its value. */
function editedAt(version: StoredRecord, name: string, shared: Fingerprints | undefined): string {
  const { whole, fields } = editTimesOf(version);
  if (Object.hasOwn(fields, name)) return fields[name];
  return shared && shared[name] === fingerprintOf((version.data as Fields)[name]) ? NOT_EDITED : whole;
}

/** The fields that this device edited last, and when. */
function ownFields(own: Unsynced, theirs: StoredRecord): [name: string, at: string][] {
  const { base, baseFields } = own.pending;
  // A restored server may hold a version from before the one that this device started from.
  const shared = base && theirs.updatedAt < base ? undefined : baseFields;
  const [ownData, theirData] = [own.data as Fields, theirs.data as Fields];
  const { decidedBy = {} } = mergeRulesOf(own.entity);
  return Object.keys({ ...theirData, ...ownData, ...own.editTimes?.fields }).flatMap((name) => {
    // A field that an upgrade or a mend filled in began empty, so a version that still lacks it has not cleared it.
    const wasFilledIn = [own, theirs].some(({ editTimes }) => editTimes?.fields[name] === BEFORE_EVERY_EDIT);
    const before = shared ?? (wasFilledIn ? {} : undefined);
    const deciding = Object.hasOwn(decidedBy, name) ? decidedBy[name](ownData, theirData) : name;
    const [ownAt, theirAt] = [editedAt(own, deciding, before), editedAt(theirs, deciding, before)];
    const winsTie = !isSameValue(ownData[name], theirData[name]) && compareVersions(own, theirs) > 0;
    return ownAt > theirAt || (ownAt === theirAt && winsTie) ? [[name, editedAt(own, name, before) || ownAt]] : [];
  });
}

/** Stamped and marked so that the next push replaces exactly the server's version. */
function rebased(own: Unsynced, theirs: StoredRecord): StoredRecord {
  const updatedAt = toIso(Math.max(fromIso(own.updatedAt), fromIso(theirs.updatedAt) + 1));
  const pending = { change: own.pending.change, base: theirs.updatedAt, baseFields: fingerprintsOf(theirs.data) };
  return { ...own, updatedAt, pending };
}

function mergeFields(own: Unsynced, theirs: StoredRecord): StoredRecord {
  const dataWith = (fields: [string, string][]): Fields =>
    withoutUndefined({
      ...theirs.data,
      ...Object.fromEntries(fields.map(([name]) => [name, (own.data as Fields)[name]])),
    });
  let won = ownFields(own, theirs);
  if (won.length > 0 && !theirs.unreadable && !isReadable(own.entity, dataWith(won))) {
    // The edits cannot both stand, such as a start moved past the other's end, so the later version stands whole.
    if (compareVersions(own, theirs) < 0) return theirs;
    won = Object.keys({ ...theirs.data, ...own.data }).map((name) => [name, editedAt(own, name, undefined)]);
  }
  if (won.length === 0) return theirs;

  const { whole, fields, undid = [] } = editTimesOf(theirs);
  const undone = [...new Set([...undid, ...(own.editTimes?.undid ?? [])])].slice(-MAX_UNDONE_DELETIONS);
  const editTimes = {
    whole,
    fields: { ...fields, ...Object.fromEntries(won) },
    ...(undone.length > 0 && { undid: undone }),
  };
  return rebased({ ...own, data: dataWith(won), editTimes, unreadable: theirs.unreadable }, theirs);
}

/**
 * Whether a live version survives a deletion. It does if it undid that very deletion, or if it was written afterwards
 * and the two have no version in common.
 */
function outlives(live: StoredRecord, tombstone: StoredRecord, { base }: Pending): boolean {
  const { whole, undid = [] } = editTimesOf(live);
  return undid.includes(tombstone.updatedAt) || (!base && whole > tombstone.updatedAt);
}

function mergeUnsynced(own: Unsynced, theirs: StoredRecord): StoredRecord {
  if (theirs.updatedAt === own.pending.base) return own;
  if (own.pending.onlyMended || (own.deleted && theirs.deleted)) return theirs;
  if (own.deleted) return outlives(theirs, own, own.pending) ? theirs : rebased(own, theirs);
  if (theirs.deleted) return outlives(own, theirs, own.pending) ? rebased(own, theirs) : theirs;
  return mergeFields(own, theirs);
}

/** The version for this device to keep, which is `own` itself when nothing changes. */
export function mergeVersions(own: StoredRecord | undefined, theirs: StoredRecord): StoredRecord {
  if (!own) return theirs;
  const order = compareVersions(theirs, own);
  if (!own.pending) return order > 0 ? theirs : own;
  return order === 0 ? { ...own, pending: undefined } : mergeUnsynced(own as Unsynced, theirs);
}
