import { z } from 'zod';

import { t } from '@/lib/domain/language';
import { MAX_MEDIA_BYTES } from '@/lib/domain/photos/limits';
import { idField } from '@/lib/domain/records/fields';

import type { Routes } from '../context';
import { sendInPieces } from '../http/connection';
import { HttpError } from '../http/errors';
import { roomForBody } from '../http/transfer-room';
import { loadMedia, mediaSize, saveMedia } from './library';

const BYTES = 'application/octet-stream';
const params = z.object({ mediaKey: idField });

export const mediaRoutes: Routes = async (app, { context }) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(BYTES, { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.put('/media/:mediaKey', {
    bodyLimit: MAX_MEDIA_BYTES,
    onRequest: roomForBody(context.takeRoom),
    schema: {
      summary: "Store a photo's ciphertext under the photo's id",
      description: 'With `keep=true`, bytes that the server already holds stay as they are.',
      consumes: [BYTES],
      params,
      querystring: z.object({ keep: z.stringbool().optional() }),
    },
    handler: async ({ userId, params: { mediaKey }, query, body }, reply) => {
      if (!Buffer.isBuffer(body) || body.length === 0) {
        throw new HttpError(400, 'invalid_request', `Send the photo's ciphertext as ${BYTES}.`);
      }
      const name = { user_id: userId, media_key: mediaKey };
      // Bytes that are kept are saved again: a restored database may not list them, and could then never delete them.
      const kept = query.keep ? await loadMedia(context, name) : null;
      await saveMedia(context, name, kept ?? body);
      return reply.code(204).send();
    },
  });

  app.get('/media/:mediaKey', {
    schema: { summary: "Fetch a photo's ciphertext", produces: [BYTES], params },
    handler: async ({ userId, params: { mediaKey } }, reply) => {
      const name = { user_id: userId, media_key: mediaKey };
      await context.takeRoom(reply, await mediaSize(context, name));
      const bytes = await loadMedia(context, name);
      if (!bytes) throw new HttpError(404, 'media_not_found', t('This photo has not been uploaded yet.'));
      return sendInPieces(reply.type(BYTES), bytes);
    },
  });
};
