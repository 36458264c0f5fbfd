import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { decrypt, FIXTURE, newPhotoKey, PASSPHRASE, sealedPhoto, unwrapKey } from '../support/photos';
import { smile } from '../support/pictures';
import { findProgram } from '../support/programs';
import { probeVideo } from '../support/video';
import { expect, expectAccessible, screenshot, test } from './support';
import { callMedia, seedPhotos, unlockGallery } from './support/gallery';

const GALLERY = '/more/gallery';

async function choose(page, button, buffer, mimeType = 'image/jpeg') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), page.getByTestId(button).click()]);
  await chooser.setFiles({ name: 'smile.jpg', mimeType, buffer });
}

async function setPassphrase(page, passphrase = PASSPHRASE) {
  await page.getByTestId('passphrase').fill(passphrase);
  await page.getByTestId('passphrase-again').fill(passphrase);
  await page.getByTestId('set-passphrase').click();
}

async function takeFirstPhoto(page, passphrase = PASSPHRASE) {
  await choose(page, 'take-photo', await smile(0, 300, 400).jpeg().toBuffer());
  await setPassphrase(page, passphrase);
}

const tiles = (page, status = '') => page.getByTestId('photo-tile').and(page.getByLabel(status || 'Aligner'));

/** The width of each picture that the browser has decoded in the grid. */
const shownWidths = (page) =>
  tiles(page)
    .locator('img')
    .evaluateAll((images) => images.map((image) => image.naturalWidth));

async function deviceCopies(page) {
  const copies = await page.evaluate(async () => {
    const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('aligner-tracker-photos'));
    const files = await resultOf(database.transaction('files').objectStore('files').getAll());
    database.close();
    return files;
  });
  return copies.map((bytes) => Buffer.from(bytes));
}

/** Opens the gallery, unlocked, on one photo for each of these aligners, a week apart. */
async function openWithPhotos(app, account, stageNumbers) {
  const key = await newPhotoKey();
  const photos = await Promise.all(
    stageNumbers.map(async (stageNumber, index) => {
      const jpeg = await smile(index / stageNumbers.length, 540, 720)
        .jpeg()
        .toBuffer();
      const takenAt = new Date(Date.UTC(2026, 9, 1 + 7 * index, 9)).toISOString();
      return sealedPhoto(jpeg, key, { stageNumber, takenAt });
    }),
  );
  await account.seed([key.change]);
  await seedPhotos(account, photos);
  await unlockGallery(await app.open(GALLERY));
  await expect(tiles(app.page, 'Synced')).toHaveCount(photos.length);
  return photos;
}

test('acceptance 10: a photo is shown in the app, and is stored only as ciphertext', async ({
  app,
  page,
  account,
  server,
}) => {
  await app.open(GALLERY);
  await expect(page.getByTestId('gallery-empty')).toContainText('Take your first smile photo');
  await expectAccessible(page);
  await screenshot(page, 'gallery-empty');
  await choose(page, 'take-photo', await smile().jpeg().toBuffer());
  await expect(page.getByText('your photos cannot be read')).toBeVisible();
  await screenshot(page, 'gallery-passphrase');
  await expectAccessible(page);
  await setPassphrase(page);
  await expect(tiles(page, 'Synced')).toHaveCount(1);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Aligner 1' })).toBeVisible();
  await expect.poll(() => shownWidths(page)).toEqual([1080]);

  const [[photo], [photoKey]] = [await account.records('Photo'), await account.records('PhotoKey')];
  expect(photo.data).toMatchObject({ stageNumber: 1, mediaKey: photo.id, keyId: photoKey.id, width: 1080 });
  const media = path.join(server.dataDir, 'media');
  const name = readdirSync(media, { recursive: true }).find((file) => file.endsWith(photo.id));
  const stored = readFileSync(path.join(media, name));
  expect(await deviceCopies(page)).toEqual([stored]);
  await expect(sharp(stored).metadata()).rejects.toThrow('unsupported image format');

  const jpeg = decrypt(stored, await unwrapKey(photoKey, PASSPHRASE), photo.data.ivB64, photo.id);
  expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg', width: 1080, height: 1440 });
});

