import { type ReactNode, useState } from 'react';

import { ActionRow } from '@/components/account/ActionRow';
import { askToDeleteAccount, shareExport, syncAndAskToSignOut } from '@/components/account/actions';
import { PasswordSheet } from '@/components/account/PasswordSheet';
import { SyncStatus } from '@/components/account/SyncStatus';
import { VerifyAddressSheet } from '@/components/alerts/VerifyAddressSheet';
import { Banner } from '@/components/ui/Banner';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useToday } from '@/hooks/useClock';
import { useQuery } from '@/hooks/useServerCall';
import { NOT_MEDICAL_ADVICE } from '@/lib/domain/wording';
import { useTracker } from '@/lib/store/state';
import { refreshUser } from '@/lib/sync/account';

export default function AccountScreen(): ReactNode {
  const account = useTracker((state) => state.account);
  const today = useToday();
  const [sheet, setSheet] = useState<'verify' | 'password' | null>(null);
  // The answer goes into the store, and none stays in the cache for the next wearer.
  useQuery({ queryKey: ['account', account?.user.id], queryFn: refreshUser, gcTime: 0, retry: false });
  if (!account) return null;

  const { email, emailVerified, hasPassword } = account.user;
  const passwordTitle = hasPassword ? 'Change password' : 'Set a password';
  const closeSheet = (): void => setSheet(null);
  return (
    <Screen>
      <TitleBlock eyebrow="Settings" title="Account" back="/more" />
      <ListGroup>
        <ListRow
          testID="account-address"
          icon={emailVerified ? 'mark-email-read' : 'mail'}
          title={emailVerified ? 'Address verified' : 'Address not verified'}
          subtitle={email}
          onPress={emailVerified ? undefined : () => setSheet('verify')}
        />
        <ListRow
          icon="lock"
          title={passwordTitle}
          subtitle={hasPassword ? undefined : 'You sign in with an emailed code'}
          onPress={() => setSheet('password')}
        />
        <ActionRow
          testID="sign-out"
          icon="logout"
          title="Sign out"
          action={syncAndAskToSignOut}
          busyText="Syncing first…"
          failureTitle="Signing out did not finish"
        />
      </ListGroup>
      <SyncStatus account={account} />
      <ListGroup title="Your data">
        <ActionRow
          testID="export"
          icon="file-download"
          title="Export as JSON"
          subtitle="Every record, without the pictures"
          action={() => shareExport(today)}
          busyText="Preparing your export…"
          failureTitle="Nothing was exported"
        />
        <ActionRow
          testID="delete-account"
          icon="delete-forever"
          danger
          title="Delete account"
          subtitle="Removes all your data for good"
          action={() => askToDeleteAccount(email)}
          busyText="One moment…"
          failureTitle="The deletion was not confirmed"
        />
      </ListGroup>
      <Banner title="Not medical advice" message={NOT_MEDICAL_ADVICE} />
      {sheet === 'verify' && <VerifyAddressSheet email={email} onClose={closeSheet} />}
      {sheet === 'password' && <PasswordSheet title={passwordTitle} onClose={closeSheet} />}
    </Screen>
  );
}
