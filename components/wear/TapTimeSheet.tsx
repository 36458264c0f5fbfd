import { type ReactNode, useState } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useConventions, useDeviceZone } from '@/hooks/useClock';
import { useRepairForm } from '@/hooks/useRepair';
import { t } from '@/lib/domain/language';
import type { Edit } from '@/lib/domain/records/records';
import { momentAt, readMoment } from '@/lib/domain/time/typed-moment';
import type { Instant } from '@/lib/domain/time/units';

import { type PastTime, PastTimeField } from './PastTimeField';
import { RepairFooter } from './RepairFooter';

interface TapTimeSheetProps {
  title: string;
  hint: string;
  suggested: Instant;
  latest: Instant;
  /** False where the tap can lie on only one date. */
  asksDate?: boolean;
  repairAt(at: Instant): Edit;
  /** What is said once it is saved. */
  done: string;
  onClose(): void;
  children?: ReactNode;
}

/** Asks for the time of one tap. */
export function TapTimeSheet(props: TapTimeSheetProps): ReactNode {
  const { title, hint, suggested, latest, asksDate = true, repairAt, done, onClose, children } = props;
  const zone = useDeviceZone();
  const [typed, setTyped] = useState<PastTime>();
  const form = useRepairForm(onClose, typed);
  const time = typed ?? momentAt(suggested, zone);
  const { instant } = readMoment(time, zone, useConventions());
  const repair = instant === undefined ? null : repairAt(instant);
  const footer = (
    <RepairFooter form={form} repair={repair} onSave={() => form.submit(repair, done)} testID="save-tap-time" />
  );
  return (
    <Sheet title={title} dirty={typed !== undefined} onClose={onClose} footer={footer}>
      <Text color="inkMuted">{hint}</Text>
      <PastTimeField
        label={t('Exact time')}
        value={time}
        onChange={setTyped}
        latest={latest}
        showsDate={asksDate}
        testID="tap"
      />
      {children}
    </Sheet>
  );
}
