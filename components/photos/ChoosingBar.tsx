import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { t } from '@/lib/domain/language';
import { type Choosing, isComplete } from '@/lib/domain/photos/choosing';
import { MAX_FRAMES } from '@/lib/domain/photos/limits';

interface ChoosingBarProps {
  choosing: Choosing;
  /** Null ends the choosing. */
  onChange(choosing: Choosing | null): void;
  onDone(): void;
}

export function ChoosingBar({ choosing, onChange, onDone }: ChoosingBarProps): ReactNode {
  const comparing = choosing.purpose === 'compare';
  const clear = (): void => onChange({ ...choosing, ids: [] });
  return (
    <Card>
      <Row justify="space-between">
        <Stack gap="none" grow role="status">
          <Text variant="label">
            {t('{count, plural, one {# chosen} other {# chosen}}', { count: choosing.ids.length, context: 'photos' })}
          </Text>
          <Text variant="caption">
            {comparing ? t('Choose 2 photos') : t('Choose 2 to {max} photos', { max: MAX_FRAMES })}
          </Text>
        </Stack>
        <Button variant="link" label={t('Clear', { context: 'empty the selection' })} onPress={clear} />
      </Row>
      <Row wrap>
        <Button grow variant="secondary" label={t('Cancel')} onPress={() => onChange(null)} />
        <Button
          grow
          label={comparing ? t('Compare') : t('Play', { context: 'a video' })}
          disabled={!isComplete(choosing)}
          onPress={onDone}
          testID="choosing-done"
        />
      </Row>
    </Card>
  );
}
