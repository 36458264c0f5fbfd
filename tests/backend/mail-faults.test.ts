import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { tidy } from '@/backend/housekeeping';
import { OUTBOX_LIMITS } from '@/backend/mail/outbox';
import { DAY, toIso } from '@/lib/domain/time/units';

import { SQLITE } from './support';
import { startMailing } from './support/mailbox';
import { startSmtp } from './support/smtp';

const askForCode = (server, email) => server.call('POST', '/auth/otp/request', { email });

for (const [refusal, code] of [
  ['550 5.1.1 <spam@example.com>: User unknown', 'undeliverable'],
  ['550 No such user here', 'undeliverable'],
  ['554 5.7.1 Relay access denied', 'mail_unavailable'],
  ['550 relay not permitted', 'mail_unavailable'],
  ['530 Authentication required', 'mail_unavailable'],
  ['553 5.1.8 Domain not found', 'mail_unavailable'],
  ['450 4.2.0 Greylisted', 'mail_unavailable'],
]) {
  test(`"${refusal}" is ${code}`, async (t) => {
    const smtp = Object.assign(await startSmtp(t), { mode: 'refuse', refusal });
    const server = await SQLITE.start(t, { settings: { SMTP_URL: smtp.url } });
    assert.equal((await askForCode(server, 'spam@example.com')).body.code, code);
    assert.equal(/check SMTP_URL/.test(server.printed.join()), code === 'mail_unavailable');
    assert.doesNotMatch(server.printed.join(), /example\.com/);
  });
}

test('a code is not called sent when the connection drops after its text', async (t) => {
  const smtp = Object.assign(await startSmtp(t), { mode: 'mute' });
  const server = await SQLITE.start(t, { settings: { SMTP_URL: smtp.url } });
  const [reply] = await Promise.all([askForCode(server, 'wearer@example.com'), smtp.next('mail').then(smtp.hangUp)]);
  assert.equal(reply.body.code, 'mail_unavailable');
});

test('a reminder that could not be relayed goes once the operator has mended that', async (t) => {
  const { smtp, mailsAt } = await startMailing(t, SQLITE);
  Object.assign(smtp, { mode: 'refuse', refusal: '554 5.7.1 Relay access denied' });
  assert.equal(await mailsAt('2027-01-07T08:00Z'), 0);
  smtp.mode = 'accept';
  assert.equal(await mailsAt('08:30'), 1);
});

test('the outbox keeps neither old mail nor too much', async (t) => {
  const server = await SQLITE.start(t);
  const folder = path.join(server.dataDir, 'outbox');
  mkdirSync(folder, { recursive: true });
  const leave = (age) =>
    writeFileSync(path.join(folder, `${toIso(Date.now() - age).replace(/[:.]/g, '-')}-${age}.eml`), '');
  [OUTBOX_LIMITS.age + DAY, DAY].forEach(leave);
  await tidy(server.context);
  assert.equal(readdirSync(folder).length, 1);

  for (let count = 1; count <= OUTBOX_LIMITS.files + 5; count += 1) leave(DAY + count);
  await server.codeFor('wearer@example.com');
  await tidy(server.context);
  assert.deepEqual([readdirSync(folder).length, server.outbox('wearer@example.com').length], [OUTBOX_LIMITS.files, 1]);
});
