import { saveUndoable } from '@/hooks/useUndo';
import { haptic } from '@/lib/device/alerts/haptics';
import { inSequence } from '@/lib/domain/records/with-changes';
import type { LocalDate } from '@/lib/domain/time/dates';
import { endTimeOff } from '@/lib/domain/treatment/counting-edits';
import { offerPhoto } from '@/lib/domain/treatment/invitations';
import { markStarted } from '@/lib/domain/treatment/marks';
import { saveMove } from '@/lib/domain/treatment/stage-patches';

export async function markChange(seriesId: string, number: number, date: LocalDate): Promise<void> {
  const edit = inSequence(saveMove(seriesId, markStarted(number, date)), offerPhoto);
  if (await saveUndoable(edit, `Aligner ${number} marked as started`)) haptic('success');
}

export function finishTimeOff(): Promise<boolean> {
  return saveUndoable(endTimeOff, 'Your days count again from today');
}
