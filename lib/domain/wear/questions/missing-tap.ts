// A tap on the side already shown means that the tap to the other side is missing. This finds it a likely time.
import { type Edit, Refusal } from '../../records/context';
import type { Records } from '../../records/table';
import type { Side } from '../../records/wear';
import { addDays } from '../../time/dates';
import type { Conventions } from '../../time/format';
import type { Span } from '../../time/spans';
import { DAY, HOUR, type Instant, MINUTE } from '../../time/units';
import { treatmentOn } from '../../treatment/day';
import { edgesOf, wearDateAt } from '../days/edges';
import { OTHER_SIDE, timeOf } from '../edits/earlier';
import { eventChange, overrule, tapsSince } from '../taps/standing';
import { stretchesLeft, withoutWear } from '../fill';
import { habitsAround } from '../timeline/habits';
import { sessionsWithin } from '../../records/history/history';
import { insertTap } from '../taps/taps';
import type { WearView } from '../view';
import { inSequence } from '../../records/with-changes';

/** Two taps further apart than this have more than one missing between them. Bedtimes are about a day apart. */
const FURTHEST_APART = { byDay: DAY, byNight: 30 * HOUR };
const ASKED_FOR = 2 * DAY;

/** `side` is the tap that is missing. `from` and `to` are the two taps to the other side that it lies between. */
export interface MissingTap extends Span {
  side: Side;
}

/** With night retainers, the usual bedtime or time of waking. */
function likelyByNight(view: WearView, { side, from, to }: MissingTap): Instant | undefined {
  const zone = view.fixedZone ?? view.deviceZone;
  const date = wearDateAt(view.treatment, to, zone);
  const habits = habitsAround(view, date);
  return [addDays(date, -1), date]
    .flatMap((night) => {
      const { start, end } = edgesOf(view.treatment, night, zone);
      return stretchesLeft({ from: start, to: end }, habits.outsOn(night, zone));
    })
    .map((worn) => (side === 'in' ? worn.from : worn.to))
    .findLast((at) => from < at && at < to);
}

/** When the missing tap most likely was, going by the wearer's usual break at that hour. */
export function likelyTime(view: WearView, missing: MissingTap): Instant {
  const { side, from, to } = missing;
  const byNight = treatmentOn(view.treatment, view.currentDate).byNight ? likelyByNight(view, missing) : undefined;
  if (byNight !== undefined) return byNight;
  const { breakLength } = habitsAround(view, view.currentDate);
  const usual = side === 'in' ? breakLength('start', from, view.deviceZone) : breakLength('end', to, view.deviceZone);
  const length = usual < to - from ? usual : Math.ceil((to - from) / 2 / MINUTE) * MINUTE;
  return side === 'in' ? from + length : to - length;
}

/** The latest one that the wearer has not answered for, unless sync has supplied it since. */
export function missingTapToAskAbout(records: Pick<Records, 'events'>, view: WearView): MissingTap | null {
  const { treatment, history, now } = view;
  const repeats = tapsSince(records, now - ASKED_FOR).filter(({ at, data }) => data.repeat && at <= now);
  const open = repeats.flatMap(({ side, at }, index): MissingTap[] => {
    const gap = withoutWear(view, { from: at - ASKED_FOR, to: at }, at).find(({ to }) => to === at);
    const since = side === 'out' ? gap?.from : sessionsWithin(history, at, at + 1)[0]?.start;
    const missing = { side: OTHER_SIDE[side], from: Math.max(since ?? at, repeats[index - 1]?.at ?? 0), to: at };
    const { notCounted, byNight } = treatmentOn(
      treatment,
      wearDateAt(treatment, at, view.fixedZone ?? view.deviceZone),
    );
    if (notCounted || missing.from >= at) return [];
    if (at - missing.from > (byNight ? FURTHEST_APART.byNight : FURTHEST_APART.byDay)) return [];
    return byNight && likelyByNight(view, missing) === undefined ? [] : [missing];
  });
  return open.at(-1) ?? null;
}

/** Stops asking about the repeated taps of a stretch. They still count if sync shows that they were no repeats. */
export function dismissRepeats({ from, to }: Span): Edit {
  return (records) =>
    tapsSince(records, from + 1)
      .filter(({ at, data }) => data.repeat && at <= to)
      .map(({ id, data }) => eventChange(id, { ...data, repeat: null }));
}

export function addMissingTap(missing: MissingTap, at: Instant, conventions: Conventions): Edit {
  return (records, occasion) => {
    const time = (instant: Instant): string => timeOf(instant, occasion, conventions);
    if (at <= missing.from || at >= missing.to) {
      throw new Refusal(`Choose a time between ${time(missing.from)} and ${time(missing.to)}.`);
    }
    // An Out left from a deleted session, or from a double tap, would end the new wear too soon.
    const strays = tapsSince(records, at).filter((tap) => tap.side === 'out' && tap.at < missing.to);
    const clearTheWay: Edit = () => (missing.side === 'in' ? strays.map(overrule) : []);
    return inSequence(dismissRepeats(missing), clearTheWay, insertTap(missing.side, at))(records, occasion);
  };
}
