import { startAlerts } from '@/lib/alerts/start';
import { startOutsideTaps } from '@/lib/outside/start';

import { afterThisTest } from './cleanup';
import { system } from './fakes/@notifee/react-native';

let told;

/** Starts what index.ts starts. The scheduler then outlasts the test, and with it what it has told the system. */
export function runAlerts() {
  if (told) Object.assign(system, told);
  else {
    startAlerts();
    startOutsideTaps(null);
  }
  afterThisTest(() => (told = { channels: system.channels, categories: system.categories }));
}
