import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

import { Sentence } from './Sentence';

const NARROWEST_FACT = 80;

export function FactRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap align="flex-start">
      {children}
    </Row>
  );
}

interface FactProps {
  name: string;
  value: string;
  detail?: string | null;
  testID: string;
}

/** A figure under its name. Facts share a row until larger text stacks them. */
export function Fact({ name, value, detail, testID }: FactProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Stack gap="none" accessible style={[styles.fact, { flexBasis: NARROWEST_FACT * fontScale }]}>
      <Text variant="caption" color="ink">
        {name}
      </Text>
      <Text variant="figure" testID={testID}>
        {value}
      </Text>
      {detail && <Sentence>{detail}</Sentence>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  fact: { flexGrow: 1, flexShrink: 1 },
});
