import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { haptic } from '@/lib/device/alerts/haptics';
import { type Phrase, t } from '@/lib/domain/language';
import { radius, size, space, themedStyles, useTheme } from '@/theme';

export const TABS: { route: string; testID: string; label: Phrase; icon: IconName }[] = [
  { route: '(today)', testID: 'tab-today', label: () => t('Today'), icon: 'home' },
  { route: 'stats', testID: 'tab-stats', label: () => t('Stats'), icon: 'bar-chart' },
  { route: 'calendar', testID: 'tab-calendar', label: () => t('Calendar'), icon: 'calendar-today' },
  { route: 'more', testID: 'tab-more', label: () => t('More'), icon: 'grid-view' },
];

/** How far above the screen's foot the bar floats. */
export function useTabBarLift(): number {
  return Math.max(useSafeAreaInsets().bottom, space.md);
}

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  selected: boolean;
}

/** A component of its own, so that a change of tab draws only the two that changed. */
function Tab({ tab, selected, navigation }: TabProps): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'ink' : 'inkMuted';
  const open = (): void => {
    haptic('select');
    // A second press returns to a tab's first screen, and Today always opens on the toggle.
    navigation.navigate(tab.route, selected || tab === TABS[0] ? { screen: 'index', pop: true } : undefined);
  };
  return (
    <Tappable
      role="tab"
      aria-label={tab.label()}
      aria-selected={selected}
      testID={tab.testID}
      onPress={open}
      style={styles.tab}
    >
      <View style={[styles.tile, selected && styles.tileSelected]}>
        <Icon name={tab.icon} color={ink} />
      </View>
      <Text variant="small" strong={selected} color={ink} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {tab.label()}
      </Text>
    </Tappable>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const bottom = useTabBarLift();
  return (
    <View role="navigation" style={[styles.dock, { paddingBottom: bottom }]}>
      {/* Content fades out behind the bar, whose edge would be lost against a card. */}
      <LinearGradient
        colors={[`${colors.canvas}00`, `${colors.canvas}CC`, colors.canvas]}
        locations={[0, 0.35, 0.9]}
        style={styles.fade}
      />
      <View style={styles.bar}>
        {/* Android blurs only by redrawing the screen behind, which costs more than it shows. */}
        {Platform.OS !== 'android' && <BlurView tint={scheme} intensity={50} style={styles.frost} />}
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(({ key, name }, index) => {
            const tab = TABS.find(({ route }) => route === name);
            if (!tab) return null;
            return <Tab key={key} tab={tab} selected={state.index === index} navigation={navigation} />;
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: space.lg,
    paddingHorizontal: size.tabBarInset,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 440,
    borderRadius: radius.bar,
    boxShadow: `0 8px 24px ${colors.shadow}, 0 2px 6px ${colors.shadow}`,
  },
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  frost: { ...StyleSheet.absoluteFill, borderRadius: radius.bar, overflow: 'hidden' },
  tabs: {
    height: size.tabBar,
    flexDirection: 'row',
    borderRadius: radius.bar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: Platform.OS === 'android' ? colors.surface : colors.bar,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1, borderRadius: radius.bar },
  tile: { padding: 7, borderRadius: radius.control - 2 },
  tileSelected: { backgroundColor: colors.track },
}));
