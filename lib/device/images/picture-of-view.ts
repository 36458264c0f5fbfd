import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { fromBase64 } from '@/lib/domain/photos/bytes';
import { JPEG_QUALITY } from '@/lib/domain/photos/limits';

/** The photos in a view, as they are laid out. The library draws the view itself, so a secure window is no obstacle. */
export async function jpegOfView(view: View): Promise<Uint8Array> {
  // Its other kinds of result leave an unencrypted file behind.
  return fromBase64(await captureRef(view, { format: 'jpg', quality: JPEG_QUALITY, result: 'base64' }));
}
