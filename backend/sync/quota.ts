import { formatMegabytes, MB } from '@/lib/domain/sizes';
import type { User } from '../db/schema';

/** Tombstones count too. Ten years of diligent use make about 80,000 records, in 20 MB. */
export const MAX_RECORDS_PER_ACCOUNT = 500_000;
export const MAX_ACCOUNT_BYTES = { unconfirmed: 50 * MB, confirmed: 250 * MB } as const;

/** Why the account cannot grow by this much, or null if it can. Shrinking is always allowed. */
export function whyNoRoom(user: User, addedRecords: number, addedBytes: number): string | null {
  if (addedRecords > 0 && user.record_count >= MAX_RECORDS_PER_ACCOUNT) {
    return `An account holds at most ${MAX_RECORDS_PER_ACCOUNT} records.`;
  }
  const limit = MAX_ACCOUNT_BYTES[user.email_verified ? 'confirmed' : 'unconfirmed'];
  if (addedBytes <= 0 || user.record_bytes + addedBytes <= limit) return null;
  const remedy = user.email_verified ? 'Delete some long notes' : 'Confirm your email address';
  return `Your account's ${formatMegabytes(limit)} for records is full. ${remedy} to make room.`;
}
