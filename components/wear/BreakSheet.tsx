import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/FieldFrame';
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
  const form = useStretchForm(initial, initial.zone, view.now, true);
  const submit = async (): Promise<void> => {
    if (form.stretch && (await form.submit(addBreak(form.stretch)))) onClose();
  };
  return (
    <Sheet
      title="Add a break"
      onClose={onClose}
      dirty={form.isDirty}
      footer={
        <>
          <ErrorText message={form.problem} />
          <Button label="Save" onPress={submit} testID="save-break" />
        </>
      }
    >
      <Text color="inkMuted">When were your aligners out?</Text>
      <StretchFields form={form} />
    </Sheet>
  );
}
