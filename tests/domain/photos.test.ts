import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';

import fc from 'fast-check';
import sharp from 'sharp';

import { isComplete, startChoosing, toggleChosen } from '@/lib/domain/photos/choosing';
import { readExifDates } from '@/lib/domain/photos/exif';
import { newPassphraseSchema } from '@/lib/domain/photos/passphrase';
import { shrunkToFit } from '@/lib/domain/photos/limits';
import { whenTaken } from '@/lib/domain/photos/taken';
import { photoKeySchema, photoSchema } from '@/lib/domain/records/photos';
import { fromIso, toIso } from '@/lib/domain/time/units';

import { decrypt, FIXTURE, unwrapKey } from '../support/photos';
import { smile } from '../support/pictures';

const NOW = fromIso('2027-01-06T12:00:00Z');

test("release 1.0's photo passes today's schemas, and opens with Node's crypto under its own id alone", async () => {
  const { photoKey, photo, passphrase, jpegSha256 } = FIXTURE;
  const { ivB64 } = photoSchema.parse(photo.change.data);
  const key = await unwrapKey({ id: photoKey.id, data: photoKeySchema.parse(photoKey.data) }, passphrase);
  const jpeg = decrypt(photo.ciphertext, key, ivB64, photo.id);
  assert.equal(createHash('sha256').update(jpeg).digest('hex'), jpegSha256);
  assert.equal((await sharp(jpeg).metadata()).format, 'jpeg');
  assert.throws(() => decrypt(photo.ciphertext, key, ivB64, photoKey.id));
});

test('a photo is dated by its camera, then by its file, then by now', () => {
  const taken = (DateTimeOriginal, OffsetTimeOriginal?, modified?) => {
    const clues = { exif: { DateTimeOriginal, OffsetTimeOriginal }, modifiedAt: modified && fromIso(modified) };
    const { at, zone } = whenTaken(clues, NOW, 'Europe/Berlin');
    return `${toIso(at)} ${zone}`;
  };
  assert.equal(taken('2026:07:01 00:30:15'), '2026-06-30T22:30:15.000Z Europe/Berlin');
  assert.equal(taken('2026:07:01 00:30:15', '+02:00'), '2026-06-30T22:30:15.000Z Europe/Berlin');
  assert.equal(taken('2026:07:01 00:30:15', '   :  '), '2026-06-30T22:30:15.000Z Europe/Berlin');
  assert.equal(taken('2026:07:01 00:30:15', '+05:30'), '2026-06-30T19:00:15.000Z GMT+05:30');
  for (const wrong of [undefined, '0000:00:00 00:00:00', '2026:02:30 10:00:00', '2031:01:01 10:00:00', 7]) {
    assert.equal(taken(wrong, undefined, '2026-03-01T08:00:00Z'), '2026-03-01T08:00:00.000Z Europe/Berlin');
    assert.equal(taken(wrong, undefined, '1980-01-01T00:00:00Z'), '2027-01-06T12:00:00.000Z Europe/Berlin');
  }
});

test("a photo with no date inside takes the one in its file's name", () => {
  const modified = '2027-01-05T00:00:00';
  for (const [fileName, expected] of [
    ['IMG-20260903-WA0001.jpg', '2026-09-03T10:00:00'],
    ['IMG_20260903_141530.jpg', '2026-09-03T12:15:30'],
    ['IMG20260903141530.jpg', '2026-09-03T12:15:30'],
    ['PXL_20260903_141530123.jpg', '2026-09-03T14:15:30'],
    ['WhatsApp Image 2026-09-03 at 2.15.30 PM (1).jpeg', '2026-09-03T12:15:30'],
    ['WhatsApp Bild 2026-09-03 um 14.15.30_1a2b3c4d.jpg', '2026-09-03T12:15:30'],
    ['signal-2026-09-03-141530.jpg', '2026-09-03T12:15:30'],
    ['photo_2026-09-03_14-15-30.jpg', '2026-09-03T12:15:30'],
    ['FB_IMG_1788444930000.jpg', '2026-09-03T14:15:30'],
    ['IMG-20270106-WA0001.jpg', '2027-01-06T12:00:00'],
    ['IMG_2026.jpg', modified],
    ['IMG-20260231-WA0001.jpg', modified],
    ['IMG-20310903-WA0001.jpg', modified],
    ['20260903-1415-4a30-9c1d-5f0e8b7a6c21.jpg', modified],
  ]) {
    const { at } = whenTaken({ exif: {}, fileName, modifiedAt: fromIso(`${modified}Z`) }, NOW, 'Europe/Berlin');
    assert.equal(toIso(at).slice(0, 19), expected, fileName);
  }
});

