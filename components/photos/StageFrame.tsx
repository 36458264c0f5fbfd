import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';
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
  /** Fills the screen under the title and the controls. Touches reach it in the room between them. */
  behind?(room: LayoutRectangle): ReactNode;
  /** Draws what is centred in that room. */
  children?(room: Size): ReactNode;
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
  const [room, setRoom] = useState({ x: 0, y: 0, width: 0, height: 0 });
  return (
    <ModalLayer label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.layer} onAccessibilityEscape={onClose}>
        {behind?.(room)}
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
        <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
          {children && <View style={styles.centred}>{children(room)}</View>}
        </View>
        <View style={[styles.bar, styles.foot, { paddingBottom: bottom }]}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.column, styles.controls]}>
            {controls}
          </ScrollView>
        </View>
      </GestureHandlerRootView>
    </ModalLayer>
  );
}

/** The largest square that fits. */
export function squareIn({ width, height }: Size): Size {
  const side = Math.min(width, height);
  return { width: side, height: side };
}

const useStyles = themedStyles((colors) => ({
  layer: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvas },
  room: { flex: 1, pointerEvents: 'box-none' },
  centred: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  bar: { backgroundColor: colors.canvas },
  foot: { maxHeight: '45%' },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', padding: size.gutter },
  controls: { gap: space.sm },
}));
