import { confirm, type Question } from '@/components/ui/confirm';
import { recordsDocument } from '@/lib/backup/document';
import { shareFile } from '@/lib/device/files/share-file';
import { chewieTimer } from '@/lib/domain/chewies/timer';
import { t } from '@/lib/domain/language';
import type { LocalDate } from '@/lib/domain/time/dates';
import { photosOpenOnlyHere } from '@/lib/photos/keyring';
import { countPhotosNotUploaded, flushPhotoUploads } from '@/lib/photos/sync';
import { keepDeviceProof } from '@/lib/store/device-proofs';
import { type HeldAccount, withStore } from '@/lib/store/owners';
import type { RecordStore } from '@/lib/store/record-store';
import { type OpenAccount, useTracker } from '@/lib/store/state';
import { wipeWearer } from '@/lib/store/wipe';
import { signOut } from '@/lib/sync/account';
import { exportAccount } from '@/lib/sync/account-export';
import { syncNow } from '@/lib/sync/signed-in';
import { describeUnsynced } from '@/lib/sync/unsynced';

export async function shareExport({ user, store }: OpenAccount, today: LocalDate): Promise<void> {
  const content = await (user ? exportAccount() : recordsDocument(store));
  await shareFile({ name: `aligner-tracker-${today}.json`, mimeType: 'application/json', content });
}

async function keylessWarning(store: RecordStore): Promise<string | false> {
  const { length } = await photosOpenOnlyHere(store);
  return (
    length > 0 &&
    t(
      '{count, plural, one {# photo has no recovery passphrase, and would be lost for good.} other {# photos have no recovery passphrase, and would be lost for good.}}',
      { count: length },
    )
  );
}

/** A paragraph for each way in which wiping these records would lose something. */
async function lossWarnings(store: RecordStore): Promise<string[]> {
  await store.whenWhole();
  const unsynced = describeUnsynced(store.snapshot.pending, await countPhotosNotUploaded(store));
  if (chewieTimer.read(store.snapshot.records)) unsynced.push(t('the chewie session in progress'));
  const list = unsynced.map((loss) => `• ${loss}`).join('\n');
  return [
    await keylessWarning(store),
    unsynced.length > 0 && `${t('These have not reached the server, and would be lost:')}\n\n${list}`,
  ].filter((warning) => warning !== false);
}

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
export async function syncAndAskToSignOut(): Promise<void> {
  await syncNow();
  await flushPhotoUploads();
  let question = await signOutQuestion();
  while (question && (await confirm(question))) {
    const latest = await signOutQuestion();
    if (!latest?.destructive || latest.message === question.message) return signOut();
    question = latest;
  }
}

export function confirmDeletion(email: string): Promise<boolean> {
  return confirm({
    title: t('Delete your account?'),
    message: t(
      'This removes {email} and all of its data, photos included, from the server and from your devices. It cannot be undone.',
      { email },
    ),
    confirmLabel: t('Delete everything'),
    cancelLabel: t('Keep my account'),
    destructive: true,
  });
}

export async function askToEraseDevice(): Promise<void> {
  const effect = t(
    'Your plan, wear and photos are on this device only. Without a backup, they cannot be brought back.',
  );
  // A wearer who has moved to a new phone takes that for a backup, and it lacks this key.
  const keyless = await keylessWarning(useTracker.getState().account!.store);
  const agreed = await confirm({
    title: t('Erase everything?'),
    message: keyless ? `${effect}\n\n${keyless}` : effect,
    confirmLabel: t('Erase', { context: 'verb' }),
    cancelLabel: t('Keep my data'),
    destructive: true,
  });
  if (agreed) await signOut();
}

export async function askToRemoveHeld({ id, email, ...home }: HeldAccount): Promise<void> {
  const losses = await withStore(id, lossWarnings);
  const effect = t(
    'The records, photos and photo key of {email} leave this device. Only what its server still has would remain.',
    { email },
  );
  const agreed = await confirm({
    title: t('Remove from this device?'),
    message: [effect, ...losses].join('\n\n'),
    confirmLabel: t('Remove'),
    cancelLabel: t('Keep them', { context: 'the records' }),
    destructive: true,
  });
  if (!agreed) return;
  await keepDeviceProof(home);
  await wipeWearer(id);
}
