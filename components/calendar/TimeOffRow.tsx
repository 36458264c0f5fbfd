import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/List';
import { useConventions, useToday } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import type { TimeOff } from '@/lib/domain/records/time-off';
import { datesInWords } from '@/lib/domain/treatment/progress-wording';

import { TIME_OFF_ICONS } from './care-icons';

export function TimeOffRow({ entry, onPress }: { entry: TimeOff; onPress(): void }): ReactNode {
  const isPause = entry.kind === 'pause';
  const dates = datesInWords(entry, useToday(), useConventions());
  return (
    <ListRow
      icon={isPause ? TIME_OFF_ICONS.pause : TIME_OFF_ICONS.untracked}
      title={isPause ? t('Pause', { context: 'noun' }) : t('Days left out')}
      subtitle={dates}
      onPress={onPress}
      testID="time-off-row"
    />
  );
}
