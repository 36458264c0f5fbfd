import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useConventions, useToday } from '@/hooks/useClock';
import { type CalendarDay, careTypesOn, describeCalendarDay } from '@/lib/domain/plan/calendar-days';
import type { LocalDate } from '@/lib/domain/time/dates';
import { formatDate, formatDuration } from '@/lib/domain/time/format';
import { radius, themedStyles } from '@/theme';

import { CARE_ICONS, TIME_OFF_ICONS } from './care-icons';
import { ChangeBadge } from './ChangeBadge';

const ICON_SIZE = 13;
const KIND_MARKS = { tapped: '', empty: '', estimated: '*', unconfirmed: '?' };
const MOST_ICONS = 3;
/** Seven columns leave no room for more. The day's sheet has the same facts at any size. */
export const GRID_TEXT_SCALE = 1.25;

/** `21h30`, as a cell has no room for `21 h 30 m`. */
function compactHours(wornMs: number): string {
  return formatDuration(wornMs).replace(/[\sm]/g, '');
}

export function DayCell({ day, onOpen }: { day: CalendarDay; onOpen(date: LocalDate): void }): ReactNode {
  const styles = useStyles();
  const { date, percent, wornMs, kind, notCounted, isStart, aligner, isOver } = day;
  const isToday = useToday() === date;
  const label = [formatDate(date, 'long', useConventions()), ...describeCalendarDay(day)].join(', ');
  const icons = careTypesOn(day).map((type) => CARE_ICONS[type]);
  if (notCounted === 'pause' || notCounted === 'untracked') icons.unshift(TIME_OFF_ICONS[notCounted]);
  const shown = icons.length > MOST_ICONS ? [...icons.slice(0, MOST_ICONS - 1), 'more-horiz' as const] : icons;
  const isJudged = percent !== null && kind !== 'unconfirmed';
  const met = isJudged && day.met;
  const fellShort = isJudged && !day.met && isOver && wornMs > 0;
  const ink = met ? 'sageText' : fellShort ? 'clayText' : 'inkMuted';
  return (
    <Tappable
      aria-label={isToday ? `Today, ${label}` : label}
      onPress={() => onOpen(date)}
      style={styles.target}
      testID={`day-${date}`}
    >
      <View style={[styles.cell, met && styles.met, fellShort && styles.short, isToday && styles.today]}>
        <Text variant="label" tabular maxFontSizeMultiplier={GRID_TEXT_SCALE}>
          {Number(date.slice(8))}
        </Text>
        {wornMs > 0 && (
          <Text variant="small" strong color={ink} allowFontScaling={false}>
            {compactHours(wornMs)}
          </Text>
        )}
        {percent !== null && (
          <Text variant="small" color={ink} allowFontScaling={false}>
            {`${percent}%${KIND_MARKS[kind]}`}
          </Text>
        )}
        {isStart && <ChangeBadge number={aligner?.number} />}
        {shown.length > 0 && (
          <View style={styles.icons}>
            {shown.map((name) => (
              <Icon key={name} name={name} size={ICON_SIZE} />
            ))}
          </View>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { flexGrow: 1, alignSelf: 'stretch', padding: 1.5 },
  cell: {
    flexGrow: 1,
    minHeight: 62,
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: radius.control - 2,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  met: { backgroundColor: colors.sageTint },
  short: { backgroundColor: colors.clayTint },
  today: { borderColor: colors.primary },
  icons: { flexDirection: 'row', marginTop: 2 },
}));
