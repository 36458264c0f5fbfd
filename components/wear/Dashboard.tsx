import { type ReactNode, useDeferredValue } from 'react';

import { AppointmentNotice } from '@/components/calendar/AppointmentNotice';
import { TreatmentCard } from '@/components/plan/TreatmentCard';
import { StorageNotices } from '@/components/shell/StorageNotices';
import { useConventions } from '@/hooks/useClock';
import { formatDate, formatZone } from '@/lib/domain/time/format';
import { treatmentOn } from '@/lib/domain/treatment/day';
import { wornNoun } from '@/lib/domain/treatment/wording';
import { type Outlook, outlookOf, reachLine } from '@/lib/domain/wear/days/outlook';
import type { WearView } from '@/lib/domain/wear/view';

import { GoalRing } from './GoalRing';
import { QuickLinks } from './QuickLinks';
import { SinceLine } from './SinceLine';
import { TodayCard } from './TodayCard';
import { UnderToggle } from './UnderToggle';
import { WearToggle } from './WearToggle';
import { WeekGlance } from './WeekGlance';

function LowerCards({ view }: { view: WearView }): ReactNode {
  const outlook = outlookOf(view);
  return (
    <>
      <TodayCard outlook={outlook} />
      <AppointmentNotice />
      <TreatmentCard />
      <QuickLinks logDate={outlook.day.date} />
      <WeekGlance view={view} />
    </>
  );
}

/** Whatever comes and goes sits below the toggle, so that the toggle never moves under a thumb. */
export function Dashboard({ view, outlook }: { view: WearView; outlook: Outlook }): ReactNode {
  const conventions = useConventions();
  // The cards further down follow a frame later, so that the toggle is drawn first at start and after a tap.
  const laterView = useDeferredValue<WearView | null>(view, null);
  const { day, state, foreignZone } = outlook;
  const zone = foreignZone ?? (view.fixedZone === view.deviceZone ? null : view.fixedZone);
  const zoneNote = zone && `${formatDate(day.date, 'withWeekday', conventions)} in ${formatZone(zone)}`;
  return (
    <>
      <GoalRing day={day} isOut={state.side === 'out'} note={zoneNote ?? undefined} />
      <WearToggle side={state.side} noun={wornNoun(treatmentOn(view.treatment, view.today).series)} />
      <SinceLine view={view} state={state} />
      <StorageNotices />
      <UnderToggle view={view} timerNote={reachLine(outlook)} />
      {laterView && <LowerCards view={laterView} />}
    </>
  );
}
