import Toast from 'react-native-toast-message';

import { type Edit, Refusal } from '@/lib/domain/records/context';
import { perform } from '@/lib/store/state';

const NOT_SAVED = 'That could not be saved on this device. Free some storage and try again.';

/** For a form, which shows the problem itself and keeps what was typed. Null means that it is saved. */
export async function trySave(edit: Edit | Edit[]): Promise<string | null> {
  try {
    await perform(edit);
    return null;
  } catch (error) {
    return error instanceof Refusal ? error.message : NOT_SAVED;
  }
}

/** For a button. A failure is shown as a message, and the answer says whether it was saved. */
export async function save(edit: Edit): Promise<boolean> {
  const problem = await trySave(edit);
  if (problem) Toast.show({ type: 'error', text1: problem });
  return problem === null;
}
