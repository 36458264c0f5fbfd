import { onForeground } from '@/lib/device/lifecycle';
import { readConventions, readZone } from '@/lib/device/locale';
import { planOf } from '@/lib/domain/records/settings';
import { type Instant, SECOND, wholeMinutes } from '@/lib/domain/time/units';
import { runningDate } from '@/lib/domain/wear/day';
import { dayTotals } from '@/lib/domain/wear/totals';
import { wearView } from '@/lib/domain/wear/view';

import { useTracker } from './state';

/** Worn time passes a whole minute at its own moment, which is rarely the wall clock's. */
function minutesShownAt(now: Instant): string {
  const { account, deviceZone } = useTracker.getState();
  const plan = account && planOf(account.records);
  if (!account || !plan) return String(wholeMinutes(now));
  const view = wearView(account.records.history, plan, now, deviceZone);
  const { date } = runningDate(view);
  return `${wholeMinutes(now)} ${wholeMinutes(dayTotals(view, date, date)[0].wornMs)}`;
}

function catchUpAfterBackground(): void {
  const [before, after] = [useTracker.getState().conventions, readConventions()];
  const conventions = JSON.stringify(before) === JSON.stringify(after) ? before : after;
  useTracker.setState({ now: Date.now(), deviceZone: readZone(), conventions });
}

/** Keeps `now` and the zone in the state current, and leaves screens alone while no figure would change. */
export function runClock(): () => void {
  const timer = setInterval(() => {
    const now = Date.now();
    if (minutesShownAt(now) !== minutesShownAt(useTracker.getState().now))
      useTracker.setState({ now, deviceZone: readZone() });
  }, SECOND);
  const stopListening = onForeground(catchUpAfterBackground);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
