import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';

import { authorizedSender } from '@/lib/sync/authorized';
import { exchange } from '@/lib/sync/exchange';
import { BYTES_REPLY, EMPTY_REPLY, senderOver } from '@/lib/sync/http';
import { tapIn } from '../../support/taps';

import { TestDevice } from '../support/device';
import { MemoryServer } from '../support/memory-server';

const JSON_TYPE = 'application/json';
const WRONG_REPLIES = {
  'a hotel’s sign-in page': [200, 'text/html', '<html>Welcome</html>'],
  'a blank page': [200, 'text/html', ''],
  'cut-off JSON': [200, JSON_TYPE, '{"accessToken":"new","refr'],
  'another program’s JSON': [200, JSON_TYPE, '{"serverTime":"2026-06-11T12:00:00Z","results":[],"records":[7]}'],
};
const FAILED_CALL = { status: null, message: /Check your connection/ };

async function senderTo(t, answer) {
  const server = createServer((request, response) => {
    const [status, type, body] = answer(request);
    response.writeHead(status, { 'content-type': type, connection: 'close' }).end(body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close());
  const send = senderOver(`http://127.0.0.1:${server.address().port}`);
  return (request) => send({ ...request, proxy: false });
}

for (const [name, wrong] of Object.entries(WRONG_REPLIES)) {
  test(`${name} in place of new tokens keeps the old ones, and the next try works`, async (t) => {
    const refreshes = [wrong, [200, JSON_TYPE, '{"accessToken":"new","refreshToken":"second"}']];
    const plain = await senderTo(t, ({ url, headers }) => {
      if (url === '/auth/refresh') return refreshes.shift();
      return headers.authorization === 'Bearer new'
        ? [204, JSON_TYPE, '']
        : [401, JSON_TYPE, '{"code":"signed_out","message":"No."}'];
    });
    let tokens = { userId: 'me', accessToken: 'old', refreshToken: 'first' };
    const vault = { read: async () => tokens, write: async (fresh) => void (tokens = fresh) };
    const send = authorizedSender(plain, 'me', vault, assert.fail);
    await assert.rejects(send({ url: '/', reply: EMPTY_REPLY }), FAILED_CALL);
    assert.equal(tokens.refreshToken, 'first');
    await send({ url: '/', reply: EMPTY_REPLY });
    assert.equal(tokens.refreshToken, 'second');
  });

  test(`${name} is neither a download nor a receipt for an upload`, async (t) => {
    const send = await senderTo(t, ({ url }) => (url === '/right' ? [200, 'video/mp4', 'film'] : wrong));
    const film = { reply: BYTES_REPLY, download: 'video/mp4' };
    await assert.rejects(send({ url: '/', ...film }), FAILED_CALL);
    await assert.rejects(send({ url: '/', reply: EMPTY_REPLY }), FAILED_CALL);
    assert.equal((await send({ url: '/right', ...film })).byteLength, 4);
  });

  test(`nothing is saved from ${name}, in a pull or a push`, async (t) => {
    const send = await senderTo(t, () => wrong);
    const device = await new TestDevice().restart();
    for (const edit of [() => [], tapIn()]) {
      await device.perform(edit);
      const before = device.store.snapshot;
      await assert.rejects(
        exchange(device.store, send, () => device.now),
        FAILED_CALL,
      );
      assert.equal(device.store.snapshot, before);
    }
  });
}

test('a page with a wrong record is not believed when it says that the server was restored', async () => {
  const device = await TestDevice.withPlan();
  const server = new MemoryServer(device.userId);
  await server.sync(device);
  const before = device.store.snapshot;
  const send = async (request) => ({ ...server.answer(request, device.now), epoch: 'another', records: [7] });
  await assert.rejects(
    exchange(device.store, send, () => device.now),
    FAILED_CALL,
  );
  assert.equal(device.store.snapshot, before);
});
