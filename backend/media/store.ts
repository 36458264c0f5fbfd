// Where the photos' ciphertext is kept: in a folder, or in a bucket that several servers share.
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { AwsClient } from 'aws4fetch';

import { MINUTE } from '@/lib/domain/time/units';

import { type Settings, SetupError } from '../settings';

/** It knows nothing of photos or quotas. Users' ids and keys are UUIDs, so they are safe in a path. */
export interface MediaStore {
  /** Durable once it resolves. A reader gets the old bytes or the new, never a part. */
  put(userId: string, key: string, bytes: Buffer): Promise<void>;
  /** Null only when there is no such object. */
  get(userId: string, key: string): Promise<Buffer | null>;
  /** Removing what is not there succeeds. */
  remove(userId: string, key: string): Promise<void>;
}

export function objectName(userId: string, key: string): string {
  return `${userId}_${key}`;
}

/** A new name survives a power cut only once its folder is flushed too. Windows cannot open a folder to do that. */
async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

export function diskStore(root: string): MediaStore {
  const incoming = join(root, 'incoming');
  // Whatever is here was cut short by a crash, and was never acknowledged.
  rmSync(incoming, { recursive: true, force: true });
  mkdirSync(incoming, { recursive: true, mode: 0o700 });

  // Folders are shared between users, so that none is left behind to name a deleted account.
  const pathOf = (userId: string, key: string): string => join(root, key.slice(0, 2), objectName(userId, key));

  return {
    async put(userId, key, bytes) {
      const [draft, path] = [join(incoming, randomUUID()), pathOf(userId, key)];
      try {
        await writeFile(draft, bytes, { mode: 0o600, flush: true });
        await mkdir(dirname(path), { recursive: true, mode: 0o700 });
        await rename(draft, path);
      } catch (error) {
        await rm(draft, { force: true });
        throw error;
      }
      await Promise.all([flushFolder(dirname(path)), flushFolder(root)]);
    },

    get: (userId, key) =>
      readFile(pathOf(userId, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),

    remove: (userId, key) => rm(pathOf(userId, key), { force: true }),
  };
}

interface S3Settings {
  /** The bucket's address, such as `https://s3.example.com/photos`. Add `?region=…` unless it is us-east-1. */
  url: string;
  key: string;
  secret: string;
}

export function s3Store({ url, key: accessKeyId, secret: secretAccessKey }: S3Settings): MediaStore {
  const { origin, pathname, searchParams } = new URL(url);
  const bucket = `${origin}${pathname.replace(/\/+$/, '')}`;
  const region = searchParams.get('region') ?? 'us-east-1';
  const client = new AwsClient({ accessKeyId, secretAccessKey, service: 's3', region, retries: 2 });

  /** Null for a missing object. A missing bucket is a 404 too, but a fault. */
  async function call(method: string, name: string, body?: Buffer): Promise<Buffer | null> {
    const reply = await client.fetch(`${bucket}/${name}`, {
      method,
      body: body as Uint8Array<ArrayBuffer> | undefined,
      redirect: 'error',
      signal: AbortSignal.timeout(MINUTE),
    });
    const content = Buffer.from(await reply.arrayBuffer());
    if (reply.ok) return content;
    const code = /<Code>(\w+)<\/Code>/.exec(content.toString())?.[1];
    if (code === 'NoSuchKey' && method !== 'PUT') return null;
    throw new Error(`The bucket at S3_URL refused a ${method}: ${reply.status} ${code ?? reply.statusText}.`);
  }

  return {
    put: async (userId, key, bytes) => void (await call('PUT', objectName(userId, key), bytes)),
    get: (userId, key) => call('GET', objectName(userId, key)),
    remove: async (userId, key) => void (await call('DELETE', objectName(userId, key))),
  };
}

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

export async function openMediaStore({ DATA_DIR, S3_URL, S3_KEY, S3_SECRET }: Settings): Promise<MediaStore> {
  if (!S3_URL || !S3_KEY || !S3_SECRET) return diskStore(join(DATA_DIR, 'media'));
  const bucket = s3Store({ url: S3_URL, key: S3_KEY, secret: S3_SECRET });
  await probe(bucket);
  return bucket;
}
