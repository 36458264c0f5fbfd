import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { useScreenColumn } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { type Choosing, isComplete } from '@/lib/domain/photos/choosing';
import { MAX_FRAMES } from '@/lib/domain/photos/limits';
import { space } from '@/theme';

interface ChoosingBarProps {
  choosing: Choosing;
  onClear(): void;
  onCancel(): void;
  onDone(): void;
}

export function ChoosingBar({ choosing, onClear, onCancel, onDone }: ChoosingBarProps): ReactNode {
  const comparing = choosing.purpose === 'compare';
  return (
    <View style={[useScreenColumn(), styles.bar]}>
      <Card>
        <Row justify="space-between">
          <Stack gap="none" grow role="status">
            <Text variant="label">{choosing.ids.length} chosen</Text>
            <Text variant="caption">{comparing ? 'Choose 2 photos' : `Choose 2 to ${MAX_FRAMES} photos`}</Text>
          </Stack>
          <Button variant="link" label="Clear" onPress={onClear} />
        </Row>
        <Row wrap>
          <Button grow variant="secondary" label="Cancel" onPress={onCancel} />
          <Button
            grow
            label={comparing ? 'Compare' : 'Play'}
            disabled={!isComplete(choosing)}
            onPress={onDone}
            testID="choosing-done"
          />
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexGrow: 0, paddingTop: space.sm } });
