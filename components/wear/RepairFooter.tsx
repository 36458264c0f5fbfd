import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SaveFooter } from '@/components/ui/FormSheet';
import { type RepairForm, usePreview } from '@/hooks/useRepair';
import type { Edit } from '@/lib/domain/records/records';

import { DayChanges } from './DayChanges';

/** More days than fit in this scroll, so that they never push the form or Save off the screen. */
const DAYS_HEIGHT = 76;

interface RepairFooterProps {
  form: Pick<RepairForm, 'busy' | 'problem'>;
  /** Null while a field has a problem. */
  repair: Edit | null;
  onSave(): void;
  testID?: string;
}

/** Save, under what it would do to each day. */
export function RepairFooter({ form, repair, onSave, testID }: RepairFooterProps): ReactNode {
  const days = usePreview(repair);
  return (
    <>
      {days.length > 0 && (
        <ScrollView nestedScrollEnabled tabIndex={days.length > 3 ? 0 : undefined} style={{ maxHeight: DAYS_HEIGHT }}>
          <DayChanges days={days} />
        </ScrollView>
      )}
      <SaveFooter problem={form.problem} busy={form.busy} onSave={onSave} testID={testID} />
    </>
  );
}
