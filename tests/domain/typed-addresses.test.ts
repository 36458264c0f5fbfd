import assert from 'node:assert/strict';
import { test } from 'node:test';

import { doubtAbout } from '@/lib/domain/account/address-typos';
import { inviteIn } from '@/lib/domain/account/account';
import { originsFor } from '@/lib/domain/account/server-address';

test("a server's address gives the same origin however it is typed or pasted", () => {
  for (const typed of [
    'aligners.example.org',
    ' Aligners. Example. org ',
    'aligners.example.org/welcome',
    'HTTPS://aligners.example.org:443/',
    'https//aligners.example.org',
    'https:/aligners.example.org',
    'https:// aligners.example.org',
    '<https://aligners.example.org>',
    '\u200ealigners.example.org',
    'Join me at https://aligners.example.org.',
    'Here: https://aligners.example.org/welcome?invite=abc.D-_ See you!',
  ])
    assert.deepEqual(originsFor(typed), ['https://aligners.example.org'], typed);
  for (const typed of [
    '192.168.1.20:8080',
    '192,168,1,20:8080',
    '１９２．１６８．１．２０：８０８０',
    '١٩٢.١٦٨.١.٢٠:٨٠٨٠',
  ])
    assert.deepEqual(originsFor(typed), ['https://192.168.1.20:8080', 'http://192.168.1.20:8080'], typed);
  assert.deepEqual(originsFor('nas.local'), ['http://nas.local:3333', 'https://nas.local', 'http://nas.local']);
});

test("plain HTTP is for a home network's addresses alone", () => {
  for (const host of ['10.0.0.2', '172.31.0.2', '192.168.0.2:3333', '127.0.0.1', '[fd12::2]', 'nas', 'nas.local'])
    assert.deepEqual(originsFor(`http://${host}`), [`http://${host}`]);
  const elsewhere = ['192.0.2.1', '172.32.0.2', '3221225985', '[2001:db8::1]', '[::ffff:192.0.2.1]', 'example.org'];
  for (const host of [...elsewhere, '192.168.0.2.example.org', 'nas.local.example.org']) {
    assert.throws(() => originsFor(`http://${host}`), /only on a home network/, host);
    assert.match(originsFor(host).join(), /^https:[^,]+$/);
  }
});

test('what is no server address gets a message that names the cause', () => {
  for (const typed of ['', 'my server', '192.168.1.300', 'nas:99999'])
    assert.throws(() => originsFor(typed), /Enter an address such as/, typed);
  assert.throws(() => originsFor('ann@example.org'), /looks like an email address/);
  assert.throws(() => originsFor('ftp://example.org'), /begins with https/);
});

test('an invite is found in a pasted message', () => {
  assert.equal(inviteIn('Try https://example.org/welcome?invite=mxa1.Ab-_9.'), 'mxa1.Ab-_9');
  assert.equal(inviteIn('https://example.org/welcome'), undefined);
});

test('an email address that looks mistyped is questioned, and a real one is not', () => {
  for (const domain of ['gmailcom', 'gmial.com', 'gmail.con', 'gmaill.com', 'gmail.co'])
    assert.equal(doubtAbout(`ann@${domain}`), 'Did you mean ann@gmail.com?');
  assert.equal(doubtAbout('ann@example.con'), 'Did you mean ann@example.com?');
  assert.match(doubtAbout('ann@exampleorg'), /dot missing/);
  for (const domain of ['gmail.com', 'mail.com', 'ymail.com', 'gmx.de', 'yahoo.ca', 'example.co'])
    assert.equal(doubtAbout(`ann@${domain}`), null);
});
