import type { ReactNode } from 'react';

import { Banner, type BannerProps } from '@/components/ui/Banner';
import type { ButtonProps } from '@/components/ui/Button';
import { askForAlerts } from '@/lib/alerts/reach';
import { notifications } from '@/lib/device/alerts/notifications';
import { iosWebPlace } from '@/lib/device/storage/keep-storage';
import type { SystemSetting } from '@/lib/device/alerts/notifications-types';
import type { ReachProblem } from '@/lib/domain/alerts/reach';
import { isDeviceOnly, useTracker } from '@/lib/store/state';

const { worksWhenClosed } = notifications;

function opens(setting: SystemSetting, label: string): ButtonProps {
  return { label, onPress: () => notifications.openSetting(setting) };
}

const NOTICES: Record<ReachProblem, BannerProps & { remedy?: ButtonProps }> = {
  unasked: {
    tone: 'info',
    icon: 'notifications-none',
    title: 'Get alerts on long breaks',
    message: 'Allow notifications to hear when a break goes past your limit.',
    remedy: { label: 'Allow alerts', onPress: askForAlerts },
  },
  denied: {
    title: 'Notifications are off',
    message: worksWhenClosed
      ? 'Alerts and reminders cannot reach this phone until you allow them in its settings.'
      : 'This browser blocks them for this site. Allow them in the site settings, beside the address.',
    remedy: worksWhenClosed ? opens('notifications', 'Open settings') : undefined,
  },
  unsupported: {
    title: 'This browser cannot show alerts',
    message:
      iosWebPlace === 'browser'
        ? 'They need an HTTPS address, and the app on your Home Screen. It starts empty there, so sign in or restore a backup.'
        : 'They need an HTTPS address.',
  },
  'channel-blocked': {
    title: '“Out too long” alerts are off',
    message: 'They are switched off in this phone’s notification settings.',
    remedy: opens('overrun-channel', 'Open settings'),
  },
  inexact: {
    icon: 'alarm',
    title: 'Alerts may come late',
    message: 'Android can hold an alert back unless you allow “Alarms and reminders” for this app.',
    remedy: opens('exact-alarms', 'Allow alarms'),
  },
};

const BEDTIME_ASK = {
  title: 'Get a bedtime reminder',
  message: 'Allow notifications to be reminded of your retainers each night.',
};

function emailNote(problem: ReachProblem): string {
  if (problem === 'unasked') return worksWhenClosed ? '' : ' Only email reaches a closed tab.';
  return problem === 'inexact' ? '' : ' Email still works.';
}

interface ReachNoticeProps {
  problem: ReachProblem;
  /** With night retainers, the alert to ask for is the bedtime reminder. */
  byNight?: boolean;
  alternative?: ButtonProps;
  onDismiss?(): void;
}

/** Says what keeps alerts from this device, with the button that mends it. */
export function ReachNotice({ problem, byNight, alternative, onDismiss }: ReachNoticeProps): ReactNode {
  const { remedy, ...notice } = NOTICES[problem];
  const hasNoEmail = useTracker(isDeviceOnly);
  const actions: ButtonProps[] = remedy ? [{ ...remedy, variant: 'primary', testID: 'reach-remedy' }] : [];
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      {...notice}
      message={notice.message + (hasNoEmail ? '' : emailNote(problem))}
      {...(byNight && problem === 'unasked' && BEDTIME_ASK)}
      actions={alternative ? [...actions, alternative] : actions}
      onDismiss={onDismiss}
      testID="alert-reach"
    />
  );
}
