/** How an average's days fell against their goals, and the one sentence about them that would help most. */
import { formatBriefDuration } from '../../time/format';
import { MINUTE, wholeMinutes } from '../../time/units';
import type { Average } from '../../wear/days/averages';
import type { WearView } from '../../wear/view';
import { countOf } from '../../wording';
import type { BreakHabits } from '../breaks/breaks';
import { cutThatClosesTheGap } from '../breaks/patterns';
import { medianOf } from '../numbers';
import { dayBar, isCutShort, type Verdict, VERDICTS } from '../periods/bars';
import { unitOf } from '../wording';

export interface Share {
  standing: Verdict | 'unlogged';
  days: number;
}

const SHARE_NAMES = { met: 'met', close: 'close', under: 'under', travel: 'travelling', unlogged: 'not logged' };

/** Every counted day is in one share, and no share is empty. */
export function sharesOf(view: WearView, { days }: Average): Share[] {
  const standings = days.map((day) => dayBar(view, day).standing);
  return [...VERDICTS, 'unlogged' as const]
    .map((standing) => ({ standing, days: standings.filter((each) => each === standing).length }))
    .filter((share) => share.days > 0);
}

/** `14 met · 13 close · 3 under`. */
export function sharesLine(shares: Share[]): string {
  return shares.map(({ standing, days }) => `${days} ${SHARE_NAMES[standing]}`).join(' · ');
}

/**
 * Whatever bears on the most days comes first: days still to confirm, days with no log, or a shorter break. It is
 * arithmetic about days that are over, and never advice.
 */
export function mainFinding(view: WearView, average: Average, habits: BreakHabits): string {
  const { days, loggedDays, unconfirmedDays } = average;
  const [unit, unlogged] = [unitOf(average), days.length - loggedDays];
  const cut = cutThatClosesTheGap(habits);
  const most = Math.max(unconfirmedDays, unlogged, cut?.gainedDays ?? 0);
  if (most > 0 && most === unconfirmedDays)
    return most === 1
      ? `One ${unit} counts as worn until you confirm it.`
      : `${most} ${unit}s count as worn until you confirm them.`;
  if (most > 0 && most === unlogged)
    return most === 1
      ? `One ${unit} counts as zero until you fill it in.`
      : `${most} ${unit}s count as zero until you fill them in.`;
  if (cut)
    return `${formatBriefDuration(cut.cutMs)} less out ${cut.part.when} would have met your goal on ${countOf(most, 'more day')}.`;

  const short = days.filter((day) => !day.met && !isCutShort(view, day));
  if (short.length > 0) {
    const minutes = medianOf(short.map(({ goalMs, wornMs }) => wholeMinutes(goalMs) - wholeMinutes(wornMs)));
    const shortfall = formatBriefDuration(minutes * MINUTE);
    return short.length === 1
      ? `One ${unit} was ${shortfall} short.`
      : `When you were short, it was usually by ${shortfall}.`;
  }
  return days.every(({ met }) => met) ? `You met your goal every ${unit}.` : 'Only travel kept you from your goal.';
}
