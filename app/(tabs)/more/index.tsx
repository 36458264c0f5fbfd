import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { LanguageRow } from '@/components/shell/LanguageRow';
import { NeedsPlan } from '@/components/shell/NeedsPlan';
import type { IconName } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { usePlan } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';
import { notMedicalAdvice } from '@/lib/domain/wording';
import { useTracker } from '@/lib/store/state';

function LinkRow({ to, ...row }: { to: Href; icon: IconName; title: string; subtitle?: string }): ReactNode {
  return <ListRow {...row} onPress={() => router.navigate(to)} />;
}

export default function MoreScreen(): ReactNode {
  const plan = usePlan();
  const email = useTracker(({ account }) => account?.user?.email) ?? t('On this device only');
  const planSummary = plan
    ? t('{brand} · {count, plural, one {# aligner} other {# aligners}}', {
        brand: plan.brand,
        count: plan.alignerCount,
      })
    : undefined;
  return (
    <Screen>
      <TitleBlock eyebrow={t('Your treatment')} title={t('More')} />
      <NeedsPlan recent>
        <ListGroup title={t('Plan')}>
          <LinkRow to="/more/stages" icon="layers" title={t('Treatment')} subtitle={planSummary} />
        </ListGroup>
        <ListGroup title={t('Care')}>
          <LinkRow to="/more/chewies" icon="timer" title={t('Chewies')} subtitle={t('Timer and daily sessions')} />
          <LinkRow
            to="/more/gallery"
            icon="photo-camera"
            title={t('Gallery')}
            subtitle={t('Your smile, aligner by aligner')}
          />
          <LinkRow to="/more/expenses" icon="payments" title={t('Expenses')} subtitle={t('What it has all cost')} />
        </ListGroup>
      </NeedsPlan>
      <ListGroup title={t('Settings')} footer={notMedicalAdvice()}>
        {plan && (
          <LinkRow
            to="/more/reminders"
            icon="notifications"
            title={t('Reminders')}
            subtitle={t('Alerts, email and calendar')}
          />
        )}
        {plan && (
          <LinkRow
            to="/more/quick-taps"
            icon="touch-app"
            title={t('Quick taps')}
            subtitle={t('In and Out from outside the app')}
          />
        )}
        <LanguageRow />
        <LinkRow to="/more/account" icon="person" title={t('Account')} subtitle={email} />
      </ListGroup>
    </Screen>
  );
}
