import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BlankState } from '@/components/ui/BlankState';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { type Choice, SegmentedControl } from '@/components/ui/Choices';
import { Row, Stack } from '@/components/ui/Layout';
import { useConventions } from '@/hooks/useClock';
import { useSchedule } from '@/hooks/useSchedule';
import { alignerSpans } from '@/lib/domain/stats/aligners';
import { type Bar, barToRead, chartOf } from '@/lib/domain/stats/bars';
import { type ChartPlace, pageAt, placeOf, trackedRange } from '@/lib/domain/stats/paging';
import type { Grain } from '@/lib/domain/stats/periods';
import { pageLine, pageName } from '@/lib/domain/stats/wording';
import type { LocalDate } from '@/lib/domain/time/dates';
import { firstLoggedDate } from '@/lib/domain/wear/totals';
import type { WearView } from '@/lib/domain/wear/view';
import { space } from '@/theme';

import { FrameLate } from './after-paint';
import { DayDetail, PeriodDetail } from './BarDetail';
import { ChartKey } from './ChartKey';
import { Sentence } from './Sentence';
import { TrendChart } from './TrendChart';

const TABS: Choice<Grain>[] = [
  { value: 'day', label: 'Day', testID: 'by-day' },
  { value: 'week', label: 'Week', testID: 'by-week' },
  { value: 'month', label: 'Month', testID: 'by-month' },
];

/** The chart with its tabs and pages, and under it the bar that is being read. */
export function Trend({ view }: { view: WearView }): ReactNode {
  const conventions = useConventions();
  const stages = useSchedule()?.stages;
  const [place, setPlace] = useState<ChartPlace>({ tab: 'day', opened: false, pagesBack: 0 });
  const [chosen, setChosen] = useState<LocalDate | null>(null);
  const [closeUp, setCloseUp] = useState(false);

  const { firstWeekday } = conventions;
  const tracked = trackedRange(view);
  const page = pageAt(place, tracked, firstWeekday);
  const { bars, averages, overall } = chartOf(view, page, page.grain, firstWeekday);
  const selected = barToRead(bars, chosen);

  const show = (next: ChartPlace, date: LocalDate | null = null): void => {
    setPlace(next);
    setChosen(date);
  };
  const turn = (pages: 1 | -1): void => show({ ...place, pagesBack: place.pagesBack + pages });
  const open = ({ first }: Bar): void => show(placeOf(first, { tab: place.tab, opened: true }, tracked, firstWeekday));
  const close = (): void =>
    show(placeOf(page.first, { tab: place.tab, opened: false }, tracked, firstWeekday), page.first);

  const tabs = (
    <SegmentedControl
      label="Chart by"
      options={TABS}
      value={place.tab}
      onChange={(tab) => show({ tab, opened: false, pagesBack: 0 })}
    />
  );
  if (firstLoggedDate(view) === null) {
    return (
      <Card>
        {tabs}
        <BlankState
          icon="bar-chart"
          title="No wear logged yet"
          message="Tap In on Today when your aligners go in, and your chart starts from there."
          action={{ label: 'Go to Today', onPress: () => router.navigate('/') }}
        />
      </Card>
    );
  }

  return (
    <>
      <Card gap="xs" style={styles.card}>
        {tabs}
        <Row gap="none" style={styles.pager}>
          <IconButton icon="chevron-left" label="Earlier" disabled={!page.hasEarlier} onPress={() => turn(1)} />
          <Stack gap="none" grow role="status" accessibilityLiveRegion="polite" accessible>
            <Sentence variant="label" align="center" testID="chart-range">
              {pageName(page, place, view.today, conventions)}
            </Sentence>
            <Sentence align="center">{pageLine(overall, page)}</Sentence>
          </Stack>
          <IconButton icon="chevron-right" label="Later" disabled={!page.hasLater} onPress={() => turn(-1)} />
        </Row>
        <TrendChart
          page={page}
          bars={bars}
          averages={averages}
          aligners={page.grain === 'day' && stages ? alignerSpans(stages, page) : null}
          selected={selected}
          closeUp={closeUp}
          onRead={({ first }) => setChosen(first)}
          onPress={(bar) => (bar.average && bar.first === chosen ? open(bar) : setChosen(bar.first))}
          onTurn={turn}
        />
        <Row justify="space-between" style={styles.foot}>
          <ChartKey bars={bars} hasAverage={averages.some((ms) => ms !== null)} />
          <IconButton
            icon={closeUp ? 'zoom-out' : 'zoom-in'}
            label={closeUp ? 'Show the whole axis' : 'Zoom in on the top of the bars'}
            onPress={() => setCloseUp(!closeUp)}
            testID="chart-zoom"
          />
        </Row>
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
        {page.grain === 'day' ? (
          <DayDetail view={view} bar={selected} />
        ) : (
          <PeriodDetail view={view} bar={selected} grain={page.grain} onOpen={() => open(selected)} />
        )}
      </FrameLate>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  pager: { marginHorizontal: -space.sm, marginTop: space.xs },
  foot: { marginRight: -space.sm },
  back: { marginBottom: space.md },
});
