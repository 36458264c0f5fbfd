import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { tapLinks } from '@/lib/device/outside/links';
import { type Phrase, t } from '@/lib/domain/language';
import type { LinkAction } from '@/lib/domain/outside/links';
import { space } from '@/theme/tokens';

const PURPOSES: Record<LinkAction, Phrase> = {
  in: () => t('In', { context: 'aligners are in' }),
  out: () => t('Out', { context: 'aligners are out' }),
  toggle: () => t('Toggle: whichever is next'),
};

/** A link to copy. It is no button, since following it would record a tap. */
export function TapLinkRow({ action }: { action: LinkAction }): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="caption">{PURPOSES[action]()}</Text>
      <Text variant="label" selectable testID={`link-${action}`}>
        {tapLinks.root + action}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md } });
