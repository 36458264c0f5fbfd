import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { t } from '@/lib/domain/language';
import type { LocalDate } from '@/lib/domain/time/dates';
import { radius, size, space, themedStyles } from '@/theme';

/** The screen width that each label needs at normal text size. */
const LINK_WIDTH = 60;

export function QuickLinks({ logDate }: { logDate: LocalDate }): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columns = [6, 3].find((count) => count * LINK_WIDTH * fontScale <= width) ?? 2;
  const links: [label: string, icon: IconName, href: Href][] = [
    [t('Wear log'), 'list', `/log/${logDate}`],
    [t('Calendar'), 'calendar-today', '/calendar'],
    [t('Stats'), 'bar-chart', '/stats'],
    [t('Chewies'), 'timer', '/more/chewies'],
    [t('Gallery'), 'photo-camera', '/more/gallery'],
    [t('Expenses'), 'payments', '/more/expenses'],
  ];
  return (
    <View role="navigation" aria-label={t('Shortcuts', { context: 'links to other screens' })} style={styles.links}>
      {links.map(([label, icon, href]) => (
        <Tappable
          key={icon}
          role="link"
          onPress={() => router.navigate(href, { withAnchor: true })}
          style={[styles.link, { flexBasis: `${Math.floor(100 / columns)}%` }]}
        >
          <View style={styles.tile}>
            <Icon name={icon} />
          </View>
          <Text variant="small">{label}</Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, marginHorizontal: -space.xs },
  link: { flexGrow: 1, alignItems: 'center', gap: space.xs, borderRadius: radius.control },
  tile: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
