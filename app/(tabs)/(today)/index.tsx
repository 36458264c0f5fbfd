import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { SyncBadge } from '@/components/shell/SyncBadge';
import { Screen } from '@/components/ui/Screen';
import { SentenceTitle } from '@/components/ui/TitleBlock';
import { Dashboard } from '@/components/wear/Dashboard';
import { useConventions, useMinutesSince, useToday } from '@/hooks/useClock';
import { useCurrentBreak } from '@/hooks/useAlerts';
import { useWearView } from '@/hooks/useRecords';
import type { RunningBreak } from '@/lib/domain/alerts/overrun';
import { t } from '@/lib/domain/language';
import { formatDate } from '@/lib/domain/time/format';
import { DAY } from '@/lib/domain/time/units';
import { changeDayHeadline } from '@/lib/domain/treatment/progress-wording';
import { headlineOf } from '@/lib/domain/wear/days/outlook-wording';
import { outlookOf } from '@/lib/domain/wear/days/outlook';

/** On a narrower screen the date would wrap whenever the badge beside it grew. */
const LONG_DATE_WIDTH = 375;

interface ShownBreak {
  lastOut: RunningBreak | null;
  /** Null a day after its alert too. The side shown then means little, and the question below will settle it. */
  running: RunningBreak | null;
  isOverLimit: boolean;
}

function useShownBreak(): ShownBreak {
  const lastOut = useCurrentBreak();
  const running = useMinutesSince((lastOut?.alertAt ?? Infinity) + DAY) >= 0 ? null : lastOut;
  return { lastOut, running, isOverLimit: useMinutesSince(running?.limitAt ?? Infinity) >= 0 };
}

function Today(): ReactNode {
  const view = useWearView();
  const { width, fontScale } = useWindowDimensions();
  const today = formatDate(useToday(), width < LONG_DATE_WIDTH * fontScale ? 'withWeekday' : 'long', useConventions());
  const outlook = view && outlookOf(view);
  const { lastOut, running, isOverLimit } = useShownBreak();
  const isLeftIn = outlook?.state.side === 'in' && outlook.day.kind === 'unconfirmed' && !outlook.day.notCounted;
  const wasAway = isLeftIn || (lastOut && !running);
  const changeDay = view && outlook?.state.side === 'in' ? changeDayHeadline(view.treatment) : null;
  const headline = wasAway ? t('Welcome back.') : (changeDay ?? (outlook && headlineOf(outlook, isOverLimit)));
  return (
    <>
      <SentenceTitle
        eyebrow={today}
        title={headline ?? t('Welcome.')}
        pageTitle={t('Today')}
        trailing={<SyncBadge />}
      />
      <NeedsPlan recent>{view && outlook && <Dashboard view={view} outlook={outlook} running={running} />}</NeedsPlan>
    </>
  );
}

/** The content reads the store for itself, so that a tap does not redraw the scroll view around it. */
export default function TodayScreen(): ReactNode {
  const { lastOut, isOverLimit } = useShownBreak();
  return (
    <Screen backdrop={isOverLimit ? 'flushed' : lastOut ? 'clay' : 'sage'}>
      <Today />
    </Screen>
  );
}
