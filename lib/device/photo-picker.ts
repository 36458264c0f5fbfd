import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { shrunkToFit, type Size } from '@/lib/domain/photos/size';
import type { DateClues } from '@/lib/domain/photos/taken';
import { Refusal } from '@/lib/domain/records/context';

import { photoFiles } from './photo-files';
import { dateCluesOf, releaseImage, takeBytes } from './picked-image';

export type PhotoSource = 'camera' | 'library';

/** A photo in memory, ready to be encrypted. */
export interface PickedPhoto extends Size {
  jpeg: Uint8Array;
  clues: DateClues;
}

/** They are all held in memory until they are encrypted. */
export const MAX_IMPORT = 50;
const JPEG_QUALITY = 0.82;

// The system's library picker needs no permission: it hands over only what was chosen.
async function launch(source: PhotoSource): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'library') {
    return ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: true,
      selectionLimit: MAX_IMPORT,
      exif: true,
    });
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Refusal("The camera is switched off for this app. Allow it in your phone's settings, or import a photo.");
  }
  return ImagePicker.launchCameraAsync({ cameraType: ImagePicker.CameraType.front });
}

/** Drawing the pixels afresh turns the photo upright and leaves all its metadata behind. */
async function redraw(asset: ImagePicker.ImagePickerAsset): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(asset.uri);
  const inUse: { release(): void }[] = [context];
  try {
    // The picker's width and height can be those from before the turn.
    const upright = await context.renderAsync();
    inUse.push(upright);
    const resized = await context.resize(shrunkToFit(upright)).renderAsync();
    inUse.push(resized);
    const { uri, width, height } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { jpeg: await takeBytes(uri), width, height, clues: await dateCluesOf(asset) };
  } finally {
    inUse.forEach(releaseImage);
  }
}

/** Null for each file that is not a readable image, and empty when the wearer backs out. No plain copy is left on disk. */
export async function pickPhotos(source: PhotoSource): Promise<(PickedPhoto | null)[]> {
  try {
    const assets = (await launch(source)).assets ?? [];
    if (assets.length > MAX_IMPORT) throw new Refusal(`Choose at most ${MAX_IMPORT} photos at a time.`);
    const photos: (PickedPhoto | null)[] = [];
    for (const asset of assets) photos.push(await redraw(asset).catch(() => null));
    return photos;
  } finally {
    await photoFiles.removePlainCopies();
  }
}
