import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { stageId } from '@/lib/domain/records/plan';
import { changeReminderSettings, planOf, reminderSettingsOf } from '@/lib/domain/records/settings';
import { deleteSession } from '@/lib/domain/wear/edits/log-edits';
import { adoptRecords, belongingsIn, plansClash } from '@/lib/store/adopt';

import { generateHistory } from '../../support/history';
import { setUpChanges } from '../../support/records';
import { tapIn, tapOut } from '../../support/taps';
import { TestDevice } from '../support/device';

async function ownerWith(plan, now = '2026-06-11T12:00Z') {
  const device = await new TestDevice({ now }).restart();
  await device.perform(() => setUpChanges(device.userId, plan, device.now, 'UTC'));
  return device;
}

const stageIds = ({ records }) => new Set(records.Stage.rows().map(({ id }) => id));
const idsFor = (planId, count) => Array.from({ length: count }, (_, index) => stageId(planId, index + 1));

test("a plan takes the new owner's ids, while a series, its stages and unknown kinds move whole", async () => {
  const [from, to, seriesId] = [await ownerWith({ alignerCount: 3 }), await ownerWith(null), randomUUID()];
  await from.perform(() => [
    {
      entity: 'Series',
      id: seriesId,
      data: { kind: 'aligners', startDate: '2026-09-01', alignerCount: 1, defaultDays: 7 },
    },
    { entity: 'Stage', id: stageId(seriesId, 1), data: { planId: seriesId, number: 1, wearDays: 9 } },
  ]);
  const incoming: any = await belongingsIn(from.store);
  const unknown = { entity: 'Elastics', updatedAt: '2026-06-01T00:00:00.000Z', deleted: false };
  incoming.records.push({ ...unknown, id: from.userId, data: { stageId: stageId(from.userId, 2), sizes: [1, 2] } });
  assert.equal(plansClash(to.records, incoming), false);
  await adoptRecords(to.store, incoming, 'own');

  await to.restart();
  const { records } = await belongingsIn(to.store);
  assert.deepEqual(stageIds(to), new Set([...idsFor(to.userId, 3), stageId(seriesId, 1)]));
  assert.equal(to.records.Stage.get(stageId(seriesId, 1)).data.planId, seriesId);
  const moved = records.find(({ entity }) => entity === (unknown.entity as string));
  assert.deepEqual([moved.id, moved.data], [to.userId, { stageId: stageId(to.userId, 2), sizes: [1, 2] }]);
  assert.ok(records.every(({ entity, pending }) => pending || entity === 'Local'));
  assert.ok(!JSON.stringify(records).includes(from.userId));
});

for (const [keep, brand, count] of [
  ['incoming', 'Real', 2],
  ['own', 'Hasty', 4],
] as const) {
  test(`of two plans the ${keep} one stays whole, whichever is newer, and twice is the same as once`, async () => {
    const from = await ownerWith({ brand: 'Real', alignerCount: 2 }, '2026-01-01T12:00Z');
    const to = await ownerWith({ brand: 'Hasty', alignerCount: 4 });
    await from.addSession('08:00', '10:00');
    await to.addSession('09:00', '11:00');
    const incoming = await belongingsIn(from.store);
    assert.equal(plansClash(to.records, incoming), true);
    await adoptRecords(to.store, incoming, keep);
    assert.deepEqual([planOf(to.records).brand, stageIds(to)], [brand, new Set(idsFor(to.userId, count))]);
    assert.deepEqual(to.times, ['08:00-10:00', '09:00-11:00']);

    const { revision } = to.store.snapshot;
    await adoptRecords(to.at('13:00').store, incoming, keep);
    assert.equal(to.store.snapshot.revision, revision);
    assert.equal(plansClash(to.records, incoming), keep === 'own');
  });
}

test("one owner's untouched settings do not undo the other's", async () => {
  const [from, to] = [await ownerWith(null), await ownerWith(null)];
  await to.perform(changeReminderSettings({ emailOn: true }));
  await from.at('13:00').perform(changeReminderSettings({ changeLeadDays: 3 }));
  await adoptRecords(to.store, await belongingsIn(from.store), 'own');
  const { emailOn, changeLeadDays } = reminderSettingsOf(to.records);
  assert.deepEqual([emailOn, changeLeadDays], [true, 3]);
});

