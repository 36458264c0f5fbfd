// Decides which pushed records replace the stored ones, and saves those.
import {
  compareVersions,
  type PushedRecord,
  type PushResult,
  replaces,
  type SyncRecord,
  versionToStore,
} from '@/lib/domain/records/sync-record';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { RecordRow, User } from '../db/schema';
import { mailDueAfter } from '../mail/timing';
import { readBodies, type RecordKey, saveRows } from './keyed-rows';
import { type FullQuota, whyNoRoom } from './quota';
import { rowOf } from './record-rows';

/** Checked records for a user whose row the transaction has locked. Writes for one user share one `user` object. */
interface Write {
  user: User;
  records: PushedRecord[];
}

/** What became of a record. A refusal is worded later, by the request that it belongs to. */
export type Outcome = Exclude<PushResult, { status: 'rejected' }> | { status: 'no-room'; quota: FullQuota };

/** One record's place, with the best version so far. */
interface Slot {
  user: User;
  key: RecordKey;
  winner: SyncRecord | null;
  /** The winner as JSON, and empty without one. */
  body: string;
  changed: boolean;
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

/** Makes the record its slot's winner if it replaces the last. Answers with the quota when there is no room for it. */
function offer(slot: Slot, pushed: PushedRecord): FullQuota | null {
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

function resultOf({ winner }: Slot, record: SyncRecord, noRoom: FullQuota | null): Outcome {
  const { entity, id } = record;
  if (noRoom) return { status: 'no-room', quota: noRoom };
  const won = winner!.data === record.data || compareVersions(record, winner!) === 0;
  return won ? { entity, id, status: 'applied' } : { entity, id, status: 'stale', record: winner! };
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

/** Last write wins. Gives each write's results, in the order of its records. */
export async function applyWrites(context: Context, transaction: Database, writes: Write[]): Promise<Outcome[][]> {
  const slotsByName = new Map<string, Slot>();
  const slotsOfWrites = writes.map(({ user, records }) =>
    records.map(({ entity, id }) => {
      const key = { user_id: user.id, entity, id };
      const name = `${user.id} ${entity} ${id}`;
      const slot = slotsByName.get(name) ?? { user, key, winner: null, body: '', changed: false };
      slotsByName.set(name, slot);
      return slot;
    }),
  );
  const slots = [...slotsByName.values()];
  const bodies = await readBodies(
    transaction,
    slots.map(({ key }) => key),
  );
  bodies.forEach((body, index) => body && Object.assign(slots[index], { body, winner: JSON.parse(body) }));
  const noRoom = writes.map(({ records }, write) =>
    records.map((record, at) => offer(slotsOfWrites[write][at], record)),
  );

  const changed = slots.filter((slot) => slot.changed);
  const rows = changed.map((slot) => stampRow(context, slot));
  await saveRows(transaction, rows, bodies.some(Boolean));
  await saveCounters(transaction, [...new Set(changed.map(({ user }) => user))]);
  return writes.map(({ records }, write) =>
    records.map((record, at) => resultOf(slotsOfWrites[write][at], record, noRoom[write][at])),
  );
}
