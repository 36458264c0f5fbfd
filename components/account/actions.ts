import { confirm, type Question } from '@/components/ui/confirm';
import { shareFile } from '@/lib/device/share-file';
import { chewieTimer } from '@/lib/domain/chewies/timer';
import type { LocalDate } from '@/lib/domain/time/dates';
import { countPhotosNotUploaded, flushPhotoUploads } from '@/lib/photos/sync';
import { useTracker } from '@/lib/store/state';
import { deleteAccount, exportAccount, signOut } from '@/lib/sync/account';
import { syncNow } from '@/lib/sync/signed-in';
import { describeUnsynced } from '@/lib/sync/unsynced';

const PASSPHRASE_NOTE = 'You will need your recovery passphrase to see your photos here again.';

export async function shareExport(today: LocalDate): Promise<void> {
  const content = await exportAccount();
  await shareFile({ name: `aligner-tracker-${today}.json`, mimeType: 'application/json', content });
}

/** Null once nobody is signed in. */
async function signOutQuestion(): Promise<Question | null> {
  const photosNotUploaded = await countPhotosNotUploaded();
  const { account } = useTracker.getState();
  if (!account) return null;
  const losses = describeUnsynced(account.pending, photosNotUploaded);
  if (chewieTimer.read(account.records)) losses.push('the chewie session in progress');
  const notes = account.records.PhotoKey.rows().length > 0 ? [PASSPHRASE_NOTE] : [];

  if (losses.length === 0) {
    const synced = 'Everything is synced. Your data is removed from this device, and returns when you sign in.';
    return { title: 'Sign out?', message: [synced, ...notes].join('\n\n'), confirmLabel: 'Sign out' };
  }
  const list = losses.map((loss) => `• ${loss}`).join('\n');
  return {
    title: 'Sign out and lose changes?',
    message: ['These have not reached the server, and would be lost:', list, ...notes].join('\n\n'),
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

export async function askToDeleteAccount(email: string): Promise<void> {
  const agreed = await confirm({
    title: 'Delete your account?',
    message: `This removes ${email} and all of its data, photos included, from the server and from your devices. It cannot be undone.`,
    confirmLabel: 'Delete everything',
    cancelLabel: 'Keep my account',
    destructive: true,
  });
  if (agreed) await deleteAccount();
}
