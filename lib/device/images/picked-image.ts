import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { type Phrase, t } from '@/lib/domain/language';
import { METADATA_BYTES, readExifDates } from '@/lib/domain/photos/exif';
import { JPEG_QUALITY, MAX_IMPORT, shrunkToFit, type Size } from '@/lib/domain/photos/limits';
import type { DateClues } from '@/lib/domain/photos/taken';
import { Refusal } from '@/lib/domain/records/records';

import { PICKER_FOLDER } from '../storage/photo-files';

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

export const unreadableHint: Phrase = () => t('It may be damaged. Try a JPEG or PNG copy.');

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
    throw new Refusal(
      t('The camera is switched off for this app. Allow it in your phone’s settings, or import a photo.'),
    );
  }
  return ImagePicker.launchCameraAsync({ cameraType: ImagePicker.CameraType.front });
}

async function redraw(uri: string, clues: DateClues): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  const inUse: { release(): void }[] = [context];
  try {
    // The picker's width and height can be those from before the turn.
    const upright = await context.renderAsync();
    inUse.push(upright);
    const resized = await context.resize(shrunkToFit(upright)).renderAsync();
    inUse.push(resized);
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const jpeg = await new File(saved.uri).bytes();
    return { jpeg, width: saved.width, height: saved.height, clues };
  } finally {
    for (const image of inUse) image.release();
  }
}

function imageIn(file: File, readClues: () => Promise<DateClues>): ChosenImage {
  return {
    redraw: async () => redraw(file.uri, await readClues()),
    discard() {
      if (file.exists) file.delete();
    },
  };
}

function imagesOf({ assets }: ImagePicker.ImagePickerResult): ChosenImage[] {
  return (assets ?? []).map(({ uri, exif, fileName }) => {
    // Only these two are kept. The rest can say where the photo was taken.
    const dates = { DateTimeOriginal: exif?.DateTimeOriginal, OffsetTimeOriginal: exif?.OffsetTimeOriginal };
    return imageIn(new File(uri), async () => ({ exif: dates, fileName }));
  });
}

/** Empty when the wearer backs out. */
export async function chooseImages(source: PhotoSource): Promise<ChosenImage[]> {
  return imagesOf(await launch(source));
}

/** What the picker holds back when Android closed the app's window, in good order, while the picker was open. */
export async function imagesNeverDelivered(): Promise<ChosenImage[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? imagesOf(result) : [];
}

/** A killed app's picker remembers nothing, but the camera has still written its photo to the file that it was given. */
export function imagesLeftBehind(): ChosenImage[] {
  const folder = new Directory(Paths.cache, PICKER_FOLDER);
  const files = (folder.exists ? folder.list() : []).filter((entry) => entry instanceof File);
  return files.map((file) =>
    imageIn(file, async () => ({
      exif: readExifDates((await file.bytes()).subarray(0, METADATA_BYTES)),
      modifiedAt: file.modificationTime ?? undefined,
    })),
  );
}
