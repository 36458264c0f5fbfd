import { router } from 'expo-router';
import { type ReactNode, type RefObject, useDeferredValue, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { BlankState } from '@/components/ui/BlankState';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { type Choice, SegmentedControl } from '@/components/ui/Choices';
import { Disclosure } from '@/components/ui/Disclosure';
import { Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/List';
import { Pager } from '@/components/ui/Pager';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { sentences, t } from '@/lib/domain/language';
import { type Bar, barToRead } from '@/lib/domain/stats/periods/bars';
import { type PreparedPage, preparePage } from '@/lib/domain/stats/periods/pages';
import { type ChartPlace, latestPlace, placeOf, trackedRange } from '@/lib/domain/stats/periods/paging';
import { type Grain, includesDate } from '@/lib/domain/stats/periods/periods';
import { addDays, earlierOf, laterOf, type LocalDate } from '@/lib/domain/time/dates';
import type { WearView } from '@/lib/domain/wear/view';
import { space } from '@/theme';

import { DayDetail, PeriodDetail } from './BarDetail';
import { ChartKey } from './ChartKey';
import { Rhythm } from './Rhythm';
import { ScrollToFit } from './ScrollToFit';
import { TrendChart } from './TrendChart';

/** In characters. A longer line over the chart is set smaller, as a second line would move the chart down. */
const LONG_LINE = 36;

const grainChoices = (): Choice<Grain>[] => [
  { value: 'day', label: t('Day'), testID: 'by-day' },
  { value: 'week', label: t('Week'), testID: 'by-week' },
  { value: 'month', label: t('Month'), testID: 'by-month' },
];

interface Reading {
  place: ChartPlace;
  /** A date in the bar that the wearer picked. */
  chosen: LocalDate | null;
  /** Once a bar has been picked its detail stays, so that turning a page does not move the screen. */
  hasDetail?: boolean;
  /** The series that the place was chosen in. Another series opens on its own latest page. */
  seriesId?: string;
}

/** A hook of its own, so that React Compiler keeps the page while only the bar being read changes. */
function usePage(view: WearView, place: ChartPlace): PreparedPage {
  return preparePage(view, place, useConventions());
}

interface TrendProps {
  view: WearView;
  plotHeight: number;
  scrollRef: RefObject<ScrollView | null>;
}

/** The chart with its tabs and pages, and on request the bar that is being read and the rhythm of its days. */
export function Trend({ view, plotHeight, scrollRef }: TrendProps): ReactNode {
  const conventions = useConventions();
  const { firstWeekday } = conventions;
  const seriesId = view.onlySeries?.id;
  const [reading, setReading] = useState<Reading>({ place: latestPlace('day'), chosen: null });
  const { place, chosen } =
    reading.seriesId === seriesId ? reading : { place: latestPlace(reading.place.tab), chosen: null };
  const [presses, setPresses] = useState(0);
  const block = useRef<View>(null);
  const [closeUp, setCloseUp] = useState(true);

  const tracked = trackedRange(view);
  const page = usePage(view, place);
  // The key and the rhythm follow a frame later, so that the bars are drawn first. The zoom button holds the key's row open.
  const laterPage = useDeferredValue<PreparedPage | null>(page, null);
  const selected = barToRead(page.bars, chosen);
  const isByDay = page.grain === 'day';
  const reachable = { first: earlierOf(page.first, tracked.first), last: tracked.last };
  const rhythm = isByDay ? page : selected;

  const show = (next: ChartPlace, date: LocalDate | null = null): void =>
    setReading({ place: next, chosen: date, hasDetail: reading.hasDetail || date !== null, seriesId });
  const read = ({ first }: Bar): void => show(place, first);
  const turn = (pages: 1 | -1): void => show({ ...place, pagesBack: place.pagesBack + pages });
  const open = ({ first }: Bar): void =>
    show(placeOf(laterOf(first, tracked.first), { tab: place.tab, opened: true }, tracked, firstWeekday));
  const close = (): void =>
    show(placeOf(page.first, { tab: place.tab, opened: false }, tracked, firstWeekday), page.first);
  const stepTo = (date: LocalDate): (() => void) | undefined =>
    includesDate(reachable, date)
      ? () => show(includesDate(page, date) ? place : placeOf(date, place, tracked, firstWeekday), date)
      : undefined;
  const steps = { back: stepTo(addDays(selected.first, -1)), forward: stepTo(addDays(selected.last, 1)) };
  const press = (bar: Bar): void => {
    if (bar.average && bar.first === chosen) open(bar);
    else read(bar);
    setPresses((count) => count + 1);
  };

  const tabs = (
    <SegmentedControl
      label={t('Chart by', { context: 'followed by Day, Week or Month' })}
      options={grainChoices()}
      value={place.tab}
      onChange={(tab) => show(latestPlace(tab))}
    />
  );
  if (view.firstLogged === null) {
    return (
      <Card>
        {tabs}
        <BlankState
          icon="bar-chart"
          title={t('No wear logged yet')}
          message={sentences(
            t('Tap In on Today when your aligners go in, and your chart starts from there.'),
            view.treatment.startDate < view.today && t('Earlier days can be added in the Wear Log.'),
          )}
          action={{ label: t('Go to Today'), onPress: () => router.navigate('/') }}
        />
      </Card>
    );
  }

  return (
    <>
      <View ref={block} style={styles.block}>
        <Card gap="xs">
          {tabs}
          <Pager
            back={{ label: t('Earlier'), disabled: !page.hasEarlier, onPress: () => turn(1) }}
            forward={{
              label: t('Later', { context: 'the next page of a chart' }),
              disabled: !page.hasLater,
              onPress: () => turn(-1),
            }}
            style={styles.pager}
          >
            <Text variant="label" align="center" testID="chart-range">
              {page.name}
            </Text>
            <Text variant={page.line.length > LONG_LINE ? 'small' : 'caption'} align="center">
              {page.line}
            </Text>
          </Pager>
          <TrendChart
            page={page}
            selected={selected}
            closeUp={closeUp}
            plotHeight={plotHeight}
            onRead={read}
            onPress={press}
            onTurn={turn}
          />
          <Row gap="none" style={styles.key}>
            {laterPage && <ChartKey page={laterPage} />}
            <IconButton
              icon={closeUp ? 'zoom-out' : 'zoom-in'}
              color="inkMuted"
              label={closeUp ? t('Show an even axis') : t('Show a close-up of the goal')}
              onPress={() => setCloseUp(!closeUp)}
              style={styles.zoom}
              testID="chart-zoom"
            />
          </Row>
          {place.opened && (
            <Button
              variant="secondary"
              icon="arrow-back"
              label={place.tab === 'week' ? t('Back to weeks') : t('Back to months')}
              onPress={close}
              style={styles.back}
            />
          )}
        </Card>
        {!reading.hasDetail ? null : isByDay ? (
          <DayDetail view={view} bar={selected} steps={steps} />
        ) : (
          <PeriodDetail view={view} bar={selected} steps={steps} grain={page.grain} onOpen={() => open(selected)} />
        )}
        <ScrollToFit block={block} scrollRef={scrollRef} requests={presses} />
      </View>
      {laterPage && (
        <ListGroup>
          <Disclosure title={t('Daily rhythm')} testID="open-rhythm">
            <Rhythm view={view} first={rhythm.first} last={rhythm.last} chosen={isByDay ? selected.first : null} />
          </Disclosure>
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.md },
  pager: { marginHorizontal: -space.lg + 1 },
  key: { marginRight: -space.md, marginBottom: -space.sm },
  zoom: { marginLeft: 'auto' },
  back: { marginTop: space.sm },
});
