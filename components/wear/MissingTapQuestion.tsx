import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { save } from '@/hooks/save';
import { useConventions } from '@/hooks/useClock';
import { saveRepair } from '@/hooks/useRepair';
import type { Edit } from '@/lib/domain/records/context';
import { formatBriefDuration } from '@/lib/domain/time/format';
import type { Instant } from '@/lib/domain/time/units';
import { OTHER_SIDE, WHEN_WAS } from '@/lib/domain/wear/edits/earlier';
import { SUSPECT_GAP } from '@/lib/domain/wear/timeline/habits';
import { TAP_NAMES, timeSeenFrom } from '@/lib/domain/wear/days/labels';
import { addMissingTap, dismissRepeats, likelyTime, type MissingTap } from '@/lib/domain/wear/questions/missing-tap';
import type { WearView } from '@/lib/domain/wear/view';

import { TapTimeSheet } from './TapTimeSheet';

export function MissingTapQuestion({ view, missing }: { view: WearView; missing: MissingTap }): ReactNode {
  const conventions = useConventions();
  const [isTyping, setTyping] = useState(false);
  const { side, from, to } = missing;
  const time = (instant: Instant): string => timeSeenFrom(view.today, instant, view.deviceZone, conventions);
  const likely = likelyTime(view, missing);
  const breakMs = side === 'in' ? likely - from : to - likely;
  const repairAt = (at: Instant): Edit => addMissingTap(missing, at, conventions);
  const tapped = OTHER_SIDE[side];
  const facts = `You tapped ${TAP_NAMES[tapped]} at ${time(to)}, but they showed as ${tapped} since ${time(from)}.`;
  const done = `Added the missing ${TAP_NAMES[side]}`;
  const accept = {
    label: `${time(likely)}${breakMs < SUSPECT_GAP ? ` · ${formatBriefDuration(breakMs)} out` : ''}`,
    variant: 'primary',
    grow: true,
    onPress: () => saveRepair(repairAt(likely), done),
    testID: 'accept-likely-time',
  } as const;
  return (
    <>
      <Banner
        tone="warning"
        icon="schedule"
        title={WHEN_WAS[side]}
        message={facts}
        actions={[accept, { label: 'Other time', grow: true, onPress: () => setTyping(true), testID: 'other-time' }]}
        onDismiss={() => save(dismissRepeats(missing))}
        testID="missing-tap"
      />
      {isTyping && (
        <TapTimeSheet
          title={WHEN_WAS[side]}
          hint={facts}
          suggested={likely}
          latest={to}
          repairAt={repairAt}
          done={done}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}
