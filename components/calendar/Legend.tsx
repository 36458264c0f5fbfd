import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { CARE_LABELS } from '@/lib/domain/plan/care-events';
import { CARE_TYPES } from '@/lib/domain/records/care';

import { CARE_ICONS, CHANGE_ICON } from './care-icons';

const ENTRIES = [
  { icon: CHANGE_ICON, label: 'Aligner change' },
  ...CARE_TYPES.map((type) => ({ icon: CARE_ICONS[type], label: CARE_LABELS[type] })),
];

export function Legend(): ReactNode {
  return (
    <Card gap="md">
      <Text variant="caption">
        Each day shows how much of your goal you wore. Tap one to mark a change or add care.
      </Text>
      <Row wrap gap="md">
        {ENTRIES.map(({ icon, label }) => (
          <Row key={icon} gap="xs">
            <Icon name={icon} size={15} />
            <Text variant="caption">{label}</Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}
