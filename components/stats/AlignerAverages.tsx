import { type ReactNode, useState } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { type AlignerWear, leastWornLine, wearByAligner } from '@/lib/domain/stats/figures/aligners';
import { doubtLine, goalMetLine, loggedDaysLine } from '@/lib/domain/stats/figures/basis';
import { lookOf } from '@/lib/domain/stats/chart/shapes';
import { dotted, formatFigure, formatRange, STANDING_NAMES } from '@/lib/domain/stats/wording';
import type { LocalDate } from '@/lib/domain/time/dates';
import { HOUR } from '@/lib/domain/time/units';
import type { WearView } from '@/lib/domain/wear/view';
import { space, themedStyles, useTheme } from '@/theme';

import { barStyle } from './chart-look';
import { Section } from './Section';
import { Sentence } from './Sentence';

const SHOWN_AT_FIRST = 4;
/** A bar starts at the goal and reaches at most this far either way, so that 20 minutes can be seen. */
const REACH_HOURS = 2;

function AlignerRow({ wear, today }: { wear: AlignerWear; today: LocalDate }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const conventions = useConventions();
  const { name, wornMs, goalMs, standing, average, stints, datesEstimated } = wear;
  const reach = 50 * Math.max(-1, Math.min(1, ((wornMs ?? 0) - goalMs) / (REACH_HOURS * HOUR)));
  const placed: ViewStyle = { left: `${50 + Math.min(0, reach)}%`, width: `${Math.abs(reach)}%` };
  const dates = stints.map((stint) => formatRange(stint, today, conventions)).join(' and ');
  const figure = formatFigure(wornMs);
  const basis = dotted(loggedDaysLine(average) ?? goalMetLine(average), doubtLine(average.days));
  const detail = `${datesEstimated ? 'About ' : ''}${dates} · ${basis}`;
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
          {lookOf(wear) === 'met' && <Icon name="check" size={16} color="sageText" />}
          {standing === 'running' && <Text variant="caption">so far</Text>}
          <Text variant="label" tabular>
            {figure}
          </Text>
        </Row>
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, barStyle(lookOf(wear), colors), placed]} />
        <View style={styles.goal} />
      </View>
      <Sentence>{detail}</Sentence>
    </Stack>
  );
}

export function AlignerAverages({ view }: { view: WearView }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const all = wearByAligner(view, { first: view.countedFrom, last: view.today });
  if (all.length === 0) return null;
  const shown = all.slice(showsAll ? 0 : -SHOWN_AT_FIRST).reverse();
  const least = leastWornLine(all);
  return (
    <Section title="Daily average for each aligner">
      <Card gap="lg" testID="aligner-averages">
        {least && (
          <Sentence color="ink" testID="least-worn">
            {least}
          </Sentence>
        )}
        {shown.map((wear) => (
          <AlignerRow key={wear.name} wear={wear} today={view.today} />
        ))}
        <Text variant="small">{`The mark is your goal. Bars reach up to ${REACH_HOURS} h either side.`}</Text>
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
  track: { height: 10, marginVertical: 2, borderRadius: 3, backgroundColor: colors.track },
  fill: { position: 'absolute', height: '100%', borderRadius: 3, borderWidth: 1 },
  goal: {
    position: 'absolute',
    top: -3,
    left: '50%',
    width: 2,
    height: space.lg,
    marginLeft: -1,
    backgroundColor: colors.ink,
  },
}));
