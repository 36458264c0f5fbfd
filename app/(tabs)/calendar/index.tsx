import { type ReactNode, useState } from 'react';

import { DaySheet } from '@/components/calendar/DaySheet';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { NextReminders } from '@/components/plan/NextReminders';
import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { SyncBadge } from '@/components/shell/SyncBadge';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useTable, useWearView } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';
import { calendarDays } from '@/lib/domain/stats/calendar-days';
import { addDays, addMonths, type LocalDate, startOfMonth } from '@/lib/domain/time/dates';

function TreatmentCalendar(): ReactNode {
  const view = useWearView();
  const careEvents = useTable('CareEvent');
  const [chosenMonth, setChosenMonth] = useState<LocalDate | null>(null);
  const [openDate, setOpenDate] = useState<LocalDate | null>(null);
  if (!view) return null;

  const thisMonth = startOfMonth(view.today);
  // An open day holds its month, so that midnight on the last of the month cannot close a form.
  const month = openDate ? startOfMonth(openDate) : (chosenMonth ?? thisMonth);
  const days = calendarDays(view, careEvents.rows(), month, addDays(addMonths(month, 1), -1));
  const openDay = days.find(({ date }) => date === openDate);
  return (
    <>
      <MonthGrid month={month} days={days} onMonthChange={setChosenMonth} onOpenDay={setOpenDate} />
      {month !== thisMonth && (
        <Button variant="secondary" label={t('Back to this month')} onPress={() => setChosenMonth(null)} />
      )}
      <NextReminders />
      {openDay && <DaySheet day={openDay} treatment={view.treatment} onClose={() => setOpenDate(null)} />}
    </>
  );
}

export default function CalendarScreen(): ReactNode {
  return (
    <Screen>
      <TitleBlock eyebrow={t('Treatment')} title={t('Calendar')} badge={<SyncBadge />} />
      <NeedsPlan>
        <TreatmentCalendar />
      </NeedsPlan>
    </Screen>
  );
}
