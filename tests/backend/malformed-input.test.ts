import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';

import fc from 'fast-check';

import { MAX_BODY_BYTES } from '@/backend/http/app';
import { MAX_MEDIA_BYTES } from '@/lib/domain/photos/limits';

import { describeApi } from '../../scripts/api-docs/describe';
import { type Call, PASSWORD, POSTGRESQL, signUpThrough, skipWithoutPostgres, SQLITE } from './support';
import { spawnServer } from './support/process';
import { NOON, oneOfEach } from './support/records';

const SEED = 20_270_106;
const ID = '00000000-0000-4000-8000-000000000001';
const [OWN_ID, OWN_STAGE] = ['<own id>', '<own stage>'];

const ODD_VALUES = [
  ...['', ' ', '\0', 'a\0@example.com', '\ud800', '__proto__', 'constructor', "'; --", '%', 'a@example.com\r\nBcc: b'],
  ...[
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2027-02-30',
    '2027-01-06T12:00+01:00',
    '2027-01-06T11:00:00Z',
  ],
  ...['x'.repeat(3000), ID, -1, 0, 1, 1.5, 2 ** 31, 2 ** 53, 1e308, true, null, [], {}, { length: 1 }],
];
const odd = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom<unknown>(...ODD_VALUES) },
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
);

/** A valid value with one part, at any depth, replaced or left out. */
function damaged(valid: any): fc.Arbitrary<unknown> {
  if (typeof valid !== 'object' || valid === null) return fc.option(odd, { nil: undefined });
  const withPart = (key: string) => damaged(valid[key]).map((part) => ({ ...valid, [key]: part }));
  return fc.oneof(
    odd,
    ...Object.keys(valid).map((key) => ({ weight: key === 'data' ? 12 : 2, arbitrary: withPart(key) })),
  );
}

const inUrl = odd.map((value) =>
  encodeURIComponent(String(typeof value === 'object' ? JSON.stringify(value) : value).toWellFormed()),
);
const rawRequest = fc.record({
  bytes: fc.oneof(fc.uint8Array(), fc.constantFrom('{', '[', '{"__proto__":{}}', '['.repeat(5000) + ']'.repeat(5000))),
  type: fc.constantFrom(
    'application/json',
    'text/plain',
    'multipart/form-data',
    'multipart/form-data; boundary=x',
    ';',
  ),
});

const email = 'ada@example.com';
const VALID_BODIES = {
  '/auth/signup': { email, password: PASSWORD },
  '/auth/login': { email, password: PASSWORD },
  '/auth/otp/request': { email },
  '/auth/otp/verify': { email, code: '12345' },
  '/auth/refresh': { refreshToken: 'a.b.0.c' },
  '/auth/logout': { refreshToken: 'a.b.0.c' },
  '/auth/password': { password: 'short' },
};
const RECORDS = oneOfEach(ID, ID).map((record, index) => ({
  ...record,
  id: index === 0 ? OWN_STAGE : index < 5 ? OWN_ID : ID,
}));

async function seededRequests(): Promise<Parameters<Call>[]> {
  const requests: Parameters<Call>[] = [];
  const sample = <Value>(arbitrary: fc.Arbitrary<Value>, numRuns: number) =>
    fc.sample(arbitrary, { seed: SEED, numRuns });
  for (const { method, path, parameters } of await describeApi()) {
    const urlWith = (value: string) =>
      path.replace(/:\w+/, value) +
      parameters.map(({ name, in: place }) => (place === 'query' ? `?${name}=${value}` : '')).join('');
    if (parameters.length > 0) for (const value of sample(inUrl, 60)) requests.push([method, urlWith(value)]);
    const url = urlWith(path.includes(':') ? ID : '2');
    for (const value of sample(inUrl, 5)) requests.push([method, url, undefined, { authorization: `Bearer ${value}` }]);
    if (method === 'GET') continue;
    for (const { bytes, type } of sample(rawRequest, 20))
      requests.push([method, url, Buffer.from(bytes as any), { 'content-type': type }]);
    for (const body of sample(damaged(VALID_BODIES[path] ?? { records: [] }), 40)) requests.push([method, url, body]);
    if (path !== '/sync/push') continue;
    const batch = fc.array(fc.oneof(...RECORDS.map(damaged)), { minLength: 20, maxLength: 40 });
    for (const records of sample(batch, 60)) requests.push([method, url, { records }]);
    requests.push(['GET', '/sync/pull']);
  }
  return requests.sort((a, b) => Number(a[0] === 'DELETE') - Number(b[0] === 'DELETE'));
}

