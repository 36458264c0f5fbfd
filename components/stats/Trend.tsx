import { router } from 'expo-router';
import { type ReactNode, type RefObject, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { BlankState } from '@/components/ui/BlankState';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { type Choice, SegmentedControl } from '@/components/ui/Choices';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { type Bar, barToRead } from '@/lib/domain/stats/bars';
import { type ChartPlace, latestPlace, placeOf, trackedRange } from '@/lib/domain/stats/paging';
import type { Grain } from '@/lib/domain/stats/periods';
import type { LocalDate } from '@/lib/domain/time/dates';
import type { WearView } from '@/lib/domain/wear/view';
import { space } from '@/theme';

import { FrameLate } from './after-paint';
import { DayDetail, PeriodDetail } from './BarDetail';
import { BelowTheFold } from './BelowTheFold';
import { ChartKey } from './ChartKey';
import { ScrollToFit } from './ScrollToFit';
import { TrendChart } from './TrendChart';
import { useChartPages } from './useChartPages';

const TABS: Choice<Grain>[] = [
  { value: 'day', label: 'Day', testID: 'by-day' },
  { value: 'week', label: 'Week', testID: 'by-week' },
  { value: 'month', label: 'Month', testID: 'by-month' },
];

const HOW_TO_START = 'Tap In on Today when your aligners go in, and your chart starts from there.';

interface Reading {
  place: ChartPlace;
  /** A date in the bar that the wearer picked. */
  chosen: LocalDate | null;
}

/** The chart with its tabs and pages, and under it the bar that is being read. */
export function Trend({ view, scrollRef }: { view: WearView; scrollRef: RefObject<ScrollView | null> }): ReactNode {
  const { firstWeekday } = useConventions();
  const [{ place, chosen }, setReading] = useState<Reading>({ place: latestPlace('day'), chosen: null });
  const [presses, setPresses] = useState(0);
  const block = useRef<View>(null);
  const [closeUp, setCloseUp] = useState(false);

  const tracked = trackedRange(view);
  const { page, nearby } = useChartPages(view, place);
  const { bars, averages } = page;
  const selected = barToRead(bars, chosen);

  const show = (next: ChartPlace, date: LocalDate | null = null): void => setReading({ place: next, chosen: date });
  const read = ({ first }: Bar): void => setReading((now) => ({ ...now, chosen: first }));
  const turn = (pages: 1 | -1): void =>
    setReading((now) => ({ place: { ...now.place, pagesBack: now.place.pagesBack + pages }, chosen: null }));
  const open = ({ first }: Bar): void => show(placeOf(first, { tab: place.tab, opened: true }, tracked, firstWeekday));
  const close = (): void =>
    show(placeOf(page.first, { tab: place.tab, opened: false }, tracked, firstWeekday), page.first);
  const press = (bar: Bar): void => {
    if (bar.average && bar.first === chosen) open(bar);
    else read(bar);
    setPresses((count) => count + 1);
  };

  const tabs = (
    <SegmentedControl label="Chart by" options={TABS} value={place.tab} onChange={(tab) => show(latestPlace(tab))} />
  );
  if (view.firstLogged === null) {
    return (
      <Card>
        {tabs}
        <BlankState
          icon="bar-chart"
          title="No wear logged yet"
          message={
            view.plan.startDate < view.today
              ? `${HOW_TO_START} Earlier days can be added in the Wear Log.`
              : HOW_TO_START
          }
          action={{ label: 'Go to Today', onPress: () => router.navigate('/') }}
        />
      </Card>
    );
  }

  return (
    <View ref={block} style={styles.block}>
      <Card gap="xs" style={styles.card}>
        {tabs}
        <Row gap="none" style={styles.pager}>
          <IconButton icon="chevron-left" label="Earlier" disabled={!page.hasEarlier} onPress={() => turn(1)} />
          <Stack gap="none" grow role="status" accessibilityLiveRegion="polite" accessible>
            <Text variant="label" align="center" testID="chart-range">
              {page.name}
            </Text>
            <Text variant="caption" align="center">
              {page.line}
            </Text>
          </Stack>
          <IconButton icon="chevron-right" label="Later" disabled={!page.hasLater} onPress={() => turn(-1)} />
        </Row>
        <TrendChart
          page={page}
          nearby={nearby}
          selected={selected}
          closeUp={closeUp}
          onRead={read}
          onPress={press}
          onTurn={turn}
        />
        <FrameLate>
          <Row justify="space-between" style={styles.foot}>
            <ChartKey bars={bars} hasAverage={averages.some((ms) => ms !== null)} />
            <IconButton
              icon={closeUp ? 'zoom-out' : 'zoom-in'}
              label={closeUp ? 'Show the whole axis' : 'Zoom in on the top of the bars'}
              onPress={() => setCloseUp((was) => !was)}
              testID="chart-zoom"
            />
          </Row>
        </FrameLate>
        {place.opened && (
          <Button
            variant="secondary"
            icon="arrow-back"
            label={`Back to ${place.tab}s`}
            onPress={close}
            style={styles.back}
          />
        )}
      </Card>
      <FrameLate>
        <BelowTheFold>
          {page.grain === 'day' ? (
            <DayDetail view={view} bar={selected} />
          ) : (
            <PeriodDetail view={view} bar={selected} grain={page.grain} onOpen={() => open(selected)} />
          )}
        </BelowTheFold>
        <ScrollToFit block={block} scrollRef={scrollRef} requests={presses} />
      </FrameLate>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.md },
  card: { paddingBottom: space.xs },
  pager: { marginHorizontal: -space.sm, marginTop: space.xs },
  foot: { marginRight: -space.sm },
  back: { marginBottom: space.md },
});
