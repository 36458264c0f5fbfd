import { type ReactNode, useState } from 'react';

import { ListGroup, ListRow } from '@/components/ui/List';
import { useQuery } from '@/hooks/useServerCall';
import { CAN_CHOOSE_SERVER } from '@/lib/device/network/network';
import { type AccountUser, serverName } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';
import { useTracker } from '@/lib/store/state';
import { refreshUser } from '@/lib/sync/account';

import { AddressSheet, VerifyAddressSheet } from './Address';
import { ChooseServerSheet } from './ChooseServerSheet';
import { InviteSheet } from './InviteSheet';
import { NeedsAddress } from './NeedsAddress';
import { PasswordSheet } from './NewPassword';
import { SignOutRow } from './SignOutRow';

/** The address, password and server of a wearer who is signed in. */
export function AccountRows({ user }: { user: AccountUser }): ReactNode {
  const server = useTracker((state) => state.server);
  const [sheet, setSheet] = useState<'verify' | 'address' | 'password' | 'invite' | 'server' | null>(null);
  // The answer goes into the store.
  useQuery({ queryKey: ['account', user.id], queryFn: refreshUser });

  const { email, emailVerified, hasPassword, needsAddress } = user;
  const passwordTitle = hasPassword ? t('Change password') : t('Set a password');
  const closeSheet = (): void => setSheet(null);
  return (
    <>
      {needsAddress && <NeedsAddress email={email} />}
      <ListGroup>
        {!needsAddress && (
          <ListRow
            testID="account-address"
            icon={emailVerified ? 'mark-email-read' : 'mail'}
            title={emailVerified ? t('Address verified') : t('Address not verified')}
            subtitle={email}
            onPress={emailVerified ? undefined : () => setSheet('verify')}
          />
        )}
        <ListRow testID="change-address" icon="edit" title={t('Change address')} onPress={() => setSheet('address')} />
        <ListRow
          icon="lock"
          title={passwordTitle}
          subtitle={hasPassword ? undefined : t('You sign in with an emailed code')}
          onPress={() => setSheet('password')}
        />
        {CAN_CHOOSE_SERVER && server && (
          <ListRow
            testID="choose-server"
            icon="dns"
            title={t('Server', { context: 'noun: the computer that holds an account' })}
            subtitle={serverName(server)}
            onPress={() => setSheet('server')}
          />
        )}
        <ListRow testID="invite" icon="person-add" title={t('Invite someone')} onPress={() => setSheet('invite')} />
        <SignOutRow />
      </ListGroup>
      {sheet === 'verify' && <VerifyAddressSheet user={user} onClose={closeSheet} />}
      {sheet === 'address' && <AddressSheet user={user} onClose={closeSheet} />}
      {sheet === 'password' && <PasswordSheet title={passwordTitle} onClose={closeSheet} />}
      {sheet === 'invite' && <InviteSheet onClose={closeSheet} />}
      {sheet === 'server' && <ChooseServerSheet onClose={closeSheet} />}
    </>
  );
}
