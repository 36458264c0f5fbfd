import { localValue } from '../records/local-value';
import { type Session, wearState } from './history';
import { LONG_SESSION } from './session-check';
import type { WearView } from './view';

/** The id of the last session over 24 hours that the wearer said was right. */
export const KEPT_LONG_SESSION = localValue<string>('keptLongSession');

/** The latest session, if it ran past 24 hours without anyone choosing that. It is never closed for them. */
export function longSessionToAskAbout({ history, now }: WearView, keptId: string | null): Session | null {
  const state = wearState(history);
  if (state.side === 'none' || state.session.id === keptId) return null;
  const { session } = state;
  const endedByHand = state.side === 'out' && !session.data.outEventId;
  return !endedByHand && Math.min(session.end, now) - session.start > LONG_SESSION ? session : null;
}
