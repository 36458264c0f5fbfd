import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/ui/FormTextField';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { useFormSave } from '@/hooks/useFormSave';
import { changeChewiePlan } from '@/lib/domain/chewies/sessions';
import { t } from '@/lib/domain/language';
import { changedFields } from '@/lib/domain/records/changed-fields';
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
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { sessionsPerDay: String(plan.sessionsPerDay), secondsPerSession: String(plan.secondsPerSession) },
  });
  const [opened] = useState(plan);
  const { save, busy, problem } = useFormSave(onClose);
  // Untouched defaults are not saved, or they would overwrite a plan that is still on its way from another device.
  const submit = handleSubmit((values) =>
    save(formState.isDirty ? changeChewiePlan(changedFields(opened, values)) : null),
  );
  return (
    <Sheet
      title={t('Chewie plan')}
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<SaveFooter problem={problem} busy={busy} onSave={submit} />}
    >
      <FormTextField
        control={control}
        name="sessionsPerDay"
        label={t('Sessions a day')}
        hint={t('From {min} to {max}. Earlier days keep the plan that they had.', {
          min: CHEWIE_SESSIONS_PER_DAY.min,
          max: CHEWIE_SESSIONS_PER_DAY.max,
        })}
        keypad="number"
      />
      <FormTextField
        control={control}
        name="secondsPerSession"
        label={t('Seconds a session')}
        hint={t('From {min} to {max}. Five minutes is 300.', {
          min: CHEWIE_PLAN_SECONDS.min,
          max: CHEWIE_PLAN_SECONDS.max,
        })}
        keypad="number"
      />
    </Sheet>
  );
}
