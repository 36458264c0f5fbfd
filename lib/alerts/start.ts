import { notifications } from '@/lib/device/notifications';

import { handleAlertEvent } from './events';
import { localPushChannel, runPushChannel } from './push-channel';
import { runScheduler } from './scheduler';

/** Once, as the bundle loads: when a notification starts a closed app, no screen is ever drawn. */
export function startAlerts(): void {
  notifications.listen(handleAlertEvent);
  runScheduler();
  runPushChannel(localPushChannel);
}
