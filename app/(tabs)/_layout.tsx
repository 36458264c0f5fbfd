import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';

import { TabBar, TABS, useTabBarLift } from '@/components/shell/TabBar';
import { FootClearance } from '@/components/ui/Screen';
import { size } from '@/theme';

export default function TabsLayout(): ReactNode {
  return (
    <FootClearance value={useTabBarLift() + size.tabBar}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map(({ route }) => (
          <Tabs.Screen key={route} name={route} />
        ))}
      </Tabs>
    </FootClearance>
  );
}
