import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_RECORDS_PER_ACCOUNT } from '@/backend/sync/apply';
import { addCatalog } from '@/lib/domain/language';
import { catalog as german } from '@/lib/domain/language/catalogs/de';
import { notMedicalAdvice } from '@/lib/domain/wording';

import { SQLITE } from './support';
import { startMailing } from './support/mailbox';
import { careEvent } from './support/records';

const GERMAN = { 'accept-language': 'nl, de-CH;q=0.9, en;q=0.8' };

test('refusals that are under way together each come in their request’s language, with one code', async (t) => {
  const server = await SQLITE.start(t);
  const refuse = (headers) => server.call('POST', '/auth/refresh', { refreshToken: 'x'.repeat(43) }, headers);
  const replies = await Promise.all([GERMAN, {}, GERMAN, { 'accept-language': '*' }].map(refuse));
  const message = 'Your sign-in has ended. Sign in again to continue.';
  assert.deepEqual(
    replies.map(({ body }) => body),
    [german[message], message, german[message], message].map((text) => ({ code: 'signed_out', message: text })),
  );
});

test('pushes that share a commit are each told of a full account in their own language', async (t) => {
  addCatalog('de', { ...german, 'An account holds at most {most} records.': 'Voll.' });
  t.after(() => addCatalog('de', german));
  const server = await SQLITE.start(t);
  const wearer = await server.signUp();
  await server.context.db.updateTable('users').set({ record_count: MAX_RECORDS_PER_ACCOUNT }).execute();
  const push = (headers) => wearer.call('POST', '/sync/push', { records: [careEvent('note')] }, headers);
  const replies = await Promise.all([GERMAN, {}, GERMAN, {}].map(push));
  const english = 'An account holds at most 500000 records.';
  assert.deepEqual(
    replies.map(({ body }) => body.results[0].message),
    ['Voll.', english, 'Voll.', english],
  );
});

test('a code is mailed in the request’s language, and a reminder in the Profile’s', async (t) => {
  const { server, smtp, save, mailsAt } = await startMailing(t, SQLITE);
  await server.call('POST', '/auth/otp/request', { email: 'other@example.com' }, GERMAN);
  assert.equal(smtp.received.pop().subject.replace(/\d{6}/, '{code}'), german['Your Aligner Tracker code is {code}']);

  await save('Profile', { zone: 'Europe/Berlin', language: 'de' });
  assert.equal(await mailsAt('2027-01-07T08:00Z'), 1);
  assert.ok(smtp.received[0].text.includes(german[notMedicalAdvice()]));
  assert.match(smtp.received[0].html, /<html lang="de">/);
});
