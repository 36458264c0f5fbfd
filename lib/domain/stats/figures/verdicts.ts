/** How an average's days fell against their goals, and the one sentence about them that would help most. */
import { t } from '../../language';
import { formatBriefDuration } from '../../time/format';
import { MINUTE, wholeMinutes } from '../../time/units';
import type { Average } from '../../wear/days/averages';
import { forgottenBetween } from '../../wear/questions/forgotten';
import type { WearView } from '../../wear/view';
import type { BreakHabits } from '../breaks/breaks';
import { cutThatClosesTheGap } from '../breaks/patterns';
import { medianOf } from '../numbers';
import { dayBar, type Verdict, VERDICTS } from '../periods/bars';
import { unitOf } from '../wording';

export interface Share {
  standing: Verdict | 'unlogged';
  days: number;
}

const SHARE_COUNTS: Record<Share['standing'], (days: number) => string> = {
  met: (days) => t('{days, plural, one {# met} other {# met}}', { days, context: 'days with the goal met' }),
  close: (days) => t('{days, plural, one {# close} other {# close}}', { days, context: 'days close to the goal' }),
  under: (days) => t('{days, plural, one {# under} other {# under}}', { days, context: 'days under the goal' }),
  travel: (days) => t('{days, plural, one {# travelling} other {# travelling}}', { days, context: 'days of travel' }),
  unlogged: (days) =>
    t('{days, plural, one {# not logged} other {# not logged}}', { days, context: 'days with no wear logged' }),
};

/** Every counted day is in one share, and no share is empty. */
export function sharesOf(view: WearView, { days }: Average): Share[] {
  const standings = days.map((day) => dayBar(view, day).standing);
  return [...VERDICTS, 'unlogged' as const]
    .map((standing) => ({ standing, days: standings.filter((each) => each === standing).length }))
    .filter((share) => share.days > 0);
}

/** `14 met · 13 close · 3 under`. */
export function sharesLine(shares: Share[]): string {
  return shares.map(({ standing, days }) => SHARE_COUNTS[standing](days)).join(' · ');
}

/** Breaks of over three hours on these days that the wearer has not answered for. Most are a forgotten In. */
function longBreaksOn(view: WearView, days: Average['days']): number {
  const dates = days.filter(({ byNight }) => !byNight).map(({ date }) => date);
  if (dates.length === 0) return 0;
  return forgottenBetween(view, dates[0], dates[dates.length - 1]).filter(
    ({ beganWith, parts }) => beganWith === 'out' && parts.some(({ date }) => dates.includes(date)),
  ).length;
}

/**
 * Whatever bears on the most days comes first: days still to confirm, days with no log, or a shorter break. A long
 * break that is still in doubt goes before the last of those, since one forgotten In can cost a day half of its wear.
 * It is arithmetic about days that are over, and never advice.
 */
export function mainFinding(view: WearView, average: Average, habits: BreakHabits): string {
  const { days, loggedDays, unconfirmedDays } = average;
  const [unit, unlogged] = [unitOf(average), days.length - loggedDays];
  const cut = cutThatClosesTheGap(habits);
  const most = Math.max(unconfirmedDays, unlogged, cut?.gainedDays ?? 0);
  if (most > 0 && most === unconfirmedDays)
    return t(
      '{unit, select, night {{count, plural, one {One night counts as worn until you confirm it.} other {# nights count as worn until you confirm them.}}} other {{count, plural, one {One day counts as worn until you confirm it.} other {# days count as worn until you confirm them.}}}}',
      { unit, count: most },
    );
  if (most > 0 && most === unlogged)
    return t(
      '{unit, select, night {{count, plural, one {One night counts as zero until you fill it in.} other {# nights count as zero until you fill them in.}}} other {{count, plural, one {One day counts as zero until you fill it in.} other {# days count as zero until you fill them in.}}}}',
      { unit, count: most },
    );
  const longBreaks = longBreaksOn(view, days);
  if (longBreaks > 0)
    return t(
      '{count, plural, one {One long break counts as time out until you check it.} other {# long breaks count as time out until you check them.}}',
      { count: longBreaks },
    );
  if (cut)
    return t(
      '{duration} less out {part, select, morning {in the morning} midday {around midday} afternoon {in the afternoon} evening {in the evening} other {at night}} would have met your goal on {days, plural, one {# more day} other {# more days}}.',
      { duration: formatBriefDuration(cut.cutMs), part: cut.part.key, days: most },
    );

  const short = days.filter(({ met, isCutShort }) => !met && !isCutShort);
  if (short.length > 0) {
    const minutes = medianOf(short.map(({ goalMs, wornMs }) => wholeMinutes(goalMs) - wholeMinutes(wornMs)));
    const shortfall = formatBriefDuration(minutes * MINUTE);
    return short.length === 1
      ? t('{unit, select, night {One night was {shortfall} short.} other {One day was {shortfall} short.}}', {
          unit,
          shortfall,
        })
      : t('When you were short, it was usually by {shortfall}.', { shortfall });
  }
  return days.every(({ met }) => met)
    ? t('{unit, select, night {You met your goal every night.} other {You met your goal every day.}}', { unit })
    : t('Only travel kept you from your goal.');
}
