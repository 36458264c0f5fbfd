import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { TabBar, TABS, useTabBarLift } from '@/components/shell/TabBar';
import { StatsPreload } from '@/components/stats/StatsPreload';
import { FootClearance } from '@/components/ui/Screen';
import { size } from '@/theme';

function loadStats(): Promise<unknown> {
  return Promise.all([import('./stats/_layout'), import('./stats/index')]);
}

export default function TabsLayout(): ReactNode {
  return (
    <FootClearance value={useTabBarLift() + size.tabBar}>
      <Tabs
        // A browser's Back retraces every step, while a phone's visits each tab once.
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        tabBar={(props) => (
          <>
            <TabBar {...props} />
            <StatsPreload navigation={props.navigation} load={loadStats} />
          </>
        )}
      >
        {TABS.map(({ route }) => (
          <Tabs.Screen key={route} name={route} />
        ))}
      </Tabs>
    </FootClearance>
  );
}
