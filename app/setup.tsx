import type { ReactNode } from 'react';

import { PlanForm } from '@/components/plan/PlanForm';
import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { RestoreLink } from '@/components/transfer/Lazy';
import { BlankState } from '@/components/ui/BlankState';
import { IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { goBack, TitleBlock } from '@/components/ui/TitleBlock';
import { t } from '@/lib/domain/language';
import { useTracker } from '@/lib/store/state';

export default function SetupScreen(): ReactNode {
  const pulledOnce = useTracker(({ account }) => account?.sync.pulledOnce);
  const heading = (
    <>
      <TitleBlock
        eyebrow={t('Plan setup')}
        title={t('Your plan')}
        trailing={
          <IconButton icon="close" label={t('Close')} variant="tile" onPress={() => goBack('/')} testID="close-setup" />
        }
      />
      <RestoreLink onRestored={() => goBack('/')} />
    </>
  );
  if (pulledOnce) return <PlanForm heading={heading} />;
  return (
    <Screen>
      {heading}
      <NeedsPlan>
        <BlankState busy title={t('Fetching your plan')} message={t('You can edit it once all of it has arrived.')} />
      </NeedsPlan>
    </Screen>
  );
}
