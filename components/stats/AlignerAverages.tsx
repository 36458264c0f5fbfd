import { type ReactNode, useState } from 'react';
import { type DimensionValue, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { useSchedule } from '@/hooks/useSchedule';
import { type AlignerWear, wearByAligner } from '@/lib/domain/stats/aligners';
import { countedRange } from '@/lib/domain/stats/comparison';
import { formatFigure, formatRange, goalMetLine, loggedDaysLine, STANDING_NAMES } from '@/lib/domain/stats/wording';
import type { LocalDate } from '@/lib/domain/time/dates';
import { DAY } from '@/lib/domain/time/units';
import type { WearView } from '@/lib/domain/wear/view';
import { radius, space, themedStyles } from '@/theme';

import { barStyles } from './chart-look';
import { Section } from './Section';
import { Sentence } from './Sentence';

const SHOWN_AT_FIRST = 4;

function AlignerRow({ wear, scaleMs, today }: { wear: AlignerWear; scaleMs: number; today: LocalDate }): ReactNode {
  const styles = useStyles();
  const { number, wornMs, goalMs, standing, average } = wear;
  const share = (ms: number | null): DimensionValue => `${((ms ?? 0) * 100) / scaleMs}%`;
  const look = standing === 'met' || standing === 'running' ? styles[standing] : styles.missed;
  const dates = formatRange(countedRange(average) ?? wear, today, useConventions());
  const [name, figure] = [`Aligner ${number}`, formatFigure(wornMs)];
  const detail = `${dates} · ${loggedDaysLine(average) ?? goalMetLine(average)}`;
  return (
    <Stack
      gap="xs"
      accessible
      role="img"
      aria-label={`${name}: ${figure} a day, ${STANDING_NAMES[standing].toLowerCase()}. ${detail}`}
    >
      <Row wrap gap="xs" justify="space-between">
        <Text variant="label">{name}</Text>
        <Row gap="xs">
          {standing === 'met' && <Icon name="check" size={16} color="sageText" />}
          {standing === 'running' && <Text variant="caption">so far</Text>}
          <Text variant="label" tabular>
            {figure}
          </Text>
        </Row>
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, look, { width: share(wornMs) }]} />
        <View style={[styles.goal, { left: share(goalMs) }]} />
      </View>
      <Sentence>{detail}</Sentence>
    </Stack>
  );
}

export function AlignerAverages({ view }: { view: WearView }): ReactNode {
  const stages = useSchedule()?.stages;
  const [showsAll, setShowsAll] = useState(false);
  const all = stages ? wearByAligner(view, stages, { first: view.plan.startDate, last: view.today }) : [];
  if (all.length === 0) return null;
  const shown = (showsAll ? [...all] : all.slice(-SHOWN_AT_FIRST)).reverse();
  const scaleMs = Math.max(DAY, ...shown.map(({ wornMs }) => wornMs ?? 0));
  return (
    <Section title="Daily average for each aligner">
      <Card gap="lg" testID="aligner-averages">
        {shown.map((wear) => (
          <AlignerRow key={wear.number} wear={wear} scaleMs={scaleMs} today={view.today} />
        ))}
        <Text variant="small">The upright mark is your goal.</Text>
        {all.length > SHOWN_AT_FIRST && (
          <Button
            variant="secondary"
            label={showsAll ? 'Show fewer' : `Show all ${all.length}`}
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
      </Card>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  ...barStyles(colors),
  track: { height: 10, marginVertical: 2, borderRadius: radius.sm, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radius.sm, borderWidth: 1 },
  goal: { position: 'absolute', top: -3, width: 2, height: space.lg, marginLeft: -1, backgroundColor: colors.ink },
}));
