import type { IconName } from '@/components/ui/Icon';
import { countOf } from '@/lib/domain/wording';
import { pendingChangeCount } from '@/lib/store/record-store';
import { type TrackerState, useTracker } from '@/lib/store/state';

/** The first pull has stopped short, so this device holds only part of the wearer's data. */
export function isPullCutShort({ account, connection }: TrackerState): boolean {
  return !account?.sync.pulledOnce && (connection === 'offline' || connection === 'storage-failed');
}

function statusOf(state: TrackerState): string {
  const { account, connection } = state;
  const pending = account ? pendingChangeCount(account.pending) : 0;
  if (pending > 0) return countOf(pending, 'pending change');
  if (connection === 'storage-failed' || isPullCutShort(state)) return 'Not synced';
  return account?.sync.pulledOnce ? 'Synced' : 'Syncing…';
}

/** Where the sync stands, in the same words on the badge and the Account screen. */
export function useSyncSummary(): { status: string; icon: IconName; offline: boolean } {
  const status = useTracker(statusOf);
  const offline = useTracker(({ connection }) => connection === 'offline');
  const icon = offline || status === 'Not synced' ? 'cloud-off' : status === 'Synced' ? 'cloud-done' : 'cloud-upload';
  return { status, icon, offline };
}
