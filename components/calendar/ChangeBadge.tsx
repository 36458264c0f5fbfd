import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, space, themedStyles } from '@/theme';

import { CHANGE_ICON } from './care-icons';

/** Marks the day on which an aligner starts. It has a day's width at most, so its text does not scale. */
export function ChangeBadge({ number }: { number?: number }): ReactNode {
  return (
    <View style={useStyles().badge}>
      <Icon name={CHANGE_ICON} size={11} color="onPrimary" />
      {number && (
        <Text variant="small" strong color="onPrimary" allowFontScaling={false}>
          {number}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    minHeight: 15,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    marginTop: 1,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
