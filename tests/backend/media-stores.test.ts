import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { diskStore, s3Store } from '@/backend/media/store';

import { SQLITE, temporaryFolder } from './support';
import { skipWithoutS3, startBucket } from './support/bucket';
import { memoryStore } from './support/memory-store';
import { record } from './support/records';

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .map((name) => path.join(folder, name))
    .filter((file) => statSync(file).isFile());

function behavesAsAStore(open) {
  test('keeps, replaces and removes an object, for one user alone', async () => {
    const [store, user, other, key] = [open(), randomUUID(), randomUUID(), randomUUID()];
    assert.equal(await store.get(user, key), null);
    for (const bytes of [randomBytes(300_000), randomBytes(3)]) {
      await store.put(user, key, bytes);
      assert.deepEqual(await store.get(user, key), bytes);
    }
    assert.equal(await store.get(other, key), null);
    await store.remove(other, key);
    assert.notEqual(await store.get(user, key), null);
    await store.remove(user, key);
    assert.equal(await store.get(user, key), null);
  });
}

describe('the store in memory', () => behavesAsAStore(memoryStore));

describe('the store on disk', () => {
  behavesAsAStore(() => diskStore(temporaryFolder()));

  test('a reader never sees part of a write', async () => {
    const [store, user, key] = [diskStore(temporaryFolder()), randomUUID(), randomUUID()];
    const versions = [1, 2, 3, 4].map((fill) => Buffer.alloc(2_000_000, fill));
    await store.put(user, key, versions[0]);
    let isWriting = true;
    const writes = Promise.all(versions.map((bytes) => store.put(user, key, bytes))).finally(() => (isWriting = false));
    while (isWriting) {
      const read = await store.get(user, key);
      assert.ok(versions.some((version) => version.equals(read)));
    }
    await writes;
  });

  test("a restart drops what a crash cut short, and a removal leaves no trace of the user's id", async () => {
    const [root, user, key] = [temporaryFolder(), randomUUID(), randomUUID()];
    await diskStore(root).put(user, key, Buffer.from('whole'));
    writeFileSync(path.join(root, 'incoming', randomUUID()), 'hal');
    const restarted = diskStore(root);
    assert.equal(filesIn(root).length, 1);
    await restarted.remove(user, key);
    assert.ok(!readdirSync(root, { recursive: true }).some((name) => name.includes(user)));
  });
});

test('a key that may only get, put and delete is refused at start, by the permission that it lacks', async (t) => {
  // Without s3:ListBucket, S3 answers 403 for a missing object.
  const objects = new Set();
  const bucket = createServer(({ method, url }, reply) => {
    if (method === 'PUT') objects.add(url);
    if (method === 'DELETE') objects.delete(url);
    if (method === 'GET' && !objects.has(url)) reply.writeHead(403).end('<Error><Code>AccessDenied</Code></Error>');
    else reply.end();
  });
  await once(bucket.listen(0, '127.0.0.1'), 'listening');
  t.after(() => bucket.close());
  const settings = { S3_URL: `http://127.0.0.1:${bucket.address().port}/photos`, S3_KEY: 'key', S3_SECRET: 'secret' };
  await assert.rejects(SQLITE.start(t, { settings }), /S3_KEY needs s3:ListBucket/);
  assert.equal(objects.size, 0);
});

describe('the store in a bucket', { skip: skipWithoutS3 }, () => {
  let bucket;
  before(async () => (bucket = await startBucket()));
  after(() => bucket.stop());
  const open = (changes = {}) => {
    const { S3_URL: url, S3_KEY: key, S3_SECRET: secret } = bucket.settings;
    return s3Store({ url, key, secret, ...changes });
  };

  behavesAsAStore(open);

  test('a wrong secret or a missing bucket is a fault, and not a missing photo', async () => {
    await assert.rejects(open({ secret: 'wrong' }).get(randomUUID(), randomUUID()), /S3_URL refused a GET: 403/);
    await assert.rejects(
      open({ url: `${bucket.settings.S3_URL}-typo` }).get(randomUUID(), randomUUID()),
      /NoSuchBucket/,
    );
  });

  test('a server with S3_URL keeps media there, and deletes it there', async (t) => {
    const server = await SQLITE.start(t, { settings: bucket.settings });
    const [wearer, id, bytes] = [await server.signUp(), randomUUID(), randomBytes(1000)];
    await wearer.call('PUT', `/media/${id}`, bytes);
    assert.deepEqual((await wearer.call('GET', `/media/${id}`)).bytes, bytes);
    assert.equal(filesIn(bucket.folder).length, 1);
    await wearer.push([record('Photo', id, Date.now(), null)]);
    assert.deepEqual(filesIn(bucket.folder), []);
  });
});
