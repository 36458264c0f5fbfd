import { type ReactNode, useState } from 'react';

export interface SheetSlot {
  sheet: ReactNode;
  open(sheet: ReactNode): void;
  close(): void;
}

/** Holds whichever of several sheets is open, with the props that it was opened with. */
export function useSheetSlot(): SheetSlot {
  const [sheet, open] = useState<ReactNode>(null);
  return { sheet, open, close: () => open(null) };
}
