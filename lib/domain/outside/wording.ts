import { daysBetween } from '../time/dates';
import { type Conventions, formatDate, formatTime } from '../time/format';
import { dateAt } from '../time/zones';
import { treatmentOn } from '../treatment/day';
import { wornNoun } from '../treatment/wording';
import { shownState } from '../wear/timeline/state';
import type { WearView } from '../wear/view';

const TITLES = { aligners: 'Aligners', retainers: 'Retainers' } as const;

/** `Aligners in` and `Since 13:10`. The day is named once it is not today, or `always` for words that cannot be redrawn. */
export function stateInWords(
  view: WearView,
  conventions: Conventions,
  namesTheDay?: 'always',
): { title: string; since: string } {
  const { treatment, today, now, deviceZone } = view;
  const state = shownState(view);
  const worn = TITLES[wornNoun(treatmentOn(treatment, today).series)];
  if (state.side === 'none') return { title: worn, since: 'No tap yet' };
  const date = dateAt(state.since, deviceZone);
  const daysAgo = daysBetween(date, dateAt(now, deviceZone));
  const day =
    daysAgo !== 0 || namesTheDay ? `${formatDate(date, daysAgo < 7 ? 'weekday' : 'short', conventions)} ` : '';
  return { title: `${worn} ${state.side}`, since: `Since ${day}${formatTime(state.since, deviceZone, conventions)}` };
}
