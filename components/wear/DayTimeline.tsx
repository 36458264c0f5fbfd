import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import type { Span } from '@/lib/domain/time/spans';
import { isListed } from '@/lib/domain/wear/days/breaks';
import { hourMarks, timedWear, type WearDay } from '@/lib/domain/wear/days/day';
import { hourLabel, spokenTimeline } from '@/lib/domain/wear/days/labels';
import { space, themedStyles, typography } from '@/theme';

const MARK_WIDTH = 56;
const MARK_SCALE = 1.3;

const percent = (share: number): DimensionValue => `${share * 100}%`;

/** A whole day or night: wear in sage, in outline where it is estimated, breaks in clay, and those still `ahead` dashed. */
export function DayTimeline({ day, ahead = [] }: { day: WearDay; ahead?: Span[] }): ReactNode {
  const styles = useStyles();
  const conventions = useConventions();
  const worn = timedWear(day);
  // Only its total is known, and an empty track would say that the aligners were never in.
  if (worn.length === 0 && day.wornMs > 0) return null;
  // A day sleeper's night runs on past its noon.
  const length = Math.max(day.to, day.worn.at(-1)?.to ?? 0) - day.from;
  const placed = ({ from, to }: Span): { left: DimensionValue; width: DimensionValue } => ({
    left: percent((from - day.from) / length),
    width: percent((to - from) / length),
  });
  const marks = hourMarks(day, length);
  return (
    <View role="img" aria-label={spokenTimeline(day, conventions)} accessible style={styles.timeline}>
      <View style={styles.track}>
        {worn.map((piece) => (
          <View
            key={piece.from}
            style={[styles.piece, piece.kind === 'estimated' ? styles.estimated : styles.worn, placed(piece)]}
          />
        ))}
        {day.breaks.filter(isListed).map((gap) => (
          <View key={gap.from} style={[styles.piece, styles.out, placed(gap.onDay)]} />
        ))}
        {ahead.map((span) => (
          <View key={span.from} style={[styles.piece, styles.ahead, placed(span)]} />
        ))}
      </View>
      <View aria-hidden style={styles.marks}>
        {marks.map(({ hour, position }) => (
          <Text
            key={position}
            variant="small"
            maxFontSizeMultiplier={MARK_SCALE}
            style={
              position === 0
                ? undefined
                : position === 1
                  ? styles.lastMark
                  : [styles.innerMark, { left: percent(position) }]
            }
          >
            {hourLabel(hour, conventions)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  timeline: { gap: space.xs },
  track: { height: 16, borderRadius: 5, overflow: 'hidden', backgroundColor: colors.track },
  piece: { position: 'absolute', top: 0, bottom: 0, minWidth: 2 },
  worn: { borderRadius: 4, backgroundColor: colors.sage },
  out: { top: 3, bottom: 3, backgroundColor: colors.claySoft },
  marks: { flexDirection: 'row', minHeight: typography.small.lineHeight },
  innerMark: { position: 'absolute', width: MARK_WIDTH, marginLeft: -MARK_WIDTH / 2, textAlign: 'center' },
  estimated: { borderRadius: 4, borderWidth: 1, borderColor: colors.sage, backgroundColor: colors.closeFill },
  ahead: { minWidth: 6, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.clay },
  lastMark: { marginLeft: 'auto' },
}));
