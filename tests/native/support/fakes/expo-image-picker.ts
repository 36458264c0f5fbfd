import { randomUUID } from 'node:crypto';

import { Paths, putFile } from './expo-file-system';

export const CameraType = { back: 'back', front: 'front' };
export const UIImagePickerPreferredAssetRepresentationMode = { Compatible: 'compatible', Current: 'current' };

/** `chosen` is what the wearer picks or shoots next: images as the manipulator's fake reads them. Empty backs out. */
export const picker = { chosen: [], cameraAllowed: true, cameraGranted: false, pending: null };

export async function requestCameraPermissionsAsync() {
  picker.cameraGranted = picker.cameraAllowed;
  return { granted: picker.cameraGranted };
}

/** Each is copied into the cache, metadata and all, and left there. Its size is the one before any turn. */
function handOver(limit, { exif, preferredAssetRepresentationMode }) {
  const assets = picker.chosen
    .splice(0)
    .slice(0, limit)
    .map((image) => (preferredAssetRepresentationMode === 'compatible' ? { ...image, bits: 8 } : image))
    .map((image) => ({
      uri: putFile(`${Paths.cache.uri}ImagePicker/${randomUUID()}.jpg`, Buffer.from(JSON.stringify(image))),
      width: image.width,
      height: image.height,
      fileName: image.fileName,
      exif: exif ? image.exif : null,
    }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export async function launchCameraAsync(options) {
  if (!picker.cameraGranted) throw new Error('Missing camera permission');
  return handOver(1, options);
}

export async function launchImageLibraryAsync(options) {
  return handOver(options.allowsMultipleSelection ? options.selectionLimit || Infinity : 1, options);
}

/**
 * Android has killed the app while the camera was open. The picker saves its state only in `onHostDestroy`, which a
 * kill skips, so there is no pending result. The camera still fills the file that the picker made, unless it backs out.
 */
export function shootWhileKilled(image) {
  putFile(`${Paths.cache.uri}ImagePicker/${randomUUID()}.jpg`, Buffer.from(image ? JSON.stringify(image) : ''));
}

/** Android has closed the app's window in good order, so the picker keeps a copy of the camera's file for the next start. */
export function shootWhileClosed(image) {
  shootWhileKilled(image);
  picker.pending = image;
}

export async function getPendingResultAsync() {
  const { pending } = picker;
  picker.pending = null;
  if (!pending) return null;
  picker.chosen = [pending];
  return handOver(1, {});
}

export function reset() {
  Object.assign(picker, { chosen: [], cameraAllowed: true, cameraGranted: false, pending: null });
}
