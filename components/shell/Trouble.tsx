import type { ReactNode } from 'react';

import { BlankState } from '@/components/ui/BlankState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { t } from '@/lib/domain/language';

interface TroubleProps {
  title: string;
  message: string;
  /** The error's own words, for whoever is asked to help. */
  detail: string | null;
  onRetry(): void;
}

/** Stands in for the whole app when it cannot go on. */
export function Trouble({ title, message, detail, onRetry }: TroubleProps): ReactNode {
  return (
    <Screen>
      <BlankState
        icon="error-outline"
        title={title}
        message={message}
        action={{ label: t('Retry'), onPress: onRetry, testID: 'retry' }}
      />
      <Text variant="caption" align="center" selectable>
        {detail}
      </Text>
    </Screen>
  );
}
