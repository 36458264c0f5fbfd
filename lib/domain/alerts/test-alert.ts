import type { Edit } from '../records/context';
import { localValue } from '../records/local-value';
import { type Instant, SECOND } from '../time/units';

/** Long enough to lock the phone, which is the case worth testing. */
export const TEST_ALERT_DELAY_SECONDS = 5;

export const testAlertAt = localValue<Instant>('testAlertAt');

export const sendTestAlert: Edit = (_records, { now }) => [testAlertAt.set(now + TEST_ALERT_DELAY_SECONDS * SECOND)];
