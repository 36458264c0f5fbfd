import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
// The package's root would also bundle its agenda, timeline and list libraries.
import Calendar from 'react-native-calendars/src/calendar';
import type { DayProps } from 'react-native-calendars/src/calendar/day';

import { Key, type KeyEntry } from '@/components/stats/Key';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Pager } from '@/components/ui/Pager';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import type { CalendarDay } from '@/lib/domain/stats/calendar-days';
import { KEY_NAMES } from '@/lib/domain/stats/wording';
import { addDays, addMonths, eachDate, type LocalDate, startOfWeek } from '@/lib/domain/time/dates';
import { formatDate, formatWeekdayInitial } from '@/lib/domain/time/format';
import { GOAL_TONES } from '@/lib/domain/wear/days/goal';
import { size, space } from '@/theme';

import { DayCell, GRID_TEXT_SCALE } from './DayCell';

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
/** On a narrower screen the card takes the gutters too, so that each day stays a full-sized target. */
const ROOMY_WIDTH = 7 * size.target + 2 * (size.gutter + space.sm);

const OpenDay = createContext<(date: LocalDate) => void>(() => undefined);

/** The library works out a cell's own `date` in the process zone, but finds its marking in UTC. So the day rides there. */
function GridDay({ marking }: Pick<DayProps, 'marking'>): ReactNode {
  const onOpen = useContext(OpenDay);
  return <DayCell day={marking as CalendarDay} onOpen={onOpen} />;
}

function NoHeader(): null {
  return null;
}

/** One line. The marks of estimates and of unconfirmed days are named only in a month that has them. */
function MonthKey({ days }: { days: CalendarDay[] }): ReactNode {
  const has = (kind: CalendarDay['kind']): boolean => days.some((day) => day.percent !== null && day.kind === kind);
  return (
    <Row style={styles.key}>
      <Key
        entries={[
          ...GOAL_TONES.map((tone): KeyEntry => [KEY_NAMES[tone](), tone]),
          has('estimated') && [`* ${t('Estimated')}`],
          has('unconfirmed') && [`? ${t('Unconfirmed')}`],
        ]}
      />
    </Row>
  );
}

interface MonthGridProps {
  /** Its first day. */
  month: LocalDate;
  days: CalendarDay[];
  onMonthChange(month: LocalDate): void;
  onOpenDay(date: LocalDate): void;
}

export function MonthGrid({ month, days, onMonthChange, onOpenDay }: MonthGridProps): ReactNode {
  const conventions = useConventions();
  const isNarrow = useWindowDimensions().width < ROOMY_WIDTH;
  const weekStart = startOfWeek(month, conventions.firstWeekday);
  return (
    <Card flush gap="xs" style={[styles.card, isNarrow && styles.narrow]}>
      <Pager
        back={{ label: t('Previous month'), onPress: () => onMonthChange(addMonths(month, -1)) }}
        forward={{ label: t('Next month'), onPress: () => onMonthChange(addMonths(month, 1)) }}
      >
        <Text variant="heading" level={2} align="center">
          {formatDate(month, 'monthAndYear', conventions)}
        </Text>
      </Pager>
      <Row gap="none" aria-hidden>
        {eachDate(weekStart, addDays(weekStart, 6)).map((date) => (
          <Text key={date} variant="small" align="center" grow maxFontSizeMultiplier={GRID_TEXT_SCALE}>
            {formatWeekdayInitial(date)}
          </Text>
        ))}
      </Row>
      <OpenDay value={onOpenDay}>
        <Calendar
          key={month}
          current={month}
          firstDay={conventions.firstWeekday}
          markedDates={Object.fromEntries(days.map((day) => [day.date, day as object]))}
          dayComponent={GridDay}
          customHeader={NoHeader}
          hideExtraDays
          theme={THEME}
          style={styles.grid}
          testID="month-grid"
        />
      </OpenDay>
      <MonthKey days={days} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm - 1 },
  narrow: { marginHorizontal: space.xs - size.gutter, paddingHorizontal: 0 },
  key: { paddingHorizontal: space.md, paddingBottom: space.sm },
  grid: { paddingLeft: 0, paddingRight: 0 },
});
