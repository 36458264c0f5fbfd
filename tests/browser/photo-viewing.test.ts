import sharp from 'sharp';

import { newPhotoKey, sealedPhoto } from '../support/photos';
import { findMarks, markedJpeg } from '../support/pictures';
import { findProgram } from '../support/programs';
import { marksInVideo, probeVideo } from '../support/video';
import { expect, expectAccessible, screenshot, test } from './support';
import { callMedia, seedPhotos, unlockGallery } from './support/gallery';
import { deviceCopies, GALLERY, openWithPhotos, tiles } from './support/gallery-screen';

test.use({ reducedMotion: 'no-preference' });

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
  await screenshot(page, 'gallery-stacked');
  const pair = await page.getByTestId('compared-pair').boundingBox();
  expect(pair.height).toBeGreaterThan(page.viewportSize().height / 2);

  await view.getByRole('tab', { name: 'Side by side' }).click();
  await screenshot(page, 'gallery-beside');
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByTestId('share-picture').click()]);
  const { data, info } = await sharp(await download.path())
    .raw()
    .toBuffer({ resolveWithObject: true });
  // The drawn skin lightens as the treatment goes on.
  const [leftBlue, rightBlue] = [0.25, 0.75].map(
    (across) => data[(100 * info.width + Math.round(across * info.width)) * 3 + 2],
  );
  expect([info.height, Math.round(leftBlue / 10), Math.round(rightBlue / 10)]).toEqual([1440, 11, 14]);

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
  expect(probeVideo(await download.path())).toMatchObject({ codec: 'h264', size: '540x540', frames: 3, rate: 4 });

  await test.step('an export that stops because its screen is covered says so', async () => {
    await page.route(/\/timelapse/, () => undefined);
    await page.getByTestId('export-timelapse').click();
    await Promise.all([page.waitForRequest(/\/timelapse/), page.getByTestId('confirm-yes').click()]);
    await page.getByTestId('tab-today').dispatchEvent('click');
    await expect(page.getByText('The export was stopped')).toBeVisible();
  });
});

test('lined-up photos have their mark in one place: on screen, shared and in the MP4', async ({
  app,
  page,
  account,
}) => {
  test.skip(!findProgram('ffprobe'), 'ffprobe is not installed');
  const key = await newPhotoKey();
  const photos = await Promise.all(
    [
      { width: 600, height: 800, red: [300, 430], blueBy: [120, 0] },
      { width: 800, height: 600, red: [280, 360], blueBy: [120, 0] },
      { width: 600, height: 800, red: [360, 370], blueBy: [106.3, -7.4] },
    ].map(async ({ red, blueBy, width, height }, index) =>
      sealedPhoto(await markedJpeg(width, height, red, blueBy), key, { width, height, stageNumber: index + 1 }),
    ),
  );
  await account.seed([key.change]);
  await seedPhotos(account, photos);
  await unlockGallery(await app.open(GALLERY));
  await expect(tiles(page, 'Synced')).toHaveCount(3);
  const tops = await tiles(page).evaluateAll((all) => all.map((tile) => tile.getBoundingClientRect().top));
  expect(new Set(tops).size).toBe(1);
  const press = (name, clickCount = 1) => page.getByRole('button', { name, exact: true }).click({ clickCount });
  const marksIn = async (image) => findMarks(await image.resize(300, 300).removeAlpha().raw().toBuffer());
  const LINED_UP = [50, 50, 70, 50];

  await tiles(page).nth(1).click();
  await press('Line up');
  const frame = page.getByTestId('line-up-frame');
  await expect(frame.locator('img')).toHaveCount(2);
  const { x, y, width: side } = await frame.boundingBox();
  await page.mouse.move(x + 0.3 * side - 1, y + 0.6 * side);
  await page.mouse.down();
  await page.mouse.move(x + 0.3 * side, y + 0.6 * side);
  await page.mouse.move(x + 0.5 * side, y + 0.5 * side, { steps: 4 });
  await page.mouse.up();
  await press('Save');
  await press('Previous photo');
  await press('Line up');
  await expectAccessible(page);
  for (const [name, times] of Object.entries({ 'Move left': 5, 'Move down': 5, 'Zoom in': 3, 'Turn right': 4 }))
    await press(name, times);
  await screenshot(page, 'gallery-line-up');
  await press('Save');
  await expect(frame).toBeHidden();
  await page.mouse.dblclick(120, 300, { delay: 20 });
  await expect.poll(async () => (await page.getByTestId('current-photo').boundingBox()).width).toBeGreaterThan(1100);
  const [alone] = await Promise.all([page.waitForEvent('download'), page.getByTestId('share-picture').click()]);
  expect(await marksIn(sharp(await alone.path()))).toEqual(LINED_UP);
  await page.getByTestId('stage-close').click();
  await expect.poll(async () => (await account.records('Photo')).filter(({ data }) => data.framing)).toHaveLength(2);

  await press('Compare');
  await page.getByTestId('choosing-done').click();
  const later = page.getByTestId('compared-pair').locator('> *').last();
  await expect.poll(async () => marksIn(sharp(await later.screenshot()))).toEqual(LINED_UP);
  const [picture] = await Promise.all([page.waitForEvent('download'), page.getByTestId('share-picture').click()]);
  const shared = sharp(await picture.path());
  const top = (await shared.metadata()).height - 1440;
  expect(await marksIn(shared.extract({ left: 0, top, width: 1440, height: 1440 }))).toEqual(LINED_UP);
  await page.getByTestId('stage-close').click();

  await press('Cancel');
  await press('Time-lapse');
  await page.getByTestId('choosing-done').click();
  await page.getByTestId('export-timelapse').click();
  const [video] = await Promise.all([page.waitForEvent('download'), page.getByTestId('confirm-yes').click()]);
  expect(marksInVideo(await video.path())).toEqual(Array(3).fill(LINED_UP));
});
