import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import { isBlank } from '@/lib/domain/stats/periods/bars';
import { rhythmOf, type RhythmRow, spokenRow } from '@/lib/domain/stats/breaks/rhythm';
import { layOutRhythm } from '@/lib/domain/stats/breaks/rhythm-layout';
import { formatRange, NO_FIGURE } from '@/lib/domain/stats/wording';
import { isWeekend, type LocalDate, weekdayOf } from '@/lib/domain/time/dates';
import { durationWidth, formatDate, formatDuration } from '@/lib/domain/time/format';
import type { WearView } from '@/lib/domain/wear/view';
import { fonts, space, themedStyles, typography, useTheme } from '@/theme';

import { useChartWidth } from './chart-frame';
import { Captions, LARGEST_CHART_TEXT, Shapes } from './chart-look';
import { Key } from './Key';

const ROW_HEIGHT = 19;
const DATE_WIDTH = 46;
const GAP_BEFORE_TOTAL = 6;

/** The words at either end of a row. Weekends are in bold, so that their pattern is easy to pick out. */
function RowWords({ row, height, isChosen }: { row: RhythmRow; height: number; isChosen: boolean }): ReactNode {
  const styles = useStyles();
  const conventions = useConventions();
  const { bar, day } = row;
  const weekend = isWeekend(weekdayOf(day.date));
  const words = { variant: 'small', tabular: true, maxFontSizeMultiplier: LARGEST_CHART_TEXT } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={spokenRow(row, conventions)}
      style={[styles.row, isChosen && styles.chosen, { height }]}
    >
      <Text {...words} strong={weekend} color={weekend ? 'ink' : 'inkMuted'}>
        {formatDate(day.date, 'weekday', conventions)} {Number(day.date.slice(8))}
      </Text>
      <Text {...words} color={bar.standing === 'under' ? 'clayText' : 'inkMuted'}>
        {day.wornMs > 0 && !isBlank(bar) ? formatDuration(day.wornMs) : NO_FIGURE}
      </Text>
    </View>
  );
}

interface RhythmProps {
  view: WearView;
  first: LocalDate;
  last: LocalDate;
  /** The day whose bar is being read. */
  chosen: LocalDate | null;
}

export function Rhythm({ view, first, last, chosen }: RhythmProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const conventions = useConventions();
  const { width, textScale, onLayout } = useChartWidth();
  const rows = rhythmOf(view, { first, last });
  if (rows.every(({ bar, day, pieces }) => pieces.length === 0 && (day.wornMs === 0 || isBlank(bar))))
    return <Text variant="caption">{t('No wear is logged on these days.')}</Text>;

  const [rowHeight, fontSize] = [Math.round(ROW_HEIGHT * textScale), typography.small.fontSize * textScale];
  const plot = {
    left: DATE_WIDTH * textScale,
    top: rowHeight,
    width: width - (DATE_WIDTH + GAP_BEFORE_TOTAL) * textScale - durationWidth(fontSize),
    height: rows.length * rowHeight,
  };
  const layout = layOutRhythm(rows, plot, fontSize, conventions);
  const { tapped, estimated, unconfirmed, break: breaks } = layout.paths;
  const paths = {
    rule: layout.tracksPath,
    worn: tapped + estimated,
    stripes: layout.stripesPath,
    'worn-unconfirmed': unconfirmed,
    change: layout.gridPath,
    break: breaks,
  };

  return (
    <Stack gap="xs" testID="rhythm">
      <Text variant="caption">
        {formatRange({ first: rows[0].day.date, last: rows[rows.length - 1].day.date }, view.today, conventions)}
      </Text>
      <View onLayout={onLayout} style={{ paddingVertical: rowHeight }}>
        {rows.map((row) => (
          <RowWords key={row.day.date} row={row} height={rowHeight} isChosen={row.day.date === chosen} />
        ))}
        <View aria-hidden style={styles.picture}>
          <Svg width={width} height={plot.height + 2 * rowHeight}>
            <Shapes paths={paths} />
            <G fontFamily={fonts.regular} fontSize={fontSize} fill={colors.inkMuted} textAnchor="middle">
              <Captions captions={layout.captions} />
            </G>
          </Svg>
        </View>
      </View>
      <Key
        entries={[
          tapped !== '' && [t('Worn'), 'worn'],
          estimated !== '' && [t('Estimated'), 'worn', 'stripes'],
          unconfirmed !== '' && [t('Unconfirmed'), 'worn-unconfirmed'],
          breaks !== '' && [t('Break', { context: 'noun: time with aligners out' }), 'break'],
        ]}
      />
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  picture: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
  },
  chosen: { backgroundColor: colors.track },
}));
