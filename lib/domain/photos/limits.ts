import { MB } from '../sizes';

/** The longer side of a stored photo, and of a time-lapse. */
export const PHOTO_EDGE = 1440;
export const JPEG_QUALITY = 0.82;

export interface Size {
  width: number;
  height: number;
}

/** Keeps the shape, and never enlarges. */
export function shrunkToFit({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO_EDGE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** The picker copies all the photos of one import to the cache, and any that cannot be saved wait in memory. */
export const MAX_IMPORT = 50;

export const MAX_MEDIA_BYTES = 15 * MB;

/** A photo every day for five years takes about a quarter of this. */
export const MEDIA_QUOTA = { bytes: 2048 * MB, count: 10_000 } as const;

export const FRAME_RATE = { min: 1, max: 30 } as const;
export const MAX_FRAMES = 300;
export const MAX_FRAME_PIXELS = 25_000_000;
export const MAX_TIMELAPSE_BYTES = 128 * MB;
