import multipart from '@fastify/multipart';
import { z } from 'zod';

import { FRAME_RATE, MAX_FRAMES } from '@/lib/domain/photos/limits';
import { wholeNumberField } from '@/lib/domain/records/fields';
import { FRAMING_ZOOM, MAX_FRAMING_SHIFT } from '@/lib/domain/records/photos';

import type { Routes } from '../context';
import { sendInPieces, watchConnection } from '../http/connection';
import { bitRateFor, encodeMp4 } from './encoder';
import { videoSize } from './frames';
import { exportTurns } from './turns';
import { checkHeaders, readFrames } from './upload';

const schema = {
  summary: `Encode up to ${MAX_FRAMES} JPEG parts named "frame" as an H.264 MP4, storing none of them`,
  description:
    'A "framing" field before a frame makes the video square, and places that frame in it. It is JSON, as on a Photo: ' +
    `\`x\` and \`y\` shift the centre right and down by up to ${MAX_FRAMING_SHIFT} sides of the square, \`zoom\` is ` +
    `the shorter side in such sides (${FRAMING_ZOOM.min} to ${FRAMING_ZOOM.max}), and \`turn\` is degrees clockwise (-180 to 180).`,
  consumes: ['multipart/form-data'],
  produces: ['video/mp4'],
  querystring: z.object({ fps: z.preprocess(Number, wholeNumberField(FRAME_RATE, 'frames a second')) }),
};

export const timelapseRoutes: Routes = async (app) => {
  await app.register(multipart);
  const takeTurn = exportTurns();

  app.post('/timelapse', { schema }, async (request, reply) => {
    checkHeaders(request);
    await takeTurn(request.userId, async (turn) => {
      const { signal, closed, whileWaitingFor } = watchConnection(reply, turn.keepsOthersWaiting);
      function becomeLarge(): Promise<void> {
        signal.throwIfAborted();
        return whileWaitingFor(Promise.race([closed, turn.becomeLarge()]));
      }
      const { frames, sizes } = await Promise.race([closed, readFrames(request, becomeLarge)]);
      const [size, frameRate] = [videoSize(sizes, frames.framings.length > 0), request.query.fps];
      const format = { ...size, frameRate, kbps: bitRateFor(frames, frameRate) };
      const video = await whileWaitingFor(turn.withEncoder(() => encodeMp4({ frames, format }, signal)));
      sendInPieces(reply.type('video/mp4'), video);
      await closed.catch(() => undefined);
    });
    return reply;
  });
};
