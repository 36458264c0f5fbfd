import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BlankState } from '@/components/ui/BlankState';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useEntryStep } from '@/hooks/useEntryStep';
import { t } from '@/lib/domain/language';

export default function NotFound(): ReactNode {
  const home = useEntryStep() === 'admitted' ? '/' : '/welcome';
  return (
    <Screen>
      <TitleBlock eyebrow="Aligner Tracker" title={t('Not found')} />
      <BlankState
        icon="explore"
        title={t('There is no page here')}
        message={t('The link may be mistyped or out of date.')}
        action={{ label: t('Open the app'), onPress: () => router.replace(home) }}
      />
    </Screen>
  );
}