test.describe('an import', () => {
  test.use({ plan: { startDate: '2026-01-01' } });

  test('is turned upright and shrunk, keeps its date and loses its location', async ({ app, page, account }) => {
    const sideways = smile(0, 2000, 1500)
      .withMetadata({ orientation: 6 })
      .withExif({
        IFD2: { DateTimeOriginal: '2026:02:03 23:30:00', OffsetTimeOriginal: '-05:00' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
      });
    await app.open(GALLERY);
    await choose(page, 'import-photos', await sideways.jpeg().toBuffer());
    await setPassphrase(page);
    await expect(tiles(page, 'Synced')).toHaveAccessibleName(/^Aligner 3, (3 Feb|Feb 3)/);

    const [[photo], [photoKey]] = [await account.records('Photo'), await account.records('PhotoKey')];
    expect(photo.data.takenAt).toBe('2026-02-04T04:30:00.000Z');
    const [copy] = await deviceCopies(page);
    const jpeg = decrypt(copy, await unwrapKey(photoKey, PASSPHRASE), photo.data.ivB64, photo.id);
    const { width, height, exif } = await sharp(jpeg).metadata();
    expect({ width, height, exif }).toEqual({ width: 1080, height: 1440, exif: undefined });
  });

  test('of mixed files keeps each one that is a whole image, whatever its name', async ({ app, page, account }) => {
    const photo = await smile(0, 300, 400).jpeg().toBuffer();
    const blank = (create) =>
      sharp({ create: { width: 600, height: 600, channels: 4, background: '#0000', ...create } });
    const largeWebp = blank({ channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 60 } })
      .withExif({ IFD2: { DateTimeOriginal: '2026:02:03 10:30:00' } })
      .webp({ quality: 100 });
    const files = [
      ['clear.jpg', 'image/jpeg', await blank({ width: 1, height: 1 }).png().toBuffer()],
      ['download', 'application/octet-stream', photo],
      ['large.webp', 'image/webp', await largeWebp.toBuffer()],
      ['cut.jpg', 'image/jpeg', photo.subarray(0, photo.length >> 1)],
      ['list.txt', 'text/plain', Buffer.from('a shopping list')],
    ];
    await app.open(GALLERY);
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), page.getByTestId('import-photos').click()]);
    await chooser.setFiles(files.map(([name, mimeType, buffer]) => ({ name, mimeType, buffer })));
    await expect(page.getByTestId('toast')).toContainText('2 files could not be opened');
    await setPassphrase(page);
    await expect(tiles(page, 'Synced')).toHaveCount(3);

    const [photoKey] = await account.records('PhotoKey');
    const [clear, unnamed, webp] = (await account.records('Photo')).sort((a, b) => a.data.width - b.data.width);
    expect([unnamed.data.width, webp.data.takenAt]).toEqual([300, '2026-02-03T10:30:00.000Z']);
    const stored = new Uint8Array(await (await callMedia(account, clear.id)).arrayBuffer());
    const jpeg = decrypt(stored, await unwrapKey(photoKey, PASSPHRASE), clear.data.ivB64, clear.id);
    expect([...(await sharp(jpeg).raw().toBuffer())]).toEqual([255, 255, 255]);
  });

  test('of something that is not an image is refused', async ({ app, page }) => {
    await app.open(GALLERY);
    for (const mimeType of ['image/jpeg', 'text/plain']) {
      await page.reload();
      await choose(page, 'import-photos', Buffer.from('a shopping list'), mimeType);
      await expect(page.getByTestId('toast')).toContainText('could not be opened as a photo');
    }
    await expect(page.getByTestId('gallery-empty')).toBeVisible();
  });
});

