import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { save } from '@/hooks/save';
import type { Edit } from '@/lib/domain/records/context';
import { changeProfile } from '@/lib/domain/records/settings';
import { toIso } from '@/lib/domain/time/units';
import { NOT_MEDICAL_ADVICE } from '@/lib/domain/wording';

const acknowledge: Edit = (records, occasion) =>
  changeProfile({ disclaimerAckAt: toIso(occasion.now) })(records, occasion);

export function Notice(): ReactNode {
  return (
    <Card gap="lg">
      <Stack gap="sm">
        <Text variant="heading" level={2}>
          Before you begin
        </Text>
        <Text>{NOT_MEDICAL_ADVICE}</Text>
      </Stack>
      <Button label="I understand" onPress={() => save(acknowledge)} testID="disclaimer-accept" />
    </Card>
  );
}
