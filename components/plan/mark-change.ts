import Toast from 'react-native-toast-message';

import { save } from '@/hooks/save';
import { haptic } from '@/lib/device/haptics';
import { markStarted, unmarkStarted } from '@/lib/domain/plan/stages';
import type { LocalDate } from '@/lib/domain/time/dates';

/** One tap marks the change, and the message that follows can undo it. */
export async function markChange(number: number, date: LocalDate): Promise<void> {
  if (!(await save(markStarted(number, date)))) return;
  haptic('success');
  const action = { label: 'Undo', onPress: () => undoChange(number) };
  Toast.show({ type: 'success', text1: `Aligner ${number} marked as started`, props: { action } });
}

export async function undoChange(number: number): Promise<void> {
  if (await save(unmarkStarted(number))) Toast.show({ type: 'info', text1: `Change to aligner ${number} undone` });
}
