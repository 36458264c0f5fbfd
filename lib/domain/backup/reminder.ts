import { localValue } from '../records/local-value';
import type { Records } from '../records/table';
import { DAY, fromIso, type Instant } from '../time/units';

const FIRST_AFTER = 7 * DAY;
const OLD_AFTER = 30 * DAY;
const PUT_OFF_FOR = 14 * DAY;

export const LAST_BACKUP = localValue<Instant>('backup.made');
export const BACKUP_PUT_OFF = localValue<Instant>('backup.put-off');

/** A week into using the app, and whenever the last backup is a month old. */
export function isBackupDue(records: Records, now: Instant): boolean {
  const [made, putOff] = [LAST_BACKUP.read(records), BACKUP_PUT_OFF.read(records)];
  if (putOff !== null && now - putOff < PUT_OFF_FOR) return false;
  if (made !== null) return now - made >= OLD_AFTER;
  const firstUse = records.Profile.get(records.userId)?.data.disclaimerAckAt;
  return Boolean(firstUse && now - fromIso(firstUse) >= FIRST_AFTER);
}
