import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useIsInView } from '@/hooks/useIsInView';
import { t } from '@/lib/domain/language';
import { radius, size, space, themedStyles } from '@/theme';

import { useSyncSummary } from './sync-summary';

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
