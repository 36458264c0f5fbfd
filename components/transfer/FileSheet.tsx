import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import Toast from 'react-native-toast-message';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useRecordStore } from '@/hooks/usePhotos';
import { usePlan } from '@/hooks/useRecords';
import { type OpenedFile, openFile } from '@/lib/backup/open-file';
import { type PickedFile, pickFile } from '@/lib/device/files/pick-file';
import { t } from '@/lib/domain/language';

import { useImportStep } from './useImportStep';
import { useLongWork } from './useLongWork';
import { useRestoreStep } from './useRestoreStep';
import { WorkProgress } from './WorkProgress';

interface FileSheetProps {
  file: PickedFile;
  onSaved?(): void;
  onClose(): void;
}

/** One sheet from reading a file to saving it, since iOS will not open a second while the first is closing. */
export function FileSheet({ file, onSaved, onClose }: FileSheetProps): ReactNode {
  const { progress, problem, run } = useLongWork();
  const [opened, setOpened] = useState<OpenedFile | null>(null);
  const store = useRecordStore();
  const open = useEffectEvent(() =>
    run(async (onStep) => {
      // What a file adds depends on all that is logged, and the store opens with only the recent weeks.
      await store!.whenWhole();
      setOpened(await openFile(store!, file, onStep).finally(file.discard));
    }, t('This file could not be read. If it is very large, close other apps and try again.')),
  );
  useEffect(() => void open(), []);

  const finish = (): void => {
    onClose();
    onSaved?.();
  };
  const restoring = useRestoreStep(opened?.kind === 'backup' ? opened : null, run, finish);
  const importing = useImportStep(opened?.kind === 'csv' ? opened : null, file.name, finish, onClose);
  const step = restoring ?? importing;
  const isWorking = progress !== null;

  const leave = (
    <Button variant="secondary" label={isWorking ? t('Cancel') : t('Close')} onPress={onClose} testID="cancel-work" />
  );
  return (
    <Sheet
      title={step?.title ?? t('Restore or import')}
      onClose={onClose}
      footer={isWorking || !step ? leave : step.footer}
      testID="file-sheet"
    >
      <Text variant="caption" numberOfLines={1}>
        {file.name}
      </Text>
      {problem && <Banner tone="danger" title={t('Nothing was changed')} message={problem} testID="file-problem" />}
      {isWorking ? (
        <WorkProgress label={opened ? t('Restoring') : t('Checking the file')} done={progress} />
      ) : (
        step?.children
      )}
    </Sheet>
  );
}

/** `start` opens the file chooser. `sheet` then shows what the file holds, and saves it if the wearer agrees. */
export function useFileRestore(onSaved?: () => void): { start(): void; sheet: ReactNode } {
  const [file, setFile] = useState<PickedFile | null>(null);
  const fail = (): void => Toast.show({ type: 'error', text1: t('That file could not be opened. Try again.') });
  return {
    start: () => void pickFile().then(setFile, fail),
    sheet: file && <FileSheet file={file} onSaved={onSaved} onClose={() => setFile(null)} />,
  };
}

/** For Setup, so that a wearer with a backup need not make a plan that it would replace. */
export function RestoreButton({ onRestored }: { onRestored(): void }): ReactNode {
  const { start, sheet } = useFileRestore(onRestored);
  const hasPlan = usePlan() !== null;
  return (
    <>
      {!hasPlan && (
        <Button variant="link" label={t('Restore a backup instead')} onPress={start} testID="restore-instead" />
      )}
      {sheet}
    </>
  );
}
