import { join } from 'node:path';

import { diskStore } from './disk-store';
import { type S3Settings, s3Store } from './s3-store';
import type { MediaStore } from './store';

export function openMediaStore({ dataDir, s3 }: { dataDir: string; s3?: S3Settings | null }): MediaStore {
  return s3 ? s3Store(s3) : diskStore(join(dataDir, 'media'));
}
