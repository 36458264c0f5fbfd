import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { CARE_LABELS } from '@/lib/domain/plan/care-events';
import { CARE_TYPES } from '@/lib/domain/records/care';
import { TIME_OFF_KINDS } from '@/lib/domain/records/time-off';
import { NOT_COUNTED_LABELS } from '@/lib/domain/treatment/wording';

import { CARE_ICONS, TIME_OFF_ICONS } from './care-icons';
import { ChangeBadge } from './ChangeBadge';

function Entry({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row gap="xs">
      {children}
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

export function Legend(): ReactNode {
  return (
    <Card gap="md">
      <Text variant="caption">
        Each day shows your hours and their share of the goal, in green when you met it. * marks an estimate, and ? a
        day that you have not confirmed. Tap one to mark a change or add care.
      </Text>
      <Row wrap gap="md">
        <Entry label="Aligner change">
          <ChangeBadge />
        </Entry>
        {CARE_TYPES.map((type) => (
          <Entry key={type} label={CARE_LABELS[type]}>
            <Icon name={CARE_ICONS[type]} size={15} />
          </Entry>
        ))}
        {TIME_OFF_KINDS.map((kind) => (
          <Entry key={kind} label={NOT_COUNTED_LABELS[kind]}>
            <Icon name={TIME_OFF_ICONS[kind]} size={15} />
          </Entry>
        ))}
      </Row>
    </Card>
  );
}
