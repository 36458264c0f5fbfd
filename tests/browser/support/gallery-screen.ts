import { newPhotoKey, sealedPhoto } from '../../support/photos';
import { smile } from '../../support/pictures';
import { expect } from './index';
import { seedPhotos, unlockGallery } from './gallery';

export const GALLERY = '/more/gallery';

export const tiles = (page, status = ',') => page.getByTestId('photo-tile').and(page.getByLabel(status));

/** Opens the gallery, unlocked, on one photo for each of these aligners, a week apart. */
export async function openWithPhotos(app, account, stageNumbers) {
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

export async function deviceCopies(page) {
  const copies = await page.evaluate(async () => {
    const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('aligner-tracker-photos'));
    const files = await resultOf(database.transaction('files').objectStore('files').getAll());
    database.close();
    return files;
  });
  return copies.map((bytes) => Buffer.from(bytes));
}
