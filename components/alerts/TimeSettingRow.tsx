import { type ReactNode, useState } from 'react';

import { TimeField } from '@/components/ui/DateTimeFields';
import { ListRow } from '@/components/ui/List';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { useConventions } from '@/hooks/useClock';
import { useFormSave } from '@/hooks/useFormSave';
import { useReminderSettings } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';
import { changeReminderSettings } from '@/lib/domain/records/settings';
import { formatMinuteOfDay } from '@/lib/domain/time/format';

interface TimeSetting {
  name: 'changeMinuteOfDay' | 'bedtimeMinuteOfDay';
  title: string;
  hint: string;
  testID: string;
}

function TimeSheet({ name, title, hint, onClose }: TimeSetting & { onClose(): void }): ReactNode {
  const [opened] = useState(useReminderSettings()[name]);
  const [minuteOfDay, setMinuteOfDay] = useState(opened);
  const { save, busy, problem } = useFormSave(onClose);
  const isChanged = minuteOfDay !== opened;
  const submit = (): unknown => save(isChanged ? changeReminderSettings({ [name]: minuteOfDay }) : null);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      dirty={isChanged}
      footer={<SaveFooter problem={problem} busy={busy} onSave={submit} testID="save-setting" />}
    >
      <TimeField
        label={t('Time', { context: 'time of day' })}
        hint={hint}
        value={minuteOfDay}
        onChange={setMinuteOfDay}
        testID="setting-time"
      />
    </Sheet>
  );
}

/** Shows the time of day at which a reminder comes, and opens a sheet to pick another. */
export function TimeSettingRow(setting: TimeSetting): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const time = formatMinuteOfDay(useReminderSettings()[setting.name], useConventions());
  return (
    <>
      <ListRow title={setting.title} value={time} onPress={() => setOpen(true)} testID={setting.testID} />
      {isOpen && <TimeSheet {...setting} onClose={() => setOpen(false)} />}
    </>
  );
}
