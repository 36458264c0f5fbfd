import { type ReactNode, useDeferredValue, useState } from 'react';

import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { FigureCards } from '@/components/stats/FigureCards';
import { Insights } from '@/components/stats/Insights';
import { ReportSheet } from '@/components/stats/ReportSheet';
import { Trend } from '@/components/stats/Trend';
import { IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useWearView } from '@/hooks/useWearView';
import { firstLoggedDate } from '@/lib/domain/wear/totals';

export default function StatsScreen(): ReactNode {
  const view = useWearView();
  // What lies below the fold reads the whole history, so it is drawn once the chart is up.
  const laterView = useDeferredValue(view, null);
  const [isReporting, setIsReporting] = useState(false);
  const hasWear = view !== null && firstLoggedDate(view) !== null;
  const openReport = (): void => setIsReporting(true);

  return (
    <Screen>
      <TitleBlock
        eyebrow="Your wear"
        title="Stats"
        trailing={
          hasWear && (
            <IconButton icon="ios-share" variant="tile" label="Wear report" onPress={openReport} testID="open-report" />
          )
        }
      />
      <NeedsPlan>
        {view && <FigureCards view={view} />}
        {view && <Trend view={view} />}
        {hasWear && laterView && <Insights view={laterView} onReport={openReport} />}
        {view && isReporting && <ReportSheet view={view} onClose={() => setIsReporting(false)} />}
      </NeedsPlan>
    </Screen>
  );
}
