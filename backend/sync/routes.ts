import { constants } from 'node:zlib';

import compress from '@fastify/compress';
import { z } from 'zod';

import { MAX_UNKNOWN_CHARACTERS } from '@/lib/domain/records/content';
import { MAX_PUSH_RECORDS } from '@/lib/domain/records/sync-record';
import { KB, MB } from '@/lib/domain/sizes';
import { fromIso } from '@/lib/domain/time/units';
import type { Routes } from '../context';
import { roomForBody, sendInRoom } from '../http/transfer-room';
import { MAX_PULL_RECORDS, pull } from './pull';
import { groupCommit, push } from './push';

/** Room for a full batch in which every note is as long as it may be. */
export const MAX_PUSH_BYTES = 8 * MB;

const pushBody = z.object({
  records: z
    .array(z.unknown(), 'The body must have a list named records.')
    .max(MAX_PUSH_RECORDS, `Push at most ${MAX_PUSH_RECORDS} records at a time.`),
});

const sinceField = z.iso.datetime({
  offset: true,
  error: 'since must be an ISO instant, such as a pull gives as next.',
});

const LIMIT_RANGE = `limit must be a whole number from 1 to ${MAX_PULL_RECORDS}.`;
const limitField = z.coerce.number(LIMIT_RANGE).int(LIMIT_RANGE).min(1, LIMIT_RANGE).max(MAX_PULL_RECORDS, LIMIT_RANGE);

export const syncRoutes: Routes = async (app, { context }) => {
  const commit = groupCommit(context);
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 16_384,
    zlibOptions: { level: constants.Z_BEST_SPEED, chunkSize: 256 * KB },
    globalDecompression: false,
  });

  app.post('/sync/push', {
    bodyLimit: MAX_PUSH_BYTES,
    onRequest: roomForBody(context.takeRoom),
    schema: {
      summary: 'Send changed records',
      description:
        'Replies `{results, serverTime}` once the records are on the disk, with one `{entity, id, status}` for ' +
        'each record, in order. `applied`: this version is the current one, also on a repeat. `stale`: a later ' +
        'version won, and is given as `record`. `rejected`: with a `message`, and the `code` `invalid_record`, ' +
        '`stamp_ahead` or `too_many_records`. A record may name as `base` the `updatedAt` that it was made from, or ' +
        'null if it is new. It is then `stale` whenever the server holds another version, and its `editTimes`, by ' +
        'which devices merge fields, are kept. Unknown entities, fields and choices are stored as they are, up to ' +
        `${MAX_UNKNOWN_CHARACTERS} characters in a record.`,
      body: pushBody,
    },
    handler: ({ userId, body }) => push(context, commit, userId, body.records),
  });

  app.get('/sync/pull', {
    schema: {
      summary: 'Get records changed since a cursor',
      description:
        'Replies `{records, next, hasMore, epoch, serverTime}`. Send `next` as the next `since`; with none, the ' +
        'pull starts at the beginning. `limit` asks for a smaller page. When `epoch` changes the database was ' +
        'restored: pull and push everything.',
      querystring: z.object({ since: sinceField.or(z.literal('')).optional(), limit: limitField.optional() }),
    },
    handler: ({ userId, query: { since, limit = MAX_PULL_RECORDS } }, reply) =>
      sendInRoom(context.takeRoom, reply.type('application/json; charset=utf-8'), () =>
        pull(context, userId, since ? fromIso(since) : 0, limit),
      ),
  });
};
