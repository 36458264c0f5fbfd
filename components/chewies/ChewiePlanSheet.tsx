import type { ReactNode } from 'react';
import { z } from 'zod';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useEditForm } from '@/hooks/useEditForm';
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
  const form = useEditForm({
    schema,
    opensWith: () => ({
      sessionsPerDay: String(plan.sessionsPerDay),
      secondsPerSession: String(plan.secondsPerSession),
    }),
    editOf: (entry, opened) => changeChewiePlan(changedFields(schema.parse(opened), entry)),
    onSaved: onClose,
  });
  return (
    <FormSheet title={t('Chewie plan')} form={form} onClose={onClose}>
      <FormTextField
        {...form.text('sessionsPerDay')}
        label={t('Sessions a day')}
        hint={t('From {min} to {max}. Earlier days keep the plan that they had.', {
          min: CHEWIE_SESSIONS_PER_DAY.min,
          max: CHEWIE_SESSIONS_PER_DAY.max,
        })}
        keypad="number"
      />
      <FormTextField
        {...form.text('secondsPerSession')}
        label={t('Seconds a session')}
        hint={t('From {min} to {max}. Five minutes is 300.', {
          min: CHEWIE_PLAN_SECONDS.min,
          max: CHEWIE_PLAN_SECONDS.max,
        })}
        keypad="number"
      />
    </FormSheet>
  );
}
