import { AwsClient } from 'aws4fetch';

import { MINUTE } from '@/lib/domain/time/units';

import { type MediaStore, objectName } from './store';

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
