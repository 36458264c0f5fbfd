import assert from 'node:assert/strict';
import { test } from 'node:test';

import { INVITE_DAYS, inviteNotice } from '@/backend/auth/invites';
import { PROOF_LIFE } from '@/backend/auth/recent-proof';
import { inviteIn } from '@/lib/domain/account/account';
import { DAY, HOUR } from '@/lib/domain/time/units';

import { onBothEngines, PASSWORD, wearerOf } from './support';
import { careEvent, steppedClock } from './support/records';

const email = 'ann@example.com';
const outcome = ({ status, body }) => (status === 200 ? 'ok' : `${status} ${body.code}`);

async function start(t, engine, settings = {}) {
  const clock = steppedClock();
  const server = await engine.start(t, { now: clock.now, settings });
  const post = (path, body, headers?) => server.call('POST', `/auth/${path}`, body, headers);
  const byCode = async (address, extra = {}) =>
    post('otp/verify', { email: address, code: await server.codeFor(address), ...extra });
  return { clock, server, post, byCode };
}

onBothEngines('the first code for an unconfirmed account', (engine) => {
  test("gives the address's owner nothing of whoever mistyped it, who loses nothing", async (t) => {
    const { server, post } = await start(t, engine);
    const author = await server.signUp(email);
    await author.push([careEvent('private')]);
    const other = (await post('signup', { email: 'other@example.com', password: PASSWORD })).body;

    const code = await server.codeFor(email);
    const claims = [{}, {}, {}, { startEmpty: false }, { password: 'a guess' }, { deviceProofs: [other.deviceProof] }];
    for (const claim of claims) {
      const headers = { authorization: `Bearer ${other.accessToken}` };
      assert.equal(outcome(await post('otp/verify', { email, code, ...claim }, headers)), '409 unconfirmed_account');
    }
    const { body } = await post('otp/verify', { email, code, startEmpty: true });
    assert.deepEqual(body.user, { id: body.user.id, email, emailVerified: true, hasPassword: false });
    const owner = wearerOf(server.call, body);
    assert.deepEqual([(await owner.records()).length, (await author.records()).length], [0, 1]);

    const asked = { id: author.id, email, emailVerified: false, hasPassword: true, needsAddress: true };
    assert.deepEqual((await author.call('GET', '/account')).body, asked);
    assert.deepEqual((await post('login', { email, password: PASSWORD })).body.user, asked);

    const ownersCode = await server.codeFor(email);
    assert.equal(outcome(await author.call('POST', '/account/proof', { code: ownersCode })), '401 wrong_code');
    assert.equal(
      outcome(await author.call('POST', '/auth/otp/verify', { email, code: ownersCode })),
      '409 email_taken',
    );
    await author.call('DELETE', '/account');
    assert.equal((await post('otp/verify', { email, code: ownersCode })).body.user.id, owner.id);
  });

  for (const proof of ['password', 'deviceProofs']) {
    test(`keeps the account, its password and its sign-ins, given its ${proof}`, async (t) => {
      const { server, post, byCode } = await start(t, engine);
      const tablet = await server.signUp(email);
      const { refreshToken, deviceProof } = (await post('login', { email, password: PASSWORD })).body;
      await post('logout', { refreshToken });
      const { body } = await byCode(email, { [proof]: proof === 'password' ? PASSWORD : [deviceProof] });
      assert.deepEqual(body.user, { id: tablet.id, email, emailVerified: true, hasPassword: true });
      assert.equal(outcome(await post('login', { email, password: PASSWORD })), 'ok');
      assert.equal(outcome(await tablet.call('GET', '/account')), 'ok');
    });
  }

  test('a forgotten password for an address with no account makes none unasked', async (t) => {
    const { server, post } = await start(t, engine);
    const code = await server.codeFor(email);
    assert.equal(outcome(await post('otp/verify', { email, code, existingOnly: true })), '404 no_account');
    assert.equal(outcome(await post('otp/verify', { email, code })), 'ok');
  });
});

