import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { save } from '@/hooks/save';
import { useConventions } from '@/hooks/useClock';
import { saveRepair } from '@/hooks/useRepair';
import { t } from '@/lib/domain/language';
import { dateAt } from '@/lib/domain/time/zones';
import { WHEN_WAS } from '@/lib/domain/wear/edits/earlier';
import {
  acceptAssumption,
  addMissingTap,
  likelyTime,
  type MissingTap,
  removeAssumption,
} from '@/lib/domain/wear/questions/missing-tap';
import { wordMissingTap } from '@/lib/domain/wear/questions/wording';
import type { WearView } from '@/lib/domain/wear/view';

import { TapTimeSheet } from './TapTimeSheet';

const NOTHING_MISSING = {
  in: { label: () => t('They stayed out'), done: () => t('Counted as time out') },
  out: { label: () => t('They stayed in'), done: () => t('Counted as worn') },
};

/** Says what was assumed for a missing tap. It needs no answer, and goes by itself. */
export function MissingTapQuestion({ view, missing }: { view: WearView; missing: MissingTap }): ReactNode {
  const conventions = useConventions();
  const [isTyping, setTyping] = useState(false);
  const { side, from, to, assumedAt } = missing;
  const { title, message } = wordMissingTap(view, missing, conventions);
  const nothingMissing: ButtonProps = {
    label: NOTHING_MISSING[side].label(),
    onPress: () => saveRepair(removeAssumption(missing), NOTHING_MISSING[side].done()),
    testID: 'remove-assumption',
  };
  const accept = {
    label: t('That’s right'),
    onPress: () => save(acceptAssumption(missing)),
    testID: 'accept-assumption',
  };
  const change = {
    label: assumedAt === null ? t('Set the time') : t('Change', { context: 'verb' }),
    onPress: () => setTyping(true),
    testID: 'other-time',
  };
  return (
    <>
      <Banner
        icon="schedule"
        title={title}
        message={message}
        actions={[assumedAt === null ? nothingMissing : accept, change].map((action) => ({ ...action, grow: true }))}
        testID="missing-tap"
      />
      {isTyping && (
        <TapTimeSheet
          title={WHEN_WAS[side]()}
          hint={message}
          suggested={assumedAt ?? likelyTime(view, missing)}
          latest={to}
          asksDate={dateAt(from, view.deviceZone) !== dateAt(to, view.deviceZone)}
          repairAt={(at) => addMissingTap(missing, at, conventions)}
          done={side === 'in' ? t('Added the missing In') : t('Added the missing Out')}
          onClose={() => setTyping(false)}
        >
          {assumedAt !== null && <Button variant="secondary" {...nothingMissing} />}
        </TapTimeSheet>
      )}
    </>
  );
}
