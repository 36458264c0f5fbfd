import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row, Stack, useShareOfRow } from '@/components/ui/Layout';
import { FIGURE, Sentence, WithFigure } from '@/components/ui/Sentence';
import { LARGE_TYPE_SCALE, Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import { breakHabits } from '@/lib/domain/stats/breaks/breaks';
import { coverageLine } from '@/lib/domain/stats/figures/basis';
import { changeLine, type Comparison, comparisonOf, hitRate } from '@/lib/domain/stats/figures/comparison';
import { mainFinding, type Share, sharesLine, sharesOf } from '@/lib/domain/stats/figures/verdicts';
import { formatFigure, formatRate, trailingAverageName, unitOf } from '@/lib/domain/stats/wording';
import { durationWidth } from '@/lib/domain/time/format';
import type { WearView } from '@/lib/domain/wear/view';
import { type Colors, radius, size, space, TONE_COLORS, typography, useTheme } from '@/theme';

import { type Working, WorkingSheet } from './WorkingSheet';

/** At ordinary text size, two cards of this width fit side by side on the narrowest phone. */
const NARROWEST_CARD = 136;
const NARROW_FIGURE = 22;

interface CardProps {
  view: WearView;
  comparison: Comparison;
  onPress(): void;
}

/** The largest type that keeps an average on one line of its card. */
function figureSize(screenWidth: number, fontScale: number, isNarrow: boolean): number {
  const row = Math.min(screenWidth, size.column) - 2 * size.gutter;
  const half = (row - space.md) / 2;
  const card = half >= NARROWEST_CARD * fontScale ? half : row;
  const room = card - (isNarrow ? space.md : space.lg) - space.sm;
  const fitting = room / durationWidth(Math.min(fontScale, LARGE_TYPE_SCALE));
  return Math.min(isNarrow ? NARROW_FIGURE : typography.figure.fontSize, Math.floor(fitting));
}

function AverageCard({ view, comparison, onPress, isDense }: CardProps & { isDense: boolean }): ReactNode {
  const { fontScale, width } = useWindowDimensions();
  const { length, current } = comparison;
  const change = changeLine(comparison);
  const coverage = coverageLine(view, current, length, useConventions());
  const isNarrow = width < 360;
  const variant = isDense ? 'small' : 'caption';
  return (
    <Card
      gap="none"
      onPress={onPress}
      accessibilityHint={t('Shows how this is worked out')}
      style={[styles.half, isNarrow && styles.narrow, useShareOfRow(NARROWEST_CARD)]}
    >
      <Text variant="eyebrow" style={isNarrow && styles.narrowName}>
        {trailingAverageName(length, current)}
      </Text>
      <Text
        variant="figure"
        testID={`average-${length}`}
        style={[styles.figure, { fontSize: figureSize(width, fontScale, isNarrow) }]}
      >
        {formatFigure(current.averageMs)}
      </Text>
      {change && <Sentence variant={variant}>{change}</Sentence>}
      {coverage && <Sentence variant={variant}>{coverage}</Sentence>}
    </Card>
  );
}

function shareStyle(standing: Share['standing'], colors: Colors): ViewStyle {
  if (standing === 'unlogged') return { borderColor: colors.outline, borderStyle: 'dashed' };
  const { fill, edge } = TONE_COLORS[standing];
  return { backgroundColor: colors[fill], borderColor: colors[edge] };
}

/** The hit rate, how the other days fell, and what made the most difference to them. */
function DaysCard({ view, comparison: { current }, onPress }: CardProps): ReactNode {
  const { colors } = useTheme();
  const shares = sharesOf(view, current);
  const daysMet = t('{unit, select, night {{rate} of nights met} other {{rate} of days met}}', {
    unit: unitOf(current),
    rate: FIGURE,
    context: 'share of days with the goal met',
  });
  return (
    <Card onPress={onPress} accessibilityHint={t('Shows how this is worked out')} testID="days-card">
      <Row wrap gap="xs" align="baseline" justify="space-between">
        <WithFigure variant="label" words={daysMet} figure={formatRate(hitRate(current))} testID="hit-rate" />
        {/* The 30-day card counts the days that were not logged. */}
        <Text variant="caption">{sharesLine(shares.filter(({ standing }) => standing !== 'unlogged'))}</Text>
      </Row>
      {shares.length > 0 && (
        <>
          <View style={styles.shares}>
            {shares.map(({ standing, days }) => (
              <View key={standing} style={[styles.share, shareStyle(standing, colors), { flex: days }]} />
            ))}
          </View>
          <Sentence color="ink" testID="main-finding">
            {mainFinding(view, current, breakHabits(view, current.days))}
          </Sentence>
        </>
      )}
    </Card>
  );
}

export function FigureCards({ view, onHeight }: { view: WearView; onHeight(height: number): void }): ReactNode {
  const [working, setWorking] = useState<Working | null>(null);
  const conventions = useConventions();
  const [week, month] = [comparisonOf(view, 7), comparisonOf(view, 30)];
  // A card with both of its notes would push the chart off the first screen, so the notes are then set smaller.
  const isDense = [week, month].some(
    (each) => changeLine(each) && coverageLine(view, each.current, each.length, conventions),
  );
  return (
    <Stack onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onHeight(layout.height)}>
      <Row wrap gap="md" align="stretch">
        {[week, month].map((each) => (
          <AverageCard
            key={each.length}
            view={view}
            comparison={each}
            isDense={isDense}
            onPress={() => setWorking({ figure: 'average', length: each.length })}
          />
        ))}
      </Row>
      <DaysCard view={view} comparison={month} onPress={() => setWorking({ figure: 'hit-rate', length: 30 })} />
      {working && <WorkingSheet view={view} {...working} onClose={() => setWorking(null)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  half: { paddingRight: space.sm },
  figure: { marginVertical: 2 },
  narrow: { paddingLeft: space.md, paddingRight: space.xs },
  narrowName: { letterSpacing: 0.2 },
  shares: { flexDirection: 'row', gap: 2 },
  share: { height: 10, borderRadius: radius.pill, borderWidth: 1 },
});
