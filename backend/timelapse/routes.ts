import multipart from '@fastify/multipart';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { FRAME_RATE, MAX_FRAMES } from '@/lib/domain/photos/limits';
import { wholeNumberField } from '@/lib/domain/records/fields';
import { MINUTE } from '@/lib/domain/time/units';

import { HttpError } from '../http/errors';
import { encodeMp4 } from './encoder';
import { pixelsOf, videoSize } from './frames';
import { exportTurns } from './turns';
import { checkHeaders, readFrames } from './upload';

/** Others are waiting for the turn that an upload holds. */
const UPLOAD_DEADLINE = 5 * MINUTE;

const schema = {
  summary: `Encode up to ${MAX_FRAMES} JPEG parts named "frame" as an H.264 MP4, storing none of them`,
  consumes: ['multipart/form-data'],
  produces: ['video/mp4'],
  querystring: z.object({ fps: z.preprocess(Number, wholeNumberField(FRAME_RATE, 'frames a second')) }),
};

export const timelapseRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(multipart);
  const takeTurn = exportTurns();

  app.post('/timelapse', { schema }, async (request, reply) => {
    checkHeaders(request);
    const cancelled = new HttpError(400, 'cancelled', 'The connection closed before the time-lapse was ready.');
    const whenLeft = new Promise<never>((_, reject) => reply.raw.once('close', () => reject(cancelled)));
    // Every reply closes in the end, also those that nothing is waiting on by then.
    whenLeft.catch(() => undefined);

    const video = await takeTurn(request.userId, async () => {
      if (request.raw.socket.destroyed) throw cancelled;
      const deadline = setTimeout(() => request.raw.destroy(), UPLOAD_DEADLINE);
      const upload = Promise.race([whenLeft, readFrames(request)]);
      const { frames, sizes } = await upload.finally(() => clearTimeout(deadline));
      const size = videoSize(sizes);
      return encodeMp4(pixelsOf(frames, size), { ...size, frameRate: request.query.fps }, whenLeft);
    });
    return reply.type('video/mp4').send(video);
  });
};
