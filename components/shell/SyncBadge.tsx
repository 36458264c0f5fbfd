import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useIsInView, useTrackerInView } from '@/hooks/useIsInView';
import { type Phrase, t } from '@/lib/domain/language';
import { useUploads } from '@/lib/photos/uploads';
import { isCatchingUp } from '@/lib/store/header';
import { isDeviceOnly, type TrackerState } from '@/lib/store/state';
import { unsyncedChangeCount } from '@/lib/sync/unsynced';
import { radius, size, space, themedStyles } from '@/theme';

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

/** A long pull has stopped short, so this device holds only part of the wearer's data. */
export function isPullCutShort(state: TrackerState): boolean {
  return (!state.account || isCatchingUp(state.account.sync)) && hasFailed(state);
}

/** The number of changes that wait, if any do. `synced` needs the last exchange to have gone through. */
function standingOf(state: TrackerState, photosNotUploaded: string[]): Standing | number {
  const { account, connection } = state;
  if (isDeviceOnly(state)) return 'device-only';
  const isCounted = account !== null && !account.hasUnreadPending;
  const pending = isCounted ? unsyncedChangeCount(account.pending, photosNotUploaded) : 0;
  if (pending > 0) return pending;
  if (hasFailed(state) || account?.pending.some(({ pending: mark }) => mark?.refusal)) return 'not-synced';
  return isCounted && connection === 'online' && !isCatchingUp(account.sync) ? 'synced' : 'syncing';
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

export function SyncBadge(): ReactNode {
  const styles = useStyles();
  const { status, icon, offline } = useSyncSummary();
  // Covered screens stay mounted, and several have a badge.
  const testID = useIsInView() ? 'sync-badge' : undefined;
  return (
    <Tappable
      aria-label={offline ? t('{status}, offline', { status }) : status}
      accessibilityHint={t('Opens your account')}
      onPress={() => router.navigate('/more/account', { withAnchor: true })}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon name={icon} size={16} />
        <Text testID={testID} variant="caption" color="ink" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {status}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  // The target is a thumb high, though the pill takes no more room than it shows.
  target: {
    minHeight: size.target,
    maxWidth: '60%',
    justifyContent: 'center',
    marginVertical: -space.sm,
    borderRadius: radius.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.md - 2,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.bar,
  },
}));