test('the date is read from a JPEG, a PNG and a WebP, and damaged metadata never throws', async () => {
  const dates = { DateTimeOriginal: '2026:02:03 23:30:00', OffsetTimeOriginal: '-05:00' };
  const image = () => smile(0, 30, 40).withExif({ IFD2: dates });
  for (const format of ['jpeg', 'png', 'webp']) {
    assert.deepEqual(readExifDates(await image().toFormat(format).toBuffer()), dates, format);
  }
  assert.deepEqual(readExifDates(await smile(0, 30, 40).jpeg().toBuffer()), {});

  const jpeg = await image().jpeg().toBuffer();
  const damage = fc.array(fc.tuple(fc.nat(300), fc.nat(255)), { maxLength: 6 });
  const staysCredible = fc.property(damage, (changes) => {
    const damaged = Uint8Array.from(jpeg);
    for (const [at, value] of changes) damaged[at] = value;
    return whenTaken({ exif: readExifDates(damaged) }, NOW, 'UTC').at <= NOW;
  });
  fc.assert(staysCredible, { seed: 1, numRuns: 300 });
});

test('the date is read from big-endian metadata, as an iPhone writes it', () => {
  const header = '4d4d002a00000008';
  const directory = (entry) => `0001${entry}00000000`;
  const block = header + directory('87690004000000010000001a') + directory('90030002000000140000002c');
  const file = Buffer.concat([
    Buffer.from('..Exif\0\0'),
    Buffer.from(block, 'hex'),
    Buffer.from('2026:05:04 03:02:01\0'),
  ]);
  assert.deepEqual(readExifDates(file), { DateTimeOriginal: '2026:05:04 03:02:01' });
});

test('a photo shrinks to 1440 on its longer side, and is never enlarged', () => {
  assert.deepEqual(shrunkToFit({ width: 3024, height: 4032 }), { width: 1080, height: 1440 });
  assert.deepEqual(shrunkToFit({ width: 301, height: 200 }), { width: 301, height: 200 });
  assert.deepEqual(shrunkToFit({ width: 20_000, height: 2 }), { width: 1440, height: 1 });
});

test('a passphrase is long enough and typed the same twice, however the keyboard spells it', () => {
  const problem = (passphrase, repeated) => newPassphraseSchema.safeParse({ passphrase, repeated }).error?.issues[0];
  assert.equal(problem('cre\u0300me and ２ figs ', 'cr\u00e8me and 2 figs'), undefined);
  assert.match(problem('too short  ', 'too short').message, /10 to 256/);
  assert.deepEqual(problem('seven quiet herons', 'Seven quiet herons').path, ['repeated']);
});

test('a comparison starts with the first and last photo, and a time-lapse with up to 300 spread evenly', () => {
  const ids = Array.from({ length: 599 }, (_, index) => String(index));
  const pair = startChoosing('compare', ids);
  assert.deepEqual(pair.ids, ['0', '598']);
  assert.deepEqual(toggleChosen(pair, '7').ids, ['598', '7']);
  assert.equal(isComplete(toggleChosen(pair, '0')), false);

  const frames = startChoosing('timelapse', ids);
  assert.deepEqual(
    frames.ids,
    ids.filter((id) => Number(id) % 2 === 0),
  );
  assert.deepEqual([isComplete(frames), isComplete(toggleChosen(frames, '1'))], [true, false]);
  assert.deepEqual(startChoosing('timelapse', ['a', 'b', 'c']).ids, ['a', 'b', 'c']);
});
