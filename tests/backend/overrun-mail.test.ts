import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { tidy } from '@/backend/housekeeping';
import { MAX_ATTEMPTS } from '@/backend/mail/deliver';
import { snoozeOverrun } from '@/lib/domain/alerts/break-edits';
import { changeReminderSettings } from '@/lib/domain/records/settings';
import { MINUTE, toIso } from '@/lib/domain/time/units';
import { addTimeOff } from '@/lib/domain/plan/time-off';
import { undoLastTap } from '@/lib/domain/wear/taps/taps';
import { tapIn, tapOut } from '../support/taps';

import { onBothEngines } from './support';
import { syncingDevice } from './support/device';
import { startMailing } from './support/mailbox';
import { NOON, record } from './support/records';

const at = (time) => Date.parse(`2027-01-06T${time}Z`);
const session = (start, end, source = 'toggle') => ({
  startUtc: toIso(at(start)),
  endUtc: end && toIso(at(end)),
  startTz: 'UTC',
  source,
});
const overrun = (time) => ({ kind: 'overrun', state: 'scheduled', fireAtUtc: toIso(at(time)) });
const withLimit = (outLimitMin) => (records) => [
  { entity: 'Plan', id: records.userId, data: { ...records.Plan.get(records.userId).data, outLimitMin } },
];

