import { t } from '@/lib/domain/language';
import { MEDIA_QUOTA, type Quota } from '@/lib/domain/photos/limits';
import { formatMegabytes } from '@/lib/domain/sizes';

import { putRow } from '../db/database';
import type { Db } from '../db/schema';
import { accountDeleted, HttpError } from '../http/errors';
import type { MediaStore } from './store';

export interface MediaLibrary {
  save(userId: string, key: string, bytes: Buffer): Promise<void>;
  load(userId: string, key: string): Promise<Buffer | null>;
  /** In bytes, and 0 for a photo that is not listed. */
  sizeOf(userId: string, key: string): Promise<number>;
  /** Removes the bytes of deleted photos and deleted accounts: one user's, or everyone's. */
  sweep(userId?: string): Promise<void>;
}

interface MediaOptions {
  db: Db;
  store: MediaStore;
  quota?: Quota;
}

/**
 * The `media` table lists every object that may exist. A row is written before its bytes and removed after them,
 * so whatever a crash or an outage leaves behind, a later sweep finds.
 */
export function createMediaLibrary({ db, store, quota = MEDIA_QUOTA }: MediaOptions): MediaLibrary {
  const tombstones = db.selectFrom('records').select('id').where('entity', '=', 'Photo').where('deleted', '=', 1);

  async function whyGone(userId: string, key: string): Promise<HttpError | null> {
    const [user, tombstone] = await Promise.all([
      db.selectFrom('users').select('id').where('id', '=', userId).executeTakeFirst(),
      tombstones.where('user_id', '=', userId).where('id', '=', key).executeTakeFirst(),
    ]);
    if (!user) return accountDeleted();
    return tombstone ? new HttpError(410, 'photo_deleted', t('This photo has been deleted.')) : null;
  }

  function list(userId: string, key: string, size: number): Promise<void> {
    return putRow({ db }, 'media', ['user_id', 'media_key'], { user_id: userId, media_key: key, size });
  }

  async function unlist(userId: string, key: string): Promise<void> {
    await db.deleteFrom('media').where('user_id', '=', userId).where('media_key', '=', key).execute();
  }

  async function sizeOf(userId: string, key: string): Promise<number> {
    const listed = db.selectFrom('media').select('size').where('user_id', '=', userId).where('media_key', '=', key);
    return (await listed.executeTakeFirst())?.size ?? 0;
  }

  /** Claims the room before counting it, so that uploads side by side cannot pass the quota together. */
  async function claimRoom(userId: string, key: string, size: number): Promise<void> {
    const own = db.selectFrom('media').where('user_id', '=', userId);
    const previous = await sizeOf(userId, key);
    await list(userId, key, size);
    const used = await own
      .select(({ fn }) => [fn.sum<number>('size').as('bytes'), fn.countAll<number>().as('count')])
      .executeTakeFirstOrThrow();
    if (used.bytes <= quota.bytes && used.count <= quota.count) return;
    await (previous ? list(userId, key, previous) : unlist(userId, key));
    const message = t(
      'Your photo storage is full ({size} or {count, plural, one {# photo} other {# photos}}). Delete some to make room.',
      { size: formatMegabytes(quota.bytes), count: quota.count },
    );
    throw new HttpError(413, 'quota_exceeded', message);
  }

  async function sweep(userId?: string): Promise<void> {
    const leftovers = await db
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
      .$if(userId !== undefined, (query) => query.where('media.user_id', '=', userId!))
      .execute();
    for (const { user_id: owner, media_key: key } of leftovers) {
      await store.remove(owner, key);
      await unlist(owner, key);
    }
  }

  return {
    async save(userId, key, bytes) {
      const goneBefore = await whyGone(userId, key);
      if (goneBefore) throw goneBefore;
      await claimRoom(userId, key, bytes.length);
      await store.put(userId, key, bytes);

      const goneMeanwhile = await whyGone(userId, key);
      if (!goneMeanwhile) return;
      // The deletion's own sweep may have taken the row before the bytes arrived.
      await list(userId, key, bytes.length);
      await sweep(userId);
      throw goneMeanwhile;
    },

    load: async (userId, key) => ((await whyGone(userId, key)) ? null : store.get(userId, key)),
    sizeOf,
    sweep,
  };
}
