import { type ReactNode, useState } from 'react';
import Toast from 'react-native-toast-message';

import { type PickedFile, pickFile } from '@/lib/device/files/pick-file';

import { FileSheet } from './FileSheet';

/** `start` opens the file chooser. `sheet` then shows what the file holds, and saves it if the wearer agrees. */
export function useFileRestore(onSaved?: () => void): { start(): void; sheet: ReactNode } {
  const [file, setFile] = useState<PickedFile | null>(null);
  const fail = (): void => Toast.show({ type: 'error', text1: 'That file could not be opened. Try again.' });
  return {
    start: () => void pickFile().then(setFile, fail),
    sheet: file && <FileSheet file={file} onSaved={onSaved} onClose={() => setFile(null)} />,
  };
}
