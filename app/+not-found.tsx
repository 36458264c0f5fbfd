import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BlankState } from '@/components/ui/BlankState';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useEntryStep } from '@/hooks/useEntryStep';

export default function NotFound(): ReactNode {
  const home = useEntryStep() === 'admitted' ? '/' : '/welcome';
  return (
    <Screen>
      <TitleBlock eyebrow="Aligner Tracker" title="Not found" />
      <BlankState
        icon="explore"
        title="There is no page here"
        message="The link may be mistyped or out of date."
        action={{ label: 'Open the app', onPress: () => router.replace(home) }}
      />
    </Screen>
  );
}
