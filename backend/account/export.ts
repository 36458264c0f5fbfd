import { setImmediate } from 'node:timers/promises';

import { MB } from '@/lib/domain/sizes';
import { toIso } from '@/lib/domain/time/units';
import type { Context } from '../context';
import type { RecordRow, User } from '../db/schema';
import { accountUser } from '../db/users';
import { LiveRecords } from '../sync/record-rows';

const PAGE_RECORDS = 2000;
/** About what an export holds at a time: the page that is being sent, and the next. */
export const EXPORT_ROOM = 2 * MB;

type PageRow = Pick<RecordRow, 'entity' | 'id' | 'body'>;

const BEFORE_ALL = { entity: '' as string, id: '' } as Omit<PageRow, 'body'>;

/** The next records that are not deleted, in an order that no edit changes. */
function pageAfter({ db }: Context, userId: string, last: Omit<PageRow, 'body'>): Promise<PageRow[]> {
  return db
    .selectFrom('records')
    .select(['entity', 'id', 'body'])
    .where((row) => row.and({ user_id: userId, deleted: 0 }))
    .orderBy('entity')
    .orderBy('id')
    .where((row) => row(row.refTuple('entity', 'id'), '>', row.tuple(last.entity, last.id)))
    .limit(PAGE_RECORDS)
    .execute();
}

/** A stage's record keeps the start that it was written with, which an edit to an earlier stage may have shifted. */
async function stageRedater(context: Context, userId: string): Promise<(body: string) => string> {
  const records = new LiveRecords(context, userId);
  const treatment = await records.treatment(context.now(), (await records.only('Profile'))?.zone ?? 'UTC');
  return (body) => {
    const { data, ...record } = JSON.parse(body);
    const series = treatment?.series.find(({ id }) => id === (data.planId ?? userId));
    const startDate = series?.stints.find(({ number }) => number === data.number)?.startDate ?? null;
    return JSON.stringify({ ...record, data: { ...data, startDate } });
  };
}

/** One JSON document, a page at a time. Paging by id keeps a record that is edited meanwhile from showing twice. */
export async function* exportAccount(context: Context, user: User): AsyncGenerator<string> {
  const head = { exportedAt: toIso(context.now()), user: { ...accountUser(user), createdAt: toIso(user.created_at) } };
  yield `${JSON.stringify(head).slice(0, -1)},"records":[`;
  const redated = await stageRedater(context, user.id);
  let rows = await pageAfter(context, user.id, BEFORE_ALL);
  for (let separator = '\n'; rows.length > 0; separator = ',\n') {
    yield separator + rows.map(({ entity, body }) => (entity === 'Stage' ? redated(body) : body)).join(',\n');
    // SQLite answers at once, so nothing else would get a turn.
    await setImmediate();
    rows = await pageAfter(context, user.id, rows.at(-1)!);
  }
  yield '\n]}\n';
}
