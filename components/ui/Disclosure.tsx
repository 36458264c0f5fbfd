import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size, space } from '@/theme';

import { Icon } from './Icon';
import { Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface DisclosureProps {
  title: string;
  children: ReactNode;
  testID?: string;
}

/** A row that opens to show more. What it holds is not mounted until then, so it costs nothing while closed. */
export function Disclosure({ title, children, testID }: DisclosureProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <Tappable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} testID={testID} style={styles.row}>
        <Text variant="label" grow>
          {title}
        </Text>
        <Icon name={isOpen ? 'expand-less' : 'expand-more'} size={20} color="inkMuted" />
      </Tappable>
      {isOpen && <Stack style={styles.content}>{children}</Stack>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
  content: { paddingBottom: space.md },
});
