import type { ReactNode } from 'react';
import { z } from 'zod';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { MomentField } from '@/components/wear/MomentField';
import { useConventions, useDeviceZone } from '@/hooks/useClock';
import { useEditForm } from '@/hooks/useEditForm';
import { addPastChewieSession, chewieLengthAsTyped } from '@/lib/domain/chewies/sessions';
import { t } from '@/lib/domain/language';
import { chewieSessionSchema } from '@/lib/domain/records/chewies';
import { momentAt, readMoment, type TypedMoment } from '@/lib/domain/time/typed-moment';
import type { Instant } from '@/lib/domain/time/units';
import { readMinutesAsSeconds, typedNumber } from '@/lib/domain/typed-numbers';

interface PastSessionSheetProps {
  suggested: { start: Instant; seconds: number };
  onAdded(start: Instant): void;
  onClose(): void;
}

export function PastSessionSheet({ suggested, onAdded, onClose }: PastSessionSheetProps): ReactNode {
  const zone = useDeviceZone();
  const conventions = useConventions();
  const form = useEditForm({
    schema: z.object({
      // The field itself explains a time that the clocks skipped or repeated.
      start: z.transform((start: TypedMoment) => readMoment(start, zone, conventions).instant).pipe(z.number()),
      length: typedNumber(chewieSessionSchema.shape.durationSec, readMinutesAsSeconds),
    }),
    opensWith: () => ({ start: momentAt(suggested.start, zone), length: chewieLengthAsTyped(suggested.seconds) }),
    editOf: ({ start, length }) => addPastChewieSession(start, length),
    onSaved: (): void => onAdded(form.entry!.start),
  });
  return (
    <FormSheet title={t('Add past session')} form={form} onClose={onClose}>
      <MomentField
        {...form.field('start')}
        dateLabel={t('Start date')}
        timeLabel={t('Start time')}
        zone={zone}
        testID="chewie-start"
      />
      <FormTextField {...form.text('length')} label={t('Length in minutes')} keypad="decimal" />
    </FormSheet>
  );
}
