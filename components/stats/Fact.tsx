import type { ReactNode } from 'react';

import { Stack, useShareOfRow } from '@/components/ui/Layout';
import { Sentence } from '@/components/ui/Sentence';
import { Text } from '@/components/ui/Text';

const NARROWEST_FACT = 80;

interface FactProps {
  name: string;
  value: string;
  detail?: string | null;
  testID: string;
}

/** A figure under its name. Facts share a row until larger text stacks them. */
export function Fact({ name, value, detail, testID }: FactProps): ReactNode {
  return (
    <Stack gap="none" accessible style={useShareOfRow(NARROWEST_FACT)}>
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
