import { exportTimelapse } from '@/lib/photos/timelapse';
import { currentServer } from '@/lib/sync/senders';

import { expoFetch } from './support/fakes/expo/fetch';
import { answerCallsWith } from './support/network';
import { signIn } from './support/wearer';
import { addPhoto, HOTEL_PAGE, keyring, store, storedFiles } from './support/photos';

test('a time-lapse is sent from memory, as frames in order, each after its framing', async () => {
  await signIn();
  const photos = [await addPhoto('first'), await addPhoto('second')];
  const framing = { x: 0.1, y: -0.2, zoom: 2, turn: 5 };
  photos[1] = { ...photos[1], data: { ...photos[1].data, framing } };
  const filesBefore = storedFiles();
  let sent;
  answerCallsWith((request) => {
    sent = { ...request, files: storedFiles() };
    return { status: 200, headers: { 'content-type': 'video/mp4' }, data: Uint8Array.from([1, 2, 3]).buffer };
  });
  const order = { photos, frameRate: 6, signal: new AbortController().signal, onProgress: () => undefined };
  expect([...(await exportTimelapse(store(), await keyring(), order))]).toEqual([1, 2, 3]);

  expect(sent).toMatchObject({ url: '/timelapse', params: { fps: 6 }, files: filesBefore });
  const [, boundary] = /^multipart\/form-data; boundary=(.+)/.exec(sent.headers['Content-Type']);
  const [, ...parts] = Buffer.from(sent.data).toString().split(`--${boundary}`);
  expect(parts.pop()).toBe('--\r\n');
  expect(parts.map((part) => JSON.parse(part.split('\r\n\r\n')[1]))).toMatchObject([
    { zoom: 1, turn: 0 },
    { pixels: 'first' },
    framing,
    { pixels: 'second' },
  ]);
});

test("a hotel's sign-in page is not taken for the video", async () => {
  await signIn();
  const order = {
    photos: [await addPhoto()],
    frameRate: 6,
    signal: new AbortController().signal,
    onProgress: () => undefined,
  };
  answerCallsWith(() => HOTEL_PAGE);
  await expect(exportTimelapse(store(), await keyring(), order)).rejects.toThrow('Check your connection');
});

describe('a time-lapse too large for base64', () => {
  async function exportLarge(reply) {
    await signIn();
    const photo = await addPhoto('x'.repeat(1024 * 1024));
    expoFetch.reply = reply;
    const order = { photos: Array(17).fill(photo), frameRate: 6, signal: new AbortController().signal };
    return exportTimelapse(store(), await keyring(), { ...order, onProgress: () => undefined });
  }

  test('goes as plain bytes, signed in, and comes back in pieces', async () => {
    expect([...(await exportLarge({ status: 200, pieces: [[1, 2], [3]] }))]).toEqual([1, 2, 3]);
    const [{ url, method, headers, body }] = expoFetch.calls;
    expect([method, url, Math.floor(body.byteLength / 2 ** 20)]).toEqual([
      'POST',
      `${currentServer()}/timelapse?fps=6`,
      17,
    ]);
    expect(headers).toMatchObject({
      Authorization: expect.stringMatching(/^Bearer ./),
      'Content-Type': expect.stringMatching(/^multipart\/form-data; boundary=./),
    });
  });

  test.each([
    ['no connection', null, 'cannot be reached'],
    ['a video cut short', { status: 200, pieces: [[1, 2], new Error('reset')] }, 'cannot be reached'],
    ['a refusal', { status: 429, pieces: [Buffer.from('{"code":"timelapse_busy","message":"Busy."}')] }, 'Busy.'],
  ])('fails with a message on %s', (_, reply, message) => expect(exportLarge(reply)).rejects.toThrow(message));
});
