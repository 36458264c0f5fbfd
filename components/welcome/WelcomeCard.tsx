import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface WelcomeCardProps {
  title: string;
  children: ReactNode;
  testID?: string;
}

/** One step on the way into the app. */
export function WelcomeCard({ title, children, testID }: WelcomeCardProps): ReactNode {
  return (
    <Card gap="md" testID={testID}>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {children}
    </Card>
  );
}