test('two devices that each took a first photo offline lose neither', async ({ app, secondDevice }) => {
  const devices = [
    { device: app, own: 'first long passphrase', other: 'second long passphrase' },
    { device: secondDevice, own: 'second long passphrase', other: 'first long passphrase' },
  ];
  for (const { device, own } of devices) {
    const page = await device.open(GALLERY);
    await expect(page.getByTestId('gallery-empty')).toBeVisible();
    await page.route(/\/(sync|media)\//, (route) => route.abort());
    await takeFirstPhoto(page, own);
    await expect(tiles(page, 'Waiting to upload')).toHaveCount(1);
  }
  for (const { device } of devices) {
    await device.page.unrouteAll();
    await device.bringToForeground();
    await expect(tiles(device.page, 'Synced')).toHaveCount(1);
  }
  for (const { device, own, other } of devices) {
    const { page } = device;
    await device.bringToForeground();
    await expect(page.getByTestId('photos-locked')).toContainText('1 photo is locked');
    await screenshot(page, 'gallery-locked');
    await unlockGallery(page, own);
    await expect(page.getByText('That passphrase does not unlock these photos')).toBeVisible();
    await page.getByTestId('passphrase').fill(`${other} `);
    await page.getByTestId('unlock').click();
    await expect.poll(() => shownWidths(page)).toEqual([300, 300]);
  }
});

test('a failed upload is shown, and goes when the connection returns', async ({ app, page, account }) => {
  await app.open(GALLERY);
  await page.route('**/media/*', (route) => route.abort());
  await takeFirstPhoto(page);
  await expect(tiles(page, 'Upload failed')).toHaveCount(1);
  await expect(page.getByTestId('upload-problem')).toContainText('1 photo not uploaded');
  await screenshot(page, 'gallery-failed');
  await app.context.setOffline(true);
  await page.unrouteAll();
  await app.context.setOffline(false);
  await expect(tiles(page, 'Synced')).toHaveCount(1);
  await expect(page.getByTestId('upload-problem')).toBeHidden();
  expect((await callMedia(account, (await account.records('Photo'))[0].id)).status).toBe(200);
});

test('the photo that release 1.0 encrypted still opens', async ({ app, page, account }) => {
  await account.seed([FIXTURE.photoKey]);
  await seedPhotos(account, [FIXTURE.photo]);
  await unlockGallery(await app.open(GALLERY), FIXTURE.passphrase);
  await expect.poll(() => shownWidths(page)).toEqual([60]);
  await page.getByTestId('tab-today').click();
  await expect(page.getByTestId('wear-in')).toBeVisible();
  await page.getByTestId('tab-more').click();
  await expect.poll(() => shownWidths(page)).toEqual([60]);
});

test('a photo is fetched and decrypted only once it is in view', async ({ app, page, account }) => {
  const key = await newPhotoKey();
  const jpeg = await smile(0, 30, 40).jpeg().toBuffer();
  await account.seed([key.change]);
  await seedPhotos(
    account,
    Array.from({ length: 24 }, () => sealedPhoto(jpeg, key)),
  );
  await unlockGallery(await app.open(GALLERY));
  await expect(tiles(page, 'Synced')).toHaveCount(12);
  await expect(tiles(page).nth(12)).not.toBeInViewport();
  await expect.poll(async () => (await deviceCopies(page)).length).toBe(12);
  await tiles(page).nth(12).scrollIntoViewIfNeeded();
  await expect(tiles(page).nth(12)).toHaveAccessibleName(/Synced/);
});

test('altered ciphertext gives a message', async ({ app, page, account }) => {
  const key = await newPhotoKey();
  const photo = sealedPhoto(await smile(0, 300, 400).jpeg().toBuffer(), key);
  photo.ciphertext[100] ^= 1;
  await account.seed([key.change]);
  await seedPhotos(account, [photo]);
  await unlockGallery(await app.open(GALLERY));
  await tiles(page, 'Damaged').click();
  await expect(page.getByText('This photo has been damaged or altered')).toBeVisible();
  expect(await deviceCopies(page)).toEqual([]);
});

test('the viewer swipes, zooms, moves a photo to another aligner and deletes it', async ({ app, page, account }) => {
  const photos = await openWithPhotos(app, account, [1, 1, 2, 2, 2]);
  await expectAccessible(page);
  await screenshot(page, 'gallery');
  await tiles(page).first().click();
  const [position, picture] = [page.getByTestId('photo-position'), page.getByTestId('current-photo')];
  await expect(position).toHaveText('1 of 5 · Synced');
  await expect(picture.locator('img')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'gallery-viewer');

  const swipeLeft = async () => {
    await page.mouse.move(330, 400);
    await page.mouse.down();
    await page.mouse.move(60, 400, { steps: 8 });
    await page.mouse.up();
  };
  await swipeLeft();
  await expect(position).toContainText('2 of 5');
  await expect.poll(async () => (await picture.boundingBox()).x).toBe(0);
  await page.mouse.dblclick(195, 400, { delay: 20 });
  await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(1100);
  await screenshot(page, 'gallery-zoomed');
  await swipeLeft();
  await expect(position).toContainText('2 of 5');

  await page.getByTestId('photo-stage').click();
  await page.getByTestId('photo-stage-4').click();
  await expect(position).toContainText('1 of 5');
  const { id } = photos[3];
  const stageOnServer = async () => (await account.records('Photo')).find((row) => row.id === id)?.data.stageNumber;
  await expect.poll(stageOnServer).toBe(4);

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByTestId('confirm-yes').click();
  await expect(position).toContainText('1 of 4');
  await expect.poll(async () => (await callMedia(account, id)).status).toBe(404);
  await expect.poll(async () => (await deviceCopies(page)).length).toBe(4);

  await page.goBack();
  await expect(position).toBeHidden();
  await expect(tiles(page)).toHaveCount(4);
});

test('two photos are compared side by side and with a slider', async ({ app, page, account }) => {
  await openWithPhotos(app, account, [1, 2, 3]);
  await page.getByRole('button', { name: 'Compare' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await screenshot(page, 'gallery-choosing');
  await page.getByTestId('choosing-done').click();
  const view = page.getByRole('dialog');
  await expect(view).toContainText('14 days apart');
  await expect(view.locator('img')).toHaveCount(2);
  await screenshot(page, 'gallery-beside');

  await view.getByRole('tab', { name: 'Slider' }).click();
  const slider = view.getByRole('slider');
  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuenow', '51');
  await expectAccessible(page);
  await screenshot(page, 'gallery-slider');
  await page.mouse.move(200, 400);
  await page.mouse.down();
  await page.mouse.move(78, 400, { steps: 4 });
  await page.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuenow', '20');
  expect((await page.getByTestId('wipe-before').boundingBox()).width).toBeCloseTo(78, 0);
});

test('a time-lapse plays, asks before each export, and comes back as an MP4', async ({ app, page, account }) => {
  test.skip(!findProgram('ffprobe'), 'ffprobe is not installed');
  const exports = [];
  page.on('request', (request) => request.url().includes('/timelapse') && exports.push(request.url()));
  await openWithPhotos(app, account, [1, 1, 2, 2]);
  await page.getByRole('button', { name: 'Time-lapse' }).click();
  await page.getByRole('checkbox').first().click();
  await page.getByTestId('choosing-done').click();
  const frame = page.getByTestId('timelapse-frame');
  await expect(frame).toContainText(/[23] of 3/);
  await page.getByRole('slider').press('ArrowRight');
  await expect(page.getByText('4 frames a second')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'gallery-timelapse');

  await page.getByTestId('export-timelapse').click();
  await page.getByTestId('confirm-no').click();
  await page.getByTestId('export-timelapse').click();
  await expect(page.getByTestId('confirm')).toContainText('3 photos are decrypted and sent to the server');
  expect(exports).toEqual([]);
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByTestId('confirm-yes').click()]);
  expect(probeVideo(await download.path())).toMatchObject({ codec: 'h264', size: '540x720', frames: 3, rate: 4 });
});

test('over plain HTTP the gallery says why it cannot work', async ({ app, page }) => {
  await page.addInitScript(() => Object.defineProperty(window, 'isSecureContext', { value: false }));
  await app.open(GALLERY);
  await expect(page.getByTestId('cannot-encrypt')).toContainText('Photos need a secure connection');
  await expect(page.getByTestId('take-photo')).toHaveCount(0);
});
