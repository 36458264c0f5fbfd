// Decides which pushed records replace the stored ones, and saves those.
import { type Phrase, t } from '@/lib/domain/language';
import {
  compareVersions,
  type PushedRecord,
  replaces,
  type SyncRecord,
  versionToStore,
} from '@/lib/domain/records/sync-record';
import { formatMegabytes, MB } from '@/lib/domain/sizes';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { RecordRow, User } from '../db/schema';
import { mailDueAfter } from '../mail/wanted-mail';
import { readBodies, type RecordKey, saveRows } from './keyed-rows';
import { rowOf } from './record-rows';

/** Tombstones count too. Ten years of diligent use make about 80,000 records, in 20 MB. */
export const MAX_RECORDS_PER_ACCOUNT = 500_000;
export const MAX_ACCOUNT_BYTES = { unconfirmed: 50 * MB, confirmed: 250 * MB } as const;

/** A checked record for a user whose row the transaction has locked. Writes for one user share one `user` object. */
interface Write {
  user: User;
  record: PushedRecord;
}

/** A refusal is not worded yet, as one commit serves several requests, each with a language of its own. */
export type Outcome = { status: 'applied' } | { status: 'stale'; record: SyncRecord } | { noRoom: Phrase };

/** One record's place, with the best version so far. */
interface Slot extends RecordKey {
  user: User;
  winner: SyncRecord | null;
  /** The winner as JSON, and empty without one. */
  body: string;
  changed: boolean;
}

/** Why the account cannot grow by this much, or null if it can. Shrinking is always allowed. */
function whyNoRoom(user: User, addedRecords: number, addedBytes: number): Phrase | null {
  if (addedRecords > 0 && user.record_count >= MAX_RECORDS_PER_ACCOUNT)
    return () => t('An account holds at most {most} records.', { most: MAX_RECORDS_PER_ACCOUNT });
  const most = MAX_ACCOUNT_BYTES[user.email_verified ? 'confirmed' : 'unconfirmed'];
  if (addedBytes <= 0 || user.record_bytes + addedBytes <= most) return null;
  return () => {
    const size = formatMegabytes(most);
    return user.email_verified
      ? t('Your account’s {size} for records is full. Delete some long notes to make room.', { size })
      : t('Your account’s {size} for records is full. Confirm your email address to make room.', { size });
  };
}

function stampRow({ now, startedAt }: Context, { user, winner, body }: Slot): RecordRow {
  if (user.last_stamp < startedAt) Object.assign(user, { gap_from: user.last_stamp, gap_to: startedAt });
  const at = now();
  user.last_stamp = Math.max(at, startedAt, user.last_stamp + 1);
  const row = rowOf(user.id, winner!, body, user.last_stamp);
  const mailDue = mailDueAfter(row.entity, row.moment, at);
  if (user.email_verified && mailDue < (user.mail_due_at ?? Infinity)) user.mail_due_at = mailDue;
  return row;
}

/** Makes the record its slot's winner if it replaces the last. Answers with the reason when there is no room for it. */
function offer(slot: Slot, pushed: PushedRecord): Phrase | null {
  if (slot.winner && !replaces(pushed, slot.winner)) return null;
  const record = versionToStore(pushed, slot.winner);
  const body = JSON.stringify(record);
  const [addedRecords, addedBytes] = [slot.winner ? 0 : 1, Buffer.byteLength(body) - Buffer.byteLength(slot.body)];
  const noRoom = whyNoRoom(slot.user, addedRecords, addedBytes);
  if (noRoom) return noRoom;
  slot.user.record_count += addedRecords;
  slot.user.record_bytes += addedBytes;
  Object.assign(slot, { winner: record, body, changed: true });
  return null;
}

function outcomeOf(record: SyncRecord, winner: SyncRecord): Outcome {
  const won = winner.data === record.data || compareVersions(record, winner) === 0;
  return won ? { status: 'applied' } : { status: 'stale', record: winner };
}

const COUNTERS = ['last_stamp', 'gap_from', 'gap_to', 'record_count', 'record_bytes', 'mail_due_at'] as const;

/** The rows all exist. An upsert is how both databases update many in one statement. */
async function saveCounters({ db }: Database, users: User[]): Promise<void> {
  if (users.length === 0) return;
  await db
    .insertInto('users')
    .values(users)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(({ ref }) => Object.fromEntries(COUNTERS.map((name) => [name, ref(`excluded.${name}`)]))),
    )
    .execute();
}

/** Last write wins. Gives the outcomes in the order of the writes. */
export async function applyWrites(context: Context, transaction: Database, writes: Write[]): Promise<Outcome[]> {
  const slotsByName = new Map<string, Slot>();
  const slotOfWrite = writes.map(({ user, record: { entity, id } }) => {
    const name = `${user.id} ${entity} ${id}`;
    if (!slotsByName.has(name))
      slotsByName.set(name, { user, user_id: user.id, entity, id, winner: null, body: '', changed: false });
    return slotsByName.get(name)!;
  });
  const slots = [...slotsByName.values()];
  const bodies = await readBodies(transaction, slots);
  bodies.forEach((body, at) => body && Object.assign(slots[at], { body, winner: JSON.parse(body) }));
  const refusals = writes.map(({ record }, at) => offer(slotOfWrite[at], record));

  const changed = slots.filter((slot) => slot.changed);
  const rows = changed.map((slot) => stampRow(context, slot));
  await saveRows(transaction, rows, bodies.some(Boolean));
  await saveCounters(transaction, [...new Set(changed.map(({ user }) => user))]);
  return refusals.map((noRoom, at) => (noRoom ? { noRoom } : outcomeOf(writes[at].record, slotOfWrite[at].winner!)));
}
