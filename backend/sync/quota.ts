import { t } from '@/lib/domain/language';
import { formatMegabytes, MB } from '@/lib/domain/sizes';
import type { User } from '../db/schema';

/** Tombstones count too. Ten years of diligent use make about 80,000 records, in 20 MB. */
export const MAX_RECORDS_PER_ACCOUNT = 500_000;
export const MAX_ACCOUNT_BYTES = { unconfirmed: 50 * MB, confirmed: 250 * MB } as const;

/** The number of records, or the bytes that an account of this kind may hold. */
export type FullQuota = 'records' | keyof typeof MAX_ACCOUNT_BYTES;

/**
 * Why the account cannot grow by this much, or null if it can. Shrinking is always allowed.
 * It gives no words, as one commit serves several requests, each with a language of its own.
 */
export function whyNoRoom(user: User, addedRecords: number, addedBytes: number): FullQuota | null {
  if (addedRecords > 0 && user.record_count >= MAX_RECORDS_PER_ACCOUNT) return 'records';
  const kind = user.email_verified ? 'confirmed' : 'unconfirmed';
  return addedBytes <= 0 || user.record_bytes + addedBytes <= MAX_ACCOUNT_BYTES[kind] ? null : kind;
}

export function noRoomMessage(quota: FullQuota): string {
  if (quota === 'records') return t('An account holds at most {most} records.', { most: MAX_RECORDS_PER_ACCOUNT });
  const size = formatMegabytes(MAX_ACCOUNT_BYTES[quota]);
  return quota === 'confirmed'
    ? t('Your account’s {size} for records is full. Delete some long notes to make room.', { size })
    : t('Your account’s {size} for records is full. Confirm your email address to make room.', { size });
}
