import { type ReactNode, useState } from 'react';

import { DateField } from '@/components/ui/DateTimeFields';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/hooks/useClock';
import { useFormSave } from '@/hooks/useFormSave';
import { t } from '@/lib/domain/language';
import { redatePhoto } from '@/lib/domain/photos/edits';
import type { GalleryPhoto } from '@/lib/domain/photos/gallery';

export function PhotoDateSheet({ photo, onClose }: { photo: GalleryPhoto; onClose(): void }): ReactNode {
  const [date, setDate] = useState(photo.date);
  const { save, busy, problem } = useFormSave(onClose);
  const today = useToday();
  const isChanged = date !== photo.date;
  const submit = (): unknown => save(isChanged ? redatePhoto(photo.id, date) : null);
  return (
    <Sheet
      title={t('Change the date')}
      dirty={isChanged}
      onClose={onClose}
      footer={<SaveFooter problem={problem} busy={busy} onSave={submit} testID="save-photo-date" />}
    >
      <DateField
        label={t('Taken on', { context: 'the date of a photo' })}
        hint={t('The photo moves to the aligner that you wore that day.')}
        value={date}
        max={today}
        onChange={setDate}
        testID="photo-date"
      />
    </Sheet>
  );
}
