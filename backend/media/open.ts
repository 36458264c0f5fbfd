import { randomBytes, randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { type Settings, SetupError } from '../settings';
import { diskStore } from './disk-store';
import { s3Store } from './s3-store';
import type { MediaStore } from './store';

/** Tries all that the server will ask of the bucket, so that the operator hears of a fault before any wearer does. */
async function probe(bucket: MediaStore): Promise<void> {
  const [owner, key] = ['probe', randomUUID()];
  const steps: [string, () => Promise<unknown>][] = [
    [
      'Check S3_URL, S3_KEY and S3_SECRET, and that the key has s3:PutObject.',
      () => bucket.put(owner, key, randomBytes(16)),
    ],
    ['S3_KEY needs s3:GetObject.', () => bucket.get(owner, key)],
    ['S3_KEY needs s3:DeleteObject.', () => bucket.remove(owner, key)],
    ['S3_KEY needs s3:ListBucket, without which a missing photo looks like a refusal.', () => bucket.get(owner, key)],
  ];
  for (const [remedy, step] of steps) {
    await step().catch(({ message }: Error) => {
      throw new SetupError(`The bucket cannot be used. ${remedy}\n${message}`);
    });
  }
}

export async function openMediaStore({
  DATA_DIR,
  S3_URL: url,
  S3_KEY: key,
  S3_SECRET: secret,
}: Settings): Promise<MediaStore> {
  if (!url || !key || !secret) return diskStore(join(DATA_DIR, 'media'));
  const bucket = s3Store({ url, key, secret });
  await probe(bucket);
  return bucket;
}
