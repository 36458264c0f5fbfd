import { saveUndoable } from '@/hooks/useUndo';
import { haptic } from '@/lib/device/alerts/haptics';
import { t } from '@/lib/domain/language';
import { inSequence } from '@/lib/domain/records/with-changes';
import type { LocalDate } from '@/lib/domain/time/dates';
import { endTimeOff } from '@/lib/domain/plan/time-off';
import { offerPhoto } from '@/lib/domain/treatment/invitations';
import { markStarted } from '@/lib/domain/treatment/edits/marks';
import { saveMove } from '@/lib/domain/treatment/edits/stage-patches';

export async function markChange(seriesId: string, number: number, date: LocalDate): Promise<void> {
  const edit = inSequence(saveMove(seriesId, markStarted(number, date)), offerPhoto);
  if (await saveUndoable(edit, t('Aligner {number} marked as started', { number }))) haptic('success');
}

export function finishTimeOff(): Promise<boolean> {
  return saveUndoable(endTimeOff, ({ TimeOff }, changes) => {
    const leavesTodayOut = changes.some(({ id }) => !TimeOff.get(id));
    return {
      message: leavesTodayOut ? t('Your days count again from tomorrow') : t('Your days count again from today'),
    };
  });
}
