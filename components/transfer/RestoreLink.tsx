import { lazy, type ReactNode, Suspense } from 'react';

const RestoreButton = lazy(async () => ({ default: (await import('./on-demand')).RestoreButton }));

export function RestoreLink({ onRestored }: { onRestored(): void }): ReactNode {
  return (
    <Suspense>
      <RestoreButton onRestored={onRestored} />
    </Suspense>
  );
}
