import { saveUndoable } from '@/hooks/useUndo';
import { haptic } from '@/lib/device/alerts/haptics';
import type { LocalDate } from '@/lib/domain/time/dates';
import { endPause } from '@/lib/domain/treatment/counting-edits';
import { markStarted } from '@/lib/domain/treatment/marks';
import { saveMove } from '@/lib/domain/treatment/stage-patches';

export async function markChange(seriesId: string, number: number, date: LocalDate): Promise<void> {
  const edit = saveMove(seriesId, markStarted(number, date));
  if (await saveUndoable(edit, `Aligner ${number} marked as started`)) haptic('success');
}

export function finishPause(): Promise<boolean> {
  return saveUndoable(endPause, 'The pause has ended');
}
