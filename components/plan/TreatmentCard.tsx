import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Tappable } from '@/components/ui/Tappable';
import { useTreatment } from '@/hooks/useTreatment';

import { TreatmentActions } from './TreatmentActions';
import { TreatmentSummary } from './TreatmentSummary';

/** Where the treatment stands, for Today. */
export function TreatmentCard(): ReactNode {
  const treatment = useTreatment();
  if (!treatment) return null;
  return (
    <Card gap="none">
      <Tappable
        accessibilityHint="Opens your whole treatment"
        onPress={() => router.navigate('/more/stages', { withAnchor: true })}
        testID="treatment-card"
      >
        <TreatmentSummary treatment={treatment} />
      </Tappable>
      <TreatmentActions treatment={treatment} />
    </Card>
  );
}