/** Each answer, without what differs from one server to the next by chance. */
async function answersOf(t, engine, requests: Parameters<Call>[]): Promise<string[]> {
  const server = await engine.start(t, { now: () => NOON });
  let wearer = await server.signUp();
  const stageId = oneOfEach(wearer.id)[0].id;
  const answers = [];
  for (const [method, url, body, headers] of requests) {
    const text = Buffer.isBuffer(body) ? undefined : JSON.stringify(body);
    const own = text ? JSON.parse(text.replaceAll(OWN_ID, wearer.id).replaceAll(OWN_STAGE, stageId)) : body;
    const reply = await server.call(method, url, own, { authorization: `Bearer ${wearer.accessToken}`, ...headers });
    const call = `${method} ${url.slice(0, 80)} ${text?.slice(0, 200)}`;
    assert.ok(reply.status < 500, `${call}: ${reply.status} ${server.printed}`);
    if (reply.status >= 400) assert.deepEqual(Object.keys(reply.body), ['code', 'message'], call);
    if (url === '/auth/password' && reply.status === 200) wearer = { ...wearer, ...reply.body };
    const { results, records, code, message } = reply.body;
    const content = JSON.stringify(results ?? records ?? [code, message]);
    answers.push(`${call}: ${reply.status} ${content.replaceAll(wearer.id, OWN_ID).replaceAll(stageId, OWN_STAGE)}`);
  }
  return answers;
}

test('malformed input to every endpoint gets no 5xx, and the same answer on both databases', async (t) => {
  const requests = await seededRequests();
  const onSqlite = await answersOf(t, SQLITE, requests);
  for (const reached of ['applied', 'stale', 'invalid_record', 'invalid_request', 'unsupported_type', 'signed_out']) {
    assert.ok(onSqlite.join().includes(`"${reached}"`), reached);
  }
  await t.test('on PostgreSQL', { skip: skipWithoutPostgres }, async (subtest) => {
    (await answersOf(subtest, POSTGRESQL, requests)).forEach((answer, index) => assert.equal(answer, onSqlite[index]));
  });
});

test('every call that needs a token refuses one without', async (t) => {
  const server = await SQLITE.start(t);
  const guarded = (await describeApi()).filter(({ path }) => !/^\/(auth\/(?!password)|health|mail)/.test(path));
  assert.ok(guarded.length >= 9);
  for (const { method, path } of guarded) {
    const { status, body } = await server.call(
      method,
      path.replace(/:\w+/, ID),
      method === 'POST' ? { password: PASSWORD } : undefined,
    );
    assert.deepEqual([status, body.code], [401, 'signed_out'], path);
  }
});

test('a body just past the limit is refused', async (t) => {
  const { call } = await SQLITE.start(t);
  const logOut = (size: number) =>
    call('POST', '/auth/logout', Buffer.from('{"refreshToken":""}'.padEnd(size)), {
      'content-type': 'application/json',
    });
  assert.equal((await logOut(MAX_BODY_BYTES)).status, 200);
  assert.deepEqual((await logOut(MAX_BODY_BYTES + 1)).body, {
    code: 'too_large',
    message: 'The request is over the limit of 16384 bytes.',
  });
});

test('an upload that is refused early can still be sent to its end, as a proxy may insist', async (t) => {
  const server = await SQLITE.start(t);
  const [{ port }, wearer] = [new URL(await server.listen()), await server.signUp()];
  const body = Buffer.alloc(MAX_MEDIA_BYTES + 1);
  for (const [token, code] of [
    ['expired', 'signed_out'],
    [wearer.accessToken, 'too_large'],
  ]) {
    const socket = connect({ port: Number(port), host: '127.0.0.1', allowHalfOpen: true });
    t.after(() => socket.destroy());
    socket.write(
      `PUT /media/${ID} HTTP/1.1\r\nHost: localhost\r\nConnection: close\r\nAuthorization: Bearer ${token}\r\n` +
        `Content-Type: application/octet-stream\r\nContent-Length: ${body.length}\r\n\r\n`,
    );
    assert.match(String(await once(socket, 'data')), new RegExp(`"code":"${code}"`));
    await Promise.all([once(socket, 'close'), socket.end(body)]);
  }
});

test('the built server, whose checks are compiled, judges damaged records in the same way', async (t) => {
  const built = await spawnServer(await SQLITE.storage());
  t.after(() => built.stop());
  const past = RECORDS.map((record) => ({ ...record, updatedAt: '2020-01-01T01:00:00+01:00' }));
  const text = JSON.stringify(fc.sample(fc.oneof(...past.map(damaged)), { seed: SEED, numRuns: 1000 }));
  const outcomes = [await signUpThrough(built.call), await (await SQLITE.start(t)).signUp()].map(async (wearer) => {
    const stageId = oneOfEach(wearer.id)[0].id;
    const results = await wearer.push(JSON.parse(text.replaceAll(OWN_ID, wearer.id).replaceAll(OWN_STAGE, stageId)));
    return JSON.stringify([results, await wearer.records()])
      .replaceAll(wearer.id, OWN_ID)
      .replaceAll(stageId, OWN_STAGE);
  });
  assert.equal(await outcomes[0], await outcomes[1]);
});
