import { expect, expectAccessible, screenshot, test, wornBetween } from './support';

test.use({ now: '2026-06-11T11:00:00Z' });

test.beforeEach(({ account }) => account.seed([wornBetween('2026-06-10T21:00Z', null)]));

const expectSide = (page, side) => expect(page.getByTestId(`wear-${side}`)).toBeChecked();

test('a link records its tap, shows Today with Undo, and is not repeated by a reload or Back', async ({
  app,
  page,
  baseURL,
}) => {
  await app.open('/out');
  await expect(page.getByText('Out recorded at 12:00')).toBeVisible();
  await expect(page).toHaveURL('/');
  await expect(page.getByTestId('out-timer')).toBeVisible();
  await screenshot(page, 'links-recorded');
  await page.getByTestId('undo-edit').click();
  await expectSide(page, 'in');

  await page.reload();
  await expectSide(page, 'in');
  await app.open('/health');
  await page.goBack();
  await expect(page.getByTestId('sync-badge')).toHaveText(/Synced/);
  await expectSide(page, 'in');
  await expect(page.getByTestId('undo-edit')).toHaveCount(0);

  await test.step('toggle takes whichever side is next', async () => {
    await app.open('/toggle');
    await expectSide(page, 'out');
    await page.clock.fastForward('20:00');
    await app.open('/toggle');
    await expect(page.getByText('In recorded at 12:20')).toBeVisible();
    await app.open('/in');
    await expect(page.getByText('They were already marked as in.')).toBeVisible();
  });

  await test.step('More shows the links, and the installed app has two of them on its icon', async () => {
    await app.open('/more');
    await page.getByText('Quick taps').click();
    await expect(page.getByTestId('link-toggle')).toHaveText(`${baseURL}/toggle`);
    await screenshot(page, 'links-how-to');
    await expectAccessible(page);
    const { shortcuts } = await (await page.request.get('/manifest.webmanifest')).json();
    expect(shortcuts.map(({ url }) => url)).toEqual(['/in', '/out']);
  });
});

for (const serviceWorkers of ['block', 'allow'] as const) {
  test.describe(serviceWorkers === 'allow' ? 'once installed' : 'in a tab', () => {
    test.use({ serviceWorkers });

    test('a link on another site asks first, also if that site hides itself', async ({
      app,
      page,
      baseURL,
      faults,
    }) => {
      await app.open('/');
      if (serviceWorkers === 'allow') await app.waitUntilInstalled();
      // The same test server under its other name is another site to the browser.
      const otherSite = baseURL.replace('127.0.0.1', 'localhost');
      for (const [rel, answer, side] of [
        ['', 'confirm-no', 'in'],
        ['noreferrer', 'confirm-yes', 'out'],
      ]) {
        const body = `<link rel="icon" href="data:,"><a rel="${rel}" href="${baseURL}/toggle">Go</a>`;
        await page.route(`${otherSite}/`, (route) => route.fulfill({ contentType: 'text/html', body }));
        await page.goto(otherSite);
        await page.getByText('Go').click();
        await expect(page.getByTestId('confirm')).toContainText('Record an Out now?');
        await expect(page.getByTestId('out-timer')).toHaveCount(0);
        await page.getByTestId(answer).click();
        await expectSide(page, side);
        await expect(page).toHaveURL('/');
      }
      faults.splice(0, Infinity, ...faults.filter((fault) => !fault.includes(otherSite)));
    });
  });
}

test('signed out, a link says that nothing was saved', async ({ device, page }) => {
  await device.open('/in');
  await expect(page.getByTestId('toast')).toContainText('Your tap at 12:00 was not saved');
  await expect(page).toHaveURL('/welcome');
});
