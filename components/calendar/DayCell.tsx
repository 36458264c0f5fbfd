import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useConventions, useToday } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import { type CalendarDay, careTypesOn, describeCalendarDay } from '@/lib/domain/stats/calendar-days';
import type { LocalDate } from '@/lib/domain/time/dates';
import { formatDate } from '@/lib/domain/time/format';
import { radius, space, themedStyles, TONE_COLORS, useTheme } from '@/theme';

import { CARE_ICONS, CHANGE_ICON, TIME_OFF_ICONS } from './care-icons';

const ICON_SIZE = 13;
const KIND_MARKS = { tapped: '', empty: '', estimated: '*', unconfirmed: '?' };
const MOST_ICONS = 3;
const DISC_SIZE = 32;
/** Seven columns leave no room for more. The day's sheet has the same facts at any size. */
export const GRID_TEXT_SCALE = 1.25;

export function DayCell({ day, onOpen }: { day: CalendarDay; onOpen(date: LocalDate): void }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { date, percent, verdict, kind, notCounted, isStart, aligner } = day;
  const isToday = useToday() === date;
  const label = [formatDate(date, 'long', useConventions()), ...describeCalendarDay(day)].join(', ');
  const icons = careTypesOn(day).map((type) => CARE_ICONS[type]);
  if (notCounted === 'pause' || notCounted === 'untracked') icons.unshift(TIME_OFF_ICONS[notCounted]);
  if (verdict === 'travel') icons.unshift('flight');
  const shown = icons.length > MOST_ICONS ? [...icons.slice(0, MOST_ICONS - 1), 'more-horiz' as const] : icons;
  const tone = verdict && TONE_COLORS[verdict];
  const toned = tone && { backgroundColor: colors[tone.fill], borderColor: colors[tone.edge] };
  return (
    <Tappable
      aria-label={isToday ? `${t('Today')}, ${label}` : label}
      onPress={() => onOpen(date)}
      style={styles.target}
      testID={`day-${date}`}
    >
      <View style={[styles.disc, toned, isToday && styles.today]}>
        <Text variant="label" tabular color={tone?.ink} maxFontSizeMultiplier={GRID_TEXT_SCALE}>
          {Number(date.slice(8))}
        </Text>
      </View>
      {percent !== null && (
        <Text variant="small" allowFontScaling={false}>
          {`${percent}%${KIND_MARKS[kind]}`}
        </Text>
      )}
      {isStart && (
        <View style={styles.badge}>
          <Icon name={CHANGE_ICON} size={11} color="onPrimary" />
          <Text variant="small" strong color="onPrimary" allowFontScaling={false}>
            {aligner?.number}
          </Text>
        </View>
      )}
      {shown.length > 0 && (
        <View style={styles.icons}>
          {shown.map((name) => (
            <Icon key={name} name={name} size={ICON_SIZE} />
          ))}
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center', minHeight: 54, gap: 1, paddingBottom: 7 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderWidth: 2, borderColor: colors.primary },
  badge: {
    minHeight: 15,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    marginTop: 1,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  icons: { flexDirection: 'row' },
}));
