import Toast from 'react-native-toast-message';

import { stepsOf } from '@/lib/store/long-work';
import { t } from '@/lib/domain/language';
import { type Edit, Refusal } from '@/lib/domain/records/records';
import { perform, performOnRecent } from '@/lib/store/state';

export interface SaveOptions {
  /** The edit looks only at the recent days, as a tap does, and so need not wait for the rest of the history. */
  recent?: boolean;
  /** The edits are many, so the screen is let draw between them. They are still saved all or none. */
  inSteps?: boolean;
}

/** For a form, which shows the problem itself and keeps what was typed. Null means that it is saved. */
export async function trySave(edit: Edit | Edit[], { recent, inSteps }: SaveOptions = {}): Promise<string | null> {
  try {
    await (recent ? performOnRecent(edit) : perform(edit, 'wearer', inSteps ? stepsOf() : undefined));
    return null;
  } catch (error) {
    return error instanceof Refusal
      ? error.message
      : t('That could not be saved on this device. Free some storage and try again.');
  }
}

/** For a button. A failure is shown as a message, and the answer says whether it was saved. */
export async function save(edit: Edit, options?: SaveOptions): Promise<boolean> {
  const problem = await trySave(edit, options);
  if (problem) Toast.show({ type: 'error', text1: problem });
  return problem === null;
}
