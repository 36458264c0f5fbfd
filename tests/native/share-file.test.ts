import { Platform } from 'react-native';

import { forgetSharedFiles, shareFile } from '@/lib/device/files/share-file';

import { fileSystem } from './support/fakes/expo-file-system';
import { shareSheet } from './support/fakes/expo-sharing';

const REPORT = { name: 'wear.csv', mimeType: 'text/csv', content: 'Date,Worn\n' };

test('the receiver gets the file, and the copy lasts only while it may still be read', async () => {
  await shareFile(REPORT);
  expect(shareSheet.shared).toEqual([{ name: 'wear.csv', mimeType: 'text/csv', bytes: Buffer.from(REPORT.content) }]);
  expect(fileSystem.files.size).toBe(Platform.OS === 'android' ? 1 : 0);
  jest.advanceTimersByTime(5 * 60_000);
  expect(fileSystem.files.size).toBe(0);
});

test('a share ends even if the wearer picks an app and backs out of it', async () => {
  shareSheet.backsOutOfApp = true;
  const ended = jest.fn();
  void shareFile(REPORT).then(ended);
  await jest.advanceTimersByTimeAsync(2000);
  expect(ended).toHaveBeenCalled();
  // The sheet may as well be open still, with the file yet to be read.
  expect(fileSystem.files.size).toBe(1);
});

test('a copy that outlived the app is removed at the next start', async () => {
  await shareFile({ ...REPORT, content: Uint8Array.of(1, 2, 3) });
  jest.clearAllTimers();
  forgetSharedFiles();
  expect(fileSystem.files.size).toBe(0);
});

test('a full disk is reported, and leaves no half-written copy', async () => {
  fileSystem.isFull = true;
  await expect(shareFile(REPORT)).rejects.toThrow('No space');
  expect(fileSystem.files.size).toBe(0);
  expect(shareSheet.shared).toEqual([]);
});
