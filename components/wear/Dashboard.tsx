import { type ReactNode, useDeferredValue } from 'react';

import { OutTimerCard } from '@/components/alerts/OutTimerCard';
import { AppointmentNotice } from '@/components/calendar/AppointmentNotice';
import { TreatmentCard } from '@/components/plan/TreatmentCard';
import { StorageNotices } from '@/components/shell/StorageNotices';
import { useConventions } from '@/hooks/useClock';
import type { RunningBreak } from '@/lib/domain/alerts/overrun';
import { treatmentOn } from '@/lib/domain/treatment/day';
import { wornNoun } from '@/lib/domain/treatment/wording';
import type { Outlook } from '@/lib/domain/wear/days/outlook';
import { ringLabel } from '@/lib/domain/wear/days/outlook-wording';
import type { WearView } from '@/lib/domain/wear/view';

import { GoalRing } from './GoalRing';
import { QuickLinks } from './QuickLinks';
import { SinceLine } from './SinceLine';
import { ForecastLine, TodayCard } from './TodayCard';
import { UnderToggle } from './UnderToggle';
import { WearToggle } from './WearToggle';
import { WeekGlance } from './WeekGlance';

interface DashboardProps {
  view: WearView;
  outlook: Outlook;
  /** The break that is being timed. */
  running: RunningBreak | null;
}

function LowerCards({ view, outlook, running }: DashboardProps): ReactNode {
  return (
    <>
      {!running && <TodayCard outlook={outlook} />}
      <AppointmentNotice />
      <WeekGlance view={view} />
      <TreatmentCard />
      <QuickLinks logDate={outlook.day.date} />
    </>
  );
}

/** Whatever comes and goes sits below the toggle, so that the toggle never moves under a thumb. */
export function Dashboard(present: DashboardProps): ReactNode {
  const { view, outlook, running } = present;
  const { day, state } = outlook;
  // The cards follow a frame later, so that the ring and the toggle are drawn first at start and after a tap.
  const later = useDeferredValue<DashboardProps | null>(present, null);
  return (
    <>
      <GoalRing day={day} label={ringLabel(view, outlook, useConventions())} running={running} />
      <WearToggle side={state.side} worn={wornNoun(treatmentOn(view.treatment, view.today).series)} />
      <SinceLine view={view} outlook={outlook} running={running} />
      <StorageNotices />
      {later?.running && (
        <OutTimerCard view={later.view} running={later.running} forecast={<ForecastLine outlook={later.outlook} />} />
      )}
      {/* It reads the store too, so an older view could make it ask about a tap that has just been made. */}
      {later && <UnderToggle view={view} isOnBreak={running !== null} />}
      {later && <LowerCards {...later} />}
    </>
  );
}
