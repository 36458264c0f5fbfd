import { localPushChannel, runPushChannel } from './push-channel';
import { runScheduler } from './scheduler';
import { tidyFinishedAlerts } from './tidy';

/** Once, as the bundle loads: when a notification starts a closed app, no screen is ever drawn. */
export function startAlerts(): void {
  runScheduler();
  tidyFinishedAlerts();
  runPushChannel(localPushChannel);
}
