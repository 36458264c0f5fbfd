// What the server answers to a push and a pull. A record's data is checked later, one by one, so that a record from
// a later release holds up no other.
import { z } from 'zod';

import { isFields } from '@/lib/domain/records/content';
import { envelopeSchema, type PushReply, type SyncRecord } from '@/lib/domain/records/sync-record';

import { unexpectedReply } from './http';

const recordSchema = envelopeSchema.omit({ base: true }).extend({ data: z.custom<object>(isFields) });
const names = z.object({ entity: z.string(), id: z.string() });
const instant = z.iso.datetime();

export const pushReplySchema = z.object({
  results: z.array(
    z.discriminatedUnion('status', [
      names.extend({ status: z.literal('applied') }),
      names.extend({ status: z.literal('stale'), record: recordSchema }),
      names.extend({ status: z.literal('rejected'), code: z.string(), message: z.string() }),
    ]),
  ),
  serverTime: instant,
}) as z.ZodType<PushReply>;

/** A first pull's page holds thousands of records, so those go through `checkedRecord` a few at a time. */
export const pullPageSchema = z.object({
  records: z.custom<unknown[]>(Array.isArray),
  next: instant,
  hasMore: z.boolean(),
  epoch: z.string(),
  serverTime: instant,
});

export type PullPage = z.output<typeof pullPageSchema>;

export function checkedRecord(input: unknown): SyncRecord {
  const { data } = recordSchema.safeParse(input);
  if (!data) throw unexpectedReply();
  return data as SyncRecord;
}
