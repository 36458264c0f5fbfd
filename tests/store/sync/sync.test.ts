import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { HOUR, MINUTE, SECOND } from '@/lib/domain/time/units';
import { STORAGE_KEYS } from '@/lib/store/keys';
import { authorizedSender } from '@/lib/sync/authorized';
import { ApiError } from '@/lib/sync/http';
import { startSyncLoop } from '@/lib/sync/loop';

import { household } from '../support/phone';

const care = (id, note) => () => [{ entity: 'CareEvent', id, data: { type: 'other', date: '2026-06-11', note } }];
const manyEvents = (count) => () => Array.from({ length: count }, () => care(randomUUID(), 'one of many')()[0]);
const noteOf = (phone, id) => phone.records.CareEvent.get(id)?.data.note;

test('a write made offline before another device’s pull still reaches it', async (t) => {
  const { phones, at } = await household(t, 2);
  const id = randomUUID();
  at('10:00');
  await phones[0].perform(care(id, 'offline'));
  assert.equal(phones[0].pendingChanges, 1);
  at('11:00');
  await phones[1].sync();
  at('12:00');
  await phones[0].sync();
  await phones[1].sync();
  assert.deepEqual([phones[0].pendingChanges, noteOf(phones[1], id)], [0, 'offline']);
});

test('a record edited while its push is under way stays pending', async (t) => {
  const [phone] = (await household(t, 1)).phones;
  const id = randomUUID();
  await phone.perform(care(id, 'first'));
  phone.network = async ({ url }) => (url === '/sync/push' ? phone.perform(care(id, 'second')) : 'drop');
  await assert.rejects(phone.sync());
  assert.deepEqual([phone.pendingChanges, noteOf(phone, id)], [1, 'second']);
});

test('a clock that jumps ahead is restamped, and its edit still beats the version before', async (t) => {
  const { phones, at, settle } = await household(t, 2);
  const id = randomUUID();
  for (const [skew, note] of [
    [4 * MINUTE, 'a little ahead'],
    [3 * HOUR, 'far ahead'],
    [-3 * HOUR, 'far behind'],
  ]) {
    phones[0].skew = skew;
    at('10:00');
    await phones[0].perform(care(id, note));
    await settle();
    assert.deepEqual([phones[0].pendingChanges, noteOf(phones[1], id)], [0, note]);
  }
});

test('a slow clock does not lose the later edit', async (t) => {
  const { phones, at, settle } = await household(t, 2);
  const id = randomUUID();
  phones[1].skew = -2 * HOUR;
  at('10:00');
  await phones[0].perform(care(id, 'original'));
  await settle();
  at('10:10');
  await phones[0].perform(care(id, 'earlier'));
  at('10:20');
  await phones[1].perform(care(id, 'later'));
  await settle();
  assert.equal(noteOf(phones[0], id), 'later');
});

test('a reply that is read an hour late is not taken for a wrong clock', async (t) => {
  const { phones } = await household(t, 1);
  const [phone] = phones;
  const { send } = phone;
  phone.send = (request) => send(request).finally(() => (phone.now += 60 * 60_000));
  await phone.sync();
  assert.equal(phone.store.snapshot.sync.clockOffset, 0);
});

test('a refused record stays visible and blocks no other', async (t) => {
  const { phones, settle } = await household(t, 2);
  const [bad, good] = [randomUUID(), randomUUID()];
  await phones[0].perform(() => [{ entity: 'Stage', id: bad, data: { number: 1, wearDays: 7 } }]);
  await phones[0].perform(care(good, 'fine'));
  await settle();
  const [refused, ...others] = phones[0].store.snapshot.pending;
  assert.deepEqual([refused.id, others, noteOf(phones[1], good)], [bad, [], 'fine']);
  assert.match(refused.pending.refusal, /UUIDv5/);
});

test('a first pull that is cut halfway is not complete, and goes on where it stopped', async (t) => {
  const { phones, addPhone } = await household(t, 1);
  await phones[0].perform(manyEvents(6000));
  await phones[0].sync();
  const fresh = await addPhone();
  fresh.network = async ({ params }) => (params.since ? 'drop' : 'deliver');
  await assert.rejects(fresh.sync());
  await fresh.restart();
  assert.equal(fresh.store.snapshot.sync.pulledOnce, false);
  assert.ok(fresh.records.CareEvent.rows().length > 0);
  fresh.network = async ({ params }) => (params.since ? 'deliver' : 'drop');
  await fresh.sync();
  assert.deepEqual([fresh.store.snapshot.sync.pulledOnce, fresh.records.CareEvent.rows().length], [true, 6000]);
});

test('a pull that fills the storage skips nothing once there is room', async (t) => {
  const { phones } = await household(t, 2);
  await phones[0].perform(manyEvents(500));
  await phones[0].sync();
  phones[1].storage.entriesBeforeFailure = 2;
  await assert.rejects(phones[1].sync(), /full/);
  phones[1].storage.entriesBeforeFailure = Infinity;
  await (await phones[1].restart()).sync();
  assert.deepEqual(await phones[1].contents(), await phones[0].contents());
});

