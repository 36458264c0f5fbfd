import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { t } from '@/lib/domain/language';
import { type CategoryShare, formatShare, WHOLE_SHARE } from '@/lib/domain/money/expenses';
import { useTheme } from '@/theme';

import { CATEGORY_LOOKS } from './labels';

const RADIUS = 92;
const DIAMETER = 2 * RADIUS;
const ICON_SIZE = 16;
const ICON_DISTANCE = 0.78 * RADIUS;
/** A thinner slice has no room for its icon. */
const SHARE_FOR_ICON = 55;

/** Clockwise from the top. */
function pointAt(share: number, distance: number): [x: number, y: number] {
  const angle = (2 * Math.PI * share) / WHOLE_SHARE;
  return [RADIUS + distance * Math.sin(angle), RADIUS - distance * Math.cos(angle)];
}

function wedge(from: number, share: number): string {
  const largeArc = Number(share > WHOLE_SHARE / 2);
  const [start, end] = [pointAt(from, RADIUS), pointAt(from + share, RADIUS)];
  return `M${RADIUS},${RADIUS} L${start} A${RADIUS},${RADIUS} 0 ${largeArc} 1 ${end} Z`;
}

/** Each slice carries its category's icon, so that colour is not all that ties it to the key. */
export function CategoryPie({ shares }: { shares: CategoryShare[] }): ReactNode {
  const { colors } = useTheme();
  const slices = shares
    .flatMap(({ category, share }) => (share ? { category, share } : []))
    .map(({ category, share }, index, drawn) => ({
      ...CATEGORY_LOOKS[category],
      category,
      share,
      from: drawn.slice(0, index).reduce((sum, earlier) => sum + earlier.share, 0),
    }));
  if (slices.length === 0) return null;
  const description = slices.map(({ label, share }) => `${label()} ${formatShare(share)}`).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('Pie chart: {shares}', { shares: description })}
      testID="expense-pie"
      style={styles.pie}
    >
      <Svg width={DIAMETER} height={DIAMETER}>
        {slices.map(({ category, color, from, share }) =>
          // An arc that ends where it starts draws nothing.
          share === WHOLE_SHARE ? (
            <Circle key={category} cx={RADIUS} cy={RADIUS} r={RADIUS} fill={colors[color]} />
          ) : (
            <Path
              key={category}
              d={wedge(from, share)}
              fill={colors[color]}
              stroke={colors.surface}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          ),
        )}
      </Svg>
      {slices
        .filter(({ share }) => share >= SHARE_FOR_ICON)
        .map(({ category, icon, from, share }) => {
          const [left, top] = pointAt(from + share / 2, share === WHOLE_SHARE ? 0 : ICON_DISTANCE);
          return (
            <View key={category} style={[styles.icon, { left, top }]}>
              <Icon name={icon} size={ICON_SIZE} color="surface" />
            </View>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  pie: { width: DIAMETER, height: DIAMETER, alignSelf: 'center' },
  icon: { position: 'absolute', margin: -ICON_SIZE / 2 },
});
