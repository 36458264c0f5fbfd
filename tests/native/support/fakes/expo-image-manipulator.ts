import { randomUUID } from 'node:crypto';

import { File, Paths, putFile } from './expo-file-system';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

/** Bitmaps that still take up native memory. */
export const unreleased = new Set();

function tracked(object) {
  unreleased.add(object);
  return Object.assign(object, { release: () => unreleased.delete(object) });
}

/** An image file here is JSON: `{ pixels, width, height, exif }`, where `pixels` is any text that stands for them. */
async function load(uri) {
  const { pixels, width, height, exif, bits } = JSON.parse(await new File(uri).text());
  if (!pixels) throw new Error('Could not load the image');
  if (bits === 10) throw new Error('Image context has been lost');
  return exif?.Orientation >= 5 ? { pixels, width: height, height: width } : { pixels, width, height };
}

export const ImageManipulator = {
  manipulate(uri) {
    let size = {};
    const context = tracked({
      resize({ width, height }) {
        size = { width, height };
        return context;
      },
      async renderAsync() {
        if (!unreleased.has(context)) throw new Error('Cannot use shared object that was already released');
        const image = { ...(await load(uri)), ...size };
        const saveAsync = async ({ format }) => {
          const target = `${Paths.cache.uri}ImageManipulator/${randomUUID()}.${format}`;
          return { uri: putFile(target, Buffer.from(JSON.stringify(image))), width: image.width, height: image.height };
        };
        return tracked({ width: image.width, height: image.height, saveAsync });
      },
    });
    return context;
  },
};

export function reset() {
  unreleased.clear();
}
