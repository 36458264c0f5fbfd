import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { size, space, themedStyles } from '@/theme';

export interface StageFrameProps {
  eyebrow: string;
  title: string;
  onClose(): void;
  /** A button beside Close. */
  action?: ReactNode;
  controls: ReactNode;
  /** Fills the room between the title and the controls. */
  children: ReactNode;
}

/** Touches pass through its middle, so it can also lie over a picture that fills the screen. */
export function StageFrame({ eyebrow, title, onClose, action, controls, children }: StageFrameProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={styles.frame}>
      <View style={[styles.bar, { paddingTop: top }]}>
        <Row style={styles.column}>
          <Stack gap="none" grow>
            <Text variant="eyebrow">{eyebrow}</Text>
            <Text variant="title" level={2}>
              {title}
            </Text>
          </Stack>
          {action}
          <IconButton icon="close" label="Close" variant="tile" onPress={onClose} testID="stage-close" />
        </Row>
      </View>
      {children}
      <View style={[styles.bar, styles.foot, { paddingBottom: bottom }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.column, styles.controls]}>
          {controls}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, pointerEvents: 'box-none' },
  bar: { backgroundColor: colors.canvas },
  foot: { maxHeight: '45%' },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', padding: size.gutter },
  controls: { gap: space.sm },
}));
