// A deletion stands through a restore, as it does through a sync, unless the wearer asks to have it undone.
import type { Change, Entity } from '../records/entities';
import type { SyncRecord } from '../records/sync-record';
import { type Edit, type Occasion, type Records, Refusal } from '../records/records';
import { isKnown } from '../records/fields';
import type { WearNote, WearSession } from '../records/wear';
import { NEUTRAL_CONVENTIONS } from '../time/format';
import { fromIso } from '../time/units';
import { saveSession } from '../wear/edits/log-edits';

/** What comes back just as it was. An undone tap or a spent alert must stay gone. */
const PLAIN_KINDS = ['Photo', 'Expense', 'CareEvent', 'ChewieSession', 'WearImport'] as const satisfies Entity[];
/** These move other dates, which may have been marked or edited since. They are named, for the wearer to enter again. */
const PLAN_KINDS = ['Series', 'TimeOff'] as const satisfies Entity[];

/** A backup's records that the wearer has deleted since, and is still without. */
export interface Missing {
  canComeBack: SyncRecord[];
  /** A photo whose picture is not in the file, a series, or time off. */
  cannotComeBack: SyncRecord[];
}

/**
 * Wear comes back as if it were typed into the log, so it leaves the taps alone and is refused where the log would
 * refuse it. A session that overlaps another was merged or corrected rather than lost, or has come back already.
 */
function typedAgain({ startUtc, endUtc, startTz, estimated }: WearSession): Edit {
  return (records, occasion) => {
    // A session with no end is an In that was undone, and an estimate must not come back as a fact.
    if (!endUtc || estimated) return [];
    const times = { id: null, from: fromIso(startUtc), to: fromIso(endUtc), zone: startTz };
    try {
      return saveSession(times, NEUTRAL_CONVENTIONS, true)(records, occasion);
    } catch (error) {
      if (error instanceof Refusal) return [];
      throw error;
    }
  };
}

/**
 * Changes nothing for a record that is back already, or that never comes back.
 * Writing a record over its tombstone undoes the deletion, on the server and the other devices too.
 */
export function bringBack({ entity, id, data }: SyncRecord): Edit {
  if (entity === 'WearSession') return typedAgain(data as WearSession);
  // An import's wear is in its notes, and lies beneath whatever has been tapped or typed since.
  const isImported = entity === 'WearNote' && Boolean((data as WearNote).importId);
  const kinds = isImported ? (['WearNote'] as const) : PLAIN_KINDS;
  return (records) => (isKnown(kinds, entity) && !records[entity].get(id) ? [{ entity, id, data } as Change] : []);
}

export function missingFrom(
  records: Records,
  occasion: Occasion,
  deletedSince: SyncRecord[],
  photoIds: string[],
): Missing {
  const missing = deletedSince.filter((record) => bringBack(record)(records, occasion).length > 0);
  const lacksPicture = ({ entity, id }: SyncRecord): boolean => entity === 'Photo' && !photoIds.includes(id);
  return {
    canComeBack: missing.filter((record) => !lacksPicture(record)),
    cannotComeBack: [
      ...missing.filter(lacksPicture),
      ...deletedSince.filter(({ entity }) => isKnown(PLAN_KINDS, entity)),
    ],
  };
}
