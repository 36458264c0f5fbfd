import { type ReactNode, useState } from 'react';

import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { WearDay } from '@/lib/domain/wear/day';
import { addBreak } from '@/lib/domain/wear/edits';
import type { Session } from '@/lib/domain/wear/history';
import { suggestedBreak } from '@/lib/domain/wear/suggestions';
import type { WearView } from '@/lib/domain/wear/view';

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
  const form = useStretchForm(initial, initial.zone, view.now, 'length');
  const submit = async (): Promise<void> => {
    if (form.stretch && (await form.submit(addBreak(form.stretch)))) onClose();
  };
  return (
    <Sheet
      title="Add a break"
      onClose={onClose}
      dirty={form.isDirty}
      footer={<SaveFooter problem={form.problem} busy={form.isSaving} onSave={submit} />}
    >
      <Text color="inkMuted">When were your aligners out?</Text>
      <StretchFields form={form} />
    </Sheet>
  );
}
