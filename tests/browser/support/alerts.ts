import { expect } from '@playwright/test';

export const OVERRUN_TITLE = 'Time to put your aligners back in';

export const titles = (made) => made.map(({ title }) => title);

export async function tap(page, side) {
  await page.getByTestId(`wear-${side}`).click();
  await expect(page.getByTestId('out-timer')).toHaveCount(side === 'out' ? 1 : 0);
  await expect(page.getByTestId('sync-badge')).toHaveText(/Synced/);
}

export async function typeSetting(page, row, text) {
  await page.getByTestId(row).click();
  await page.getByTestId('setting-value').fill(text);
  await page.getByTestId('save-setting').click();
}
