import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { hashRaw } from '@node-rs/argon2';

import { tidy } from '@/backend/housekeeping';
import { ENTITIES } from '@/lib/domain/records/entities';
import { stageId } from '@/lib/domain/records/plan';
import { HOUR, toIso } from '@/lib/domain/time/units';

import { onBothEngines, PASSWORD } from './support';
import { syncingDevice } from './support/device';
import { careEvent, NOON, oneOfEach, PLAN, record, steppedClock } from './support/records';
import { everyFile, everyRow } from './support/stored';

const byKey = (a, b) => `${a.entity} ${a.id}`.localeCompare(`${b.entity} ${b.id}`);

onBothEngines('the account', (engine) => {
  test('the password check knows the password, and its misses count against signing in', async (t) => {
    const server = await engine.start(t, { now: () => NOON });
    const wearer = await server.signUp();
    const check = (body) => wearer.call('POST', '/account/password-check', body);
    const { saltB64, memoryKiB, passes, lanes, ...rest } = (await wearer.call('GET', '/account/password-check')).body;
    const costs = { memoryCost: memoryKiB, timeCost: passes, parallelism: lanes };
    const [asStored, salt] = [
      await hashRaw(PASSWORD, { ...costs, salt: Buffer.from(saltB64, 'base64') }),
      randomBytes(16),
    ];
    const digest = await hashRaw(asStored, { memoryCost: 65_536, timeCost: 3, parallelism: 1, salt });
    const right = { saltB64: salt.toString('base64'), digestB64: digest.toString('base64') };
    assert.deepEqual([rest, (await check(right)).body], [{}, { isPassword: true }]);
    assert.equal((await server.call('POST', '/account/password-check', right)).status, 401);

    const misses = await Promise.all(Array.from({ length: 12 }, () => check({ ...right, digestB64: 'AAAA' })));
    assert.equal(misses.filter(({ body }) => body.isPassword === false).length, 10);
    const signIn = await server.call('POST', '/auth/login', { email: wearer.email, password: PASSWORD });
    assert.deepEqual([(await check(right)).status, signIn.status], [429, 429]);
  });

  test('the export holds every live record of every entity, and nothing secret', async (t) => {
    const server = await engine.start(t, { now: () => NOON });
    const [wearer, other] = [await server.signUp(), await server.signUp()];
    assert.deepEqual((await wearer.call('GET', '/account/export')).body.records, []);
    await other.push([careEvent("someone else's")]);
    await wearer.push([...oneOfEach(wearer.id), record('Expense', randomUUID(), NOON, null)]);
    for (const page of [1, 2, 3]) await wearer.push(Array.from({ length: 700 }, () => careEvent(`😁 "${page}" <i>`)));

    const { body } = await wearer.call('GET', '/account/export');
    const live = (await wearer.records()).filter(({ deleted }) => !deleted);
    Object.assign(live.find(({ entity }) => entity === 'Stage').data, { startDate: PLAN.startDate });
    assert.deepEqual(body.records.toSorted(byKey), live.toSorted(byKey));
    assert.deepEqual(new Set(body.records.map(({ entity }) => entity)), new Set(ENTITIES));
    const user = {
      id: wearer.id,
      email: wearer.email,
      emailVerified: false,
      hasPassword: true,
      createdAt: toIso(NOON),
    };
    assert.deepEqual({ ...body, records: [] }, { exportedAt: toIso(NOON), user, records: [] });
  });

  test('the export dates each stage as the app does, after an earlier one was made longer', async (t) => {
    const wearer = await (await engine.start(t, { now: () => NOON })).signUp();
    const stages = [7, 10, 7, 7].map((wearDays, index) =>
      record('Stage', stageId(wearer.id, index + 1), NOON, { number: index + 1, wearDays, startDate: '2027-01-15' }),
    );
    await wearer.push([record('Plan', wearer.id, NOON, PLAN), ...stages]);
    const { records } = (await wearer.call('GET', '/account/export')).body;
    assert.deepEqual(
      stages.map(({ id }) => records.find((exported) => exported.id === id).data.startDate),
      ['2027-01-01', '2027-01-08', '2027-01-18', null],
    );
  });

  test("deletion leaves none of the wearer's data in any row or file, and all of a neighbour's", async (t) => {
    const server = await engine.start(t, { now: () => NOON, settings: await engine.storage() });
    const [wearer, neighbour] = [await server.signUp(), await server.signUp()];
    await wearer.call('POST', '/auth/otp/verify', { email: wearer.email, code: await server.codeFor(wearer.email) });
    await wearer.push(oneOfEach(wearer.id));
    // Interleaved and rewritten, so that the two share pages that have been split and merged.
    for (let round = 0; round < 30; round += 1) {
      const events = Array.from({ length: 40 }, () => careEvent('a private note'));
      await wearer.push(events);
      await neighbour.push(Array.from({ length: 40 }, () => careEvent('next door')));
      await wearer.push(events.slice(round).map(({ id }) => careEvent('a private note'.repeat(round), NOON + 1, id)));
    }
    await wearer.call('PUT', `/media/${randomUUID()}`, Buffer.from('private ciphertext'));
    await server.deliverMail();
    await server.codeFor(wearer.email);
    await server.codeFor(neighbour.email);

    const traces = [wearer.id, wearer.email, 'a private note', 'private ciphertext'];
    async function tracesLeft() {
      const stored = (await everyRow(server)) + everyFile(server.dataDir);
      return traces.filter((trace) => stored.includes(trace));
    }
    assert.deepEqual(await tracesLeft(), traces);
    assert.equal(
      (await wearer.call('DELETE', '/account', undefined, { 'content-type': 'application/json' })).status,
      200,
    );
    await tidy(server.context);
    assert.deepEqual(await tracesLeft(), []);
    assert.deepEqual([(await neighbour.records()).length, server.outbox(neighbour.email).length], [1200, 1]);
  });

  test('a second device is told, however old its token, and cannot bring the data back', async (t) => {
    const clock = steppedClock();
    const server = await engine.start(t, { now: clock.now });
    const wearer = await server.signUp();
    const device = await syncingDevice(wearer, server.call, clock.now);
    await device.perform(() => [careEvent('pending')]);
    await wearer.call('DELETE', '/account');
    assert.equal((await wearer.call('DELETE', '/account')).body.code, 'account_deleted');

    const again = await server.signUp(wearer.email);
    for (const wait of [0, HOUR]) {
      clock.advance(wait);
      await assert.rejects(device.sync(), { status: 410, code: 'account_deleted' });
    }
    assert.deepEqual(device.ends, ['deleted', 'deleted']);
    assert.deepEqual(await again.records(), []);
  });

  test('pushes that race a deletion leave nothing', async (t) => {
    const server = await engine.start(t, { now: () => NOON });
    const wearer = await server.signUp();
    const push = () => wearer.call('POST', '/sync/push', { records: [careEvent('racing')] });
    const replies = await Promise.all([push(), push(), wearer.call('DELETE', '/account'), push(), push()]);
    for (const { status } of replies) assert.ok([200, 410].includes(status));
    assert.ok(!(await everyRow(server)).includes(wearer.id));
  });
});
