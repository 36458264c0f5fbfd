import { onForeground } from '@/lib/device/lifecycle/lifecycle';
import { readConventions, readZone } from '@/lib/device/region/locale';
import { type Instant, SECOND, wholeMinutes } from '@/lib/domain/time/units';
import { runningDate } from '@/lib/domain/wear/days/day';
import { dayTotalOn } from '@/lib/domain/wear/days/totals';
import { wearViewOf } from '@/lib/domain/wear/view';

import { followLanguage } from './language';
import { useTracker } from './state';

/** Worn time passes a whole minute at its own moment, which is rarely the wall clock's. */
function minutesShownAt(now: Instant): string {
  const { account, deviceZone } = useTracker.getState();
  const view = account && wearViewOf(account.records, now, deviceZone);
  if (!view) return String(wholeMinutes(now));
  const { date } = runningDate(view);
  return `${wholeMinutes(now)} ${wholeMinutes(dayTotalOn(view, date).wornMs)}`;
}

function catchUpAfterBackground(): void {
  const [before, after] = [useTracker.getState().conventions, readConventions()];
  const conventions = JSON.stringify(before) === JSON.stringify(after) ? before : after;
  useTracker.setState({ now: Date.now(), deviceZone: readZone(), conventions });
  void followLanguage();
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
