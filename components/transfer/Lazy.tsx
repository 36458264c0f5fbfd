// The parts that Account and Setup draw at once. Each fetches its contents, for the reason in `on-demand.ts`.
import { lazy, type ReactNode, Suspense } from 'react';

const BackupRows = lazy(async () => ({ default: (await import('./on-demand')).BackupRows }));

export function BackupGroup(): ReactNode {
  return (
    <Suspense>
      <BackupRows />
    </Suspense>
  );
}

const RestoreButton = lazy(async () => ({ default: (await import('./on-demand')).RestoreButton }));

export function RestoreLink({ onRestored }: { onRestored(): void }): ReactNode {
  return (
    <Suspense>
      <RestoreButton onRestored={onRestored} />
    </Suspense>
  );
}
