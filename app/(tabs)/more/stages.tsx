import type { ReactNode } from 'react';

import { StageList } from '@/components/plan/StageList';
import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useTreatment } from '@/hooks/useTreatment';

export default function StagesScreen(): ReactNode {
  const treatment = useTreatment();
  const title = <TitleBlock eyebrow="Aligners and retainers" title="Treatment" back="/more" />;
  return treatment ? (
    <Screen scroll={false}>
      <StageList treatment={treatment} title={title} />
    </Screen>
  ) : (
    <Screen>
      {title}
      <NeedsPlan />
    </Screen>
  );
}
