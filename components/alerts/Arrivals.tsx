/** What the screen does when the wearer arrives by a link or a notification. */
import { Redirect, router, useSegments } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import Toast from 'react-native-toast-message';

import { confirm } from '@/components/ui/confirm';
import { offerUndo } from '@/hooks/useUndo';
import { t } from '@/lib/domain/language';
import type { LinkAction } from '@/lib/domain/outside/links';
import { sideOf } from '@/lib/domain/outside/press';
import { SECOND } from '@/lib/domain/time/units';
import { usePressReport, useTappedRoute } from '@/lib/outside/reports';
import { followLink } from '@/lib/outside/start';
import { useTracker } from '@/lib/store/state';

async function askAboutLink(action: LinkAction): Promise<void> {
  const { account, deviceZone } = useTracker.getState();
  const assumed = action === 'out' ? 'out' : 'in';
  const side = account ? sideOf({ action, at: Date.now() }, account.records, deviceZone) : assumed;
  if (!side) return;
  const isAgreed = await confirm({
    title: side === 'in' ? t('Record an In now?') : t('Record an Out now?'),
    message: t('A link on another site brought you here, so nothing has been recorded yet.'),
    confirmLabel: side === 'in' ? t('Record In') : t('Record Out'),
  });
  if (isAgreed) await followLink({ action: side, at: Date.now(), isForeign: false });
}

/** Says what became of a link or a notification's button. Mount it after the hosts of toasts and questions. */
export function PressReporter(): null {
  const report = usePressReport();
  useEffect(() => {
    if (!report) return;
    usePressReport.setState(null, true);
    if (report.kind === 'foreign-link') void askAboutLink(report.action);
    else if (report.kind === 'saved') offerUndo(report);
    else Toast.show({ type: 'info', text1: report.title, text2: report.body, visibilityTime: 10 * SECOND });
  }, [report]);
  return null;
}

/** Opens the screen of a tapped notification. Mount it beside the navigator, once the wearer is admitted. */
export function TappedAlertOpener(): null {
  const route = useTappedRoute();
  const areTabsCovered = useSegments()[0] === 'setup';
  useEffect(() => {
    if (!route) return;
    useTappedRoute.setState(null, true);
    // Navigating would stack a second set of tabs on Plan Setup. Closing it asks about any edits first.
    router[areTabsCovered ? 'dismissTo' : 'navigate'](route, { withAnchor: true });
  }, [route, areTabsCovered]);
  return null;
}

/** A link's tap is taken as the app loads, and not by its screen, which React may draw more than once. */
export function AfterTapLink(): ReactNode {
  return <Redirect href="/" />;
}
