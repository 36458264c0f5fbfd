import {
  checkRecord,
  MAX_STAMP_AHEAD,
  type PushedRecord,
  type PushReply,
  type PushResult,
  type RefusalCode,
} from '@/lib/domain/records/sync-record';
import { MINUTE, toIso } from '@/lib/domain/time/units';
import { refusalFor } from '../auth/sign-ins';
import type { Context } from '../context';
import type { Commit } from './group-commit';
import { noRoomMessage } from './quota';

const AHEAD_MESSAGE = `updatedAt is more than ${MAX_STAMP_AHEAD / MINUTE} minutes ahead of the server's clock.`;

function namesIn(input: unknown): { entity: string; id: string } {
  const { entity, id } = Object(input) as Record<string, unknown>;
  const echo = (value: unknown): string => (typeof value === 'string' ? value.slice(0, 100) : '');
  return { entity: echo(entity), id: echo(id) };
}

function rejection(input: unknown, code: RefusalCode, message: string): PushResult {
  return { ...namesIn(input), status: 'rejected', code, message };
}

/** Answers for each record in turn. One that is refused never blocks the others. */
export async function push(context: Context, commit: Commit, userId: string, inputs: unknown[]): Promise<PushReply> {
  const latestStamp = toIso(context.now() + MAX_STAMP_AHEAD);
  const accepted: PushedRecord[] = [];
  const rejections = inputs.map((input) => {
    const checked = checkRecord(input, userId);
    if (!checked.ok) return rejection(input, 'invalid_record', checked.message);
    if (checked.record.updatedAt > latestStamp) return rejection(input, 'stamp_ahead', AHEAD_MESSAGE);
    accepted.push(checked.record);
    return null;
  });

  const settled = accepted.length > 0 ? await commit({ userId, records: accepted }) : [];
  if (!settled) throw await refusalFor(context, userId);
  if (accepted.some(({ entity, deleted }) => entity === 'Photo' && deleted)) await context.sweepMedia(userId);

  let next = 0;
  const results = rejections.map((rejected, index) => {
    if (rejected) return rejected;
    const outcome = settled[next++];
    return outcome.status === 'no-room'
      ? rejection(inputs[index], 'too_many_records', noRoomMessage(outcome.quota))
      : { ...outcome, ...namesIn(inputs[index]) };
  });
  return { results, serverTime: toIso(context.now()) };
}
