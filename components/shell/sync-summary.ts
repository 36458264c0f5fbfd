import { useShallow } from 'zustand/react/shallow';

import type { IconName } from '@/components/ui/Icon';
import { useTrackerInView } from '@/hooks/useIsInView';
import { type Phrase, t } from '@/lib/domain/language';
import { useUploads } from '@/lib/photos/uploads';
import { isDeviceOnly, type TrackerState } from '@/lib/store/state';
import { unsyncedChangeCount } from '@/lib/sync/unsynced';

type Standing = 'device-only' | 'not-synced' | 'synced' | 'syncing';

const STANDINGS: Record<Standing, { label: Phrase; icon: IconName }> = {
  'device-only': { label: () => t('On this device only'), icon: 'smartphone' },
  'not-synced': { label: () => t('Not synced'), icon: 'cloud-off' },
  synced: { label: () => t('Synced'), icon: 'cloud-done' },
  syncing: { label: () => t('Syncing…'), icon: 'cloud-upload' },
};

function hasFailed({ connection }: TrackerState): boolean {
  return connection === 'offline' || connection === 'storage-failed';
}

/** The first pull has stopped short, so this device holds only part of the wearer's data. */
export function isPullCutShort(state: TrackerState): boolean {
  return !state.account?.sync.pulledOnce && hasFailed(state);
}

/** The number of changes that wait, if any do. `synced` needs the last exchange to have gone through. */
function standingOf(state: TrackerState, photosNotUploaded: string[]): Standing | number {
  const { account, connection } = state;
  if (isDeviceOnly(state)) return 'device-only';
  const isCounted = account !== null && !account.hasUnreadPending;
  const pending = isCounted ? unsyncedChangeCount(account.pending, photosNotUploaded) : 0;
  if (pending > 0) return pending;
  if (hasFailed(state) || account?.pending.some(({ pending: mark }) => mark?.refusal)) return 'not-synced';
  return isCounted && connection === 'online' && account.sync.pulledOnce ? 'synced' : 'syncing';
}

/** Where the sync stands, in the same words on the badge and the Account screen. */
export function useSyncSummary(): { status: string; icon: IconName; offline: boolean } {
  const photosNotUploaded = useUploads(useShallow(({ states }) => Object.keys(states)));
  const standing = useTrackerInView((state) => standingOf(state, photosNotUploaded));
  const offline = useTrackerInView(({ connection }) => connection === 'offline');
  const isWaiting = typeof standing === 'number';
  const status = isWaiting
    ? t('{count, plural, one {# pending change} other {# pending changes}}', { count: standing })
    : STANDINGS[standing].label();
  const icon = isWaiting ? 'cloud-upload' : STANDINGS[standing].icon;
  return { status, icon: offline ? 'cloud-off' : icon, offline };
}
