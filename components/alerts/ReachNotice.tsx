import type { ReactNode } from 'react';

import { Banner, type BannerProps } from '@/components/ui/Banner';
import type { ButtonProps } from '@/components/ui/Button';
import { askForAlerts } from '@/lib/alerts/reach';
import { notifications, type SystemSetting } from '@/lib/device/alerts/notifications';
import { iosWebPlace } from '@/lib/device/storage/keep-storage';
import type { ReachProblem } from '@/lib/domain/alerts/reach';
import { sentences, t } from '@/lib/domain/language';
import { isDeviceOnly, useTracker } from '@/lib/store/state';

const { worksWhenClosed } = notifications;

function opens(setting: SystemSetting, label: string): ButtonProps {
  return { label, onPress: () => notifications.openSetting(setting) };
}

const notices = (): Record<ReachProblem, BannerProps & { remedy?: ButtonProps }> => ({
  unasked: {
    tone: 'info',
    icon: 'notifications-none',
    title: t('Get alerts on long breaks'),
    message: t('Allow notifications to hear when a break goes past your limit.'),
    remedy: { label: t('Allow alerts'), onPress: askForAlerts },
  },
  denied: {
    title: t('Notifications are off'),
    message: worksWhenClosed
      ? t('Alerts and reminders cannot reach this phone until you allow them in its settings.')
      : t('This browser blocks them for this site. Allow them in the site settings, beside the address.'),
    remedy: worksWhenClosed ? opens('notifications', t('Open settings')) : undefined,
  },
  unsupported: {
    title: t('This browser cannot show alerts'),
    message:
      iosWebPlace === 'browser'
        ? t(
            'They need an HTTPS address, and the app on your Home Screen. It starts empty there, so sign in or restore a backup.',
          )
        : t('They need an HTTPS address.'),
  },
  'channel-blocked': {
    title: t('“Out too long” alerts are off'),
    message: t('They are switched off in this phone’s notification settings.'),
    remedy: opens('overrun-channel', t('Open settings')),
  },
  inexact: {
    icon: 'alarm',
    title: t('Alerts may come late'),
    message: t('Android can hold an alert back unless you allow “Alarms and reminders” for this app.'),
    remedy: opens('exact-alarms', t('Allow alarms')),
  },
});

const bedtimeAsk = (): Pick<BannerProps, 'title' | 'message'> => ({
  title: t('Get a bedtime reminder'),
  message: t('Allow notifications to be reminded of your retainers each night.'),
});

function emailNote(problem: ReachProblem): string | null {
  if (problem === 'unasked') return worksWhenClosed ? null : t('Only email reaches a closed tab.');
  return problem === 'inexact' ? null : t('Email still works.');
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
  const { remedy, ...notice } = notices()[problem];
  const hasNoEmail = useTracker(isDeviceOnly);
  const actions: ButtonProps[] = remedy ? [{ ...remedy, variant: 'primary', testID: 'reach-remedy' }] : [];
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      {...notice}
      message={sentences(notice.message, !hasNoEmail && emailNote(problem))}
      {...(byNight && problem === 'unasked' && bedtimeAsk())}
      actions={alternative ? [...actions, alternative] : actions}
      onDismiss={onDismiss}
      testID="alert-reach"
    />
  );
}
