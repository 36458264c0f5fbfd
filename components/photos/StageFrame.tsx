import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { ModalLayer } from '@/components/ui/ModalLayer';
import { Text } from '@/components/ui/Text';
import { useTitleBesideButtons } from '@/components/ui/TitleBlock';
import { t } from '@/lib/domain/language';
import type { Size } from '@/lib/domain/photos/limits';
import { size, space, themedStyles } from '@/theme';

interface StageFrameProps {
  eyebrow: string;
  title: string;
  onClose(): void;
  /** A button beside Close. */
  action?: ReactNode;
  controls: ReactNode;
  /** Fills the screen under the title and the controls. Touches reach it between them. */
  behind?: ReactNode;
  /** Fills the room between the title and the controls. */
  children: ReactNode;
}

/** Covers the screen. A modal is a window of its own on Android, so it needs its own gesture root. */
export function StageFrame({
  eyebrow,
  title,
  onClose,
  action,
  controls,
  behind,
  children,
}: StageFrameProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const titleStyle = useTitleBesideButtons();
  return (
    <ModalLayer label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.layer} onAccessibilityEscape={onClose}>
        {behind}
        <View style={[styles.bar, { paddingTop: top }]}>
          <Row style={styles.column}>
            <Stack gap="none" grow>
              <Text variant="eyebrow">{eyebrow}</Text>
              <Text variant="title" level={2} style={titleStyle}>
                {title}
              </Text>
            </Stack>
            {action}
            <IconButton icon="close" label={t('Close')} variant="tile" onPress={onClose} testID="stage-close" />
          </Row>
        </View>
        {children}
        <View style={[styles.bar, styles.foot, { paddingBottom: bottom }]}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.column, styles.controls]}>
            {controls}
          </ScrollView>
        </View>
      </GestureHandlerRootView>
    </ModalLayer>
  );
}

/** Takes the stage's spare room, and centres what its children draw to fit that. */
export function StageRoom({ children }: { children(room: Size): ReactNode }): ReactNode {
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  return (
    <Stack grow onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <Stack align="center" justify="center" style={StyleSheet.absoluteFill}>
        {children(room)}
      </Stack>
    </Stack>
  );
}

/** The largest square that fits. */
export function squareIn({ width, height }: Size): Size {
  const side = Math.min(width, height);
  return { width: side, height: side };
}

const useStyles = themedStyles((colors) => ({
  layer: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvas },
  bar: { backgroundColor: colors.canvas },
  foot: { maxHeight: '45%' },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', padding: size.gutter },
  controls: { gap: space.sm },
}));
