import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { CARE_LABELS } from '@/lib/domain/plan/care-events';
import { CARE_TYPES } from '@/lib/domain/records/care';

import { CARE_ICONS } from './care-icons';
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
        Each day shows how much of your goal you wore, in green when you met it. Tap one to mark a change or add care.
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
      </Row>
    </Card>
  );
}
