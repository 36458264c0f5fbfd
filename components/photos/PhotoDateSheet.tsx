import { type ReactNode, useState } from 'react';

import { DateField } from '@/components/ui/DateTimeFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { useToday } from '@/hooks/useClock';
import { useFormSave } from '@/hooks/useFormSave';
import { t } from '@/lib/domain/language';
import { redatePhoto } from '@/lib/domain/photos/edits';
import type { GalleryPhoto } from '@/lib/domain/photos/gallery';

export function PhotoDateSheet({ photo, onClose }: { photo: GalleryPhoto; onClose(): void }): ReactNode {
  const [date, setDate] = useState(photo.date);
  const { save, busy, problem } = useFormSave(onClose);
  const today = useToday();
  const isDirty = date !== photo.date;
  const submit = (): unknown => save(isDirty ? redatePhoto(photo.id, date) : null);
  return (
    <FormSheet
      title={t('Change the date')}
      form={{ busy, problem, submit, isDirty }}
      onClose={onClose}
      saveID="save-photo-date"
    >
      <DateField
        label={t('Taken on', { context: 'the date of a photo' })}
        hint={t('The photo moves to the aligner that you wore that day.')}
        value={date}
        max={today}
        onChange={setDate}
        testID="photo-date"
      />
    </FormSheet>
  );
}
