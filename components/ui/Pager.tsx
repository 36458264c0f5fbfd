import type { ReactNode } from 'react';

import { IconButton } from './Button';
import { type LayoutProps, Row, Stack } from './Layout';

interface Step {
  label: string;
  onPress(): void;
  disabled?: boolean;
  testID?: string;
}

interface PagerProps extends Pick<LayoutProps, 'children' | 'style'> {
  back: Step;
  forward: Step;
}

/** Two arrows, and between them the name of what they step through, which a screen reader says as it changes. */
export function Pager({ back, forward, children, style }: PagerProps): ReactNode {
  return (
    <Row gap="none" style={style}>
      <IconButton repeatable icon="chevron-left" {...back} />
      <Stack gap="none" grow role="status" aria-live="polite" collapsable={false}>
        {children}
      </Stack>
      <IconButton repeatable icon="chevron-right" {...forward} />
    </Row>
  );
}
