import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { decrypt, FIXTURE, newPhotoKey, PASSPHRASE, sealedPhoto, unwrapKey } from '../support/photos';
import { smile } from '../support/pictures';
import { expect, expectAccessible, screenshot, test } from './support';
import { callMedia, seedPhotos, unlockGallery } from './support/gallery';
import { deviceCopies, GALLERY, openWithPhotos, tiles } from './support/gallery-screen';

async function choose(page, button, buffer, mimeType = 'image/jpeg', name = 'smile.jpg') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), page.getByTestId(button).click()]);
  await chooser.setFiles({ name, mimeType, buffer });
}

async function setPassphrase(page) {
  await page.getByTestId('passphrase').fill(PASSPHRASE);
  await page.getByTestId('passphrase-again').fill(PASSPHRASE);
  await page.getByTestId('set-passphrase').click();
}

/** The width of each picture that the browser has decoded in the grid. */
const shownWidths = (page) =>
  tiles(page)
    .locator('img')
    .evaluateAll((images) => images.map((image) => image.naturalWidth));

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

  test('is dated by what its file says', async ({ app, page, account }) => {
    await app.open(GALLERY);

    await test.step('is turned upright and shrunk, keeps its date and loses its location', async () => {
      const sideways = smile(0, 2000, 1500)
        .withMetadata({ orientation: 6 })
        .withExif({
          IFD2: { DateTimeOriginal: '2026:02:03 23:30:00', OffsetTimeOriginal: '-05:00' },
          IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
        });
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

    await test.step('from a messenger is dated by its name, and its date can be changed to before the plan', async () => {
      await choose(
        page,
        'import-photos',
        await smile(0, 300, 400).jpeg().toBuffer(),
        'image/jpeg',
        'IMG-20260903-WA0001.jpg',
      );
      await expect(tiles(page, 'Synced')).toHaveCount(2);
      await expect(tiles(page, 'Synced').first()).toHaveAccessibleName(/^Aligner 18, (3 Sep|Sep 3)/);
      await tiles(page).first().click();
      await page.getByTestId('change-photo-date').click();
      await page.getByTestId('photo-date').fill('2025-12-24');
      await page.getByTestId('save-photo-date').click();
      await expect(page.getByTestId('photo-stage')).toContainText('Before');
      await page.getByTestId('stage-close').click();
      await expect(tiles(page).last()).toHaveAccessibleName(/^Before, (24 Dec|Dec 24)/);
    });
  });

  test('takes only images', async ({ app, page, account }) => {
    await test.step('of something that is not an image is refused', async () => {
      for (const mimeType of ['image/jpeg', 'text/plain']) {
        await app.open(GALLERY);
        await choose(page, 'import-photos', Buffer.from('a shopping list'), mimeType);
        await expect(page.getByTestId('toast')).toContainText('could not be opened as a photo');
      }
      await expect(page.getByTestId('gallery-empty')).toBeVisible();
    });

    await test.step('of mixed files keeps each one that is a whole image, whatever its name', async () => {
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
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        page.getByTestId('import-photos').click(),
      ]);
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
  });
});

test('a first photo survives closing the app before its passphrase is set', async ({ app, page, secondDevice }) => {
  await app.open(GALLERY);
  await choose(page, 'take-photo', await smile(0, 300, 400).jpeg().toBuffer());
  await expect(page.getByTestId('passphrase')).toBeVisible();
  await page.reload();
  await expect(tiles(page, 'Needs a passphrase')).toHaveCount(1);
  await screenshot(page, 'gallery-no-passphrase');
  const other = await secondDevice.open(GALLERY);
  await expect(tiles(other, 'No passphrase yet')).toHaveCount(1);

  await page.getByRole('button', { name: 'Add passphrase' }).click();
  await setPassphrase(page);
  await expect(tiles(page, 'Synced')).toHaveCount(1);
  await secondDevice.bringToForeground();
  await unlockGallery(other);
  await expect.poll(() => shownWidths(other)).toEqual([300]);
});

test('the photo that release 1.0 encrypted still opens, and altered ciphertext gives a message', async ({
  app,
  page,
  account,
}) => {
  const key = { id: FIXTURE.photoKey.id, key: await unwrapKey(FIXTURE.photoKey, FIXTURE.passphrase) };
  const altered = sealedPhoto(await smile(0, 300, 400).jpeg().toBuffer(), key);
  altered.ciphertext[100] ^= 1;
  await account.seed([FIXTURE.photoKey]);
  await seedPhotos(account, [FIXTURE.photo, altered]);
  await unlockGallery(await app.open(GALLERY), FIXTURE.passphrase);
  await expect.poll(() => shownWidths(page)).toEqual([60]);
  await page.getByTestId('tab-today').click();
  await expect(page.getByTestId('wear-in')).toBeVisible();
  await page.getByTestId('tab-more').click();
  await expect.poll(() => shownWidths(page)).toEqual([60]);

  await tiles(page, 'Damaged').click();
  await expect(page.getByText('This photo has been damaged or altered')).toBeVisible();
  expect(await deviceCopies(page)).toEqual([FIXTURE.photo.ciphertext]);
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
  await expect(tiles(page, 'Synced')).toHaveCount(15);
  await expect(tiles(page).nth(15)).not.toBeInViewport();
  await expect.poll(async () => (await deviceCopies(page)).length).toBe(15);
  await tiles(page).nth(15).scrollIntoViewIfNeeded();
  await expect(tiles(page).nth(15)).toHaveAccessibleName(/Synced/);
});

test('a tile that slides into view when the notice above it goes is shown without scrolling', async ({
  app,
  page,
  account,
}) => {
  await page.setViewportSize({ width: 390, height: 640 });
  await openWithPhotos(app, account, Array(9).fill(2));
  await expect.poll(() => shownWidths(page)).toEqual(Array(9).fill(540));
});

test('over plain HTTP the gallery says why it cannot work', async ({ app, page }) => {
  await page.addInitScript(() => Object.defineProperty(window, 'isSecureContext', { value: false }));
  await app.open(GALLERY);
  await expect(page.getByTestId('cannot-encrypt')).toContainText('Photos need a secure connection');
  await expect(page.getByTestId('take-photo')).toHaveCount(0);
});
