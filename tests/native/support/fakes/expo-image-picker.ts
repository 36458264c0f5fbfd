import { randomUUID } from 'node:crypto';

import { Paths, putFile } from './expo-file-system';

export const CameraType = { back: 'back', front: 'front' };

/** `chosen` is what the wearer picks or shoots next: images as the manipulator's fake reads them. Empty backs out. */
export const picker = { chosen: [], cameraAllowed: true, cameraGranted: false };

export async function requestCameraPermissionsAsync() {
  picker.cameraGranted = picker.cameraAllowed;
  return { granted: picker.cameraGranted };
}

/** Each is copied into the cache, metadata and all, and left there. Its size is the one before any turn. */
function handOver(limit, { exif }) {
  const assets = picker.chosen
    .splice(0)
    .slice(0, limit)
    .map((image) => ({
      uri: putFile(`${Paths.cache.uri}ImagePicker/${randomUUID()}.jpg`, Buffer.from(JSON.stringify(image))),
      width: image.width,
      height: image.height,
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

export function reset() {
  Object.assign(picker, { chosen: [], cameraAllowed: true, cameraGranted: false });
}
