// What the server answers to a push and a pull. A record's data is checked later, one by one, so that a record from
// a later release holds up no other.
import { z } from 'zod';

import { isFields } from '@/lib/domain/records/content';
import { envelopeSchema, type PullReply, type PushReply } from '@/lib/domain/records/sync-record';
import { flatMapInSteps, type OnStep } from '@/lib/domain/steps';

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

/** A first pull's page holds thousands of records, so `checkedPage` checks those, a few at a time. */
export const pullPageSchema = z.object({
  records: z.custom<unknown[]>(Array.isArray),
  next: instant,
  hasMore: z.boolean(),
  epoch: z.string(),
  serverTime: instant,
});

export async function checkedPage(page: z.output<typeof pullPageSchema>, onStep: OnStep): Promise<PullReply> {
  const checked = (record: unknown): unknown => {
    const { data } = recordSchema.safeParse(record);
    if (!data) throw unexpectedReply();
    return data;
  };
  return { ...page, records: await flatMapInSteps(page.records, checked, onStep) } as PullReply;
}
