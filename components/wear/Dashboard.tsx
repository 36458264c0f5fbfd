import type { ReactNode } from 'react';

import { AlertReachBanner } from '@/components/alerts/AlertReachBanner';
import { OutTimerCard } from '@/components/alerts/OutTimerCard';
import { TreatmentCard } from '@/components/plan/TreatmentCard';
import { StorageNotices } from '@/components/shell/StorageNotices';
import { formatDate, formatZone } from '@/lib/domain/time/format';
import { useConventions } from '@/hooks/useClock';
import { type Outlook, reachLine } from '@/lib/domain/wear/outlook';
import type { WearView } from '@/lib/domain/wear/view';

import { GoalRing } from './GoalRing';
import { LongSessionPrompt } from './LongSessionPrompt';
import { QuickLinks } from './QuickLinks';
import { SinceLine } from './SinceLine';
import { TodayCard } from './TodayCard';
import { WearToggle } from './WearToggle';
import { WeekGlance } from './WeekGlance';

/** Whatever comes and goes sits below the toggle, so that the toggle never moves under a thumb. */
export function Dashboard({ view, outlook }: { view: WearView; outlook: Outlook }): ReactNode {
  const conventions = useConventions();
  const { day, state, foreignZone } = outlook;
  const zoneNote = foreignZone && `${formatDate(day.date, 'withWeekday', conventions)} in ${formatZone(foreignZone)}`;
  return (
    <>
      <GoalRing day={day} isOut={state.side === 'out'} note={zoneNote ?? undefined} />
      <WearToggle side={state.side} />
      <SinceLine view={view} state={state} />
      <StorageNotices />
      <OutTimerCard note={reachLine(outlook)} />
      <AlertReachBanner />
      <LongSessionPrompt view={view} />
      <TodayCard outlook={outlook} />
      <TreatmentCard />
      <QuickLinks logDate={day.date} />
      <WeekGlance view={view} />
    </>
  );
}
