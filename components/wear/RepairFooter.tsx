import type { ReactNode } from 'react';

import { SaveFooter } from '@/components/ui/SaveFooter';
import { type RepairForm, usePreview } from '@/hooks/useRepair';
import type { Edit } from '@/lib/domain/records/context';

import { DayChanges } from './DayChanges';

interface RepairFooterProps {
  form: Pick<RepairForm, 'busy' | 'problem'>;
  /** Null while a field has a problem. */
  repair: Edit | null;
  onSave(): void;
  testID?: string;
}

/** Save, under what it would do to each day. */
export function RepairFooter({ form, repair, onSave, testID }: RepairFooterProps): ReactNode {
  return (
    <>
      <DayChanges days={usePreview(repair)} />
      <SaveFooter problem={form.problem} busy={form.busy} onSave={onSave} testID={testID} />
    </>
  );
}
