import { create } from 'zustand';

import type { Edit } from '@/lib/domain/records/context';
import type { DayChange } from '@/lib/domain/wear/days/changes';
import { undoable } from '@/lib/domain/records/undo';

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

/** For a button: saves as `save` does, then offers to undo it. */
export async function saveUndoable(change: Edit, message: string): Promise<boolean> {
  const { edit, undo } = undoable(change);
  const isSaved = await save(edit);
  if (isSaved) offerUndo({ message, undo });
  return isSaved;
}