test("an incoming Out ends the other owner's open session, and this device still alerts for that break", async () => {
  const [from, to] = [await ownerWith({}), await ownerWith({})];
  await to.at('12:10').perform(tapIn());
  await from.at('12:30').perform(tapIn());
  await from.at('13:00').perform(tapOut());
  await adoptRecords(to.at('13:05').store, await belongingsIn(from.store), 'own');
  assert.deepEqual(to.times, ['12:10-12:30', '12:30-13:00']);
  const scheduled = to.records.Notification.rows().filter(({ data }) => data.state === 'scheduled');
  assert.deepEqual(
    scheduled.map(({ data }) => data.deviceId),
    [to.store.snapshot.sync.deviceId],
  );
});

test("an owner's own older copy adds its edits by field, and brings nothing back that was deleted", async () => {
  const phone = await ownerWith({});
  await phone.addSession('08:00', '10:00');
  const tablet = await new TestDevice({ userId: phone.userId }).restart();
  await adoptRecords(tablet.store, await belongingsIn(phone.store), 'own');
  const changePlan = (patch) => (records) => [
    { entity: 'Plan', id: records.userId, data: { ...planOf(records), ...patch } },
  ];
  await tablet.at('13:00').perform(changePlan({ outLimitMin: 45 }));
  await phone.at('14:00').perform(changePlan({ brand: 'Spark' }));
  await phone.perform(deleteSession(phone.records.history.sessions[0].id));

  await adoptRecords(phone.store, await belongingsIn(tablet.store), 'own');
  const { outLimitMin, brand } = planOf(phone.records);
  assert.deepEqual([outLimitMin, brand, phone.times], [45, 'Spark', []]);
});

for (const marked of ['incoming', 'own']) {
  test(`the same plan typed twice needs no choice, and the ${marked} one's marks stay`, async () => {
    const [from, to] = [await ownerWith({ alignerCount: 3 }), await ownerWith({ alignerCount: 3 })];
    const mark = (device, changedOn) =>
      device.perform(({ userId, Stage }) => {
        const { id, data } = Stage.get(stageId(userId, 1));
        return [{ entity: 'Stage', id, data: { ...data, changedOn, changedAt: `${changedOn}T09:00:00.000Z` } }];
      });
    await mark(marked === 'own' ? to : from, '2026-06-09');
    const incoming = await belongingsIn(from.store);
    assert.equal(plansClash(to.records, incoming), false);
    await adoptRecords(to.store, incoming, marked === 'own' ? 'incoming' : 'own');
    assert.equal(to.records.Stage.get(stageId(to.userId, 1)).data.changedOn, '2026-06-09');

    await mark(from, '2026-06-10');
    assert.equal(plansClash(to.records, await belongingsIn(from.store)), true);
  });
}

test('a restore that is stopped at any step adds all or nothing, and doing it again adds the rest', async () => {
  const from = await ownerWith({ alignerCount: 3 });
  await from.perform(() => generateHistory({ days: 20, now: from.now }).changes);
  const incoming = await belongingsIn(from.store);
  const sizeOn = async (device) => (await belongingsIn(device.store)).records.length;
  const outcomes = [];
  for (let stepsLeft = 0; stepsLeft <= 0;) {
    const to = await new TestDevice().restart();
    stepsLeft = outcomes.length;
    const onStep = async () => assert.ok(stepsLeft-- > 0, 'Cancelled');
    const outcome = await adoptRecords(to.store, incoming, 'own', onStep).catch(({ message }) => message);
    outcomes.push(outcome ?? 'Saved');
    const expected = outcome ? 0 : incoming.records.length;
    assert.deepEqual([await sizeOn(to), await sizeOn(await to.restart())], [expected, expected]);
    await adoptRecords(to.store, incoming, 'own');
    assert.deepEqual([to.times, await sizeOn(to)], [from.times, incoming.records.length]);
  }
  assert.match(outcomes.join(), /^(Cancelled,){20,}(Saved,)+Saved$/);
});
