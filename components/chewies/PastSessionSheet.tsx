import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { MomentField } from '@/components/wear/MomentField';
import { useFormSave } from '@/hooks/useFormSave';
import { useConventions, useDeviceZone } from '@/hooks/useClock';
import { addPastChewieSession, chewieLengthAsTyped } from '@/lib/domain/chewies/sessions';
import { t } from '@/lib/domain/language';
import { chewieSessionSchema } from '@/lib/domain/records/chewies';
import { momentAt, readMoment, type TypedMoment } from '@/lib/domain/time/typed-moment';
import type { Instant } from '@/lib/domain/time/units';
import { readMinutesAsSeconds, typedNumber } from '@/lib/domain/typed-numbers';

const schema = z.object({
  start: z.custom<TypedMoment>(),
  length: typedNumber(chewieSessionSchema.shape.durationSec, readMinutesAsSeconds),
});

interface PastSessionSheetProps {
  suggestedStart: Instant;
  suggestedSeconds: number;
  onAdded(start: Instant): void;
  onClose(): void;
}

export function PastSessionSheet({
  suggestedStart,
  suggestedSeconds,
  onAdded,
  onClose,
}: PastSessionSheetProps): ReactNode {
  const zone = useDeviceZone();
  const conventions = useConventions();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { start: momentAt(suggestedStart, zone), length: chewieLengthAsTyped(suggestedSeconds) },
  });
  const { field } = useController({ control, name: 'start' });
  const { save, busy, problem } = useFormSave();
  const submit = handleSubmit(async ({ start, length }) => {
    // The field itself explains a time that the clocks skipped or repeated.
    const { instant } = readMoment(start, zone, conventions);
    if (instant !== undefined && (await save(addPastChewieSession(instant, length)))) onAdded(instant);
  });
  return (
    <FormSheet
      title={t('Add past session')}
      form={{ busy, problem, submit, isDirty: formState.isDirty }}
      onClose={onClose}
    >
      <MomentField
        dateLabel={t('Start date')}
        timeLabel={t('Start time')}
        zone={zone}
        value={field.value}
        onChange={field.onChange}
        testID="chewie-start"
      />
      <FormTextField control={control} name="length" label={t('Length in minutes')} keypad="decimal" />
    </FormSheet>
  );
}