onBothEngines('grave changes', (engine) => {
  test('an address changes by a code to the new one, unless a confirmed account has it', async (t) => {
    const { server, post, byCode } = await start(t, engine);
    const [wearer, mistaken] = [await server.signUp('ann@example.con'), await server.signUp(email)];
    await byCode('taken@example.com');
    const change = async (to, codeTo = to) =>
      wearer.call('POST', '/account/address', { email: to, code: await server.codeFor(codeTo) });
    assert.equal(outcome(await change(email, wearer.email)), '401 wrong_code');
    assert.equal(outcome(await change('taken@example.com')), '409 email_taken');
    await mistaken.call('POST', '/auth/password', { password: 'another password' });

    assert.deepEqual((await change(email)).body, { id: wearer.id, email, emailVerified: true, hasPassword: true });
    assert.equal((await post('login', { email, password: PASSWORD })).body.user.id, wearer.id);
    assert.equal((await post('login', { email, password: 'another password' })).body.user.id, mistaken.id);
    assert.equal(outcome(await post('login', { email: wearer.email, password: PASSWORD })), '401 wrong_credentials');
  });

  test('an old sign-in must give the password or a code first', async (t) => {
    const { server, clock } = await start(t, engine);
    const wearer = await server.signUp(email);
    const prove = async (proof) => outcome(await wearer.call('POST', '/account/proof', proof));
    clock.advance(PROOF_LIFE + 1);
    assert.deepEqual([await prove({}), await prove({ password: 'a guess' })], Array(2).fill('403 wrong_password'));
    const move = { email: 'new@example.com', code: await server.codeFor('new@example.com') };
    for (const call of [
      ['DELETE', '/account'],
      ['POST', '/auth/password', { password: 'a new password' }],
      ['POST', '/account/address', move],
    ] as Parameters<typeof wearer.call>[])
      assert.equal(outcome(await wearer.call(...call)), '403 proof_required');

    assert.equal(await prove({ password: PASSWORD }), 'ok');
    assert.equal(outcome(await wearer.call('POST', '/account/address', move)), 'ok');
    clock.advance(PROOF_LIFE + 1);
    assert.equal(await prove({ code: await server.codeFor(move.email) }), 'ok');
    assert.equal(outcome(await wearer.call('DELETE', '/account')), 'ok');
  });
});

onBothEngines('a server that others can reach', (engine) => {
  test('makes an account only for a good invite, which it prints and any wearer can share', async (t) => {
    const { server, post, clock, byCode } = await start(t, engine, { PUBLIC_URL: 'https://aligners.example.org' });
    const signUp = (address, invite?) => post('signup', { email: address, password: PASSWORD, invite });
    const notice = inviteNotice(server.context);
    assert.match(notice, /https:\/\/aligners\.example\.org\/welcome\?invite=/);
    const printed = inviteIn(notice);
    const foreign = inviteIn(inviteNotice((await start(t, engine)).server.context));
    for (const invite of [undefined, '', foreign, printed.slice(0, -1), `z${printed}`])
      assert.equal(outcome(await signUp(email, invite)), '403 invite_required');
    const wearer = wearerOf(server.call, (await signUp(email, printed)).body);

    clock.advance(INVITE_DAYS * DAY);
    assert.match((await signUp('late@example.com', printed)).body.message, /has expired/);
    const { invite, publicUrl } = (await wearer.call('GET', '/account/invite')).body;
    assert.equal(publicUrl, 'https://aligners.example.org');
    const guest = { email: 'guest@example.com', code: await server.codeFor('guest@example.com') };
    assert.equal(outcome(await post('otp/verify', guest)), '403 invite_required');
    assert.equal(outcome(await post('otp/verify', { ...guest, invite })), 'ok');
    assert.equal(outcome(await byCode(guest.email)), 'ok');

    assert.equal(outcome(await byCode(email, { startEmpty: true })), '403 invite_required');
    assert.equal((await wearer.call('GET', '/account')).body.needsAddress, undefined);
  });

  test('caps its mail to new addresses, still mails confirmed ones, and answers both alike', async (t) => {
    const settings = { NEW_ADDRESS_MAILS_PER_HOUR: '6', TRUST_PROXY: '127.0.0.1' };
    const { server, post, clock, byCode } = await start(t, engine, settings);
    await byCode(email);
    clock.advance(HOUR);
    const ask = (address, ip) => post('otp/request', { email: address }, { 'x-forwarded-for': ip });
    async function mailedOfFive(ip) {
      const addresses = [1, 2, 3, 4, 5].map((number) => `${number}@${ip}.example`);
      await Promise.all(addresses.map((address) => ask(address, ip)));
      return addresses.flatMap((address) => server.outbox(address)).length;
    }
    const mailed = [await mailedOfFive('192.0.2.1'), await mailedOfFive('192.0.2.2'), await mailedOfFive('192.0.2.3')];
    assert.deepEqual(mailed, [3, 3, 0]);
    for (const address of [email, 'new@example.com'])
      assert.deepEqual((await ask(address, '192.0.2.4')).body, { sent: 'if-confirmed' });
    assert.deepEqual([server.outbox(email).length, server.outbox('new@example.com').length], [2, 0]);
    clock.advance(HOUR);
    assert.equal(await mailedOfFive('192.0.2.3'), 3);
  });
});
