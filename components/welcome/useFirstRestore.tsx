import { lazy, type ReactNode, Suspense, useState } from 'react';
import Toast from 'react-native-toast-message';

import { setFollowUp } from '@/hooks/useEntryStep';
import { type PickedFile, pickFile } from '@/lib/device/files/pick-file';
import { t } from '@/lib/domain/language';
import { useTracker } from '@/lib/store/state';
import { startWithoutAccount } from '@/lib/sync/signed-in';

const FileSheet = lazy(async () => ({ default: (await import('@/components/transfer/on-demand')).FileSheet }));

/** Starts without an account, from a backup. Welcome stays up until the sheet closes, as leaving would stop its work. */
export function useFirstRestore(): { start(): void; sheet: ReactNode } {
  const [file, setFile] = useState<PickedFile | null>(null);
  function close(): void {
    setFile(null);
    setFollowUp(null);
  }
  async function start(): Promise<void> {
    const chosen = await pickFile();
    if (!chosen) return;
    setFollowUp('restore');
    await startWithoutAccount();
    if (!useTracker.getState().account) return close();
    setFile(chosen);
  }
  function fail(): void {
    close();
    Toast.show({ type: 'error', text1: t('That file could not be opened. Try again.') });
  }
  return {
    start: () => void start().catch(fail),
    sheet: <Suspense>{file && <FileSheet file={file} onClose={close} />}</Suspense>,
  };
}
