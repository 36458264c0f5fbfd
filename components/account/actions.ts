import { confirm, type Question } from '@/components/ui/confirm';
import { recordsDocument } from '@/lib/backup/document';
import { shareFile } from '@/lib/device/files/share-file';
import { chewieTimer } from '@/lib/domain/chewies/timer';
import type { LocalDate } from '@/lib/domain/time/dates';
import { countOf } from '@/lib/domain/wording';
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

const PASSPHRASE_NOTE = 'You will need your recovery passphrase to see your photos here again.';
const PASSWORD_NOTE = 'Until this account has an address of its own, only its password opens it.';

export async function shareExport({ user, store }: OpenAccount, today: LocalDate): Promise<void> {
  const content = await (user ? exportAccount() : recordsDocument(store));
  await shareFile({ name: `aligner-tracker-${today}.json`, mimeType: 'application/json', content });
}

async function keylessWarning(store: RecordStore): Promise<string | false> {
  const { length } = await photosOpenOnlyHere(store);
  return (
    length > 0 && `${countOf(length, 'photo has', 'photos have')} no recovery passphrase, and would be lost for good.`
  );
}

/** A paragraph for each way in which wiping these records would lose something. */
async function lossWarnings(store: RecordStore): Promise<string[]> {
  await store.whenWhole();
  const unsynced = describeUnsynced(store.snapshot.pending, await countPhotosNotUploaded(store));
  if (chewieTimer.read(store.snapshot.records)) unsynced.push('the chewie session in progress');
  const list = unsynced.map((loss) => `• ${loss}`).join('\n');
  return [
    await keylessWarning(store),
    unsynced.length > 0 && `These have not reached the server, and would be lost:\n\n${list}`,
  ].filter((warning) => warning !== false);
}

/** Null once nobody is signed in. */
async function signOutQuestion(): Promise<Question | null> {
  const { account } = useTracker.getState();
  if (!account) return null;
  const losses = await lossWarnings(account.store);
  const notes = account.records.PhotoKey.rows().length > 0 ? [PASSPHRASE_NOTE] : [];
  if (account.user?.needsAddress) notes.push(PASSWORD_NOTE);

  if (losses.length === 0) {
    const synced = 'Everything is synced. Your data is removed from this device, and returns when you sign in.';
    return { title: 'Sign out?', message: [synced, ...notes].join('\n\n'), confirmLabel: 'Sign out' };
  }
  return {
    title: 'Sign out and lose changes?',
    message: [...losses, ...notes].join('\n\n'),
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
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
    title: 'Delete your account?',
    message: `This removes ${email} and all of its data, photos included, from the server and from your devices. It cannot be undone.`,
    confirmLabel: 'Delete everything',
    cancelLabel: 'Keep my account',
    destructive: true,
  });
}

export async function askToEraseDevice(): Promise<void> {
  const effect = 'Your plan, wear and photos are on this device only. Without a backup, they cannot be brought back.';
  // A wearer who has moved to a new phone takes that for a backup, and it lacks this key.
  const keyless = await keylessWarning(useTracker.getState().account!.store);
  const agreed = await confirm({
    title: 'Erase everything?',
    message: keyless ? `${effect}\n\n${keyless}` : effect,
    confirmLabel: 'Erase',
    cancelLabel: 'Keep my data',
    destructive: true,
  });
  if (agreed) await signOut();
}

export async function askToRemoveHeld({ id, email, ...home }: HeldAccount): Promise<void> {
  const losses = await withStore(id, lossWarnings);
  const effect = `The records, photos and photo key of ${email} leave this device. Only what its server still has would remain.`;
  const agreed = await confirm({
    title: 'Remove from this device?',
    message: [effect, ...losses].join('\n\n'),
    confirmLabel: 'Remove',
    cancelLabel: 'Keep them',
    destructive: true,
  });
  if (!agreed) return;
  await keepDeviceProof(home);
  await wipeWearer(id);
}
