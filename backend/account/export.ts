import { setImmediate } from 'node:timers/promises';

import { stageSchedule } from '@/lib/domain/plan/schedule';
import { toIso } from '@/lib/domain/time/units';
import type { Context } from '../context';
import type { User } from '../db/schema';
import { accountUser } from '../db/users';
import { readLivePage } from '../sync/keyed-rows';
import { readLive } from '../sync/record-rows';

const PAGE_RECORDS = 2000;

/** A stage's record keeps the start that it was written with, which an edit to an earlier stage may have shifted. */
async function stageRedater(context: Context, userId: string): Promise<(body: string) => string> {
  const [[plan], [profile], stages] = await Promise.all([
    readLive(context, userId, 'Plan'),
    readLive(context, userId, 'Profile'),
    readLive(context, userId, 'Stage'),
  ]);
  const schedule = plan
    ? stageSchedule(
        plan.data,
        stages.map(({ data }) => data),
        profile?.data.zone ?? 'UTC',
      )
    : [];
  return (body) => {
    const { data, ...record } = JSON.parse(body);
    return JSON.stringify({ ...record, data: { ...data, startDate: schedule[data.number - 1]?.startDate ?? null } });
  };
}

/** One JSON document, a page at a time. Paging by id keeps a record that is edited meanwhile from showing twice. */
export async function* exportAccount(context: Context, user: User): AsyncGenerator<string> {
  const head = { exportedAt: toIso(context.now()), user: { ...accountUser(user), createdAt: toIso(user.created_at) } };
  yield `${JSON.stringify(head).slice(0, -1)},"records":[`;
  const redated = await stageRedater(context, user.id);
  let rows = await readLivePage(context, { user_id: user.id }, PAGE_RECORDS);
  for (let separator = '\n'; rows.length > 0; separator = ',\n') {
    yield separator + rows.map(({ entity, body }) => (entity === 'Stage' ? redated(body) : body)).join(',\n');
    // SQLite answers at once, so nothing else would get a turn.
    await setImmediate();
    rows = await readLivePage(context, rows[rows.length - 1], PAGE_RECORDS);
  }
  yield '\n]}\n';
}
