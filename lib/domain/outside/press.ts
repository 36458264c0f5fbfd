/** The one way in from outside the app. Every link, shortcut, widget and notification button becomes a `Press`. */
import { type AlertButton, type Mark, SNOOZE_MINUTES } from '../alerts/alert';
import { snoozeOverrun } from '../alerts/break-edits';
import type { Edit } from '../records/context';
import { planOf } from '../records/settings';
import type { Side } from '../records/wear';
import { firstIndexWhere } from '../search';
import { todayFor } from '../time/today';
import type { Instant } from '../time/units';
import { confirmChange } from '../treatment/marks';
import { type WearHistory, type WearState, wearState } from '../records/history/history';
import { currentBreak } from '../alerts/overrun';
import { pressedAt } from '../wear/taps/taps';
import type { LinkAction } from './links';

export interface Press {
  action: AlertButton | LinkAction;
  /** When the wearer pressed, which can be long before the app hears of it. */
  at: Instant;
  /** Links and shortcuts have none, and act for whoever is signed in. */
  mark?: Mark;
}

/** A button turns into its opposite as soon as it is pressed, and must not take the second half of a double tap. */
const DOUBLE_TAP = 700;

/** A press is judged by what held when it was made, so that it means the same however late or often it arrives. */
function stateJustBefore(history: WearHistory, at: Instant): WearState {
  const begun = firstIndexWhere(history, ({ start }) => start >= at);
  const state = wearState(history.slice(0, begun));
  const wasStillIn = state.side === 'out' && state.since >= at;
  return wasStillIn ? { side: 'in', since: state.session.start, session: state.session } : state;
}

/** Null for a button that is no tap, and for one whose moment has passed. */
export function sideOf({ action, at, mark }: Press, history: WearHistory): Side | null {
  const before = stateJustBefore(history, at);
  if (mark && before.side !== 'none' && at - before.since < DOUBLE_TAP) return null;
  if (action === 'toggle') return before.side === 'in' ? 'out' : 'in';
  if (action === 'back-in') return before.side === 'out' && before.since === mark?.outAt ? 'in' : null;
  return action === 'in' || action === 'out' ? action : null;
}

/** Saving it twice is the same as saving it once. It needs no more than the recent records. */
export function pressEdit(press: Press): Edit {
  const { action, at, mark } = press;
  return (records, occasion) => {
    if (mark && mark.userId !== records.userId) return [];
    const side = sideOf(press, records.history);
    if (side) return pressedAt(side, at)(records, occasion);

    const atThePress = { ...occasion, now: at };
    if (action === 'changed' && mark?.change) {
      return confirmChange(mark.change, todayFor(planOf(records), at, occasion.deviceZone))(records, atThePress);
    }
    const running = currentBreak(records);
    const isItsAlert = running !== null && running.outAt === mark?.outAt && running.alertAt === mark.alertAt;
    return action === 'snooze' && isItsAlert ? snoozeOverrun(SNOOZE_MINUTES.short)(records, atThePress) : [];
  };
}
