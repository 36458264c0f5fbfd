import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { test } from 'node:test';

import sharp from 'sharp';

import { EXPORTS, exportTurns } from '@/backend/timelapse/turns';
import { plainFraming, stepFraming } from '@/lib/domain/photos/framing';
import { MAX_FRAMES, MAX_TIMELAPSE_BYTES } from '@/lib/domain/photos/limits';

import { markedJpeg, plainJpeg } from '../support/pictures';
import { findProgram } from '../support/programs';
import { marksInVideo, probeVideo } from '../support/video';
import { skipWithout, SQLITE, temporaryFolder } from './support';

const skip = skipWithout('ffprobe', findProgram('ffprobe') && findProgram('ffmpeg'));

async function start(t) {
  const server = await SQLITE.start(t);
  const [url, wearer] = [await server.listen(), await server.signUp()];
  const headers = { authorization: `Bearer ${wearer.accessToken}` };
  function send(frames, query = '?fps=5', name = 'frame') {
    const body = new FormData();
    for (const frame of frames) {
      if (typeof frame === 'string') body.append('framing', frame);
      else body.append(name, new Blob([frame], { type: 'image/jpeg' }), 'frame.jpg');
    }
    return fetch(new URL(`/timelapse${query}`, url), { method: 'POST', headers, body });
  }
  /** Sends the headers and the start of a body, and then nothing. */
  function begin(length) {
    const type = { 'content-type': 'multipart/form-data; boundary=b', 'content-length': length };
    const call = request(new URL('/timelapse?fps=5', url), { method: 'POST', headers: { ...headers, ...type } });
    call.on('error', () => undefined);
    call.write('--b\r\nContent-Disposition: form-data; name="frame"; filename="a.jpg"\r\n\r\nabc');
    return call;
  }
  return { server, wearer, send, begin };
}

async function refusalOf(sending) {
  const reply = await sending;
  const { code, message } = await reply.json();
  return `${reply.status} ${code}: ${message}`;
}

async function saved(reply) {
  assert.deepEqual([reply.status, reply.headers.get('content-type')], [200, 'video/mp4']);
  const file = path.join(temporaryFolder(), 'video.mp4');
  writeFileSync(file, Buffer.from(await reply.arrayBuffer()));
  return file;
}

test('frames of mixed and odd sizes become H.264 in order, and none is stored', { skip }, async (t) => {
  const { server, send } = await start(t);
  const frames = await Promise.all([
    plainJpeg(640, 200, 'red'),
    plainJpeg(301, 403, 'lime'),
    sharp(await plainJpeg(403, 301, 'blue'))
      .withMetadata({ orientation: 6 })
      .toBuffer(),
    sharp(await plainJpeg(1, 1, 'white'))
      .toColourspace('b-w')
      .toBuffer(),
    sharp(await plainJpeg(77, 91, 'white'))
      .toColourspace('cmyk')
      .toBuffer(),
  ]);
  const filesBefore = readdirSync(server.dataDir, { recursive: true });
  const file = await saved(await send(frames, '?fps=7'));
  assert.deepEqual(probeVideo(file), { codec: 'h264', pixels: 'yuv420p', size: '300x402', frames: 5, rate: 7 });

  const centres = ['-v', 'error', '-i', file, '-vf', 'crop=2:2,format=rgb24,crop=1:1', '-f', 'rawvideo', '-'];
  const channels = [...execFileSync('ffmpeg', centres)].map((level) => Number(level > 127)).join('');
  assert.deepEqual(channels.match(/.../g), ['100', '010', '001', '111', '111']);
  assert.deepEqual(readdirSync(server.dataDir, { recursive: true }), filesBefore);
});

test('photos with a mark in different places, once lined up, have it in one place', { skip }, async (t) => {
  const { send } = await start(t);
  const photos = [
    { width: 600, height: 800, red: [300, 430], blueBy: [120, 0] },
    { width: 800, height: 600, red: [150, 200], blueBy: [30, 40] },
    { width: 1500, height: 2000, red: [1100, 1500], blueBy: [0, -600] },
  ];
  const parts = [];
  for (const { red, blueBy, ...size } of photos) {
    // As a wearer would: drag the red dot to the middle, then pinch and turn the blue one to its right.
    const side = Math.min(size.width, size.height);
    const plain = plainFraming(size);
    const drag = { x: (size.width / 2 - red[0]) / side, y: (size.height / 2 - red[1]) / side - plain.y };
    const pinch = {
      zoom: (0.2 * side) / Math.hypot(...blueBy),
      turn: (-Math.atan2(blueBy[1], blueBy[0]) * 180) / Math.PI,
    };
    const framing = [drag, pinch, { y: 0.1 }].reduce((from, step) => stepFraming(from, size, step), plain);
    parts.push(JSON.stringify(framing), await markedJpeg(size.width, size.height, red, blueBy));
  }
  assert.deepEqual(marksInVideo(await saved(await send(parts))), Array(3).fill([50, 60, 70, 60]));
});

