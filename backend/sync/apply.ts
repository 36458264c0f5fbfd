import { compareVersions, type PushResult, type SyncRecord } from '@/lib/domain/records/sync-record';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { RecordRow, User } from '../db/schema';
import { mailDueAfter } from '../mail/timing';
import { readBodies, type RecordKey, writeRows, type Written } from './keyed-rows';
import { rowOf } from './record-rows';

/** Tombstones count too. Three years of diligent use make about 25,000. */
export const MAX_RECORDS_PER_ACCOUNT = 500_000;

/** Checked records for a user whose row the transaction has locked. Writes for one user share one `user` object. */
export interface Write {
  user: User;
  records: SyncRecord[];
}

/** One record's place, with the best version so far. */
interface Slot {
  user: User;
  key: RecordKey;
  winner: SyncRecord | null;
  wasEmpty: boolean;
  changed: boolean;
}

function stampRow({ now, startedAt }: Context, user: User, record: SyncRecord): RecordRow {
  if (user.last_stamp < startedAt) Object.assign(user, { gap_from: user.last_stamp, gap_to: startedAt });
  const at = now();
  user.last_stamp = Math.max(at, startedAt, user.last_stamp + 1);
  const row = rowOf(user.id, record, user.last_stamp);
  const mailDue = mailDueAfter(row.entity, row.moment, at);
  if (user.email_verified && mailDue < (user.mail_due_at ?? Infinity)) user.mail_due_at = mailDue;
  return row;
}

function offer(slot: Slot, record: SyncRecord): void {
  if (slot.winner) {
    if (compareVersions(record, slot.winner) <= 0) return;
  } else {
    if (slot.user.record_count >= MAX_RECORDS_PER_ACCOUNT) return;
    slot.user.record_count += 1;
    slot.wasEmpty = true;
  }
  slot.winner = record;
  slot.changed = true;
}

function resultOf({ winner }: Slot, record: SyncRecord): PushResult {
  const { entity, id } = record;
  if (!winner) {
    const message = `An account holds at most ${MAX_RECORDS_PER_ACCOUNT} records.`;
    return { entity, id, status: 'rejected', code: 'too_many_records', message };
  }
  const won = winner === record || compareVersions(record, winner) === 0;
  return won ? { entity, id, status: 'applied' } : { entity, id, status: 'stale', record: winner };
}

/** Last write wins. Gives each write's results, in the order of its records. */
export async function applyWrites(context: Context, transaction: Database, writes: Write[]): Promise<PushResult[][]> {
  const slotsByName = new Map<string, Slot>();
  const slotsOfWrites = writes.map(({ user, records }) =>
    records.map(({ entity, id }) => {
      const name = `${user.id} ${entity} ${id}`;
      const slot = slotsByName.get(name) ?? {
        user,
        key: { user_id: user.id, entity, id },
        winner: null,
        wasEmpty: false,
        changed: false,
      };
      slotsByName.set(name, slot);
      return slot;
    }),
  );
  const slots = [...slotsByName.values()];
  const bodies = await readBodies(
    transaction,
    slots.map(({ key }) => key),
  );
  bodies.forEach((body, index) => (slots[index].winner = body === null ? null : JSON.parse(body)));
  writes.forEach(({ records }, write) => records.forEach((record, at) => offer(slotsOfWrites[write][at], record)));

  const changed = slots.filter((slot) => slot.changed);
  const written: Written = { added: [], replaced: [], users: [...new Set(changed.map(({ user }) => user))] };
  for (const { user, winner, wasEmpty } of changed)
    written[wasEmpty ? 'added' : 'replaced'].push(stampRow(context, user, winner!));
  if (changed.length > 0) await writeRows(transaction, written);
  return writes.map(({ records }, write) => records.map((record, at) => resultOf(slotsOfWrites[write][at], record)));
}
