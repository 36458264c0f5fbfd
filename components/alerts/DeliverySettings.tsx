import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import Toast from 'react-native-toast-message';

import { VerifyAddressSheet } from '@/components/account/Address';
import { ListGroup, ListRow, SwitchRow } from '@/components/ui/List';
import { save } from '@/hooks/save';
import { useReachProblem } from '@/hooks/useAlerts';
import { useReminderSettings } from '@/hooks/useRecords';
import { useQuery } from '@/hooks/useServerCall';
import { askForAlerts, useAlertReach } from '@/lib/alerts/reach';
import { notifications } from '@/lib/device/alerts/notifications';
import { sendTestAlert, TEST_ALERT_DELAY_SECONDS } from '@/lib/domain/alerts/wanted';
import { sentences, t } from '@/lib/domain/language';
import { changeReminderSettings } from '@/lib/domain/records/settings';
import { useTracker } from '@/lib/store/state';
import { refreshUser } from '@/lib/sync/account';

const setEmailOn = (emailOn: boolean): Promise<boolean> => save(changeReminderSettings({ emailOn }));

/** The server mails only a verified address, so the switch is on only when mail would really be sent. */
function EmailRow(): ReactNode {
  const user = useTracker(({ account }) => account?.user);
  const { emailOn } = useReminderSettings();
  const [isVerifying, setVerifying] = useState(false);
  // Another device may have verified the address and switched email on.
  const enabled = user?.emailVerified === false;
  useQuery({ queryKey: ['account', user?.id, emailOn], queryFn: refreshUser, enabled, retry: 3 });
  if (!user)
    return (
      <ListRow
        title={t('Email')}
        subtitle={t('Mail is sent by a server. Sign in to get it.')}
        onPress={() => router.push('/welcome')}
        testID="email-needs-server"
      />
    );
  return (
    <>
      <SwitchRow
        title={t('Email')}
        subtitle={t('To {email}', { email: user.email, context: 'where mail is sent' })}
        value={emailOn && user.emailVerified}
        onChange={(on) => (on && !user.emailVerified ? setVerifying(true) : setEmailOn(on))}
        testID="email-on"
      />
      {isVerifying && (
        <VerifyAddressSheet user={user} onVerified={() => setEmailOn(true)} onClose={() => setVerifying(false)} />
      )}
    </>
  );
}

function TestAlertRow(): ReactNode {
  const problem = useReachProblem();
  const isBlocked = problem !== null && problem !== 'unasked' && problem !== 'inexact';
  const send = async (): Promise<void> => {
    if (problem === 'unasked') await askForAlerts();
    if (useAlertReach.getState()?.permission !== 'granted' || !(await save(sendTestAlert))) return;
    Toast.show({
      type: 'info',
      text1: t('A test alert comes in {seconds} seconds.', { seconds: TEST_ALERT_DELAY_SECONDS }),
      text2: notifications.worksWhenClosed ? t('Lock your phone to see it as you usually would.') : undefined,
    });
  };
  return (
    <ListRow
      title={t('Send a test alert')}
      subtitle={isBlocked ? t('Notifications have to be allowed first') : undefined}
      disabled={isBlocked}
      onPress={send}
      testID="test-alert"
    />
  );
}

/** How alerts and reminders get to the wearer. */
export function DeliverySettings(): ReactNode {
  const { pushOn } = useReminderSettings();
  const batteryOptimised = useAlertReach((reach) => reach?.batteryOptimised);
  return (
    <ListGroup
      title={t('How they reach you')}
      footer={sentences(
        !notifications.worksWhenClosed &&
          t('A browser alerts while a tab is open, and only email reaches a closed one.'),
        t('With email on, one is sent 5 minutes after your limit unless an In has synced by then.'),
      )}
    >
      <SwitchRow
        title={t('Push notifications')}
        subtitle={t('On your devices, also offline')}
        value={pushOn}
        onChange={(on) => save(changeReminderSettings({ pushOn: on }))}
        testID="push-on"
      />
      <EmailRow />
      {pushOn && <TestAlertRow />}
      {pushOn && batteryOptimised && (
        <ListRow
          title={t('Battery optimisation is on')}
          subtitle={t('Some phones then hold alerts back. If one comes late, set Aligner Tracker to “Don’t optimise”.')}
          onPress={() => notifications.openSetting('battery')}
          testID="battery-help"
        />
      )}
    </ListGroup>
  );
}
