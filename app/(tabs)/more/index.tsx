import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { NeedsPlan } from '@/components/shell/NeedsPlan';
import type { IconName } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { usePlan } from '@/hooks/useRecords';
import { countOf, NOT_MEDICAL_ADVICE } from '@/lib/domain/wording';
import { useTracker } from '@/lib/store/state';

function LinkRow({ to, ...row }: { to: Href; icon: IconName; title: string; subtitle?: string }): ReactNode {
  return <ListRow {...row} onPress={() => router.navigate(to)} />;
}

export default function MoreScreen(): ReactNode {
  const plan = usePlan();
  const email = useTracker(({ account }) => account?.user?.email ?? 'On this device only');
  const planSummary = plan ? `${plan.brand} · ${countOf(plan.alignerCount, 'aligner')}` : undefined;
  return (
    <Screen>
      <TitleBlock eyebrow="Your treatment" title="More" />
      <NeedsPlan recent>
        <ListGroup title="Plan">
          <LinkRow to="/more/stages" icon="layers" title="Treatment" subtitle={planSummary} />
        </ListGroup>
        <ListGroup title="Care">
          <LinkRow to="/more/chewies" icon="timer" title="Chewies" subtitle="Timer and daily sessions" />
          <LinkRow to="/more/gallery" icon="photo-camera" title="Gallery" subtitle="Your smile, aligner by aligner" />
          <LinkRow to="/more/expenses" icon="payments" title="Expenses" subtitle="What it has all cost" />
        </ListGroup>
      </NeedsPlan>
      <ListGroup title="Settings" footer={NOT_MEDICAL_ADVICE}>
        {plan && (
          <LinkRow to="/more/reminders" icon="notifications" title="Reminders" subtitle="Alerts, email and calendar" />
        )}
        {plan && (
          <LinkRow
            to="/more/quick-taps"
            icon="touch-app"
            title="Quick taps"
            subtitle="In and Out from outside the app"
          />
        )}
        <LinkRow to="/more/account" icon="person" title="Account" subtitle={email} />
      </ListGroup>
    </Screen>
  );
}
