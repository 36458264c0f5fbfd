import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { VerifyAddressSheet } from '@/components/account/Address';
import { ListRow, SwitchRow } from '@/components/ui/List';
import { save } from '@/hooks/save';
import { useReminderSettings } from '@/hooks/useRecords';
import { useQuery } from '@/hooks/useServerCall';
import { t } from '@/lib/domain/language';
import { changeReminderSettings } from '@/lib/domain/records/settings';
import { useTracker } from '@/lib/store/state';
import { refreshUser } from '@/lib/sync/account';

const setEmailOn = (emailOn: boolean): Promise<boolean> => save(changeReminderSettings({ emailOn }));

/** The server mails only a verified address, so the switch is on only when mail would really be sent. */
export function EmailRow(): ReactNode {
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
