import type { ReactNode } from 'react';

import { Banner, type BannerProps } from '@/components/ui/Banner';
import type { ButtonProps } from '@/components/ui/Button';
import { askForAlerts } from '@/lib/alerts/reach';
import { notifications } from '@/lib/device/notifications';
import type { SystemSetting } from '@/lib/device/notifications-types';
import type { ReachProblem } from '@/lib/domain/alerts/reach';

const CLOSED_TAB_NOTE = 'Only email reaches a closed tab.';

const REASON = 'Allow notifications to hear when your aligners stay out past your limit.';
const { worksWhenClosed } = notifications;

function opens(setting: SystemSetting, label: string): ButtonProps {
  return { label, onPress: () => notifications.openSetting(setting) };
}

const NOTICES: Record<ReachProblem, BannerProps & { remedy?: ButtonProps }> = {
  unasked: {
    tone: 'info',
    icon: 'notifications-none',
    title: 'Get alerts on long breaks',
    message: worksWhenClosed ? REASON : `${REASON} ${CLOSED_TAB_NOTE}`,
    remedy: { label: 'Allow alerts', onPress: askForAlerts },
  },
  denied: {
    title: 'Notifications are off',
    message: worksWhenClosed
      ? 'Alerts and reminders cannot reach this phone until you allow them in its settings. Email still works.'
      : 'This browser blocks them for this site. Allow them in the site settings, beside the address. Email still works.',
    remedy: worksWhenClosed ? opens('notifications', 'Open settings') : undefined,
  },
  unsupported: {
    title: 'This browser cannot show alerts',
    message: 'They need an HTTPS address and, on an iPhone, the app on your Home Screen. Email still works.',
  },
  'channel-blocked': {
    title: '“Out too long” alerts are off',
    message: 'They are switched off in this phone’s notification settings. Email still works.',
    remedy: opens('overrun-channel', 'Open settings'),
  },
  inexact: {
    icon: 'alarm',
    title: 'Alerts may come late',
    message: 'Android can hold an alert back unless you allow “Alarms and reminders” for this app.',
    remedy: opens('exact-alarms', 'Allow alarms'),
  },
};

interface ReachNoticeProps {
  problem: ReachProblem;
  alternative?: ButtonProps;
  onDismiss?(): void;
}

/** Says what keeps alerts from this device, with the button that mends it. */
export function ReachNotice({ problem, alternative, onDismiss }: ReachNoticeProps): ReactNode {
  const { remedy, ...notice } = NOTICES[problem];
  const actions: ButtonProps[] = remedy ? [{ ...remedy, variant: 'primary', testID: 'reach-remedy' }] : [];
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      {...notice}
      actions={alternative ? [...actions, alternative] : actions}
      onDismiss={onDismiss}
      testID="alert-reach"
    />
  );
}
