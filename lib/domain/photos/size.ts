import { PHOTO_EDGE } from './limits';

export interface Size {
  width: number;
  height: number;
}

/** Keeps the shape, and never enlarges. */
export function shrunkToFit({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO_EDGE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
