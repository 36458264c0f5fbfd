import { type ReactNode, useState } from 'react';

import { PassphraseSheet } from '@/components/photos/PassphraseSheet';
import { confirm, type Question } from '@/components/ui/confirm';
import { useKeyring } from '@/hooks/usePhotos';
import { useTable } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';
import { photosWithoutPassphrase } from '@/lib/domain/photos/keys';
import { flushPhotoUploads } from '@/lib/photos/sync';
import { useTracker } from '@/lib/store/state';
import { signOut } from '@/lib/sync/account';
import { syncNow } from '@/lib/sync/signed-in';

import { ActionRow } from './ActionRow';
import { lossWarnings } from './losses';

/** Null once nobody is signed in. */
async function signOutQuestion(): Promise<Question | null> {
  const { account } = useTracker.getState();
  if (!account) return null;
  const losses = await lossWarnings(account.store);
  const notes =
    account.records.PhotoKey.rows().length > 0
      ? [t('You will need your recovery passphrase to see your photos here again.')]
      : [];
  if (account.user?.needsAddress)
    notes.push(t('Until this account has an address of its own, only its password opens it.'));

  if (losses.length === 0) {
    const synced = t('Everything is synced. Your data is removed from this device, and returns when you sign in.');
    return { title: t('Sign out?'), message: [synced, ...notes].join('\n\n'), confirmLabel: t('Sign out') };
  }
  return {
    title: t('Sign out and lose changes?'),
    message: [...losses, ...notes].join('\n\n'),
    confirmLabel: t('Sign out anyway'),
    cancelLabel: t('Stay signed in'),
    destructive: true,
  };
}

/** Asks again if more is at stake by the time of the answer, as when another tab has saved something. */
async function syncAndAskToSignOut(): Promise<void> {
  await syncNow();
  await flushPhotoUploads();
  let question = await signOutQuestion();
  while (question && (await confirm(question))) {
    const latest = await signOutQuestion();
    if (!latest?.destructive || latest.message === question.message) return signOut();
    question = latest;
  }
}

/** Asks for a passphrase first where photos have none, since no amount of syncing would save those. */
export function SignOutRow(): ReactNode {
  const records = { Photo: useTable('Photo'), PhotoKey: useTable('PhotoKey') };
  const { data: keyring = {} } = useKeyring();
  // Set while the passphrase sheet is open, which tells it whether to go on.
  const [goOn, setGoOn] = useState<(isAgreed: boolean) => void>();

  async function askAndSignOut(): Promise<void> {
    if (photosWithoutPassphrase(records, keyring).length > 0) {
      const isAgreed = await new Promise<boolean>((resolve) => setGoOn(() => resolve));
      setGoOn(undefined);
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
        action={askAndSignOut}
        busyText={goOn ? t('Waiting for a passphrase…') : t('Syncing first…')}
        failureTitle={t('Signing out did not finish')}
      />
      {goOn && (
        <PassphraseSheet
          reason={t('Signing out removes the only key to some of your photos. A recovery passphrase keeps them safe.')}
          skip={{ label: t('Sign out without it'), onPress: () => goOn(true), testID: 'skip-passphrase' }}
          onClose={() => goOn(false)}
          onDone={() => goOn(true)}
        />
      )}
    </>
  );
}
