import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useDeferredValue, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { PartialDataNotice } from '@/components/shell/StorageNotices';
import { USUAL_CARDS_HEIGHT, usePlotHeight } from '@/components/stats/chart-frame';
import { FigureCards } from '@/components/stats/FigureCards';
import { Findings } from '@/components/stats/Findings';
import { ReportSheet } from '@/components/stats/ReportSheet';
import { SeriesFilter } from '@/components/stats/SeriesFilter';
import { Trend } from '@/components/stats/Trend';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useWearView, useWholeHistory } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';
import { seriesToChoose } from '@/lib/domain/stats/periods/paging';

export default function StatsScreen(): ReactNode {
  const [latest, isWhole] = [useWearView(), useWholeHistory()];
  // This screen stays mounted behind Today, where a tap should be drawn first. A deferred view is a step behind, so
  // one of the recent weeks alone is never handed on: it would still be here once the rest had been read.
  const whole = useDeferredValue(isWhole ? latest : null);
  const [seriesId, setSeriesId] = useState<string>();
  const [isReporting, setIsReporting] = useState(false);
  // Today's appointment card asks for the report by the name of a range.
  const { report: askedRange } = useLocalSearchParams<{ report?: string }>();
  const scrollRef = useRef<ScrollView>(null);
  const [cardsHeight, setCardsHeight] = useState(USUAL_CARDS_HEIGHT);
  const plotHeight = usePlotHeight(cardsHeight);
  const series = whole ? seriesToChoose(whole) : [];
  const onlySeries = series.find(({ id }) => id === seriesId) ?? null;
  const view = whole && onlySeries ? { ...whole, onlySeries } : whole;
  // The findings are below the first screen, so the chart is drawn first.
  const laterView = useDeferredValue(view, null);
  const hasWear = Boolean(whole?.firstLogged);
  const openReport = (): void => setIsReporting(true);
  const closeReport = (): void => {
    setIsReporting(false);
    if (askedRange) router.setParams({ report: undefined });
  };

  return (
    <Screen scrollRef={scrollRef}>
      <TitleBlock
        eyebrow={onlySeries?.name ?? t('Your wear')}
        title={t('Stats')}
        trailing={
          hasWear && (
            <Row>
              {series.length > 0 && <SeriesFilter series={series} chosenId={onlySeries?.id} onChoose={setSeriesId} />}
              <IconButton
                icon="ios-share"
                variant="tile"
                label={t('Wear report')}
                onPress={openReport}
                testID="open-report"
              />
            </Row>
          )
        }
      />
      <NeedsPlan>
        <PartialDataNotice />
        {view && <FigureCards view={view} onHeight={setCardsHeight} />}
        {view && <Trend view={view} plotHeight={plotHeight} scrollRef={scrollRef} />}
        {hasWear && laterView && <Findings view={laterView} onReport={openReport} />}
        {whole && (isReporting || askedRange) && (
          <ReportSheet key={askedRange} view={whole} opensOn={askedRange ?? onlySeries?.id} onClose={closeReport} />
        )}
      </NeedsPlan>
    </Screen>
  );
}
