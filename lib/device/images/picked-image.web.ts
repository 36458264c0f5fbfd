import { type Phrase, t } from '@/lib/domain/language';
import { METADATA_BYTES, readExifDates } from '@/lib/domain/photos/exif';
import { shrunkToFit } from '@/lib/domain/photos/limits';

import { drawJpeg } from './canvas-jpeg';
import { askForFiles } from '../files/pick-file.web';
import type { ChosenImage, PhotoSource, PickedPhoto } from './picked-image';

// In a browser, Expo's picker drops a whole batch for one file of unknown type. Its manipulator takes half a file
// for a whole one, and resizes in script on a full-size canvas, which takes seconds and which Safari may refuse.

export const unreadableHint: Phrase = () => t('It may be damaged, or in HEIC format. Try a JPEG or PNG copy.');

async function redraw(file: File): Promise<PickedPhoto> {
  const upright = await createImageBitmap(file);
  const { width, height } = shrunkToFit(upright);
  const jpeg = await drawJpeg({ width, height }, (context) => context.drawImage(upright, 0, 0, width, height));
  upright.close();

  const ends = new Blob([file.slice(0, METADATA_BYTES), file.slice(METADATA_BYTES).slice(-METADATA_BYTES)]);
  const exif = readExifDates(new Uint8Array(await ends.arrayBuffer()));
  const clues = { exif, fileName: file.name, modifiedAt: file.lastModified };
  return { jpeg, width, height, clues };
}

export async function chooseImages(source: PhotoSource): Promise<ChosenImage[]> {
  const files = await askForFiles({
    accept: 'image/*',
    ...(source === 'camera' ? { capture: 'user' } : { multiple: '' }),
  });
  return files.map((file) => ({ redraw: () => redraw(file) }));
}

// A browser that reloads the page keeps nothing of a file that was being chosen.
export const imagesNeverDelivered = async (): Promise<ChosenImage[]> => [];
export const imagesLeftBehind = (): ChosenImage[] => [];
