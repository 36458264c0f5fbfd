/** What a widget shows, in words and figures. Both phones draw from this, and add nothing of their own. */
import { BUTTON_TITLES } from '../alerts/alert';
import { type Countdown, countdownOf, overLimit, untilLimit } from '../alerts/countdown';
import { type AlertSituation, treatmentAt } from '../alerts/situation';
import { breakAlertedHere } from '../alerts/wear-alerts';
import { t } from '../language';
import type { Side } from '../records/wear';
import { formatBriefDuration, formatDate, formatDuration, formatTime } from '../time/format';
import { DAY, HOUR, type Instant, MINUTE } from '../time/units';
import { dateAt, dayBounds, instantAt } from '../time/zones';
import { NOT_COUNTED_LABELS } from '../treatment/wording';
import { EVENING_MINUTE } from '../wear/days/day';
import { edgesOf } from '../wear/days/edges';
import { outlookOf } from '../wear/days/outlook';
import { reasonForNoGoal } from '../wear/days/totals';
import { LEFT_RUNNING } from '../wear/timeline/facts';
import { buildWearView, type WearView } from '../wear/view';
import { APP_LINK_ROOT } from './links';
import { type Prospect, prospectOf, stateInWords } from '../wear/days/brief-wording';

/** As in plugins/widgets.js. Both systems find the widget by this name. */
export const WIDGET_NAME = 'WearWidget';

export interface WornSoFar {
  ms: number;
  /** `14 h 48 m` */
  text: string;
  /** `of 22 h`, or why the day has no goal. */
  goal: string;
  /** How full the ring is, from 0 to 1. */
  share: number;
  /** `at Wed 14:05`, for a widget that cannot keep its figure running. */
  asOf: string;
  /** Left out while nothing honest can be said about how the day will end. */
  prospect?: Prospect;
}

/** No field is ever null or undefined, which would crash the store that iOS shares with its widgets. */
export interface Glance {
  at: Instant;
  /** When the date or the ring's day next turns. */
  turnsAt: Instant;
  title: string;
  since: string;
  isOut: boolean;
  /** The side that the button records. */
  next: Side;
  button: string;
  /** In place of the button, where the whole widget is one. */
  prompt: string;
  link: string;
  /** Left out of the last glance of a timeline, which stays up until the app next runs. */
  worn?: WornSoFar;
}

/** A Live Activity is drawn again only once without the app: when its first countdown ends. */
export interface BreakGlance extends Pick<Glance, 'title' | 'since' | 'button' | 'link'> {
  outAt: Instant;
  first: Countdown;
  /** What follows: a countdown to the limit, or the time over it. */
  second: Countdown;
}

/** This long after its alert, a break is most likely a forgotten tap, and is no longer timed on the Lock Screen. */
const FORGOTTEN_AFTER = 6 * HOUR;
/** iOS draws a whole timeline at once, in little memory. The figure runs by itself, so a step moves only the ring. */
const TIMELINE_STEP = 30 * MINUTE;

export function glanceOf(view: WearView, { conventions }: Pick<AlertSituation, 'conventions'>): Required<Glance> {
  const { treatment, now, deviceZone, fixedZone } = view;
  const outlook = outlookOf(view);
  const { state, day, foreignZone } = outlook;
  const { side } = state;
  const next = side === 'in' ? 'out' : 'in';
  const prospect = prospectOf(view, outlook);
  const { date, wornMs, goalMs, byNight } = day;
  const notCounted = reasonForNoGoal(day);
  const localDate = dateAt(now, deviceZone);
  const turns = [
    edgesOf(treatment, date, foreignZone ?? fixedZone ?? deviceZone).to,
    dayBounds(localDate, deviceZone).to,
  ];
  // By night, the ring also turns in the evening, and an In that is left running turns to Out.
  if (byNight) turns.push(instantAt({ date: localDate, minuteOfDay: EVENING_MINUTE }, deviceZone));
  if (byNight && state.side === 'in') turns.push(state.since + LEFT_RUNNING.night + 1);
  return {
    at: now,
    turnsAt: Math.min(...turns.filter((turn) => turn > now)),
    ...stateInWords(view, conventions),
    isOut: side === 'out',
    next,
    button: BUTTON_TITLES[next](),
    prompt: next === 'in' ? t('Tap to put in') : t('Tap to take out'),
    link: APP_LINK_ROOT + next,
    worn: {
      ms: wornMs,
      text: formatDuration(wornMs),
      goal: notCounted
        ? NOT_COUNTED_LABELS[notCounted]()
        : t('of {goal}', { goal: formatBriefDuration(goalMs), context: 'under the time worn' }),
      share: notCounted ? 0 : Math.min(1, wornMs / goalMs),
      asOf: t('at {weekday} {time}', {
        weekday: formatDate(localDate, 'weekday', conventions),
        time: formatTime(now, deviceZone, conventions),
        context: 'when a widget was last drawn',
      }),
      ...(prospect && { prospect }),
    },
  };
}

/** The glances of the next 24 hours if no tap comes, with one at each turn of the day. */
export function glanceTimeline(view: WearView, situation: Pick<AlertSituation, 'conventions'>): Glance[] {
  const glanceAt = (at: Instant): Glance =>
    glanceOf(buildWearView(view.history, view.treatment, at, view.deviceZone), situation);
  const glances: Glance[] = [];
  for (let at = view.now; at < view.now + DAY;) {
    const glance = glanceAt(at);
    glances.push(glance);
    at = Math.min(at + TIMELINE_STEP, glance.turnsAt);
  }
  const { worn: _worn, ...last } = glanceAt(view.now + DAY);
  return [...glances, last];
}

/** Null unless a break is running that this device will alert for. */
export function breakGlanceOf(view: WearView, situation: AlertSituation): BreakGlance | null {
  const running = breakAlertedHere(situation);
  if (!running || view.now - running.alertAt >= FORGOTTEN_AFTER || !treatmentAt(view, view.now).overrunAlerts)
    return null;
  const { outAt, limitAt } = running;
  const first = countdownOf(view, running, view.now);
  return {
    ...stateInWords(view, situation.conventions),
    button: BUTTON_TITLES['back-in'](),
    link: `${APP_LINK_ROOT}in`,
    outAt,
    first,
    second: { endsAt: limitAt, label: first.endsAt < limitAt ? untilLimit() : overLimit() },
  };
}