onBothEngines('overrun mail', (engine) => {
  /** The app, In since 08:00 and Out at 12:00 with a limit of an hour. */
  async function atLunch(t, { online = true } = {}) {
    const world = await startMailing(t, engine, { from: at('08:00') });
    const newPhone = async () => {
      const device = await syncingDevice(world.wearer, world.server.call, world.clock.now);
      await device.sync();
      return device;
    };
    const phone = await newPhone();
    async function act(time, edit, device = phone) {
      await world.mailsAt(time);
      await device.perform(edit);
      if (online) await device.sync();
    }
    await phone.perform(tapIn());
    await phone.sync();
    await act('12:00', tapOut());
    const states = async () => (await world.wearer.records()).flatMap(({ data }: any) => data.state ?? []);
    return { ...world, phone, newPhone, act, states };
  }

  test('comes once, five minutes after the limit, and says only what the server has heard', async (t) => {
    const { mailsAt, smtp, wearer, states, phone } = await atLunch(t);
    assert.deepEqual([await mailsAt('13:04:59'), await mailsAt('13:05'), await mailsAt('13:20')], [0, 1, 1]);
    const [{ to, subject, text, html }] = smtp.received;
    assert.deepEqual([to.text, subject], [wearer.email, 'Are your aligners back in?']);
    for (const part of [text, html]) assert.match(part, /13:00 \(Berlin time\), 1 h 05 m ago, and we have not heard/);
    await phone.sync();
    assert.deepEqual([await states(), phone.pendingChanges], [['sent'], 0]);
  });

  test('speaks of retainers to someone who wears those', async (t) => {
    const { mailsAt, act, smtp } = await atLunch(t);
    await act('13:04', () => [
      { entity: 'Series', id: randomUUID(), data: { kind: 'retainer', startDate: '2027-01-05' } },
    ]);
    await mailsAt('13:05');
    assert.deepEqual(smtp.subjects(), ['Are your retainers back in?']);
  });

  const SILENCERS = {
    'an In': ['13:04', tapIn()],
    'a back-dated In': ['13:04', tapIn(at('12:30'))],
    'undoing the Out': ['12:01', undoLastTap],
    'a pause begins': ['13:04', addTimeOff({ kind: 'pause', from: '2027-01-06', to: null })],
    'night retainers begin': [
      '13:04',
      () => [{ entity: 'Series', id: randomUUID(), data: { kind: 'night-retainer', startDate: '2027-01-05' } }],
    ],
    'turning email off': ['13:04', changeReminderSettings({ emailOn: false })],
  };
  for (const [name, [time, edit]] of Object.entries(SILENCERS)) {
    test(`does not come after ${name}`, async (t) => {
      const { mailsAt, act } = await atLunch(t);
      await act(time, edit);
      assert.deepEqual([await mailsAt('13:05'), await mailsAt('13:30')], [0, 0]);
    });
  }

  test('does not come after an In on another device', async (t) => {
    const { mailsAt, act, newPhone } = await atLunch(t);
    await act('12:40', tapIn(), await newPhone());
    assert.equal(await mailsAt('13:05'), 0);
  });

  const MOVERS = {
    'a shorter limit': ['12:10', withLimit(30), '12:34:59', '12:35'],
    'a longer limit': ['12:10', withLimit(90), '13:34:59', '13:35'],
    'a snooze': ['13:01', snoozeOverrun(10), '13:15:59', '13:16'],
  };
  for (const [name, [time, edit, before, due]] of Object.entries(MOVERS)) {
    test(`follows ${name}`, async (t) => {
      const { mailsAt, act } = await atLunch(t);
      await act(time, edit);
      assert.deepEqual([await mailsAt(before), await mailsAt(due), await mailsAt('13:40')], [0, 1, 1]);
    });
  }

  const SECOND_OUTS = { 'a second Out': [tapOut()], 'a widget’s In and Out': [tapIn(), tapOut()] };
  for (const [name, taps] of Object.entries(SECOND_OUTS)) {
    test(`after ${name} within the limit, comes once, and for that break alone`, async (t) => {
      const { mailsAt, act, smtp } = await atLunch(t);
      for (const [index, tap] of taps.entries()) await act(`12:55:0${index}`, tap);
      assert.deepEqual([await mailsAt('13:59'), await mailsAt('14:01'), await mailsAt('14:25')], [0, 1, 1]);
      assert.match(smtp.received[0].text, /13:55 \(Berlin time\)/);
    });

    test(`comes again for ${name} at dinner, and not when that is undone`, async (t) => {
      const { mailsAt, act } = await atLunch(t);
      assert.equal(await mailsAt('13:05'), 1);
      for (const [index, tap] of taps.entries()) await act(`19:00:0${index}`, tap);
      assert.deepEqual([await mailsAt('20:04'), await mailsAt('20:06')], [1, 2]);
      await act('20:07', undoLastTap);
      assert.equal(await mailsAt('20:30'), 2);
    });
  }

  test('counts from a back-dated Out, and ignores a change of zone', async (t) => {
    const { mailsAt, act, save, smtp } = await atLunch(t);
    await act('12:10', tapIn());
    await act('15:00', tapOut(at('14:20')));
    await save('Profile', { zone: 'Asia/Tokyo' });
    assert.deepEqual([await mailsAt('15:24:59'), await mailsAt('15:25')], [0, 1]);
    assert.match(smtp.received[0].text, /23:20 \(Tokyo time\)/);
  });

  test('comes once though the removal is snoozed, resumed or moved, and again for the next', async (t) => {
    const { mailsAt, act, states } = await atLunch(t);
    await act('13:06', snoozeOverrun(10));
    assert.deepEqual(await states(), ['scheduled'], 'the snooze outranks the mark of the mail');
    await act('13:22', tapIn());
    await act('13:23', undoLastTap);
    await act('13:24', undoLastTap);
    await act('13:25', tapOut(at('12:15')));
    assert.equal(await mailsAt('13:30'), 1);
    await act('13:40', undoLastTap);
    await act('14:00', tapOut());
    assert.deepEqual([await mailsAt('15:04'), await mailsAt('15:05')], [1, 2]);
  });

  test('a lunch that syncs hours late mails nobody, ended or not', async (t) => {
    const { mailsAt, act, phone } = await atLunch(t, { online: false });
    await act('13:30', tapIn());
    await act('14:00', tapOut());
    await mailsAt('15:35');
    await phone.sync();
    assert.equal(await mailsAt('15:35'), 0);
  });

  test('a break that syncs under half an hour late is still mailed', async (t) => {
    const { mailsAt, phone } = await atLunch(t, { online: false });
    await mailsAt('13:34');
    await phone.sync();
    assert.equal(await mailsAt('13:34'), 1);
  });

  test('belongs to the account, so signing out on a device does not stop it', async (t) => {
    const { mailsAt, server, wearer } = await atLunch(t);
    await server.call('POST', '/auth/logout', { refreshToken: wearer.refreshToken });
    assert.equal(await mailsAt('13:05'), 1);
  });

  test('waits while the SMTP server is down, then comes once', async (t) => {
    const { mailsAt, smtp, server, wearer } = await atLunch(t);
    smtp.mode = 'down';
    assert.deepEqual([await mailsAt('13:05'), await mailsAt('13:06')], [0, 0]);
    smtp.mode = 'accept';
    assert.deepEqual([await mailsAt('13:06:09'), await mailsAt('13:06:10'), await mailsAt('13:20')], [0, 1, 1]);
    assert.ok(server.printed.length === 2 && !server.printed.join().includes(wearer.email));
  });

  test('is dropped if the aligners go in while the SMTP server is down', async (t) => {
    const { mailsAt, smtp, act } = await atLunch(t);
    smtp.mode = 'down';
    await act('13:06', tapIn());
    smtp.mode = 'accept';
    assert.equal(await mailsAt('13:10'), 0);
  });

  test('is withdrawn if the aligners go in while the SMTP server is being reached', async (t) => {
    const { mailsAt, smtp, clock, phone, states } = await atLunch(t);
    smtp.mode = 'hold';
    const [held, mails] = [smtp.next('held'), mailsAt('13:05')];
    const [carryOn] = await held;
    // Not through `act`, which would first wait for the held mail to time out.
    clock.set(at('13:05:03'));
    await phone.perform(tapIn());
    await phone.sync();
    carryOn();
    assert.deepEqual([await mails, await states()], [0, ['cancelled']]);
  });

  test('is sent again, under the same Message-ID, when the SMTP server hangs up without confirming it', async (t) => {
    const { mailsAt, smtp } = await atLunch(t);
    smtp.mode = 'mute';
    await Promise.all([smtp.next('mail').then(smtp.hangUp), mailsAt('13:05')]);
    smtp.mode = 'accept';
    assert.equal(await mailsAt('13:10'), 2);
    assert.equal(new Set(smtp.received.map(({ messageId }) => messageId)).size, 1);
  });

  test('is sent again when the SMTP server turns its text down for now', async (t) => {
    const { mailsAt, smtp } = await atLunch(t);
    smtp.mode = 'busy';
    assert.equal(await mailsAt('13:05'), 0);
    smtp.mode = 'accept';
    assert.deepEqual([await mailsAt('13:06'), await mailsAt('13:10')], [1, 1]);
  });

  for (const [mode, attempts] of [
    ['down', MAX_ATTEMPTS],
    ['refuse', 1],
  ] as const) {
    test(`is marked as failed after ${attempts} of "${mode}"`, async (t) => {
      const { mailsAt, smtp, states } = await atLunch(t);
      Object.assign(smtp, { mode, connections: 0 });
      for (let time = at('13:05'); time < at('13:40'); time += 5000) await mailsAt(toIso(time));
      assert.deepEqual([smtp.connections, await states()], [attempts, ['failed']]);
    });
  }

  test('never goes to an address that is not verified', async (t) => {
    const { server, mailsAt } = await startMailing(t, engine);
    const { id, push } = await server.signUp();
    await push([
      record('ReminderSettings', id, NOON, { emailOn: true }),
      record('Notification', id, NOON, overrun('12:00')),
    ]);
    assert.equal(await mailsAt('12:05'), 0);
  });

  // Another client may write only the fields of the specification, and never cancel a Notification.
  const HISTORIES = {
    'no session on the server': [1, undefined],
    'its session alone': [1, session('08:00', '11:00')],
    'its session deleted': [0, null],
    'its session still open': [0, session('08:00', null)],
    'a later open session': [0, session('08:00', '11:00'), session('11:30', null)],
    'a later closed session': [0, session('08:00', '11:00'), session('11:10', '11:20', 'manual')],
    'an earlier session that is still in': [0, session('08:00', '11:00', 'manual'), session('07:00', null)],
    "another device's open session, which its Out ends": [1, session('08:00', '11:00'), session('07:00', null)],
    'an open session that an earlier Out ended': [
      1,
      session('08:00', '11:00', 'manual'),
      session('05:00', null),
      session('04:00', '06:00'),
    ],
  };
  test('is judged by the sessions', async (t) => {
    for (const [name, [mails, own, ...others]] of Object.entries<any>(HISTORIES)) {
      const { save, mailsAt } = await startMailing(t, engine);
      const id = randomUUID();
      if (own !== undefined) await save('WearSession', own, id);
      for (const other of others) await save('WearSession', other, randomUUID());
      await save('Notification', overrun('12:00'), id);
      assert.equal(await mailsAt('12:05'), mails, name);
    }
  });

  test('comes when the end of the session arrives after the Notification', async (t) => {
    const { save, mailsAt } = await startMailing(t, engine);
    const id = randomUUID();
    await save('WearSession', session('08:00', null), id);
    await save('Notification', overrun('11:55'), id);
    assert.equal(await mailsAt('12:00:01'), 0);
    await save('WearSession', session('08:00', '10:55'), id);
    assert.equal(await mailsAt('12:00:11'), 1);
  });

  test('no rewriting of the records mails one removal twice, even days later', async (t) => {
    const { save, mailsAt, clock, server } = await startMailing(t, engine);
    const [id, twin] = [randomUUID(), randomUUID()];
    await save('WearSession', session('08:00', '11:00'), id);
    await save('Notification', overrun('12:00'), id);
    assert.equal(await mailsAt('12:05'), 1);
    await save('Notification', overrun('12:00'), id);
    await save('Notification', overrun('12:00'), randomUUID());
    await save('WearSession', session('08:00', '11:01', 'manual'), twin);
    await save('Notification', overrun('12:01'), twin);
    assert.equal(await mailsAt('12:10'), 1);

    await save('Plan', null);
    await mailsAt('2027-01-20T12:00Z');
    await tidy(server.context);
    await save('Notification', { ...overrun('12:00'), fireAtUtc: toIso(clock.now() - 5 * MINUTE) }, twin);
    assert.equal(await mailsAt('12:01'), 1);
  });
});
