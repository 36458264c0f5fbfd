import type { IconName } from '@/components/ui/Icon';
import { countOf } from '@/lib/domain/wording';
import { useUploads } from '@/lib/photos/uploads';
import { isDeviceOnly, type TrackerState, useTracker } from '@/lib/store/state';
import { unsyncedChangeCount } from '@/lib/sync/unsynced';

const ICONS: Partial<Record<string, IconName>> = {
  Synced: 'cloud-done',
  'Not synced': 'cloud-off',
  'On this device only': 'smartphone',
};

function hasFailed({ connection }: TrackerState): boolean {
  return connection === 'offline' || connection === 'storage-failed';
}

/** The first pull has stopped short, so this device holds only part of the wearer's data. */
export function isPullCutShort(state: TrackerState): boolean {
  return !state.account?.sync.pulledOnce && hasFailed(state);
}

/** "Synced" only when the last exchange went through, and left neither a record nor a photo behind. */
function statusOf(state: TrackerState, photosNotUploaded: string[]): string {
  const { account, connection } = state;
  if (isDeviceOnly(state)) return 'On this device only';
  const isCounted = account !== null && !account.hasUnreadPending;
  const pending = isCounted ? unsyncedChangeCount(account.pending, photosNotUploaded) : 0;
  if (pending > 0) return countOf(pending, 'pending change');
  if (hasFailed(state) || account?.pending.some(({ pending: mark }) => mark?.refusal)) return 'Not synced';
  return isCounted && connection === 'online' && account.sync.pulledOnce ? 'Synced' : 'Syncing…';
}

/** Where the sync stands, in the same words on the badge and the Account screen. */
export function useSyncSummary(): { status: string; icon: IconName; offline: boolean } {
  const uploads = useUploads(({ states }) => states);
  const status = useTracker((state) => statusOf(state, Object.keys(uploads)));
  const offline = useTracker(({ connection }) => connection === 'offline');
  const icon = offline ? 'cloud-off' : (ICONS[status] ?? 'cloud-upload');
  return { status, icon, offline };
}
