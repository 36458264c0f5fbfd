import { type ReactNode, useDeferredValue, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { PartialDataNotice } from '@/components/shell/StorageNotices';
import { BelowTheFold } from '@/components/stats/BelowTheFold';
import { FigureCards } from '@/components/stats/FigureCards';
import { Insights } from '@/components/stats/Insights';
import { ReportSheet } from '@/components/stats/ReportSheet';
import { Trend } from '@/components/stats/Trend';
import { useKeptFresh } from '@/components/stats/useKeptFresh';
import { IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useWearView } from '@/hooks/useWearView';

export default function StatsScreen(): ReactNode {
  useKeptFresh();
  const view = useWearView();
  // The insights read the whole history, so a change reaches the chart first.
  const laterView = useDeferredValue(view);
  const [isReporting, setIsReporting] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const hasWear = view !== null && view.firstLogged !== null;
  const openReport = (): void => setIsReporting(true);

  return (
    <Screen scrollRef={scrollRef}>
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
        <PartialDataNotice />
        {view && <FigureCards view={view} />}
        {view && <Trend view={view} scrollRef={scrollRef} />}
        {hasWear && (
          <BelowTheFold>
            <Insights view={laterView ?? view} onReport={openReport} />
          </BelowTheFold>
        )}
        {view && isReporting && <ReportSheet view={view} onClose={() => setIsReporting(false)} />}
      </NeedsPlan>
    </Screen>
  );
}
