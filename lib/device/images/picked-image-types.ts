import type { Size } from '@/lib/domain/photos/limits';
import type { DateClues } from '@/lib/domain/photos/taken';

export type PhotoSource = 'camera' | 'library';

/** A photo in memory, ready to be encrypted. */
export interface PickedPhoto extends Size {
  jpeg: Uint8Array;
  clues: DateClues;
}

/** An image as the camera or the library handed it over. */
export interface ChosenImage {
  /** Draws it afresh, which turns it upright, shrinks it and leaves all its metadata behind. */
  redraw(): Promise<PickedPhoto>;
  /** Deletes the picker's unencrypted copy, where there is one. */
  discard?(): void;
}
