import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { save } from '@/hooks/save';
import { t } from '@/lib/domain/language';
import type { Edit } from '@/lib/domain/records/context';
import { changeProfile } from '@/lib/domain/records/settings';
import { toIso } from '@/lib/domain/time/units';
import { notMedicalAdvice } from '@/lib/domain/wording';

import { WelcomeCard } from './WelcomeCard';

const acknowledge: Edit = (records, occasion) =>
  changeProfile({ disclaimerAckAt: toIso(occasion.now) })(records, occasion);

export function Notice(): ReactNode {
  return (
    <WelcomeCard title={t('Before you begin')}>
      <Text>{notMedicalAdvice()}</Text>
      <Button label={t('I understand')} onPress={() => save(acknowledge)} testID="disclaimer-accept" />
    </WelcomeCard>
  );
}
