import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { SyncBadge } from '@/components/shell/SyncBadge';
import { Screen } from '@/components/ui/Screen';
import { SentenceTitle } from '@/components/ui/TitleBlock';
import { Dashboard } from '@/components/wear/Dashboard';
import { useConventions, useToday } from '@/hooks/useClock';
import { useMinutesSince, useCurrentBreak } from '@/hooks/useBreaks';
import { useWearView } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';
import { formatDate } from '@/lib/domain/time/format';
import { DAY } from '@/lib/domain/time/units';
import { changeDayHeadline } from '@/lib/domain/treatment/progress-wording';
import { headlineOf } from '@/lib/domain/wear/days/outlook-wording';
import { outlookOf } from '@/lib/domain/wear/days/outlook';

/** On a narrower screen the date would wrap whenever the badge beside it grew. */
const LONG_DATE_WIDTH = 375;

export default function TodayScreen(): ReactNode {
  const view = useWearView();
  const { width, fontScale } = useWindowDimensions();
  const today = formatDate(useToday(), width < LONG_DATE_WIDTH * fontScale ? 'withWeekday' : 'long', useConventions());
  const outlook = view && outlookOf(view);
  const lastOut = useCurrentBreak();
  // A day after a tap, the side shown means little, and the question below will settle it.
  const isLeftIn = outlook?.state.side === 'in' && outlook.day.kind === 'unconfirmed' && !outlook.day.notCounted;
  const wasAway = isLeftIn || (view && lastOut && view.now - lastOut.alertAt >= DAY);
  const running = wasAway ? null : lastOut;
  const isOverLimit = useMinutesSince(running?.limitAt ?? Infinity) >= 0;
  const changeDay = view && outlook?.state.side === 'in' ? changeDayHeadline(view.treatment) : null;
  const headline = wasAway ? t('Welcome back.') : (changeDay ?? (outlook && headlineOf(outlook, isOverLimit)));
  return (
    <Screen backdrop={isOverLimit ? 'flushed' : lastOut ? 'clay' : 'sage'}>
      <SentenceTitle
        eyebrow={today}
        title={headline ?? t('Welcome.')}
        pageTitle={t('Today')}
        trailing={<SyncBadge />}
      />
      <NeedsPlan recent>{view && outlook && <Dashboard view={view} outlook={outlook} running={running} />}</NeedsPlan>
    </Screen>
  );
}
