import { type ReactNode, useState } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useRepairForm } from '@/hooks/useRepair';
import type { WearDay } from '@/lib/domain/wear/days/day';
import { addBreak } from '@/lib/domain/wear/edits/log-edits';
import type { Session } from '@/lib/domain/records/history/history';
import { suggestedBreak } from '@/lib/domain/wear/edits/suggestions';
import type { WearView } from '@/lib/domain/wear/view';

import { RepairFooter } from './RepairFooter';
import { StretchFields } from './StretchFields';
import { useStretchForm } from './useStretchForm';

export interface BreakSheetProps {
  view: WearView;
  day: WearDay;
  within?: Session;
  onClose(): void;
}

export function BreakSheet({ view, day, within, onClose }: BreakSheetProps): ReactNode {
  const [initial] = useState(() => suggestedBreak(view, day, within));
  const saving = useRepairForm(onClose);
  const form = useStretchForm({ initial, now: view.now, endFollows: 'length', onEdit: saving.clearProblem });
  const repair = form.stretch && addBreak(form.stretch);
  return (
    <Sheet
      title="Add a break"
      onClose={onClose}
      dirty={form.isDirty}
      footer={
        <RepairFooter form={saving} repair={repair} onSave={() => repair && saving.submit(repair, 'Break added')} />
      }
    >
      <Text color="inkMuted">When were they out?</Text>
      <StretchFields form={form} />
    </Sheet>
  );
}
