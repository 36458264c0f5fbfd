import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { SyncBadge } from '@/components/shell/SyncBadge';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { Dashboard } from '@/components/wear/Dashboard';
import { useConventions, useToday } from '@/hooks/useClock';
import { useMinutesSince, useCurrentBreak } from '@/hooks/useCurrentBreak';
import { useWearView } from '@/hooks/useWearView';
import { looksForgotten } from '@/lib/domain/alerts/countdown';
import { formatDate } from '@/lib/domain/time/format';
import { isUnconfirmed } from '@/lib/domain/wear/certainty';
import { headlineOf, outlookOf } from '@/lib/domain/wear/days/outlook';

/** On a narrower screen the date would wrap whenever the badge beside it grew. */
const LONG_DATE_WIDTH = 375;

export default function TodayScreen(): ReactNode {
  const view = useWearView();
  const { width, fontScale } = useWindowDimensions();
  const today = formatDate(useToday(), width < LONG_DATE_WIDTH * fontScale ? 'withWeekday' : 'long', useConventions());
  const running = useCurrentBreak();
  const isOverLimit = useMinutesSince(running?.limitAt ?? Infinity) >= 0;
  const outlook = view && outlookOf(view);
  // So long after a tap the side shown means little, and the question below will settle it.
  const wasAway =
    view &&
    (outlook?.state.side === 'in'
      ? isUnconfirmed(outlook.state.session, view.now) && !outlook.day.notCounted
      : running && looksForgotten(running, view.now));
  const headline = wasAway ? 'Welcome back.' : outlook && headlineOf(outlook, isOverLimit);
  const isOnBreak = outlook?.state.side === 'out' && !outlook.day.byNight && outlook.day.notCounted !== 'pause';
  return (
    <Screen backdrop={isOnBreak ? 'clay' : 'sage'}>
      <TitleBlock sentence eyebrow={today} title={headline ?? 'Welcome.'} pageTitle="Today" trailing={<SyncBadge />} />
      <NeedsPlan recent>{view && outlook && <Dashboard view={view} outlook={outlook} />}</NeedsPlan>
    </Screen>
  );
}
