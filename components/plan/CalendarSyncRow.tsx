import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { Banner, type BannerProps } from '@/components/ui/Banner';
import { Stack } from '@/components/ui/Layout';
import { SwitchRow } from '@/components/ui/List';
import { save } from '@/hooks/save';
import { useReminderSettings } from '@/hooks/useRecords';
import { allowCalendar, syncCalendar, useCalendarStatus } from '@/lib/alerts/calendar-sync';
import { t } from '@/lib/domain/language';
import { changeReminderSettings } from '@/lib/domain/records/settings';
import { space } from '@/theme';

const notes = (): Record<'denied' | 'unasked' | 'failed', BannerProps> => ({
  denied: {
    tone: 'warning',
    message: t(
      'Calendar sync is off, because this phone has not allowed access to its calendar. You can allow it in Settings.',
    ),
    actions: [{ label: t('Open Settings'), onPress: () => Linking.openSettings() }],
  },
  unasked: { message: t('Calendar sync is on for another device. Switch it on here to use this calendar too.') },
  failed: {
    tone: 'warning',
    message: t('The calendar could not be updated, so its dates may be out of step.'),
    actions: [{ label: t('Try again'), onPress: syncCalendar }],
  },
});

/** A refusal is this phone's alone, so it turns the switch off here and leaves the saved setting as it is. */
async function switchSync(on: boolean): Promise<void> {
  if (!on || (await allowCalendar())) await save(changeReminderSettings({ calendarSync: on }));
}

/** A row for a `ListGroup`. */
export function CalendarSyncRow(): ReactNode {
  const { calendarSync } = useReminderSettings();
  const { access, failed } = useCalendarStatus();
  let note: BannerProps | null = null;
  if (access === 'denied') note = notes().denied;
  else if (access === 'unasked' && calendarSync) note = notes().unasked;
  else if (failed) note = notes().failed;

  return (
    <Stack gap="none" style={note && styles.withNote}>
      <SwitchRow
        icon="event"
        title={t('Calendar sync')}
        subtitle={t('An all-day event for each aligner change')}
        value={calendarSync && access === 'granted'}
        onChange={switchSync}
        testID="calendar-sync"
      />
      {note && <Banner {...note} testID="calendar-note" />}
    </Stack>
  );
}

const styles = StyleSheet.create({ withNote: { paddingBottom: space.md } });
