import { PHOTO_EDGE } from './limits';

export interface Size {
  width: number;
  height: number;
}

/** When a photo is cropped to a frame, this share of the cut comes off its top, as a smile sits low in a selfie. */
export const CROP_FROM_TOP_PERCENT = 65;

/** Keeps the shape, and never enlarges. */
export function shrunkToFit({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO_EDGE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
