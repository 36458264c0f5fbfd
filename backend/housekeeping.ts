import { DAY } from '@/lib/domain/time/units';

import { finishErasures } from './account/deletion';
import type { Context } from './context';
import { pruneOutbox } from './mail/outbox';
import { OVERRUN_KEY_PREFIX } from './mail/overrun-mail';
import { sweepMedia } from './media/library';

/** Longer than a reminder can stay due, even across a move to the far side of the date line. */
const REMINDER_LOG_LIFE = 4 * DAY;

/** Removes what has expired, and what an earlier deletion could not finish. `signal` cuts the long part short. */
export async function tidy(context: Context, signal?: AbortSignal): Promise<void> {
  const { db, now } = context;
  await db.deleteFrom('codes').where('expires_at', '<', now()).execute();
  await db.deleteFrom('throttles').where('resets_at', '<', now()).execute();
  await db.deleteFrom('sign_ins').where('expires_at', '<', now()).execute();
  await db
    .deleteFrom('mail_log')
    .where('at', '<', now() - REMINDER_LOG_LIFE)
    .where((row) => row('key', 'not like', `${OVERRUN_KEY_PREFIX}%`).or('state', '!=', 'sent'))
    .execute();
  await sweepMedia(context);
  await pruneOutbox(context.settings);
  await finishErasures(context, signal);
}
