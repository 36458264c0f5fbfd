// The `media` table lists every object that may exist. A row is written before its bytes and removed after them,
// so whatever a crash or an outage leaves behind, a later sweep finds.
import { t } from '@/lib/domain/language';
import { MEDIA_QUOTA } from '@/lib/domain/photos/limits';
import { formatMegabytes } from '@/lib/domain/sizes';

import type { Context } from '../context';
import { putRow } from '../db/database';
import type { Tables } from '../db/schema';
import { findUser } from '../db/users';
import { accountDeleted, HttpError } from '../http/errors';

type MediaName = Pick<Tables['media'], 'user_id' | 'media_key'>;

async function whyGone(context: Context, { user_id, media_key: id }: MediaName): Promise<HttpError | null> {
  const records = context.db.selectFrom('records').select('id');
  const tombstones = records.where((row) => row.and({ user_id, entity: 'Photo', id, deleted: 1 }));
  const [user, tombstone] = await Promise.all([findUser(context, 'id', user_id), tombstones.executeTakeFirst()]);
  if (!user) return accountDeleted();
  return tombstone ? new HttpError(410, 'photo_deleted', t('This photo has been deleted.')) : null;
}

/** A size of 0 takes it off the list. */
async function list(context: Context, name: MediaName, size: number): Promise<void> {
  if (size > 0) return putRow(context, 'media', ['user_id', 'media_key'], { ...name, size });
  await context.db
    .deleteFrom('media')
    .where((row) => row.and(name))
    .execute();
}

/** In bytes, and 0 for a photo that is not listed. */
export async function mediaSize({ db }: Context, name: MediaName): Promise<number> {
  const sizes = db.selectFrom('media').select('size');
  return (await sizes.where((row) => row.and(name)).executeTakeFirst())?.size ?? 0;
}

/** Claims the room before counting it, so that uploads side by side cannot pass the quota together. */
async function claimRoom(context: Context, name: MediaName, size: number): Promise<void> {
  const previous = await mediaSize(context, name);
  await list(context, name, size);
  const used = await context.db
    .selectFrom('media')
    .select(({ fn }) => [fn.sum<number>('size').as('bytes'), fn.countAll<number>().as('count')])
    .where('user_id', '=', name.user_id)
    .executeTakeFirstOrThrow();
  if (used.bytes <= MEDIA_QUOTA.bytes && used.count <= MEDIA_QUOTA.count) return;
  await list(context, name, previous);
  const message = t(
    'Your photo storage is full ({size} or {count, plural, one {# photo} other {# photos}}). Delete some to make room.',
    { size: formatMegabytes(MEDIA_QUOTA.bytes), count: MEDIA_QUOTA.count },
  );
  throw new HttpError(413, 'quota_exceeded', message);
}

export async function saveMedia(context: Context, name: MediaName, bytes: Buffer): Promise<void> {
  const goneBefore = await whyGone(context, name);
  if (goneBefore) throw goneBefore;
  await claimRoom(context, name, bytes.length);
  await context.mediaStore.put(name.user_id, name.media_key, bytes);

  const goneMeanwhile = await whyGone(context, name);
  if (!goneMeanwhile) return;
  // The deletion's own sweep may have taken the row before the bytes arrived.
  await list(context, name, bytes.length);
  await sweepMedia(context, name.user_id);
  throw goneMeanwhile;
}

export async function loadMedia(context: Context, name: MediaName): Promise<Buffer | null> {
  return (await whyGone(context, name)) ? null : context.mediaStore.get(name.user_id, name.media_key);
}

/**
 * Removes the bytes of deleted photos and deleted accounts: one user's, or everyone's.
 * It never rejects: what fails is tried again later.
 */
export async function sweepMedia(context: Context, userId?: string): Promise<void> {
  const leftovers = context.db
    .selectFrom('media')
    .leftJoin('users', 'users.id', 'media.user_id')
    .leftJoin('records', (join) =>
      join
        .onRef('records.user_id', '=', 'media.user_id')
        .on('records.entity', '=', 'Photo')
        .onRef('records.id', '=', 'media.media_key'),
    )
    .select(['media.user_id', 'media.media_key'])
    .where((where) => where('users.id', 'is', null).or('records.deleted', '=', 1))
    .$if(userId !== undefined, (query) => query.where('media.user_id', '=', userId!));
  try {
    for (const name of await leftovers.execute()) {
      await context.mediaStore.remove(name.user_id, name.media_key);
      await list(context, name, 0);
    }
  } catch (err) {
    context.log.error({ err }, 'Deleted photos could not be removed yet');
  }
}
