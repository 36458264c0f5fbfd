import type { ReactNode } from 'react';

import { TreatmentOverview } from '@/components/plan/TreatmentOverview';
import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useTreatment } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';

export default function StagesScreen(): ReactNode {
  const treatment = useTreatment();
  return (
    <Screen>
      <TitleBlock eyebrow={t('Aligners and retainers')} title={t('Treatment')} back="/more" />
      <NeedsPlan recent>{treatment && <TreatmentOverview treatment={treatment} />}</NeedsPlan>
    </Screen>
  );
}
