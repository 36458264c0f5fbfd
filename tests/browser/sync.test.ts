import { expect, generateHistory, screenshot, test } from './support';

const badge = (page) => page.getByTestId('sync-badge');

test.describe('with a long history', () => {
  const history = generateHistory({ days: 150, now: Date.now() });
  test.use({ plan: history.plan });

  test('Today and a tap need none of the archive, and an old day shows no figure without it', async ({
    app,
    page,
    account,
  }) => {
    await account.seed(history.changes);
    const oldDay = `/log/${history.plan.startDate}`;
    await app.open(oldDay);
    const worn = await page.getByTestId('day-worn').innerText();
    await page.getByTestId('tab-today').click();
    await expect(badge(page)).toHaveText('Synced');
    // The finished alerts that the app has just deleted come back in a pull, and only the archive shows that they are no news.
    await Promise.all([
      page.waitForResponse(
        async (reply) => reply.url().includes('/sync/pull') && (await reply.json()).records.length === 0,
      ),
      app.bringToForeground(),
    ]);
    const week = await page.getByTestId('week-glance').innerText();

    await page.addInitScript(() => {
      const { get } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.get = function (key) {
        if (key.includes?.('.archive.') && !window.archiveIsReadable)
          throw new DOMException('Read failed.', 'UnknownError');
        return get.call(this, key);
      };
    });
    await app.open('/');
    await expect(page.getByTestId('week-glance')).toHaveText(week, { useInnerText: true });
    await page.getByTestId('wear-out').click();
    await expect(page.getByTestId('out-timer')).toBeVisible();
    await expect(badge(page)).toHaveText('Synced');

    await app.open(oldDay);
    await expect(page.getByText('Your older records could not be read')).toBeVisible();
    await expect(page.getByTestId('day-worn')).toHaveCount(0);
    await screenshot(page, 'archive-unreadable');
    await page.evaluate(() => (window.archiveIsReadable = true));
    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(page.getByTestId('day-worn')).toHaveText(worn);
  });
});
