import type { View } from 'react-native';

import { PHOTO_EDGE } from '@/lib/domain/photos/limits';
import { CROP_FROM_TOP_PERCENT } from '@/lib/domain/photos/size';

import { drawJpeg } from './canvas-jpeg';

/** The photos in a view, as they are laid out. A browser cannot picture an element, so each is drawn in its place. */
export function jpegOfView(view: View): Promise<Uint8Array> {
  const element = view as unknown as HTMLElement;
  const whole = element.getBoundingClientRect();
  const scale = PHOTO_EDGE / Math.min(whole.width, whole.height);
  return drawJpeg({ width: Math.round(whole.width * scale), height: Math.round(whole.height * scale) }, (context) => {
    context.scale(scale, scale);
    context.translate(-whole.x, -whole.y);
    for (const image of Array.from(element.querySelectorAll('img'))) {
      const { x, y, width, height } = image.getBoundingClientRect();
      const isCropped = getComputedStyle(image).objectFit === 'cover';
      const zoom = (isCropped ? Math.max : Math.min)(width / image.naturalWidth, height / image.naturalHeight);
      const [drawnWidth, drawnHeight] = [image.naturalWidth * zoom, image.naturalHeight * zoom];
      const top = y + (height - drawnHeight) * (isCropped ? CROP_FROM_TOP_PERCENT / 100 : 0.5);
      context.save();
      context.beginPath();
      context.rect(x, y, width, height);
      context.clip();
      context.drawImage(image, x + (width - drawnWidth) / 2, top, drawnWidth, drawnHeight);
      context.restore();
    }
  });
}
