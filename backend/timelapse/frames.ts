import type { Sharp, SharpOptions } from 'sharp';

import { t } from '@/lib/domain/language';
import { FRAME_BACKGROUND } from '@/lib/domain/photos/framing';
import { MAX_FRAME_PIXELS, shrunkToFit, type Size } from '@/lib/domain/photos/limits';
import type { Framing } from '@/lib/domain/records/photos';

import { HttpError } from '../http/errors';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
/** A progressive JPEG is decoded whole, at up to 8 bytes a pixel. The app's own frames have 2 megapixels at most. */
const MAX_PROGRESSIVE_PIXELS = 6_000_000;
/** One H.264 macroblock. */
const SMALLEST_SIDE = 16;

export function notAJpeg(index: number): HttpError {
  return new HttpError(400, 'invalid_frame', t('Frame {frame} is not a readable JPEG image.', { frame: index + 1 }));
}

/** Loads sharp on first use, since most servers spend most days without it. */
async function openFrame(frame: Buffer, options?: SharpOptions): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  // Its cache would keep decoded photos in memory after the reply.
  sharp.cache(false);
  return sharp(frame, { autoOrient: true, limitInputPixels: false, ...options });
}

/** Reads the header alone, so a refusal is quick. Nothing but a JPEG ever reaches a decoder. */
export async function checkFrame(frame: Buffer, index: number): Promise<Size> {
  if (!frame.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) throw notAJpeg(index);
  const header = await (await openFrame(frame)).metadata().catch(() => null);
  if (!header) throw notAJpeg(index);
  const most = header.isProgressive ? MAX_PROGRESSIVE_PIXELS : MAX_FRAME_PIXELS;
  if (header.width * header.height > most) {
    const [position, limit] = [index + 1, most / 1e6];
    const message = header.isProgressive
      ? t('Frame {frame} has too many pixels. The limit is {limit} megapixels for a progressive JPEG.', {
          frame: position,
          limit,
        })
      : t('Frame {frame} has too many pixels. The limit is {limit} megapixels.', { frame: position, limit });
    throw new HttpError(413, 'frame_too_large', message);
  }
  return header.autoOrient;
}

/** The size that most frames have, or the largest among equals, made even as H.264 needs. */
export function videoSize(sizes: Size[], isSquare: boolean): Size {
  const shareOf = ({ width, height }: Size): number =>
    sizes.filter((other) => other.width === width && other.height === height).length;
  const [usual] = sizes
    .map((size) => ({ ...size, share: shareOf(size) }))
    .sort((a, b) => b.share - a.share || b.width * b.height - a.width * a.height);
  const { width, height } = shrunkToFit(usual);
  const even = (side: number): number => Math.max(SMALLEST_SIDE, side - (side % 2));
  const side = even(Math.min(width, height));
  return isSquare ? { width: side, height: side } : { width: even(width), height: even(height) };
}

/**
 * Along one axis: which pixels of a turned photo lie behind the frame, and how many of the video's they cover and
 * leave bare at each end. Null when none do. `window` is the frame's side in the photo's pixels.
 */
function behindFrame(
  length: number,
  shift: number,
  window: number,
  side: number,
): { start: number; taken: number; before: number; covered: number; after: number } | null {
  const edge = length / 2 - (shift + 0.5) * window;
  const [start, end] = [Math.max(0, edge), Math.min(length, edge + window)];
  const [before, upTo] = [start, end].map((at) => Math.round(((at - edge) / window) * side));
  const taken = Math.round(end) - Math.round(start);
  if (taken <= 0 || upTo <= before) return null;
  return { start: Math.round(start), taken, before, covered: upTo - before, after: side - upTo };
}

/** The box around a turned photo, rounded down so that it never reaches past the one that sharp makes. */
function turnedSize({ width, height }: Size, turn: number): Size {
  const [cos, sin] = [Math.cos, Math.sin].map((ratio) => Math.abs(ratio((turn * Math.PI) / 180)));
  return { width: Math.floor(width * cos + height * sin), height: Math.floor(width * sin + height * cos) };
}

/** Only a frame that is larger than the app's own takes a pass of its own to shrink it. */
async function shrunk(photo: Sharp): Promise<[Sharp, Size]> {
  const { autoOrient } = await photo.metadata();
  const size = shrunkToFit(autoOrient);
  if (size.width === autoOrient.width && size.height === autoOrient.height) return [photo, size];
  const { data, info } = await photo
    .resize({ ...size, fit: 'fill' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return [await openFrame(data, { raw: info }), size];
}

/** Turns, cuts and enlarges in one pass, so that the turned photo is never held whole. */
async function framed(frame: Sharp, side: number, { x, y, zoom, turn }: Framing): Promise<Sharp> {
  const background = FRAME_BACKGROUND;
  const [photo, upright] = await shrunk(frame);
  const { width, height } = turnedSize(upright, turn);
  const window = Math.min(upright.width, upright.height) / zoom;
  const [across, down] = [behindFrame(width, x, window, side), behindFrame(height, y, window, side)];
  // The photo lies wholly outside the frame, which is then black.
  if (!across || !down) return photo.resize(side, side, { fit: 'fill' }).linear(0, 0);
  return photo
    .rotate(turn, { background })
    .extract({ left: across.start, top: down.start, width: across.taken, height: down.taken })
    .resize(across.covered, down.covered, { fit: 'fill' })
    .extend({ left: across.before, right: across.after, top: down.before, bottom: down.after, background });
}

/** RGBA pixels, or null if the frame is damaged. With no framing, a frame of another shape gets black bars. */
export async function pixelsOf(frame: Buffer, { width, height }: Size, framing?: Framing): Promise<Uint8Array | null> {
  const photo = await openFrame(frame);
  try {
    const image = framing ? await framed(photo, width, framing) : photo.resize(width, height, { fit: 'contain' });
    return await image.toColourspace('srgb').ensureAlpha().raw().toBuffer();
  } catch {
    return null;
  }
}
