import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { Banner, type BannerProps } from '@/components/ui/Banner';
import { save } from '@/hooks/save';
import { useLocalValue } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';
import { localValue } from '@/lib/domain/records/records';
import { useTracker } from '@/lib/store/state';
import { refreshUser } from '@/lib/sync/account';

const addressPutOff = localValue<true>('addressPutOff');

export function NeedsAddress({ email, actions }: { email: string } & Pick<BannerProps, 'actions'>): ReactNode {
  return (
    <Banner
      testID="needs-address"
      tone="warning"
      title={t('Your account needs another address')}
      message={t(
        'Someone has shown that {email} is theirs. They see none of your records, and you have lost nothing.',
        { email },
      )}
      actions={actions}
    />
  );
}

/** Asks for another address once someone else has proved to own the one that was typed at sign-up. */
export function useAddressQuestion(): ReactNode | null {
  const user = useTracker(({ account }) => account?.user);
  const mayLoseAddress = useTracker(({ connection }) => connection === 'online') && user?.emailVerified === false;
  const isPutOff = useLocalValue(addressPutOff);
  useEffect(() => {
    if (mayLoseAddress) refreshUser().catch(() => undefined);
  }, [mayLoseAddress]);
  if (!user?.needsAddress || isPutOff) return null;
  return (
    <NeedsAddress
      email={user.email}
      actions={[
        { label: t('Open Account'), onPress: () => router.navigate('/more/account', { withAnchor: true }) },
        { label: t('Later', { context: 'put it off' }), onPress: () => save(() => [addressPutOff.set(true)]) },
      ]}
    />
  );
}
