import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { JPEG_QUALITY, MAX_IMPORT } from '@/lib/domain/photos/limits';
import { shrunkToFit } from '@/lib/domain/photos/size';
import { Refusal } from '@/lib/domain/records/context';

import type { PhotoSource, PickedPhoto, Redraw } from './photo-picker';

export const UNREADABLE_HINT = 'It may be damaged. Try a JPEG or PNG copy.';

// The system's library picker needs no permission: it hands over only what was chosen.
async function launch(source: PhotoSource): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'library') {
    return ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: true,
      selectionLimit: MAX_IMPORT,
      exif: true,
      // iOS then hands over a JPEG. The manipulator cannot draw a 10-bit HEIC.
      preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Refusal("The camera is switched off for this app. Allow it in your phone's settings, or import a photo.");
  }
  return ImagePicker.launchCameraAsync({ cameraType: ImagePicker.CameraType.front });
}

async function redraw({ uri, exif }: ImagePicker.ImagePickerAsset): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  const inUse: { release(): void }[] = [context];
  try {
    // The picker's width and height can be those from before the turn.
    const upright = await context.renderAsync();
    inUse.push(upright);
    const resized = await context.resize(shrunkToFit(upright)).renderAsync();
    inUse.push(resized);
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // Only these two are kept. The rest can say where the photo was taken.
    const dates = { DateTimeOriginal: exif?.DateTimeOriginal, OffsetTimeOriginal: exif?.OffsetTimeOriginal };
    const jpeg = await new File(saved.uri).bytes();
    return { jpeg, width: saved.width, height: saved.height, clues: { exif: dates } };
  } finally {
    for (const image of inUse) image.release();
  }
}

export function redrawsOf({ assets }: ImagePicker.ImagePickerResult): Redraw[] {
  return (assets ?? []).map((asset) => () => redraw(asset));
}

export async function chooseImages(source: PhotoSource): Promise<Redraw[]> {
  return redrawsOf(await launch(source));
}
