import { type ReactNode, useRef, useState } from 'react';
import { Animated, Platform, ScrollView, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEased } from '@/hooks/useMotion';
import { t } from '@/lib/domain/language';
import { radius, size, space, themedStyles } from '@/theme';

import { useUnloadWarning } from './browser-back';
import { IconButton } from './Button';
import { confirmDiscard } from './confirm';
import { oncePerTap } from './double-tap';
import { AboveKeyboard, useIsKeyboardUp } from './keyboard';
import { Row, Stack } from './Layout';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

/** Room under a field for its hint or error. */
const NOTE_ROOM = space.xxl;

/** The part of a sheet that scrolls. Lines above and below show when there is more than fits. */
function ScrollingBody({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);

  // Android and browsers keep the focused field in view when the keyboard shrinks the sheet. iOS does not.
  const revealFocusedField = (height: number): void => {
    if (Platform.OS !== 'ios' || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, fieldHeight) =>
      scroller.current?.scrollTo({ y: Math.max(0, Math.min(top, top + fieldHeight + NOTE_ROOM - height)) }),
    );
  };
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height < room) revealFocusedField(layout.height);
        setRoom(layout.height);
      }}
      onContentSizeChange={(_width, height) => setNeeded(height)}
      style={[styles.body, styles.lined, needed > room + space.sm && styles.overflowing]}
      testID="sheet-body"
    >
      <View ref={content} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

export interface SheetProps {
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

/** It is open for as long as it is mounted, so a form inside starts afresh each time. */
export function Sheet({
  title,
  eyebrow,
  onClose,
  dirty,
  footer,
  scroll = true,
  children,
  testID,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // On a tablet it floats in the middle, near what was tapped.
  const floats = useWindowDimensions().width > size.column;
  const homeBar = useIsKeyboardUp() || floats ? 0 : bottom;
  useUnloadWarning(dirty);
  const arrival = useEased(1, 220, 0);
  const translateY = arrival.interpolate({ inputRange: [0, 1], outputRange: [96, 0] });
  const close = async (): Promise<void> => {
    if (!dirty || (await confirmDiscard())) onClose();
  };
  return (
    <ModalLayer label={title} onRequestClose={close}>
      <AboveKeyboard style={[styles.stage, floats && styles.centred, { paddingTop: top + space.xl }]}>
        <Animated.View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={oncePerTap(close)}
          style={[styles.scrim, { opacity: arrival }]}
        />
        <Animated.View
          testID={testID}
          onAccessibilityEscape={close}
          style={[
            styles.sheet,
            floats && styles.floating,
            { paddingBottom: homeBar + space.md, transform: [{ translateY }] },
          ]}
        >
          <Row style={styles.header}>
            <Stack gap="none" grow>
              {eyebrow ? <Text variant="eyebrow">{eyebrow}</Text> : null}
              <Text variant="title" level={2}>
                {title}
              </Text>
            </Stack>
            <IconButton icon="close" label={t('Close', { context: 'verb' })} onPress={close} testID="sheet-close" />
          </Row>
          {scroll ? (
            <ScrollingBody>{children}</ScrollingBody>
          ) : (
            <View style={[styles.body, styles.content]}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </AboveKeyboard>
    </ModalLayer>
  );
}

export interface SheetSlot {
  sheet: ReactNode;
  open(sheet: ReactNode): void;
  close(): void;
}

/** Holds whichever of several sheets is open, with the props that it was opened with. */
export function useSheetSlot(): SheetSlot {
  const [sheet, open] = useState<ReactNode>(null);
  return { sheet, open, close: () => open(null) };
}

const SIDE = size.gutter + space.xs;

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', overflow: 'hidden' },
  centred: { justifyContent: 'center' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  floating: { maxWidth: 520, marginBottom: space.xxl, borderRadius: radius.sheet },
  header: { paddingLeft: SIDE, paddingRight: space.sm, paddingTop: space.lg, paddingBottom: space.xs },
  body: { flexGrow: 0, flexShrink: 1 },
  lined: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: 'transparent' },
  overflowing: { borderColor: colors.borderStrong },
  content: { gap: space.lg, paddingHorizontal: SIDE, paddingVertical: space.sm },
  footer: { gap: space.sm, paddingHorizontal: SIDE, paddingTop: space.sm, paddingBottom: space.xs },
}));
