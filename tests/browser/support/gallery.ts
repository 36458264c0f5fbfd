import type { Page } from '@playwright/test';

import { PASSPHRASE, type TestPhoto } from '../../support/photos';
import type { Account } from './account';

/** The server's object for a photo: a PUT when there is a body, and otherwise a GET. */
export function callMedia(account: Account, id: string, body?: Buffer): Promise<Response> {
  return fetch(`${account.serverUrl}/media/${id}`, {
    method: body ? 'PUT' : 'GET',
    headers: { authorization: `Bearer ${account.accessToken}`, 'content-type': 'application/octet-stream' },
    body: body && new Uint8Array(body),
  });
}

/** As another device would have left them. */
export async function seedPhotos(account: Account, photos: TestPhoto[]): Promise<void> {
  await account.seed(photos.map(({ change }) => change));
  for (const { id, ciphertext } of photos) {
    const { ok, status } = await callMedia(account, id, ciphertext);
    if (!ok) throw new Error(`An upload answered ${status}.`);
  }
}

export async function unlockGallery(page: Page, passphrase = PASSPHRASE): Promise<void> {
  await page.getByRole('button', { name: 'Enter passphrase' }).click();
  await page.getByTestId('passphrase').fill(passphrase);
  await page.getByTestId('unlock').click();
}
