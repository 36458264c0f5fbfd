import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { usePlan } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';

import { useFileRestore } from './FileSheet';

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