test('any allowed framing of any JPEG gives a frame, and a bad one is refused by its number', { skip }, async (t) => {
  const { send } = await start(t);
  const framing = (fields) => JSON.stringify({ x: 0, y: 0, zoom: 1, turn: 0, ...fields });
  const [photo, sliver] = [await plainJpeg(64, 48), await plainJpeg(1, 3000)];
  const grey = await sharp(photo).toColourspace('b-w').toBuffer();
  const parts = [photo, framing({ x: 20 }), photo, framing({ zoom: 6, turn: 45 }), sliver, framing({ turn: -9 }), grey];
  const { size, frames } = probeVideo(await saved(await send(parts)));
  assert.deepEqual([size, frames], ['48x48', 4]);

  for (const bad of ['', '{}', framing({ zoom: 0 }), framing({ turn: '5' })])
    assert.match(await refusalOf(send([photo, bad, photo])), /^400 invalid_request: The framing of frame 2/);
  for (const misplaced of [
    [photo, framing()],
    [framing(), framing(), photo],
  ])
    assert.match(await refusalOf(send(misplaced)), /^400 invalid_request: Send 1 to 300/);
  const tooMany = Array(MAX_FRAMES + 1)
    .fill([framing(), photo])
    .flat();
  assert.match(await refusalOf(send(tooMany)), /^413 too_many_frames/);
});

test('300 frames are taken, and 301 are refused', { skip }, async (t) => {
  const { send } = await start(t);
  const frames = Array(MAX_FRAMES).fill(await plainJpeg(9, 9));
  const { frames: count, rate } = probeVideo(await saved(await send(frames, '?fps=30')));
  assert.deepEqual([count, rate], [300, 30]);
  assert.match(await refusalOf(send([...frames, frames[0]])), /^413 too_many_frames: .* at most 300 frames/);
  assert.match(await refusalOf(send([...frames, ...frames])), /^413 too_many_frames/);
});

test('a frame that is not a whole JPEG, or has too many pixels, is refused by its number', async (t) => {
  const { send } = await start(t);
  const good = await plainJpeg(400, 400);
  const bad = [Buffer.from('text'), Buffer.alloc(0), await sharp(good).png().toBuffer(), good.subarray(0, 20)];
  for (const frame of [...bad, good.subarray(0, good.length - 300)]) {
    assert.equal(await refusalOf(send([good, frame])), '400 invalid_frame: Frame 2 is not a readable JPEG image.');
  }
  assert.match(await refusalOf(send([await plainJpeg(5000, 5001)])), /^413 frame_too_large: Frame 1 .* 25 megapixels/);
  assert.match(await refusalOf(send([bad[0], Buffer.alloc(20_000_000)])), /^400 invalid_frame: Frame 1/);
});

test('a bad rate, form or length is refused, and so is a stranger', async (t) => {
  const { server, wearer, send, begin } = await start(t);
  const frames = [await plainJpeg(16, 16)];
  for (const query of ['', '?fps=0', '?fps=31', '?fps=2.5', '?fps=fast']) {
    assert.match(await refusalOf(send(frames, query)), /^400 .* from 1 to 30/);
  }
  assert.match(await refusalOf(send([])), /^400 invalid_request: Send 1 to 300 JPEG files/);
  assert.match(await refusalOf(send(frames, '?fps=5', 'photo')), /^400 invalid_request/);
  assert.equal((await wearer.call('POST', '/timelapse?fps=5', {})).status, 400);
  const unfinished = Buffer.from('--b\r\nContent-Disposition: form-data; name="frame"; filename="a"\r\n\r\nabc');
  for (const type of ['multipart/form-data', 'multipart/form-data; boundary=b']) {
    assert.equal((await wearer.call('POST', '/timelapse?fps=5', unfinished, { 'content-type': type })).status, 400);
  }
  assert.equal((await server.call('POST', '/timelapse?fps=5', {})).status, 401);

  const tooLong = begin(MAX_TIMELAPSE_BYTES + 1);
  assert.equal((await once(tooLong, 'response'))[0].statusCode, 413);
  tooLong.destroy();
});

/** A whole JPEG, with enough after its end to need the room that one export at a time may have. */
const largeFrame = async () => Buffer.concat([await plainJpeg(16, 16), Buffer.alloc(2 * EXPORTS.smallBytes)]);

test('stalled uploads hold up no small export, and give way to a large one', async (t) => {
  const { send, begin } = await start(t);
  const [small, large] = [begin(1000), begin(MAX_TIMELAPSE_BYTES)];
  let dropped = false;
  const closed = new Promise((resolve) => large.on('close', () => resolve((dropped = true))));
  await new Promise((written) => large.write(Buffer.alloc(16 * EXPORTS.smallBytes), written));
  assert.deepEqual([(await send([await plainJpeg(16, 16)])).status, dropped], [200, false]);
  assert.equal((await send([await largeFrame()])).status, 200);
  await closed;
  small.destroy();
});

test('an upload that is abandoned gives up its turn', async (t) => {
  const { send, begin } = await start(t);
  for (let count = 0; count <= EXPORTS.perUser; count += 1) {
    const abandoned = begin(MAX_TIMELAPSE_BYTES);
    await new Promise((written) => abandoned.write(Buffer.alloc(16 * EXPORTS.smallBytes), written));
    abandoned.destroy();
  }
  assert.equal((await send([await largeFrame()])).status, 200);
});

test('one export at a time is large, and a long queue is refused', async () => {
  const takeTurn = exportTurns();
  const admitted = [];
  let finish;
  const finished = new Promise((resolve) => (finish = resolve));
  const ask = (user) => takeTurn(user, (turn) => turn.becomeLarge().then(() => (admitted.push(user), finished)));

  const turns = Array.from({ length: EXPORTS.perUser }, () => ask('eager'));
  await assert.rejects(ask('eager'), { status: 429 });
  while (turns.length < EXPORTS.inAll) turns.push(ask(`user ${turns.length}`));
  await assert.rejects(ask('late'), { status: 429 });
  assert.deepEqual(admitted, ['eager']);
  finish();
  await Promise.all(turns);
  await ask('late');
  assert.equal(admitted.length, EXPORTS.inAll + 1);
});
