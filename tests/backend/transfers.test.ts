import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { MAX_PUSH_BYTES } from '@/backend/sync/routes';
import { MAX_MEDIA_BYTES } from '@/lib/domain/photos/limits';

import { SQLITE } from './support';
import { memoryStore } from './support/memory-store';
import { careEvent, NOON } from './support/records';

const LARGEST = Buffer.alloc(MAX_MEDIA_BYTES, 7);
const newPhoto = () => `/media/${randomUUID()}`;

async function start(t, options = {}) {
  const server = await SQLITE.start(t, { now: () => NOON, ...options });
  const origin = await server.listen();
  const wearers = [await server.signUp(), await server.signUp(), await server.signUp()];
  const open = [];
  function begin(wearer, method, url, headers = {}) {
    const authorization = `Bearer ${wearer.accessToken}`;
    const call = request(origin + url, { method, headers: { authorization, ...headers }, agent: false });
    open.push(call.on('error', () => undefined));
    return call;
  }
  /** Sends all but the last byte. `isRead` resolves once the server has taken them. */
  function stall(wearer, isPush = false) {
    const [length, type] = isPush ? [MAX_PUSH_BYTES, 'json'] : [MAX_MEDIA_BYTES, 'octet-stream'];
    const headers = { 'content-length': length, 'content-type': `application/${type}` };
    const call = begin(wearer, isPush ? 'POST' : 'PUT', isPush ? '/sync/push' : newPhoto(), headers);
    return { call, isRead: new Promise((resolve) => call.write(LARGEST.subarray(0, length - 1), resolve)) };
  }
  const hangUp = () => open.forEach((call) => call.destroy());
  return { server, wearers, begin, stall, hangUp };
}

test('of many stalled uploads and pushes few are read, while a tap and an ordinary photo go through', async (t) => {
  const { server, wearers, stall, hangUp } = await start(t);
  const sockets = [];
  server.app.server.on('connection', (socket) => sockets.push(socket));
  await Promise.all([stall(wearers[0]).isRead, stall(wearers[1]).isRead]);
  for (const wearer of wearers) for (const isPush of [true, false]) stall(wearer, isPush);

  assert.equal((await wearers[2].push([careEvent('a tap')]))[0].status, 'applied');
  assert.equal((await wearers[2].call('PUT', newPhoto(), Buffer.alloc(300_000))).status, 204);
  await setTimeout(500);
  const held = sockets.filter(({ destroyed }) => !destroyed).reduce((sum, { bytesRead }) => sum + bytesRead, 0);
  hangUp();
  assert.ok(held < 2.2 * MAX_MEDIA_BYTES, `${held} bytes`);
});

test('a stalled upload and a stalled download give way to the next', async (t) => {
  const { wearers, begin, stall, hangUp } = await start(t);
  const photo = newPhoto();
  await wearers[1].call('PUT', photo, LARGEST);
  const [download] = await once(begin(wearers[1], 'GET', photo).end(), 'response');
  const upload = stall(wearers[0]);
  await upload.isRead;
  const dropped = once(upload.call, 'error');

  const [put, get] = await Promise.all([wearers[0].call('PUT', newPhoto(), LARGEST), wearers[1].call('GET', photo)]);
  assert.deepEqual([put.status, get.bytes.equals(LARGEST)], [204, true]);
  await Promise.all([dropped, assert.rejects(download.toArray(), /aborted/)]);
  hangUp();
});

test("a large pull and an export wait for their wearer's room, and a small pull does not", async (t) => {
  const { wearers, stall, hangUp } = await start(t);
  const [wearer] = wearers;
  const events = () => Array.from({ length: 1000 }, () => careEvent('a long note '.repeat(40)));
  await Promise.all([wearer.push(events()), wearer.push(events())]);
  const { next } = (await wearer.call('GET', '/sync/pull')).body;
  await stall(wearer).isRead;

  const large = ['/sync/pull', '/account/export'].map((url) => wearer.call('GET', url));
  assert.equal(await Promise.race([...large, setTimeout(500, 'waiting')]), 'waiting');
  await wearer.push([careEvent('a tap')]);
  assert.equal((await wearer.call('GET', `/sync/pull?since=${next}`)).body.records.length, 1);
  hangUp();
  assert.deepEqual(
    (await Promise.all(large)).map(({ body }) => body.records.length),
    [2001, 2001],
  );
});

test('large uploads all arrive in turn, also when the bucket is slow with one', async (t) => {
  const store = memoryStore();
  const delays = [4000];
  const mediaStore = { ...store, put: (...object) => setTimeout(delays.pop() ?? 0).then(() => store.put(...object)) };
  const { wearers, begin } = await start(t, { mediaStore });
  const uploads = Array.from({ length: 3 }, () =>
    once(begin(wearers[0], 'PUT', newPhoto(), { 'content-type': 'application/octet-stream' }).end(LARGEST), 'response'),
  );
  assert.deepEqual(
    (await Promise.all(uploads)).map(([reply]) => reply.resume().statusCode),
    [204, 204, 204],
  );
});
