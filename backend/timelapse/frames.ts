import type { Sharp } from 'sharp';

import { MAX_FRAME_PIXELS } from '@/lib/domain/photos/limits';
import { shrunkToFit, type Size } from '@/lib/domain/photos/size';

import { HttpError } from '../http/errors';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
/** A progressive JPEG is decoded whole, at up to 8 bytes a pixel. The app's own frames have 2 megapixels at most. */
const MAX_PROGRESSIVE_PIXELS = 6_000_000;
/** One H.264 macroblock. */
const SMALLEST_SIDE = 16;

export function notAJpeg(index: number): HttpError {
  return new HttpError(400, 'invalid_frame', `Frame ${index + 1} is not a readable JPEG image.`);
}

/** Loads sharp on first use, since most servers spend most days without it. */
async function openFrame(frame: Buffer): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  // Its cache would keep decoded photos in memory after the reply.
  sharp.cache(false);
  return sharp(frame, { autoOrient: true, limitInputPixels: false });
}

/** Reads the header alone, so a refusal is quick. Nothing but a JPEG ever reaches a decoder. */
export async function checkFrame(frame: Buffer, index: number): Promise<Size> {
  if (!frame.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) throw notAJpeg(index);
  const header = await (await openFrame(frame)).metadata().catch(() => null);
  if (!header) throw notAJpeg(index);
  const most = header.isProgressive ? MAX_PROGRESSIVE_PIXELS : MAX_FRAME_PIXELS;
  if (header.width * header.height > most) {
    const limit = `${most / 1e6} megapixels${header.isProgressive ? ' for a progressive JPEG' : ''}`;
    throw new HttpError(413, 'frame_too_large', `Frame ${index + 1} has too many pixels. The limit is ${limit}.`);
  }
  return header.autoOrient;
}

/** The size that most frames have, or the largest among equals, made even as H.264 needs. */
export function videoSize(sizes: Size[]): Size {
  const shareOf = ({ width, height }: Size): number =>
    sizes.filter((other) => other.width === width && other.height === height).length;
  const [usual] = sizes
    .map((size) => ({ ...size, share: shareOf(size) }))
    .sort((a, b) => b.share - a.share || b.width * b.height - a.width * a.height);
  const { width, height } = shrunkToFit(usual);
  const even = (side: number): number => Math.max(SMALLEST_SIDE, side - (side % 2));
  return { width: even(width), height: even(height) };
}

/** RGBA pixels, or null if the frame is damaged. A frame of another shape gets black bars, so none is cropped. */
export async function pixelsOf(frame: Buffer, { width, height }: Size): Promise<Uint8Array | null> {
  const image = (await openFrame(frame)).resize(width, height, { fit: 'contain' }).toColourspace('srgb');
  return image
    .ensureAlpha()
    .raw()
    .toBuffer()
    .catch(() => null);
}
