import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CODE_LIFE } from '@/backend/auth/codes';
import { SIGN_IN_LIFE } from '@/backend/auth/sign-ins';
import { ACCESS_TOKEN_LIFE } from '@/backend/auth/tokens';
import { tidy } from '@/backend/housekeeping';
import { DAY, MINUTE } from '@/lib/domain/time/units';

import { onBothEngines, PASSWORD } from './support';
import { steppedClock } from './support/records';
import { startSmtp } from './support/smtp';
import { everyRow } from './support/stored';

const email = 'ada@example.com';
const outcome = ({ status, body }) => (status === 200 ? 'ok' : `${status} ${body.code}`);
const bearer = (token) => ({ authorization: `Bearer ${token}` });
const wrong = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const times = (count, call) => Promise.all(Array.from({ length: count }, call)).then((all) => all.map(outcome).sort());

onBothEngines('signing in', (engine) => {
  async function start(t, settings = {}) {
    const clock = steppedClock();
    const server = await engine.start(t, { now: clock.now, settings });
    const post = (path, body, headers?) => server.call('POST', `/auth/${path}`, body, headers);
    const tryToken = async (token) => outcome(await server.call('GET', '/account', undefined, bearer(token)));
    const refresh = (refreshToken) => post('refresh', { refreshToken });
    return { clock, server, post, tryToken, refresh };
  }

  test('an address and a password work however they are typed', async (t) => {
    const { post } = await start(t);
    const { body } = await post('signup', { email: ' Ada@Example.COM ', password: 'caf\u00e9 au lait' });
    assert.deepEqual(body.user, { id: body.user.id, email, emailVerified: false, hasPassword: true });
    assert.deepEqual((await post('login', { email, password: 'cafe\u0301 au lait' })).body.user, body.user);
  });

  test('one address gets one account, also when two sign up at once', async (t) => {
    const { post } = await start(t);
    assert.deepEqual(await times(2, () => post('signup', { email, password: PASSWORD })), ['409 email_taken', 'ok']);
  });

  test('a password has 8 to 256 characters', async (t) => {
    const { post } = await start(t);
    const withLength = (length) => post('signup', { email: `${length}@example.com`, password: 'x'.repeat(length) });
    for (const length of [8, 256]) assert.equal((await withLength(length)).status, 200);
    for (const length of [7, 257]) {
      assert.deepEqual((await withLength(length)).body, {
        code: 'invalid_request',
        message: 'Use 8 to 256 characters.',
      });
    }
  });

  test('a wrong password and an unknown address get the same answer', async (t) => {
    const { post, server } = await start(t);
    await server.signUp(email);
    const known = await post('login', { email, password: 'no' });
    assert.equal(outcome(known), '401 wrong_credentials');
    assert.deepEqual((await post('login', { email: 'nobody@example.com', password: PASSWORD })).body, known.body);
  });

  test('ten wrong passwords pause an address, but not its codes, and right ones never count', async (t) => {
    const { post, server, clock } = await start(t);
    await server.signUp(email);
    const logIn = (password) => post('login', { email, password });
    assert.equal(outcome(await logIn(PASSWORD)), 'ok');
    const tries = await times(11, () => logIn('wrong password'));
    assert.deepEqual(tries, [...Array(10).fill('401 wrong_credentials'), '429 rate_limited']);
    assert.equal((await logIn(PASSWORD)).headers['retry-after'], '900');
    await server.codeFor(email);
    clock.advance(15 * MINUTE);
    assert.equal(outcome(await logIn(PASSWORD)), 'ok');
  });

  test('a code creates the account, works once, and lasts ten minutes', async (t) => {
    const { post, server, clock } = await start(t);
    const code = await server.codeFor(email);
    assert.equal(outcome(await post('otp/verify', { email: 'other@example.com', code })), '401 wrong_code');
    clock.advance(CODE_LIFE - 1);
    const pasted = `${code.slice(0, 3)} ${code.slice(3)}`;
    assert.deepEqual(await times(2, () => post('otp/verify', { email, code: pasted })), ['401 wrong_code', 'ok']);

    const late = await server.codeFor(email);
    clock.advance(CODE_LIFE);
    assert.equal(outcome(await post('otp/verify', { email, code: late })), '401 wrong_code');
    const { user } = (await post('otp/verify', { email, code: await server.codeFor(email) })).body;
    assert.deepEqual([user.emailVerified, user.hasPassword], [true, false]);
  });

  test('an address gets five wrong codes, which a resend does not renew', async (t) => {
    const { post, server, clock } = await start(t);
    const code = await server.codeFor(email);
    const tries = await times(6, () => post('otp/verify', { email, code: wrong(code) }));
    assert.deepEqual(tries, [...Array(5).fill('401 wrong_code'), '429 rate_limited']);
    clock.advance(14 * MINUTE);
    const resent = await server.codeFor(email);
    assert.match((await post('otp/verify', { email, code: resent })).body.message, /Try again in 1 minute\.$/);
    clock.advance(MINUTE);
    assert.equal(outcome(await post('otp/verify', { email, code: resent })), 'ok');
  });

  test('an address gets ten codes in a quarter of an hour', async (t) => {
    const { post, server } = await start(t);
    assert.deepEqual(await times(11, () => post('otp/request', { email })), [
      '429 rate_limited',
      ...Array(10).fill('ok'),
    ]);
    assert.equal(server.outbox(email).length, 10);
  });

  test('a code that cannot be mailed says so', async (t) => {
    const smtp = await startSmtp(t);
    const { post } = await start(t, { SMTP_URL: smtp.url });
    smtp.mode = 'down';
    assert.equal(outcome(await post('otp/request', { email })), '503 mail_unavailable');
    smtp.mode = 'refuse';
    assert.equal(outcome(await post('otp/request', { email })), '400 undeliverable');
  });

  test('proving an address while signed in keeps the password, even when the token has just expired', async (t) => {
    const { post, server, clock } = await start(t);
    const wearer = await server.signUp(email);
    clock.advance(ACCESS_TOKEN_LIFE);
    const { body } = await wearer.call('POST', '/auth/otp/verify', { email, code: await server.codeFor(email) });
    assert.deepEqual([body.user.emailVerified, body.user.hasPassword], [true, true]);
    await post('otp/verify', { email, code: await server.codeFor(email) });
    assert.equal(outcome(await post('login', { email, password: PASSWORD })), 'ok');
    assert.equal(outcome(await wearer.call('GET', '/account')), 'ok');
  });

  test('a new password ends every earlier sign-in', async (t) => {
    const { post, server, tryToken } = await start(t);
    const wearer = await server.signUp(email);
    const other = (await post('login', { email, password: PASSWORD })).body;
    assert.equal(outcome(await post('password', { password: 'a new password' })), '401 signed_out');
    const { body } = await wearer.call('POST', '/auth/password', { password: 'a new password' });
    assert.deepEqual([await tryToken(body.accessToken), await tryToken(other.accessToken)], ['ok', '401 signed_out']);
    assert.equal(outcome(await post('login', { email, password: PASSWORD })), '401 wrong_credentials');
    assert.equal(outcome(await post('login', { email, password: 'a new password' })), 'ok');
  });

  for (const use of ['a call', 'refresh', 'logout']) {
    test(`the device that sets a password keeps its old tokens until it uses the new ones for ${use}`, async (t) => {
      const { post, server, refresh, tryToken } = await start(t);
      const old = await server.signUp(email);
      const { body } = await old.call('POST', '/auth/password', { password: 'a new password' });
      const oldTokens = async () => [await tryToken(old.accessToken), outcome(await refresh(old.refreshToken))];
      assert.deepEqual(await oldTokens(), ['ok', 'ok']);
      await (use === 'a call' ? tryToken(body.accessToken) : post(use, { refreshToken: body.refreshToken }));
      assert.deepEqual(await oldTokens(), ['401 signed_out', '401 signed_out']);
    });
  }

  test('a refresh token works, for two tabs at once, until its successor is used', async (t) => {
    const { server, refresh, tryToken } = await start(t);
    const { refreshToken } = await server.signUp();
    const [first, second] = await Promise.all([refresh(refreshToken), refresh(refreshToken)]);
    assert.notEqual(first.body.refreshToken, refreshToken);
    assert.equal(outcome(await refresh(first.body.refreshToken)), 'ok');
    assert.equal(outcome(await refresh(refreshToken)), '401 signed_out');
    assert.equal(outcome(await refresh(second.body.refreshToken)), 'ok');
    assert.equal(await tryToken(second.body.accessToken), 'ok');
  });

  test('tokens expire, and each refresh extends the sign-in', async (t) => {
    const { server, refresh, tryToken, clock } = await start(t);
    const wearer = await server.signUp();
    assert.equal(await tryToken(wearer.accessToken), 'ok');
    clock.advance(ACCESS_TOKEN_LIFE);
    assert.equal(await tryToken(wearer.accessToken), '401 signed_out');
    for (const wait of [SIGN_IN_LIFE - DAY, SIGN_IN_LIFE - DAY]) {
      clock.advance(wait);
      await tidy(server.context);
      assert.equal(outcome(await wearer.call('GET', '/account')), 'ok');
    }
    clock.advance(SIGN_IN_LIFE);
    assert.equal(outcome(await refresh(wearer.refreshToken)), '401 signed_out');
  });

  test('signing out ends that sign-in at once, and no other', async (t) => {
    const { server, post, refresh, tryToken } = await start(t);
    const { accessToken, refreshToken } = await server.signUp(email);
    const other = (await post('login', { email, password: PASSWORD })).body;
    assert.deepEqual(await times(2, () => post('logout', { refreshToken })), ['ok', 'ok']);
    assert.equal(outcome(await refresh(refreshToken)), '401 signed_out');
    assert.deepEqual([await tryToken(accessToken), await tryToken(other.accessToken)], ['401 signed_out', 'ok']);
  });

  test('a token that is altered, of the other kind or from another server is refused', async (t) => {
    const { server, refresh, tryToken } = await start(t);
    const { accessToken, refreshToken } = await server.signUp();
    const foreign = await (await start(t)).server.signUp();
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${accessToken.split('.')[1]}.`;
    for (const token of [refreshToken, foreign.accessToken, unsigned, accessToken.slice(0, -4)]) {
      assert.equal(await tryToken(token), '401 signed_out');
    }
    for (const token of [accessToken, foreign.refreshToken, refreshToken.replace('.0.', '.1.'), '']) {
      assert.equal(outcome(await refresh(token)), '401 signed_out');
    }
  });

  test('the limit for an IP address ignores X-Forwarded-For unless the proxy is trusted', async (t) => {
    async function outcomesFrom(settings, addresses) {
      const { post, clock } = await start(t, { AUTH_REQUESTS_PER_MINUTE: '1', ...settings });
      const statuses = [];
      for (const address of addresses) {
        if (address === 'a minute later') clock.advance(MINUTE);
        else statuses.push((await post('logout', { refreshToken: '' }, { 'x-forwarded-for': address })).status);
      }
      return statuses;
    }
    assert.deepEqual(
      await outcomesFrom({}, ['192.0.2.1', '192.0.2.2', 'a minute later', '192.0.2.2']),
      [200, 429, 200],
    );
    const clients = [
      '192.0.2.1',
      '192.0.2.2',
      '192.0.2.3, 192.0.2.2',
      '2001:db8::1',
      '2001:db8:0:0:f::2',
      '2001:db8:1::',
    ];
    assert.deepEqual(await outcomesFrom({ TRUST_PROXY: '127.0.0.1' }, clients), [200, 200, 429, 200, 429, 200]);
  });

  test('no password, code or token is stored or logged', async (t) => {
    const { server } = await start(t);
    const { accessToken, refreshToken } = await server.signUp(email);
    const code = await server.codeFor(email);
    await server.call('POST', '/auth/login', Buffer.from(`{"password":"${PASSWORD}"`), {
      'content-type': 'application/json',
    });
    const rows = await everyRow(server);
    assert.match(rows, /\$argon2id\$v=19\$m=19456,t=2/);
    const kept = rows + server.printed;
    for (const secret of [PASSWORD, accessToken, refreshToken.split('.')[1]]) assert.ok(!kept.includes(secret));
    assert.doesNotMatch(kept, new RegExp(`\\b${code}\\b`));
    assert.match(server.printed.join(), /^Mail saved as .*\.eml$/);
  });
});
