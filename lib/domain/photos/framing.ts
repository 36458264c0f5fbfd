// Every photo is shown through one square frame, so that upright and wide ones can be compared and played together.
import { type Framing, FRAMING_ZOOM, MAX_FRAMING_SHIFT, type Photo } from '../records/photos';
import type { Size } from './limits';

/** What shows where the photo does not reach, on screen and in a video alike. */
export const FRAME_BACKGROUND = 'black';

/** Of what an upright photo loses to the frame, this share comes off its top, as a smile sits low in a selfie. */
const CUT_FROM_TOP = 0.65;

const clamp = (value: number, min: number, max: number): number => Math.max(min, Math.min(max, value));

/** The photo's width and height before it is turned, in sides of the frame. */
export function sizeInFrame({ width, height }: Size, zoom: number): Size {
  const shorter = Math.min(width, height);
  return { width: (zoom * width) / shorter, height: (zoom * height) / shorter };
}

/** Just fills the frame. */
export function plainFraming(photo: Size): Framing {
  const overhang = sizeInFrame(photo, 1).height - 1;
  return { x: 0, y: Math.max(-MAX_FRAMING_SHIFT, overhang * (0.5 - CUT_FROM_TOP)), zoom: 1, turn: 0 };
}

export function framingOf(photo: Photo): Framing {
  return photo.framing ?? plainFraming(photo);
}

/** One step of a finger or a button: a shift in sides of the frame, a factor to zoom by, and degrees clockwise. */
export type FramingStep = Partial<Framing>;

/**
 * Zooms and turns about the middle of the frame, and not of the photo, so that a smile which has been dragged to the
 * middle stays there. The photo can never be pushed right out of the frame.
 */
export function stepFraming(
  from: Framing,
  photo: Size,
  { x = 0, y = 0, zoom: by = 1, turn = 0 }: FramingStep,
): Framing {
  const zoom = clamp(from.zoom * by, FRAMING_ZOOM.min, FRAMING_ZOOM.max);
  const [grown, angle] = [zoom / from.zoom, (turn * Math.PI) / 180];
  const [cos, sin] = [grown * Math.cos(angle), grown * Math.sin(angle)];
  const { width, height } = sizeInFrame(photo, zoom);
  const reach = Math.min(MAX_FRAMING_SHIFT, Math.max(width, height, 1) / 2);
  return {
    x: clamp(from.x * cos - from.y * sin + x, -reach, reach),
    y: clamp(from.x * sin + from.y * cos + y, -reach, reach),
    zoom,
    turn: ((from.turn + turn + 540) % 360) - 180,
  };
}
