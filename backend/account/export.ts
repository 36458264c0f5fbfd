import { setImmediate } from 'node:timers/promises';

import { toIso } from '@/lib/domain/time/units';
import type { Context } from '../context';
import type { User } from '../db/schema';
import { accountUser } from '../db/users';
import { readLivePage } from '../sync/keyed-rows';

const PAGE_RECORDS = 2000;

/** One JSON document, a page at a time. Paging by id keeps a record that is edited meanwhile from showing twice. */
export async function* exportAccount(context: Context, user: User): AsyncGenerator<string> {
  const head = { exportedAt: toIso(context.now()), user: { ...accountUser(user), createdAt: toIso(user.created_at) } };
  yield `${JSON.stringify(head).slice(0, -1)},"records":[`;
  let rows = await readLivePage(context, { user_id: user.id }, PAGE_RECORDS);
  for (let separator = '\n'; rows.length > 0; separator = ',\n') {
    yield separator + rows.map(({ body }) => body).join(',\n');
    // SQLite answers at once, so nothing else would get a turn.
    await setImmediate();
    rows = await readLivePage(context, rows[rows.length - 1], PAGE_RECORDS);
  }
  yield '\n]}\n';
}
