import { readExifDates } from '@/lib/domain/photos/exif';
import { JPEG_QUALITY } from '@/lib/domain/photos/limits';
import { shrunkToFit } from '@/lib/domain/photos/size';

import type { PhotoSource, PickedPhoto, Redraw } from './photo-picker';

// In a browser, Expo's picker drops a whole batch for one file of unknown type. Its manipulator takes half a file
// for a whole one, and resizes in script on a full-size canvas, which takes seconds and which Safari may refuse.

export const UNREADABLE_HINT = 'It may be damaged, or in HEIC format. Try a JPEG or PNG copy.';

/** Metadata comes before the picture, or in a WebP after it. */
const METADATA_BYTES = 128 * 1024;

async function redraw(file: File): Promise<PickedPhoto> {
  const upright = await createImageBitmap(file);
  const { width, height } = shrunkToFit(upright);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, 0, 0, width, height);
  upright.close();
  const jpeg = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));

  const ends = new Blob([file.slice(0, METADATA_BYTES), file.slice(METADATA_BYTES).slice(-METADATA_BYTES)]);
  const clues = { exif: readExifDates(new Uint8Array(await ends.arrayBuffer())), modifiedAt: file.lastModified };
  return { jpeg: new Uint8Array(await jpeg!.arrayBuffer()), width, height, clues };
}

export function chooseImages(source: PhotoSource): Promise<Redraw[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', hidden: true });
  if (source === 'camera') input.setAttribute('capture', 'user');
  else input.multiple = true;
  // Safari tells only an input that is in the page.
  document.body.append(input);
  return new Promise<Redraw[]>((resolve) => {
    const finish = (): void => resolve(Array.from(input.files ?? [], (file) => () => redraw(file)));
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  }).finally(() => input.remove());
}
