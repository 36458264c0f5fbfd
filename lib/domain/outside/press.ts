/** The one way in from outside the app. Every link, shortcut, widget and notification button becomes a `Press`. */
import { type AlertButton, type Mark, SNOOZE_MINUTES } from '../alerts/alert';
import { snoozeOverrun } from '../alerts/break-edits';
import { planOf } from '../records/settings';
import { type Edit, localValue, type Records } from '../records/records';
import type { Side } from '../records/wear';
import { todayFor, type Zone } from '../time/zones';
import { type Instant, SECOND } from '../time/units';
import { confirmChange } from '../treatment/edits/marks';
import { historyBefore, shownState, type WearState, wearState } from '../wear/timeline/state';
import { wearViewOf } from '../wear/view';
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

/** A sticker can be read twice, and a shortcut run twice. The second `toggle` would undo the first. */
const SAME_LINK = 5 * SECOND;

const lastLink = localValue<Pick<Press, 'action' | 'at'>>('lastLink');

/** A press is judged by what held when it was made, so that it means the same however late or often it arrives. */
function stateJustBefore(records: Records, at: Instant, zone: Zone): WearState {
  const history = historyBefore(records.history, at);
  const view = wearViewOf({ ...records, history }, at, zone);
  return view ? shownState(view) : wearState(history);
}

/** Null for a button that is no tap, for one whose moment has passed, and for a link that only repeats the last. */
export function sideOf({ action, at, mark }: Press, records: Records, zone: Zone): Side | null {
  const link = mark ? null : lastLink.read(records);
  if (link?.action === action && Math.abs(at - link.at) < SAME_LINK) return null;
  const before = stateJustBefore(records, at, zone);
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
    const side = sideOf(press, records, occasion.deviceZone);
    if (side) return [...pressedAt(side, at)(records, occasion), ...(mark ? [] : [lastLink.set({ action, at })])];

    const atThePress = { ...occasion, now: at };
    if (action === 'changed' && mark?.change) {
      return confirmChange(mark.change, todayFor(planOf(records), at, occasion.deviceZone))(records, atThePress);
    }
    const running = currentBreak(records);
    const isItsAlert = running !== null && running.outAt === mark?.outAt && running.alertAt === mark.alertAt;
    return action === 'snooze' && isItsAlert ? snoozeOverrun(SNOOZE_MINUTES.short)(records, atThePress) : [];
  };
}
