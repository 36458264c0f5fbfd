import type { Edit } from '../records/context';
import { localValue } from '../records/local-value';
import { type Instant, SECOND } from '../time/units';
import { currentBreak } from '../wear/overrun';
import { tapIn } from '../wear/taps';
import { type AlertButton, type BreakMark, SNOOZE_MINUTES } from './alert';
import { snoozeOverrun } from './break-edits';

/** A button on an alert. It does nothing once its break is over or its snooze is saved, so it can run twice. */
export function pressAlertButton(button: AlertButton, mark: BreakMark): Edit {
  return (records, occasion) => {
    const removal = currentBreak(records);
    if (records.userId !== mark.userId || removal?.outAt !== mark.outAt) return [];
    if (button === 'back-in') return tapIn()(records, occasion);
    return removal.alertAt === mark.alertAt ? snoozeOverrun(SNOOZE_MINUTES.short)(records, occasion) : [];
  };
}

/** Long enough to lock the phone, which is the case worth testing. */
export const TEST_ALERT_DELAY_SECONDS = 5;

export const testAlertAt = localValue<Instant>('testAlertAt');

export const sendTestAlert: Edit = (_records, { now }) => [testAlertAt.set(now + TEST_ALERT_DELAY_SECONDS * SECOND)];
