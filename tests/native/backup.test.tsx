import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { fireEvent, screen } from '@testing-library/react-native';

import { recordsDocument } from '@/lib/backup/document';
import { shareBackup } from '@/lib/backup/make';
import { openFile } from '@/lib/backup/open-file';
import { restoreBackup } from '@/lib/backup/restore';
import { photoFiles } from '@/lib/device/storage/photo-files';
import { pickFile } from '@/lib/device/files/pick-file';
import { forgetSharedFiles } from '@/lib/device/files/share-file';
import { BACKUP_PUT_OFF, isBackupDue } from '@/lib/domain/backup/reminder';
import { deletePhoto } from '@/lib/domain/photos/edits';
import { planOf } from '@/lib/domain/records/settings';
import { DAY } from '@/lib/domain/time/units';
import { unlockKeys } from '@/lib/photos/keyring';
import { openAsJpeg } from '@/lib/photos/vault';
import { perform } from '@/lib/store/state';

import { FIXTURE, PASSPHRASE } from '../support/photos';
import { wornBetween } from '../support/records';
import { connectivity } from './support/fakes/@react-native-community/netinfo';
import { documentPicker } from './support/fakes/expo-document-picker';
import { fileSystem } from './support/fakes/expo-file-system';
import { shareSheet } from './support/fakes/expo-sharing';
import { addPhoto, keyring, pass, startOnline, store, storedFiles } from './support/photos';
import { openApp, settle } from './support/screens';
import { server } from './support/server';
import { records, signIn } from './support/wearer';

const fixture = (name) => readFileSync(path.join(__dirname, '../fixtures', name));
const work = (signal = new AbortController().signal) => ({ signal, onProgress: () => undefined });
const picture = async (id) => Buffer.from(await openAsJpeg(store(), await keyring(), records().Photo.get(id)));
const heldPhotos = () => photoFiles.ids(records().userId);

async function backUp() {
  await shareBackup(store(), '2027-01-06', work());
  forgetSharedFiles();
  return shareSheet.shared.at(-1).bytes;
}

async function opened(bytes) {
  documentPicker.chosen = { name: 'backup', bytes };
  const [file] = await Promise.all([pickFile(), pass(1000)]);
  return (await openFile(file, work()).finally(file.discard)).backup;
}

const restore = async (bytes) => restoreBackup(store(), await opened(bytes), 'own', work());

test('a backup made offline restores into another account and reaches its server, and twice is as once', async () => {
  await signIn({ alignerCount: 31 });
  await perform(() => [wornBetween('2027-01-05T08:00Z', '2027-01-05T20:00Z')]);
  const { id } = await addPhoto('a saved smile');
  const bytes = await backUp();
  expect([shareSheet.shared[0].name, bytes.includes('a saved smile')]).toEqual([
    'aligner-tracker-backup-2027-01-06.zip',
    false,
  ]);

  await startOnline(null);
  await restore(bytes);
  await pass();
  await unlockKeys(store(), PASSPHRASE);
  expect(String(await picture(id))).toContain('a saved smile');
  expect((await server.records('Plan'))[0].data.alignerCount).toBe(31);
  expect([(await server.records('WearSession')).length, (await server.call('GET', `/media/${id}`)).status]).toEqual([
    1, 200,
  ]);

  connectivity.set(false);
  await restore(bytes);
  expect(store().snapshot.pending).toEqual([]);
});

test('the first backup format restores, with its photo', async () => {
  await signIn(null);
  await restore(fixture('backup-1.zip'));
  await unlockKeys(store(), FIXTURE.passphrase);
  expect([planOf(records()).alignerCount, records().history.length]).toEqual([3, 2]);
  expect(
    createHash('sha256')
      .update(await picture(FIXTURE.photo.id))
      .digest('hex'),
  ).toBe(FIXTURE.jpegSha256);
});

