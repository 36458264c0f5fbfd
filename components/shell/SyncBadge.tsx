import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { countOf } from '@/lib/domain/wording';
import { pendingChangeCount } from '@/lib/store/record-store';
import { useTracker } from '@/lib/store/state';
import { radius, size, space, themedStyles } from '@/theme';

export function SyncBadge(): ReactNode {
  const styles = useStyles();
  const pending = useTracker(({ account }) => (account ? pendingChangeCount(account.pending) : 0));
  const offline = useTracker(({ connection }) => connection === 'offline');
  const status = pending === 0 ? 'Synced' : countOf(pending, 'pending change');
  return (
    <Tappable
      aria-label={offline ? `${status}, offline` : status}
      accessibilityHint="Opens your account"
      onPress={() => router.navigate('/more/account', { withAnchor: true })}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon name={offline ? 'cloud-off' : pending === 0 ? 'cloud-done' : 'cloud-upload'} size={16} />
        <Text testID="sync-badge" variant="caption" color="ink">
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
