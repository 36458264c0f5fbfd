import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/ui/FormTextField';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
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
  const { save, busy, problem } = useFormSave();
  const submit = handleSubmit(async ({ start, length }) => {
    // The field itself explains a time that the clocks skipped or repeated.
    const { instant } = readMoment(start, zone, conventions);
    if (instant !== undefined && (await save(addPastChewieSession(instant, length)))) onAdded(instant);
  });
  return (
    <Sheet
      title={t('Add past session')}
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<SaveFooter problem={problem} busy={busy} onSave={submit} />}
    >
      <Controller
        control={control}
        name="start"
        render={({ field }) => (
          <MomentField
            dateLabel={t('Start date')}
            timeLabel={t('Start time')}
            zone={zone}
            value={field.value}
            onChange={field.onChange}
            testID="chewie-start"
          />
        )}
      />
      <FormTextField control={control} name="length" label={t('Length in minutes')} keypad="decimal" />
    </Sheet>
  );
}
