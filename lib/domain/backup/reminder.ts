import { passphraseSetAt } from '../photos/keys';
import { localValue, type Records } from '../records/records';
import { DAY, fromIso, type Instant } from '../time/units';

const USUAL = { firstAfter: 7 * DAY, oldAfter: 30 * DAY, putOffFor: 14 * DAY };
const AT_RISK = { firstAfter: DAY, oldAfter: 7 * DAY, putOffFor: 7 * DAY };

export const LAST_BACKUP = localValue<Instant>('backup.made');
export const BACKUP_PUT_OFF = localValue<Instant>('backup.put-off');

/** One from before the latest passphrase does not count: its photos, if it has any, need one that may be forgotten. */
export function lastUsableBackup(records: Records): Instant | null {
  const made = LAST_BACKUP.read(records);
  return made !== null && records.PhotoKey.rows().every((key) => fromIso(passphraseSetAt(key)) <= made) ? made : null;
}

/**
 * A week into using the app, and whenever the last backup is a month old.
 * Where the browser may clear the records, after a day and then weekly.
 */
export function isBackupDue(records: Records, now: Instant, isAtRisk = false): boolean {
  const { firstAfter, oldAfter, putOffFor } = isAtRisk ? AT_RISK : USUAL;
  const [made, putOff] = [lastUsableBackup(records), BACKUP_PUT_OFF.read(records)];
  if (putOff !== null && now - putOff < putOffFor) return false;
  if (made !== null) return now - made >= oldAfter;
  const firstUse = records.Profile.get(records.userId)?.data.disclaimerAckAt;
  return Boolean(firstUse && now - fromIso(firstUse) >= firstAfter);
}
