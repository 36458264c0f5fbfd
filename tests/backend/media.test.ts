import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { saveMedia, sweepMedia } from '@/backend/media/library';
import { MAX_MEDIA_BYTES, MEDIA_QUOTA } from '@/lib/domain/photos/limits';

import { onBothEngines } from './support';
import { memoryStore } from './support/memory-store';
import { record } from './support/records';

const tombstone = (id) => record('Photo', id, Date.now(), null);

onBothEngines('media', (engine) => {
  async function start(t) {
    const objects = new Map();
    const mediaStore = memoryStore(objects);
    const server = await engine.start(t, { mediaStore });
    const [wearer, id] = [await server.signUp(), randomUUID()];
    return { server, objects, mediaStore, wearer, id, url: `/media/${id}` };
  }

  test('gives back exactly the bytes that were last put', async (t) => {
    const { wearer, url } = await start(t);
    assert.equal((await wearer.call('GET', url)).body.code, 'media_not_found');
    for (const bytes of [randomBytes(5000), randomBytes(17)]) {
      assert.equal((await wearer.call('PUT', url, bytes)).status, 204);
      const reply = await wearer.call('GET', url);
      assert.deepEqual([reply.headers['content-type'], reply.bytes], ['application/octet-stream', bytes]);
    }
  });

  test('with `keep`, stores what it lacks and replaces nothing', async (t) => {
    const { wearer, url } = await start(t);
    for (const text of ['first', 'second']) {
      assert.equal((await wearer.call('PUT', `${url}?keep=true`, Buffer.from(text))).status, 204);
      assert.equal((await wearer.call('GET', url)).body, 'first');
    }
  });

  test('bytes that outlived a restored database, and are kept, still go when their photo does', async (t) => {
    const { server, objects, wearer, id, url } = await start(t);
    await wearer.call('PUT', url, Buffer.from('newer than the backup'));
    await server.context.db.deleteFrom('media').execute();
    await wearer.call('PUT', `${url}?keep=true`, Buffer.from('sent again'));
    assert.equal((await wearer.call('GET', url)).body, 'newer than the backup');
    await wearer.push([tombstone(id)]);
    assert.equal(objects.size, 0);
  });

  test("one user cannot read, overwrite or delete another's", async (t) => {
    const { server, wearer, id, url } = await start(t);
    const other = await server.signUp();
    await wearer.call('PUT', url, Buffer.from('mine'));
    assert.equal((await server.call('GET', url)).status, 401);
    assert.equal((await other.call('GET', url)).status, 404);
    await other.call('PUT', url, Buffer.from('theirs'));
    await other.push([tombstone(id)]);
    assert.equal((await wearer.call('GET', url)).body, 'mine');
  });

  test('refuses a key that is no id, a body that is no bytes, and one byte over 15 MB', async (t) => {
    const { wearer, url, objects } = await start(t);
    assert.equal((await wearer.call('PUT', '/media/..%2Fsecret', Buffer.from('x'))).status, 400);
    assert.equal((await wearer.call('PUT', url, Buffer.alloc(0))).status, 400);
    assert.equal((await wearer.call('PUT', url)).status, 400);
    assert.equal((await wearer.call('PUT', url, { bytes: 'x' })).status, 415);
    assert.equal((await wearer.call('PUT', url, Buffer.alloc(MAX_MEDIA_BYTES + 1))).status, 413);
    assert.equal(objects.size, 0);
    assert.equal((await wearer.call('PUT', url, Buffer.alloc(MAX_MEDIA_BYTES))).status, 204);
  });

  test('the quota counts bytes, a replacement once, and a deletion not at all', async (t) => {
    const { server, wearer, url, id } = await start(t);
    const earlier = { user_id: wearer.id, media_key: randomUUID(), size: MEDIA_QUOTA.bytes - 100 };
    await server.context.db.insertInto('media').values(earlier).execute();
    const put = async (to, size) => (await wearer.call('PUT', to, Buffer.alloc(size))).body.code ?? 'stored';
    assert.equal(await put(url, 100), 'stored');
    assert.equal(await put(url, 100), 'stored');
    assert.equal(await put(url, 101), 'quota_exceeded');
    assert.equal((await wearer.call('GET', url)).bytes.length, 100);
    assert.equal(await put(`/media/${randomUUID()}`, 1), 'quota_exceeded');
    await wearer.push([tombstone(id)]);
    assert.equal(await put(`/media/${randomUUID()}`, 100), 'stored');
  });

  test('uploads side by side never pass the number allowed', async (t) => {
    const { server, wearer, objects } = await start(t);
    const newName = () => ({ user_id: wearer.id, media_key: randomUUID() });
    const allButThree = Array.from({ length: MEDIA_QUOTA.count - 3 }, () => ({ ...newName(), size: 1 }));
    await server.context.db.insertInto('media').values(allButThree).execute();
    const save = () => saveMedia(server.context, newName(), Buffer.from('x'));
    await Promise.allSettled(Array.from({ length: 8 }, save));
    assert.ok(objects.size <= 3);
    while (objects.size < 3) await save();
    await assert.rejects(save(), { code: 'quota_exceeded' });
  });

  const deletions = {
    photo_deleted: (wearer, id) => wearer.push([tombstone(id)]),
    account_deleted: (wearer) => wearer.call('DELETE', '/account'),
  };
  for (const [code, remove] of Object.entries(deletions)) {
    test(`${code}: the bytes go, and cannot be put back`, async (t) => {
      const { wearer, id, url, objects } = await start(t);
      await wearer.call('PUT', url, Buffer.from('x'));
      await remove(wearer, id);
      assert.equal(objects.size, 0);
      assert.equal((await wearer.call('PUT', url, Buffer.from('x'))).body.code, code);
      assert.equal(objects.size, 0);
    });

    test(`${code}: an upload that was under way leaves nothing`, async (t) => {
      const { server, wearer, id, url, objects, mediaStore } = await start(t);
      const { put } = mediaStore;
      t.mock.method(mediaStore, 'put', (...object) => remove(wearer, id).then(() => put(...object)));
      assert.equal((await wearer.call('PUT', url, Buffer.from('x'))).body.code, code);
      assert.equal(objects.size, 0);
      assert.deepEqual(await server.context.db.selectFrom('media').selectAll().execute(), []);
    });

    test(`${code}: bytes that an outage kept are never served, and the next sweep takes them`, async (t) => {
      const { server, wearer, id, url, objects, mediaStore } = await start(t);
      await (await server.signUp()).call('PUT', url, Buffer.from('kept'));
      await wearer.call('PUT', url, Buffer.from('x'));
      const outage = t.mock.method(mediaStore, 'remove', () => Promise.reject(new Error('The bucket is down.')));
      await remove(wearer, id);
      assert.equal(objects.size, 2);
      assert.notEqual((await wearer.call('GET', url)).status, 200);
      outage.mock.restore();
      await sweepMedia(server.context);
      assert.deepEqual([...objects.values()].map(String), ['kept']);
    });
  }
});
