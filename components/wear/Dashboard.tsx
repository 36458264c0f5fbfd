import { type ReactNode, useDeferredValue } from 'react';

import { AppointmentNotice } from '@/components/calendar/AppointmentNotice';
import { TreatmentCard } from '@/components/plan/TreatmentCard';
import { StorageNotices } from '@/components/shell/StorageNotices';
import { useConventions } from '@/hooks/useClock';
import type { RunningBreak } from '@/lib/domain/alerts/overrun';
import { treatmentOn } from '@/lib/domain/treatment/day';
import { wornNoun } from '@/lib/domain/treatment/wording';
import { type Outlook, outlookOf } from '@/lib/domain/wear/days/outlook';
import { ringLabel } from '@/lib/domain/wear/days/outlook-wording';
import type { WearView } from '@/lib/domain/wear/view';

import { GoalRing } from './GoalRing';
import { QuickLinks } from './QuickLinks';
import { SinceLine } from './SinceLine';
import { ForecastLine, TodayCard } from './TodayCard';
import { UnderToggle } from './UnderToggle';
import { WearToggle } from './WearToggle';
import { WeekGlance } from './WeekGlance';

function LowerCards({ view, isOnBreak }: { view: WearView; isOnBreak: boolean }): ReactNode {
  const outlook = outlookOf(view);
  return (
    <>
      {!isOnBreak && <TodayCard outlook={outlook} />}
      <AppointmentNotice />
      <WeekGlance view={view} />
      <TreatmentCard />
      <QuickLinks logDate={outlook.day.date} />
    </>
  );
}

interface DashboardProps {
  view: WearView;
  outlook: Outlook;
  /** The break that is being timed. */
  running: RunningBreak | null;
}

/** Whatever comes and goes sits below the toggle, so that the toggle never moves under a thumb. */
export function Dashboard({ view, outlook, running }: DashboardProps): ReactNode {
  // The cards further down follow a frame later, so that the toggle is drawn first at start and after a tap.
  const laterView = useDeferredValue<WearView | null>(view, null);
  const isOnBreakLater = useDeferredValue(running !== null);
  const { day, state } = outlook;
  return (
    <>
      <GoalRing day={day} label={ringLabel(view, outlook, useConventions())} running={running} />
      <WearToggle side={state.side} worn={wornNoun(treatmentOn(view.treatment, view.today).series)} />
      <SinceLine view={view} outlook={outlook} running={running} />
      <StorageNotices />
      <UnderToggle view={view} running={running} forecast={<ForecastLine outlook={outlook} />} />
      {laterView && <LowerCards view={laterView} isOnBreak={isOnBreakLater} />}
    </>
  );
}
