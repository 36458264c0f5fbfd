import type { ReactNode } from 'react';

import { StageList } from '@/components/plan/StageList';
import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useSchedule } from '@/hooks/useSchedule';

export default function StagesScreen(): ReactNode {
  const schedule = useSchedule();
  const title = <TitleBlock eyebrow="Your treatment" title="Stages" back="/more" />;
  return schedule ? (
    <Screen scroll={false}>
      <StageList schedule={schedule} title={title} />
    </Screen>
  ) : (
    <Screen>
      {title}
      <NeedsPlan />
    </Screen>
  );
}
