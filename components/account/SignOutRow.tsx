import { type ReactNode, useRef, useState } from 'react';

import { PassphraseSheet } from '@/components/photos/PassphraseSheet';
import { useKeyring } from '@/hooks/usePhotos';
import { useTable } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';
import { photosWithoutPassphrase } from '@/lib/domain/photos/keys';

import { ActionRow } from './ActionRow';
import { syncAndAskToSignOut } from './actions';

/** Asks for a passphrase first where photos have none, since no amount of syncing would save those. */
export function SignOutRow(): ReactNode {
  const records = { Photo: useTable('Photo'), PhotoKey: useTable('PhotoKey') };
  const { data: keyring = {} } = useKeyring();
  const [isAsking, setAsking] = useState(false);
  const goOn = useRef<(isAgreed: boolean) => void>(null);

  async function signOut(): Promise<void> {
    if (photosWithoutPassphrase(records, keyring).length > 0) {
      setAsking(true);
      const isAgreed = await new Promise<boolean>((resolve) => (goOn.current = resolve));
      setAsking(false);
      if (!isAgreed) return;
    }
    await syncAndAskToSignOut();
  }

  return (
    <>
      <ActionRow
        testID="sign-out"
        icon="logout"
        title={t('Sign out')}
        action={signOut}
        busyText={isAsking ? t('Waiting for a passphrase…') : t('Syncing first…')}
        failureTitle={t('Signing out did not finish')}
      />
      {isAsking && (
        <PassphraseSheet
          reason={t('Signing out removes the only key to some of your photos. A recovery passphrase keeps them safe.')}
          skip={{ label: t('Sign out without it'), onPress: () => goOn.current?.(true), testID: 'skip-passphrase' }}
          onClose={() => goOn.current?.(false)}
          onDone={() => goOn.current?.(true)}
        />
      )}
    </>
  );
}
