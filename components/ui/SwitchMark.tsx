import type { ReactNode } from 'react';
import { Animated, Platform, Switch, View } from 'react-native';

import { useEased } from '@/hooks/useMotion';
import { radius, themedStyles, useTheme } from '@/theme';

const TRAVEL = 20;

/** react-native-web's switch is a checkbox input, which may not sit inside the row that is the real control. */
function DrawnSwitch({ on }: { on: boolean }): ReactNode {
  const styles = useStyles();
  const translateX = useEased(on ? TRAVEL : 0, 150);
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <Animated.View style={[styles.knob, { transform: [{ translateX }] }]} />
    </View>
  );
}

/** The picture of a switch. The row around it takes the press and speaks for it. */
export function SwitchMark({ on }: { on: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.inert}>
      {Platform.OS === 'web' ? (
        <DrawnSwitch on={on} />
      ) : (
        <Switch value={on} trackColor={{ true: colors.sage, false: colors.outline }} thumbColor={colors.knob} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  inert: { pointerEvents: 'none' },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.sage },
  knob: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.knob },
}));
