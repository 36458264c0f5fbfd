import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { MINUTE } from '@/lib/domain/time/units';
import { lastLogDate } from '@/lib/domain/wear/day';
import type { WearState } from '@/lib/domain/wear/history';
import type { WearView } from '@/lib/domain/wear/view';

/** Two devices' clocks may differ by this much without either being wrong enough to matter. */
const CLOCK_SLACK = 15 * MINUTE;

/** No tap is saved before the one that it follows, so a tap from a clock that ran ahead holds up all the next. */
export function FutureTapNotice({ view, state }: { view: WearView; state: WearState }): ReactNode {
  if (state.side === 'none' || state.since < view.now + CLOCK_SLACK) return null;
  return (
    <Banner
      tone="warning"
      icon="schedule"
      title="Your last tap is in the future"
      message="A device’s clock may have been wrong. Check this one’s, then change or delete that session so that new taps count."
      actions={[{ label: 'Open the wear log', onPress: () => router.push(`/log/${lastLogDate(view)}`) }]}
      testID="future-tap"
    />
  );
}
