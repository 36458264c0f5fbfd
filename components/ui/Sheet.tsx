import type { ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEased } from '@/hooks/useEased';
import { radius, size, space, themedStyles } from '@/theme';

import { IconButton } from './Button';
import { confirmDiscard } from './confirm';
import { Row, Stack } from './Layout';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

export interface SheetProps {
  /** A hidden sheet mounts nothing, so a form inside starts afresh each time. */
  visible?: boolean;
  title: string;
  eyebrow?: string;
  onClose(): void;
  /** Asks before closing by the button, the scrim, Escape or Back. */
  dirty?: boolean;
  /** Stays in view below the content: the place for Save. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls itself. */
  scroll?: boolean;
  children: ReactNode;
  testID?: string;
}

function OpenSheet({ title, eyebrow, onClose, dirty, footer, scroll = true, children, testID }: SheetProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const arrival = useEased(1, 220, 0);
  const translateY = arrival.interpolate({ inputRange: [0, 1], outputRange: [96, 0] });
  const close = async (): Promise<void> => {
    if (!dirty || (await confirmDiscard())) onClose();
  };
  return (
    <ModalLayer label={title} onRequestClose={close}>
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop: top + space.xl }]}>
        <Animated.View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={close}
          style={[styles.scrim, { opacity: arrival }]}
        />
        <Animated.View
          testID={testID}
          onAccessibilityEscape={close}
          style={[styles.sheet, { paddingBottom: bottom + space.md, transform: [{ translateY }] }]}
        >
          <Row style={styles.header}>
            <Stack gap="none" grow>
              {eyebrow ? <Text variant="eyebrow">{eyebrow}</Text> : null}
              <Text variant="title" level={2}>
                {title}
              </Text>
            </Stack>
            <IconButton icon="close" label="Close" onPress={close} testID="sheet-close" />
          </Row>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" style={styles.body} contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.body, styles.content]}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost inModal />
    </ModalLayer>
  );
}

export function Sheet({ visible = true, ...sheet }: SheetProps): ReactNode {
  return visible ? <OpenSheet {...sheet} /> : null;
}

const SIDE = size.gutter + space.xs;

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', overflow: 'hidden' },
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  header: { paddingLeft: SIDE, paddingRight: space.sm, paddingTop: space.lg, paddingBottom: space.xs },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: space.lg, paddingHorizontal: SIDE, paddingVertical: space.sm },
  footer: { gap: space.sm, paddingHorizontal: SIDE, paddingTop: space.sm, paddingBottom: space.xs },
}));
