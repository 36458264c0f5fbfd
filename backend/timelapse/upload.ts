import type { FastifyRequest } from 'fastify';

import { t } from '@/lib/domain/language';
import { MAX_FRAMES, MAX_TIMELAPSE_BYTES, type Size } from '@/lib/domain/photos/limits';
import { type Framing, framingSchema } from '@/lib/domain/records/photos';
import { formatMegabytes } from '@/lib/domain/sizes';

import { HttpError } from '../http/errors';
import { checkFrame } from './frames';
import { EXPORTS } from './turns';

function badForm(): HttpError {
  const message = `Send 1 to ${MAX_FRAMES} JPEG files as multipart form data, each named "frame", after its "framing" if it has one.`;
  return new HttpError(400, 'invalid_request', message);
}

function tooLarge(): HttpError {
  const limit = formatMegabytes(MAX_TIMELAPSE_BYTES);
  return new HttpError(413, 'too_large', t('The frames come to more than {limit}. Choose fewer photos.', { limit }));
}

/** Refuses what the headers already show to be wrong, before the request waits for its turn. */
export function checkHeaders(request: FastifyRequest): void {
  if (!request.isMultipart()) throw badForm();
  if (Number(request.headers['content-length']) > MAX_TIMELAPSE_BYTES) throw tooLarge();
}

/** The parser has already read a field that calls itself JSON. */
function readFraming(field: unknown, index: number): Framing {
  try {
    return framingSchema.parse(typeof field === 'string' ? JSON.parse(field) : field);
  } catch {
    const message = `The framing of frame ${index + 1} must be JSON with x, y, zoom and turn, each within its limits.`;
    throw new HttpError(400, 'invalid_request', message);
  }
}

/** The JPEGs lie end to end in one block, which goes back to the system whole. Many small ones would stay with the process. */
export interface Frames {
  block: ArrayBuffer;
  ends: number[];
  /** By the frame's index, for those that came with one. */
  framings: (Framing | undefined)[];
}

/** Reads the frames into memory, and nowhere else, stopping at the first that is refused. */
export async function readFrames(
  request: FastifyRequest,
  becomeLarge: () => Promise<void>,
): Promise<{ frames: Frames; sizes: Size[] }> {
  // The system supplies the memory only as it is written to.
  const maxByteLength = Number(request.headers['content-length'] ?? MAX_TIMELAPSE_BYTES);
  const block = new ArrayBuffer(maxByteLength, { maxByteLength });
  const bytes = Buffer.from(block);
  const [ends, sizes]: [number[], Size[]] = [[], []];
  const framings: Frames['framings'] = [];
  let total = 0;
  let roomForMore: Promise<void> | undefined;
  try {
    // The parser's own limits sit just past these, so that the refusal names the cause.
    const limits = { parts: 2 * MAX_FRAMES + 3, fileSize: MAX_TIMELAPSE_BYTES + 1, fieldSize: 1024 };
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field' && part.fieldname === 'framing' && !framings[ends.length]) {
        framings[ends.length] = readFraming(part.value, ends.length);
        continue;
      }
      if (part.type !== 'file' || part.fieldname !== 'frame') throw badForm();
      if (ends.length === MAX_FRAMES) {
        throw new HttpError(
          413,
          'too_many_frames',
          t('A time-lapse can have at most {most} frames.', { most: MAX_FRAMES }),
        );
      }
      for await (const chunk of part.file) {
        total += chunk.length;
        if (total > MAX_TIMELAPSE_BYTES) throw tooLarge();
        if (total > EXPORTS.smallBytes) await (roomForMore ??= becomeLarge());
        bytes.set(chunk, total - chunk.length);
      }
      sizes.push(await checkFrame(bytes.subarray(ends.at(-1), total), ends.length));
      ends.push(total);
    }
  } catch (error) {
    // The rest is read and dropped, or a client that is still sending would never see the refusal.
    request.raw.unpipe();
    request.raw.resume();
    throw error instanceof HttpError ? error : badForm();
  }
  if (ends.length === 0 || framings.length > ends.length) throw badForm();
  return { frames: { block, ends, framings }, sizes };
}
