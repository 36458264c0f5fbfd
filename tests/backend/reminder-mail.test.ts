import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { tidy } from '@/backend/housekeeping';
import { stageId } from '@/lib/domain/records/plan';
import { DAY, toIso } from '@/lib/domain/time/units';

import { onBothEngines } from './support';
import { PUBLIC_URL, startMailing } from './support/mailbox';

// The plan has three aligners of seven days from 1 January 2027, and Berlin is an hour ahead of UTC until 28 March.
onBothEngines('reminder mail', (engine) => {
  test('comes at 09:00 local time for months, with the app closed', async (t) => {
    const { mailsAt, smtp, server } = await startMailing(t, engine);
    const arrivals = [];
    for (let day = Date.parse('2027-01-07'); day < Date.parse('2027-07-03'); day += DAY) {
      for (const time of ['06:59', '07:00', '07:59', '08:00']) {
        await mailsAt(`${toIso(day).slice(0, 10)}T${time}Z`);
        arrivals.push(...smtp.received.splice(0).map(({ subject }) => `${toIso(day).slice(5, 10)} ${time} ${subject}`));
      }
      await tidy(server.context);
    }
    assert.deepEqual(arrivals, [
      '01-07 08:00 Change to aligner 2 tomorrow',
      '01-08 08:00 Change to aligner 2 today',
      '01-14 08:00 Change to aligner 3 tomorrow',
      '01-15 08:00 Change to aligner 3 today',
      '04-01 07:00 Time for a new toothbrush',
      '06-30 07:00 Time for a new toothbrush',
      '07-01 07:00 Time for a dental cleaning',
    ]);
  });

  test('follows edits to stages and the latest care event of its kind', async (t) => {
    const { mailsAt, save, wearer, smtp } = await startMailing(t, engine);
    await save('Stage', { number: 1, wearDays: 10 }, stageId(wearer.id, 1));
    await save('ReminderSettings', { emailOn: true, toothbrushCycleDays: 4 });
    await save('CareEvent', { type: 'toothbrush', date: '2027-01-05' }, randomUUID());
    await save('CareEvent', { type: 'toothbrush', date: '2027-01-03' }, randomUUID());
    await save('CareEvent', { type: 'other', date: '2027-01-06', note: '"type":"toothbrush"' }, randomUUID());
    for (const day of ['07', '08']) assert.equal(await mailsAt(`2027-01-${day}T08:00Z`), 0);
    for (const day of ['09', '10']) await mailsAt(`2027-01-${day}T08:00Z`);
    assert.deepEqual(smtp.subjects(), ['Time for a new toothbrush', 'Change to aligner 2 tomorrow']);
    assert.match(smtp.received[1].text, /Aligner 2 of 3 starts on Monday 11 January\./);
  });

  test('moves with the zone, and is not repeated when 09:00 comes round again', async (t) => {
    const { mailsAt, save } = await startMailing(t, engine);
    await save('Profile', { zone: 'Asia/Tokyo' });
    assert.deepEqual([await mailsAt('23:59'), await mailsAt('2027-01-07T00:00Z')], [0, 1]);
    await save('Profile', { zone: 'America/New_York' });
    assert.deepEqual([await mailsAt('14:00'), await mailsAt('2027-01-08T13:59Z'), await mailsAt('14:00')], [1, 1, 2]);
  });

  test('is never over a day late, and a change is not mailed once its "today" has passed', async (t) => {
    const { mailsAt, smtp } = await startMailing(t, engine);
    for (const time of ['01-08T22:59', '01-15T23:00', '04-02T06:59', '07-02T07:00']) await mailsAt(`2027-${time}Z`);
    assert.deepEqual(smtp.subjects(), ['Change to aligner 2 today', 'Time for a new toothbrush']);
  });

  test('turned on early on a change day, it does not speak of tomorrow', async (t) => {
    const { mailsAt, smtp } = await startMailing(t, engine, { from: Date.parse('2027-01-08T05:19Z') });
    assert.equal(await mailsAt('05:20'), 0);
    await mailsAt('08:00');
    assert.deepEqual(smtp.subjects(), ['Change to aligner 2 today']);
  });

  test('stops for a pause, starts again when it ends, and follows refinements', async (t) => {
    const { mailsAt, save, smtp, clock } = await startMailing(t, engine, { from: Date.parse('2027-01-07T07:55Z') });
    const [pause, from] = [randomUUID(), '2027-01-06'];
    await save('TimeOff', { kind: 'pause', from }, pause);
    assert.equal(await mailsAt('08:00'), 0);
    await save('TimeOff', { kind: 'pause', from, to: '2027-01-08' }, pause);
    await save('Series', { kind: 'aligners', startDate: '2027-01-13', alignerCount: 2, defaultDays: 4 }, randomUUID());
    const arrivals = [];
    while (clock.now() < Date.parse('2027-01-20')) {
      await mailsAt(toIso(clock.now() + DAY));
      arrivals.push(...smtp.received.splice(0).map(({ subject }) => `${toIso(clock.now()).slice(8, 10)} ${subject}`));
    }
    assert.deepEqual(arrivals, [
      '10 Change to aligner 2 tomorrow',
      '11 Change to aligner 2 today',
      '12 Change to refinement aligner 1 tomorrow',
      '13 Change to refinement aligner 1 today',
      '16 Change to refinement aligner 2 tomorrow',
      '17 Change to refinement aligner 2 today',
    ]);
  });

  test('a care event in the future is an appointment, and the real reminder stands', async (t) => {
    const { mailsAt, save, smtp } = await startMailing(t, engine, { plan: { alignerCount: 1 } });
    for (const date of ['2026-10-10', '2027-01-20'])
      await save('CareEvent', { type: 'toothbrush', date }, randomUUID());
    for (const day of ['08', '19']) await mailsAt(`2027-01-${day}T08:00Z`);
    assert.deepEqual(smtp.subjects(), ['Time for a new toothbrush', 'New toothbrush tomorrow']);
  });

  test('unsubscribing takes one POST, reaches the devices, and is never done by a GET', async (t) => {
    const { mailsAt, smtp, server, wearer, save } = await startMailing(t, engine);
    await save('ReminderSettings', { emailOn: true, toothbrushCycleDays: 60 });
    await mailsAt('2027-01-07T08:00Z');
    const [{ headerLines, text, html }] = smtp.received;
    const header = (name) => headerLines.find(({ key }) => key === name).line;
    assert.equal(header('list-unsubscribe-post'), 'List-Unsubscribe-Post: List-Unsubscribe=One-Click');
    const [, link] = /<(.*)>/.exec(header('list-unsubscribe'));
    assert.ok(link.startsWith(PUBLIC_URL) && text.includes(link) && html.includes(link));

    const path = link.slice(PUBLIC_URL.length);
    const oneClick = (url) =>
      server.call('POST', url, Buffer.from('List-Unsubscribe=One-Click'), {
        'content-type': 'application/x-www-form-urlencoded',
      });
    const { next } = await wearer.pull();
    assert.match((await server.call('GET', path)).body, /<form method="post">/);
    assert.equal((await oneClick(path.replace(wearer.id, randomUUID()))).body.code, 'invalid_link');
    assert.deepEqual((await wearer.pull(next)).records, []);

    assert.match((await oneClick(path)).body, /Emails are off/);
    const [{ data }]: any = (await wearer.pull(next)).records;
    assert.deepEqual([data.emailOn, data.toothbrushCycleDays], [false, 60]);
    assert.equal(await mailsAt('2027-01-08T08:00Z'), 1);
    await wearer.call('DELETE', '/account');
    assert.equal((await oneClick(path)).status, 200);
  });
});
