import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { coverageLine, divisorOf, goalMetLine, loggedCount } from '@/lib/domain/stats/figures/basis';
import {
  averageChangeMs,
  type Comparison,
  comparisonOf,
  countedRange,
  hitRate,
  hitRateChange,
} from '@/lib/domain/stats/figures/comparison';
import { formatFigure, formatRange, formatRate, unitOf } from '@/lib/domain/stats/wording';
import { formatBriefDuration } from '@/lib/domain/time/format';
import type { WearView } from '@/lib/domain/wear/view';
import { countOf } from '@/lib/domain/wording';
import { space, themedStyles, typography } from '@/theme';

import { Sentence } from './Sentence';
import { type Working, WorkingSheet } from './WorkingSheet';

/** At ordinary text size, two cards of this width fit side by side on the narrowest phone. */
const NARROWEST_CARD = 136;
const ARROW_HEIGHT = 8;
const SHOWS_WORKING = 'Shows how this is worked out';

interface CardProps {
  view: WearView;
  comparison: Comparison;
  onPress(): void;
}

interface ChangeProps {
  change: number;
  format(size: number): string;
  length: number;
}

function changeLine({ change, format }: ChangeProps, { previous }: Comparison): string {
  const before = `the ${previous ? divisorOf(previous) : 'days'} before`;
  return change === 0 ? `Same as ${before}` : `${change > 0 ? 'Up' : 'Down'} ${format(Math.abs(change))} on ${before}`;
}

function Change({ change, format, length }: ChangeProps): ReactNode {
  const styles = useStyles();
  const isUp = change > 0;
  const onFirstLine = {
    marginTop: (typography.caption.lineHeight * useWindowDimensions().fontScale - ARROW_HEIGHT) / 2,
  };
  return (
    <Row gap="xs" align="flex-start" style={styles.change}>
      {change !== 0 && <View style={[styles.arrow, isUp ? styles.up : styles.down, onFirstLine]} />}
      <Text variant="caption">
        <Text variant="caption" strong color={change === 0 ? 'inkMuted' : isUp ? 'sageText' : 'clayText'}>
          {change === 0 ? 'Same' : format(Math.abs(change))}
        </Text>
        {` ${change === 0 ? 'as' : 'vs'} prior ${length === 7 ? 'week' : 'month'}`}
      </Text>
    </Row>
  );
}

function sentences(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join('. ');
}

function AverageCard({ view, comparison, onPress }: CardProps): ReactNode {
  const styles = useStyles();
  const conventions = useConventions();
  const { fontScale, width } = useWindowDimensions();
  const { length, current } = comparison;
  const range = countedRange(current);
  const changeMs = averageChangeMs(comparison);
  const change = changeMs !== null && { change: changeMs, format: formatBriefDuration, length };
  const [name, figure] = [`${length}-${unitOf(current)} average`, formatFigure(current.averageMs)];
  const dates = range && formatRange(range, view.today, conventions);
  const coverage = coverageLine(view, current, length, conventions);
  const isNarrow = width < 360;
  return (
    <Card
      gap="none"
      onPress={onPress}
      aria-label={sentences(
        range ? `${name}: ${figure}` : name,
        dates,
        change && changeLine(change, comparison),
        coverage,
      )}
      accessibilityHint={SHOWS_WORKING}
      style={[styles.half, isNarrow && styles.narrow, { flexBasis: NARROWEST_CARD * fontScale }]}
    >
      <Text variant="eyebrow" style={isNarrow && styles.narrowName}>
        {name}
      </Text>
      <Text variant="figure" testID={`average-${length}`} style={[styles.figure, isNarrow && styles.narrowFigure]}>
        {figure}
      </Text>
      {dates && !coverage && <Text variant="caption">{dates}</Text>}
      {change && <Change {...change} />}
      {coverage && <Sentence>{coverage}</Sentence>}
    </Card>
  );
}

function HitRateCard({ view, comparison, onPress }: CardProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const conventions = useConventions();
  const { length, current } = comparison;
  const range = countedRange(current);
  const points = hitRateChange(comparison);
  const change = points !== null && { change: points, format: (size: number) => countOf(size, 'point'), length };
  const figure = formatRate(hitRate(current));
  const logged = loggedCount(current);
  const title = range ? goalMetLine(current) : 'Goal hit rate';
  const detail = range ? formatRange(range, view.today, conventions) : coverageLine(view, current, length, conventions);
  return (
    <Card
      onPress={onPress}
      aria-label={sentences(
        range && `Goal hit rate: ${figure}`,
        title,
        detail,
        change && changeLine(change, comparison),
        logged,
      )}
      accessibilityHint={SHOWS_WORKING}
    >
      <Row wrap>
        <Stack gap="none" style={{ flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST_CARD * fontScale }}>
          <Text variant="label">{title}</Text>
          <View style={useStyles().spread}>
            <Text variant="caption">{logged ? `${detail} · ${logged}` : detail}</Text>
            {change && <Change {...change} />}
          </View>
        </Stack>
        <Text variant="figure" testID="hit-rate">
          {figure}
        </Text>
      </Row>
    </Card>
  );
}

export function FigureCards({ view }: { view: WearView }): ReactNode {
  const [working, setWorking] = useState<Working | null>(null);
  const [week, month] = [comparisonOf(view, 7), comparisonOf(view, 30)];
  return (
    <>
      <Row wrap gap="md" align="stretch">
        <AverageCard view={view} comparison={week} onPress={() => setWorking({ figure: 'average', length: 7 })} />
        <AverageCard view={view} comparison={month} onPress={() => setWorking({ figure: 'average', length: 30 })} />
      </Row>
      <HitRateCard view={view} comparison={month} onPress={() => setWorking({ figure: 'hit-rate', length: 30 })} />
      {working && <WorkingSheet view={view} {...working} onClose={() => setWorking(null)} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  half: { flexGrow: 1, flexShrink: 1 },
  figure: { marginVertical: 2 },
  change: { maxWidth: '100%' },
  narrow: { paddingHorizontal: space.md },
  narrowName: { letterSpacing: 0.6 },
  narrowFigure: { fontSize: 22 },
  spread: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  arrow: { borderLeftWidth: 5, borderRightWidth: 5, borderLeftColor: 'transparent', borderRightColor: 'transparent' },
  up: { borderBottomWidth: ARROW_HEIGHT, borderBottomColor: colors.sageText },
  down: { borderTopWidth: ARROW_HEIGHT, borderTopColor: colors.clayText },
}));
