import 'expo-router/entry';

import { phoneWidgets } from '@/components/widgets/phone-widgets';
import { watchBrowserBack } from '@/components/ui/browser-back';
import { startCalendarSync } from '@/lib/alerts/calendar-sync';
import { startAlerts } from '@/lib/alerts/start';
import { followReleases } from '@/lib/device/lifecycle/updates';
import { startOutsideTaps } from '@/lib/outside/start';
import { runPhotoSync } from '@/lib/photos/sync';
import { fetchScreensAhead } from '@/web/screens';

// These follow the store and not a screen, as a notification can start the app without drawing one.
startAlerts();
startOutsideTaps(phoneWidgets);
startCalendarSync();
runPhotoSync();
followReleases();
watchBrowserBack();
fetchScreensAhead();
