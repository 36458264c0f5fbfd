import { randomUUID } from 'node:crypto';

import { Paths, putFile } from './expo-file-system';

/** Unless asked for base64, it leaves the picture in the cache. */
export async function captureRef(view, { format = 'png', result = 'tmpfile' } = {}) {
  if (!view) throw new Error('findNodeHandle failed to resolve view');
  const picture = Buffer.from(`a view as ${format}`);
  return result === 'base64' ? picture.toString('base64') : putFile(`${Paths.cache.uri}${randomUUID()}`, picture);
}
