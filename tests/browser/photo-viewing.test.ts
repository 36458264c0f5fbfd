import sharp from 'sharp';

import { findProgram } from '../support/programs';
import { probeVideo } from '../support/video';
import { expect, expectAccessible, screenshot, test } from './support';
import { callMedia } from './support/gallery';
import { deviceCopies, openWithPhotos, tiles } from './support/gallery-screen';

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
  expect(probeVideo(await download.path())).toMatchObject({ codec: 'h264', size: '540x720', frames: 3, rate: 4 });
});

test('an export that stops because its screen is covered says so', async ({ app, page, account }) => {
  await page.route(/\/timelapse/, () => undefined);
  await openWithPhotos(app, account, [1, 2]);
  await page.getByRole('button', { name: 'Time-lapse' }).click();
  await page.getByTestId('choosing-done').click();
  await page.getByTestId('export-timelapse').click();
  await Promise.all([page.waitForRequest(/\/timelapse/), page.getByTestId('confirm-yes').click()]);
  await page.getByTestId('tab-today').dispatchEvent('click');
  await expect(page.getByText('The export was stopped')).toBeVisible();
});
