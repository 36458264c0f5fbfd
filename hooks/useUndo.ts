import { create } from 'zustand';

import type { Edit } from '@/lib/domain/records/context';
import { undoable } from '@/lib/domain/wear/undo';

import { save } from './save';

export interface UndoOffer {
  /** What was done: `Imported 90 days`. */
  message: string;
  detail?: string;
  undo: Edit;
}

/** The latest edit that can be taken back, which the undo bar shows on every screen. */
export const useUndoOffer = create<{ offer: UndoOffer | null }>(() => ({ offer: null }));

export function offerUndo(offer: UndoOffer | null): void {
  useUndoOffer.setState({ offer });
}

/** For a button: saves as `save` does, then offers to undo it. */
export async function saveUndoable(change: Edit, message: string): Promise<boolean> {
  const { edit, undo } = undoable(change);
  const isSaved = await save(edit);
  if (isSaved) offerUndo({ message, undo });
  return isSaved;
}
