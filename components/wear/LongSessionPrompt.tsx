import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { save } from '@/hooks/save';
import { useLocalValue } from '@/hooks/useRecords';
import { formatBriefDuration } from '@/lib/domain/time/format';
import { dateAt } from '@/lib/domain/time/zones';
import { KEPT_LONG_SESSION, longSessionToAskAbout } from '@/lib/domain/wear/long-session';
import type { WearView } from '@/lib/domain/wear/view';

export function LongSessionPrompt({ view }: { view: WearView }): ReactNode {
  const session = longSessionToAskAbout(view, useLocalValue(KEPT_LONG_SESSION));
  if (!session) return null;
  const length = formatBriefDuration(Math.min(session.end, view.now) - session.start);
  const date = dateAt(session.start, view.fixedZone ?? session.zone);
  return (
    <Banner
      tone="warning"
      icon="schedule"
      title={session.end === Infinity ? `In for ${length} without a break` : `Your last session ran for ${length}`}
      message="That is over 24 hours, so a tap may be missing. It all counts unless you change it."
      actions={[
        {
          label: 'Fix it',
          variant: 'primary',
          onPress: () => router.push({ pathname: '/log/[date]', params: { date, end: session.id } }),
        },
        {
          label: 'Add a break',
          onPress: () => router.push({ pathname: '/log/[date]', params: { date, split: session.id } }),
        },
        { label: 'Keep it', onPress: () => save(() => [KEPT_LONG_SESSION.set(session.id)]) },
      ]}
      testID="long-session"
    />
  );
}
