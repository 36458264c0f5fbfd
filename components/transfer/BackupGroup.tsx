import { lazy, type ReactNode, Suspense } from 'react';

const BackupRows = lazy(async () => ({ default: (await import('./on-demand')).BackupRows }));

export function BackupGroup(): ReactNode {
  return (
    <Suspense>
      <BackupRows />
    </Suspense>
  );
}