test('what a damaged shard held comes back from the server, once', async (t) => {
  const [phone] = (await household(t, 1)).phones;
  await phone.perform(manyEvents(300));
  await phone.sync();
  const whole = await phone.contents();
  const shard = [...phone.storage.values.keys()].findLast((key) =>
    key.startsWith(STORAGE_KEYS.shardPrefix(phone.userId)),
  );
  phone.storage.values.set(shard, '\0\0\0');
  await (await phone.restart()).sync();
  assert.deepEqual(await phone.contents(), whole);
  assert.notEqual((await phone.restart()).store.snapshot.sync.cursor, null);
});

test('the loop pushes after a write, backs off while offline, and polls every 20 seconds', async (t) => {
  const [phone] = (await household(t, 1)).phones;
  t.mock.timers.enable({ apis: ['setTimeout'] });
  let [requests, finished] = [0, undefined];
  const nextOutcome = () => new Promise((resolve) => (finished = resolve));
  const requestsAfter = async (ms) => {
    const before = requests;
    t.mock.timers.tick(ms);
    await new Promise(setImmediate);
    return requests - before;
  };
  let fate = 'deliver';
  phone.network = async () => ((requests += 1), fate);
  const loop = startSyncLoop({
    store: phone.store,
    send: phone.send,
    now: () => phone.now,
    isOpen: () => true,
    onOutcome: (outcome) => finished(outcome),
  });
  t.after(loop.stop);
  assert.equal(await nextOutcome(), 'online');

  fate = 'drop';
  assert.deepEqual([await requestsAfter(19 * SECOND), await requestsAfter(SECOND)], [0, 1]);
  assert.deepEqual([await requestsAfter(1300), await requestsAfter(1400), await requestsAfter(1200)], [1, 0, 1]);
  fate = 'deliver';
  const outcome = nextOutcome();
  await phone.perform(care(randomUUID(), 'at once'));
  assert.deepEqual([await outcome, phone.pendingChanges], ['online', 0]);
});

test('the loop waits, and does not spin, while the disk is full', async (t) => {
  const [phone] = (await household(t, 1)).phones;
  await phone.perform(care(randomUUID(), 'waiting'));
  phone.storage.entriesBeforeFailure = 0;
  const { store, send } = phone;
  const outcomes = [];
  const loop = startSyncLoop({
    store,
    send,
    now: () => phone.now,
    isOpen: () => true,
    onOutcome: (outcome) => outcomes.push(outcome),
  });
  t.after(loop.stop);
  await loop.syncNow();
  let requests = 0;
  phone.network = async () => void (requests += 1);
  await loop.syncNow();
  await new Promise(setImmediate);
  assert.deepEqual([requests, new Set(outcomes), phone.pendingChanges], [1, new Set(['storage-failed']), 1]);
});

function signedIn(refresh) {
  const log = { refreshes: 0, ended: [], tokens: { userId: 'me', accessToken: 'old', refreshToken: 'first' } };
  const server = async ({ url, headers }) => {
    if (url === '/auth/refresh') return ((log.refreshes += 1), refresh());
    if (headers.Authorization !== 'Bearer new') throw new ApiError(401, 'signed_out', 'Sign in again.');
    return 'reply';
  };
  const vault = { read: async () => log.tokens, write: async (tokens) => void (log.tokens = tokens) };
  return { log, send: authorizedSender(server, 'me', vault, (reason) => log.ended.push(reason)) };
}

test('parallel 401s share one refresh', async () => {
  const { log, send } = signedIn(() => ({ accessToken: 'new', refreshToken: 'second' }));
  assert.deepEqual(await Promise.all([send({}), send({}), send({})]), ['reply', 'reply', 'reply']);
  assert.deepEqual([log.refreshes, log.tokens.refreshToken, log.ended], [1, 'second', []]);
});

for (const [status, code, ended] of [
  [401, 'signed_out', ['expired']],
  [410, 'account_deleted', ['deleted']],
  [401, 'unexpected_reply', []],
  [410, 'unexpected_reply', []],
  [503, 'unavailable', []],
  [null, 'unreachable', []],
]) {
  test(`a refresh answered with ${status} ${code} ${ended.length > 0 ? 'ends' : 'keeps'} the sign-in`, async () => {
    const { log, send } = signedIn(() => Promise.reject(new ApiError(status, code, 'No.')));
    await assert.rejects(send({}));
    assert.deepEqual(log.ended, ended);
  });
}

test('one account’s queue is never sent with another’s tokens', async () => {
  const { log, send } = signedIn(() => undefined);
  log.tokens = { userId: 'someone else', accessToken: 'new', refreshToken: 'theirs' };
  await assert.rejects(send({}), /signed out/);
});
