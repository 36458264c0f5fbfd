import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { InLanguage } from '@/components/shell/navigators';
import { TabBar, TABS, useTabBarLift } from '@/components/shell/TabBar';
import { FootClearance } from '@/components/ui/Screen';
import { WithUndoBar } from '@/components/wear/UndoBar';
import { size } from '@/theme';

// Phones do this by default. In a browser, a covered tab would otherwise stay within reach of the keyboard.
if (Platform.OS === 'web') enableScreens();

export default function TabsLayout(): ReactNode {
  return (
    <FootClearance value={useTabBarLift() + size.tabBar}>
      <WithUndoBar>
        <Tabs
          // A browser's Back retraces every step, while a phone's visits each tab once.
          backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
          screenOptions={{ headerShown: false, freezeOnBlur: true }}
          tabBar={(props) => (
            <InLanguage>
              <TabBar {...props} />
            </InLanguage>
          )}
        >
          {TABS.map(({ route }) => (
            <Tabs.Screen key={route} name={route} />
          ))}
        </Tabs>
      </WithUndoBar>
    </FootClearance>
  );
}
