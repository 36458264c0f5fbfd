import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { brotliCompressSync, brotliDecompressSync, gunzipSync, gzipSync } from 'node:zlib';

import { SQLITE, temporaryFolder } from './support';

const SCRIPT = '/_expo/static/js/web/[date]-0123456789abcdef0123456789abcdef.js';
const FONT = '/assets/node_modules/@fonts/Inter.0123456789abcdef0123456789abcdef.ttf';

/** Each file holds its own path. */
async function serving(t, settings = {}) {
  const webRoot = path.join(temporaryFolder(), 'web');
  for (const name of ['/index.html', '/sw.js', SCRIPT, FONT, '/../private.txt']) {
    const file = path.join(webRoot, name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, name);
    if (name === FONT) continue;
    writeFileSync(`${file}.br`, brotliCompressSync(name));
    writeFileSync(`${file}.gz`, gzipSync(name));
  }
  const server = await SQLITE.start(t, { webRoot, settings });
  return { server, get: (url, headers = {}) => server.call('GET', encodeURI(url), undefined, headers) };
}

test('every route of the app gets the page, which is checked again on each visit', async (t) => {
  const { get } = await serving(t);
  for (const route of ['/', '/stats', '/stats/', '/log/2027-01-06', '/more/account?from=a.b']) {
    const { status, body, headers } = await get(route);
    assert.deepEqual([status, body, headers['cache-control']], [200, '/index.html', 'no-cache'], route);
    assert.equal((await get(route, { 'if-none-match': headers.etag })).status, 304);
    const packed = await get(route, { 'accept-encoding': 'gzip, br' });
    assert.match(packed.headers['content-type'], /^text\/html/);
    assert.equal(brotliDecompressSync(packed.bytes).toString(), '/index.html');
  }
  assert.equal((await get('/sw.js')).headers['cache-control'], 'no-cache');
});

test('hashed files are cached for good, in the best encoding that there is', async (t) => {
  const { get } = await serving(t);
  const [brotli, gzip, font] = [
    await get(SCRIPT, { 'accept-encoding': 'gzip, deflate, br' }),
    await get(SCRIPT, { 'accept-encoding': 'gzip, deflate' }),
    await get(FONT, { 'accept-encoding': 'gzip, br' }),
  ];
  assert.deepEqual(
    [`${brotliDecompressSync(brotli.bytes)}`, `${gunzipSync(gzip.bytes)}`, font.body],
    [SCRIPT, SCRIPT, FONT],
  );
  assert.match(brotli.headers['content-type'], /javascript/);
  for (const { headers } of [brotli, gzip, font]) {
    assert.deepEqual(
      [headers['cache-control'], headers.vary],
      ['public, max-age=31536000, immutable', 'accept-encoding'],
    );
  }
});

test('a missing file or call is an error and never the page', async (t) => {
  const { server, get } = await serving(t);
  for (const url of ['/_expo/static/js/web/old.js', '/assets/gone', '/auth/nothing', '/sync/push', '/../private.txt']) {
    const { status, body } = await get(url);
    assert.deepEqual([status, body.code], [404, 'not_found'], url);
  }
  assert.equal((await server.call('POST', '/stats', {})).status, 404);
  for (const url of ['/%2e%2e/private.txt', '/..%2fprivate.txt', '/%00', '/%zz']) {
    const { status, body } = await server.call('GET', url);
    assert.ok(status >= 400 && status < 500 && body.code, url);
  }
});

test('the page may load nothing from elsewhere, and insists on HTTPS only where it is served by it', async (t) => {
  const { headers } = await (await serving(t)).get('/');
  assert.match(headers['content-security-policy'], /script-src 'self' 'wasm-unsafe-eval';/);
  assert.doesNotMatch(headers['content-security-policy'], /upgrade-insecure|https?:|\*/);
  assert.equal(headers['strict-transport-security'], undefined);
  const secure = await (await serving(t, { PUBLIC_URL: 'https://aligners.example.org/' })).get('/');
  assert.equal(secure.headers['strict-transport-security'], 'max-age=31536000');
});
