import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/ui/FormTextField';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { trySave } from '@/hooks/save';
import { changeChewiePlan } from '@/lib/domain/chewies/sessions';
import {
  CHEWIE_PLAN_SECONDS,
  CHEWIE_SESSIONS_PER_DAY,
  type ChewiePlan,
  chewiePlanSchema,
} from '@/lib/domain/records/chewies';
import { typedNumber } from '@/lib/domain/typed-numbers';

const schema = z.object({
  sessionsPerDay: typedNumber(chewiePlanSchema.shape.sessionsPerDay),
  secondsPerSession: typedNumber(chewiePlanSchema.shape.secondsPerSession),
});

export function ChewiePlanSheet({ plan, onClose }: { plan: ChewiePlan; onClose(): void }): ReactNode {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { sessionsPerDay: String(plan.sessionsPerDay), secondsPerSession: String(plan.secondsPerSession) },
  });
  const submit = handleSubmit(async (values) => {
    // Untouched defaults are not saved, or they would overwrite a plan that is still on its way from another device.
    const message = formState.isDirty ? await trySave(changeChewiePlan(values)) : null;
    if (message) setError('root', { message });
    else onClose();
  });
  return (
    <Sheet
      title="Chewie plan"
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<SaveFooter problem={formState.errors.root?.message} busy={formState.isSubmitting} onSave={submit} />}
    >
      <FormTextField
        control={control}
        name="sessionsPerDay"
        label="Sessions a day"
        hint={`From ${CHEWIE_SESSIONS_PER_DAY.min} to ${CHEWIE_SESSIONS_PER_DAY.max}.`}
        keypad="number"
      />
      <FormTextField
        control={control}
        name="secondsPerSession"
        label="Seconds a session"
        hint={`From ${CHEWIE_PLAN_SECONDS.min} to ${CHEWIE_PLAN_SECONDS.max}. Five minutes is 300.`}
        keypad="number"
      />
    </Sheet>
  );
}
