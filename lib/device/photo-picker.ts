import { MAX_IMPORT } from '@/lib/domain/photos/limits';
import type { Size } from '@/lib/domain/photos/size';
import type { DateClues } from '@/lib/domain/photos/taken';
import { Refusal } from '@/lib/domain/records/context';

import { photoFiles } from './photo-files';
import { chooseImages } from './picked-image';

export type PhotoSource = 'camera' | 'library';

/** A photo in memory, ready to be encrypted. */
export interface PickedPhoto extends Size {
  jpeg: Uint8Array;
  clues: DateClues;
}

/** Draws a chosen image afresh, which turns it upright, shrinks it and leaves all its metadata behind. */
export type Redraw = () => Promise<PickedPhoto>;

/** Null for each file that is not a readable image. No plain copy is left on disk. */
export async function readChosen(choice: Promise<Redraw[]>): Promise<(PickedPhoto | null)[]> {
  try {
    const redraws = await choice;
    if (redraws.length > MAX_IMPORT) throw new Refusal(`Choose at most ${MAX_IMPORT} photos at a time.`);
    const photos: (PickedPhoto | null)[] = [];
    for (const redraw of redraws) photos.push(await redraw().catch(() => null));
    return photos;
  } finally {
    // A failure here must not cost the photos. The next pick, or the next start, tries again.
    await photoFiles.removePlainCopies().catch(() => undefined);
  }
}

/** Empty when the wearer backs out. */
export function pickPhotos(source: PhotoSource): Promise<(PickedPhoto | null)[]> {
  return readChosen(chooseImages(source));
}
