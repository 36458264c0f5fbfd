import { create } from 'zustand';

import type { Change } from '@/lib/domain/records/entities';
import type { Edit, Occasion, Records } from '@/lib/domain/records/records';
import { undoable } from '@/lib/domain/records/undo';
import type { DayChange } from '@/lib/domain/wear/days/changes';

import { save } from './save';

/** More days than this are listed on Today, and only counted in the bar. */
export const DAYS_IN_UNDO_BAR = 2;

export interface UndoOffer {
  /** What was done: `Imported 90 days`. */
  message: string;
  detail?: string;
  /** For a repair of the wear log. */
  days?: DayChange[];
  undo: Edit;
}

/** The latest edit that can be taken back, which the undo bar shows on every screen. */
export const useUndoOffer = create<{ offer: UndoOffer | null }>(() => ({ offer: null }));

export function offerUndo(offer: UndoOffer | null): void {
  useUndoOffer.setState({ offer });
}

export async function takeBack({ undo }: UndoOffer): Promise<void> {
  if (await save(undo)) offerUndo(null);
}

type Receipt = Omit<UndoOffer, 'undo'>;

/** What the undo bar says was done: a message, or one worked out from the changes. With null it offers nothing. */
export type Done = string | null | ((records: Records, changes: Change[], occasion: Occasion) => Receipt | null);

/** Saves an edit, then offers to undo it. A form passes its own way to save, through `useFormSave`. */
export async function saveUndoable(
  change: Edit,
  done: Done,
  saveEdit: (edit: Edit) => Promise<boolean> = save,
): Promise<boolean> {
  const { edit, undo } = undoable(change);
  let receipt: Receipt | null = typeof done === 'string' ? { message: done } : null;
  const isSaved = await saveEdit((records, occasion) => {
    const changes = edit(records, occasion);
    if (typeof done === 'function') receipt = done(records, changes, occasion);
    return changes;
  });
  if (isSaved && receipt) offerUndo({ ...receipt, undo });
  return isSaved;
}
