import { ENTITIES } from '@/lib/domain/records/entities';
import { toIso } from '@/lib/domain/time/units';
import type { Context } from '../context';
import type { User } from '../db/schema';
import { accountUser } from '../db/users';
import { liveRecords } from '../sync/record-rows';

const PAGE_RECORDS = 2000;

/** One JSON document, a page at a time. Paging by id keeps a record that is edited meanwhile from showing twice. */
export async function* exportAccount(context: Context, user: User): AsyncGenerator<string> {
  const head = { exportedAt: toIso(context.now()), user: { ...accountUser(user), createdAt: toIso(user.created_at) } };
  yield `${JSON.stringify(head).slice(0, -1)},"records":[`;
  let separator = '\n';
  for (const entity of ENTITIES) {
    const pages = liveRecords(context, user.id, entity).select('id').orderBy('id').limit(PAGE_RECORDS);
    for (let after: string | undefined = ''; after !== undefined;) {
      const rows: { id: string; body: string }[] = await pages.where('id', '>', after).execute();
      if (rows.length === 0) break;
      yield separator + rows.map(({ body }) => body).join(',\n');
      separator = ',\n';
      after = rows[PAGE_RECORDS - 1]?.id;
    }
  }
  yield '\n]}\n';
}
