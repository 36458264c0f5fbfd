import { readFileSync } from 'node:fs';
import path from 'node:path';

import { fireEvent, screen } from '@testing-library/react-native';

import { makeBackup } from '@/lib/backup/make';
import { openFile } from '@/lib/backup/open-file';
import { restoreBackup } from '@/lib/backup/restore';
import { photoFiles } from '@/lib/device/storage/photo-files';
import { pickFile } from '@/lib/device/files/pick-file';
import { saveInFolder as handOver } from '@/lib/device/files/share-file';
import { importWear } from '@/lib/domain/import/edit';
import { guessReading } from '@/lib/domain/import/guess';
import { importedWear } from '@/lib/domain/import/imported-wear';
import { HOUR } from '@/lib/domain/time/units';
import { dayTotals } from '@/lib/domain/wear/days/totals';
import { wearViewOf } from '@/lib/domain/wear/view';
import { stepsOf } from '@/lib/store/long-work';
import { perform } from '@/lib/store/state';

import { rowsOf, sheetOf } from '../../support/csv-import';
import { documentPicker } from './fakes/expo-document-picker';
import { chosenFolder } from './fakes/expo-file-system';
import { pass, store } from './photos';
import { settle } from './screens';
import { records } from './wearer';

export const fixture = (name) => readFileSync(path.join(__dirname, '../../fixtures', name));
export const work = stepsOf;
export const heldPhotos = () => photoFiles.ids(records().userId);

export async function saveInFolder(signal = new AbortController().signal) {
  // The fake clock waits out the picker's exit, and would never end a pause.
  const making = makeBackup(store(), handOver, async () => (signal.aborted ? work(signal)(0) : undefined), signal);
  await Promise.allSettled([making, pass(1000)]);
  return making;
}

export async function backUp() {
  await saveInFolder();
  return [...chosenFolder.files.values()].at(-1);
}

export async function press(testId) {
  fireEvent.press(screen.getByTestId(testId));
  await settle(1000);
  await settle(1000);
}

export async function opened(bytes) {
  documentPicker.chosen = { name: 'backup', bytes };
  const [file] = await Promise.all([pickFile(), pass(1000)]);
  return (await openFile(store(), file, work()).finally(file.discard)).backup;
}

export const MERGING = { keepPlan: 'own', bringsBackDeleted: false };
export const restore = async (bytes, choices = {}) =>
  restoreBackup(store(), await opened(bytes), { ...MERGING, ...choices }, work());

const viewNow = () => wearViewOf(records(), Date.now(), 'UTC');
export const hoursWorn = () => dayTotals(viewNow(), '2027-01-04', '2027-01-05').map(({ wornMs }) => wornMs / HOUR);

export async function importTwoDays() {
  const [sheet, view] = [await sheetOf('Date,Hours\n2027-01-04,21\n2027-01-05,22'), viewNow()];
  const rows = await rowsOf(sheet, guessReading(sheet), view);
  const wear = await importedWear(rows, view.treatment, view.now, async () => undefined);
  await perform(importWear(wear, 'wear.csv').edits);
}