test("release 1.0's JSON export restores, as does one made without a server", async () => {
  await signIn(null);
  const exported = JSON.parse(String(fixture('export-1.0.0.json'))).records;
  const counts = (all) =>
    all
      .map(({ entity }) => entity)
      .filter((entity) => entity !== 'Notification')
      .sort();
  await restore(fixture('export-1.0.0.json'));
  const again = await recordsDocument(store());
  await signIn(null);
  await restore(again);
  expect(counts(JSON.parse(await recordsDocument(store())).records)).toEqual(counts(exported));
});

test('a photo that was deleted after the backup stays deleted, bytes and all', async () => {
  await signIn();
  const { id } = await addPhoto();
  const bytes = await backUp();
  await perform(deletePhoto(id));
  await photoFiles.remove(records().userId, id);
  await restore(bytes);
  expect([records().Photo.rows(), storedFiles()]).toEqual([[], []]);
});

test('a photo that only the server has is fetched for a backup, or counted as left out', async () => {
  const user = await startOnline();
  const { id } = await addPhoto();
  await photoFiles.remove(user.id, id);
  expect((await opened(await backUp())).photoIds).toEqual([id]);
  connectivity.set(false);
  expect(await shareBackup(store(), '2027-01-06', work())).toBe(1);
});

test.each([
  ['runs out of room', () => void (fileSystem.isFull = true)],
  ['is cancelled', (stopper) => stopper.abort()],
])('a backup or a restore that %s leaves nothing behind', async (_, interfere) => {
  await signIn(null);
  const [backup, stopper] = [await opened(fixture('backup-1.zip')), new AbortController()];
  interfere(stopper);
  await expect(shareBackup(store(), '2027-01-06', work(stopper.signal))).rejects.toThrow();
  expect([shareSheet.shared, storedFiles()]).toEqual([[], []]);
  await expect(restoreBackup(store(), backup, 'own', work(stopper.signal))).rejects.toThrow();
  expect([planOf(records()), await heldPhotos()]).toEqual([null, []]);
});

test('a file past its limit is refused without being read', async () => {
  const read = jest.fn(async () => Buffer.from('PK\x03\x04'));
  await expect(openFile({ size: 2 ** 31, read }, work())).rejects.toThrow('has 2048 MB, and a backup can have 1024 MB');
  expect(read.mock.calls).toEqual([[64]]);
});

test('a backup is due after the first week, then when it is a month old, and can be put off', async () => {
  await signIn();
  const dueAfter = (...days) => days.map((count) => isBackupDue(records(), Date.now() + count * DAY));
  expect(dueAfter(6, 7)).toEqual([false, true]);
  await backUp();
  expect(dueAfter(29, 30)).toEqual([false, true]);
  await perform(() => [BACKUP_PUT_OFF.set(Date.now() + 30 * DAY)]);
  expect(dueAfter(43, 44)).toEqual([false, true]);
});

test('a CSV is shown before it is saved, and no copy of it stays on the phone', async () => {
  await signIn({ startDate: '2026-06-01' });
  await openApp('/more/account');
  documentPicker.chosen = { name: 'days.csv', bytes: fixture('import/days-spreadsheet.csv') };
  fireEvent.press(screen.getByTestId('restore'));
  await settle(1000);
  await settle(10);
  expect(screen.getAllByTestId('import-day')[2]).toHaveTextContent(/20 h 15 m/);
  expect([records().history, storedFiles()]).toEqual([[], []]);
  fireEvent.press(screen.getByTestId('import-confirm'));
  await settle(10);
  expect(records().history.map(({ data }) => data.estimated)).toEqual([true, true, true]);
});

test('a CSV whose numbers could be hours or hours and minutes waits for the answer', async () => {
  await signIn({ startDate: '2026-06-01' });
  await openApp('/more/account');
  documentPicker.chosen = { name: 'days.csv', bytes: Buffer.from('Date,Hours\n2026-06-13,21.30') };
  fireEvent.press(screen.getByTestId('restore'));
  await settle(1000);
  await settle(10);
  expect(screen.queryByTestId('import-confirm')).toBeNull();
  fireEvent.press(screen.getByText('Hours and minutes'));
  await settle(10);
  expect(screen.getByTestId('import-day')).toHaveTextContent(/21 h 30 m/);
});
