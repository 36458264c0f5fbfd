import { type ReactNode, useRef, useState } from 'react';
import { Platform, ScrollView, type StyleProp, TextInput, View, type ViewStyle } from 'react-native';

import { space, themedStyles } from '@/theme';

/** Room under a field for its hint or error. */
const NOTE_ROOM = space.xxl;

/** The part of a sheet that scrolls. Lines above and below show when there is more than fits. */
export function SheetBody({ style, children }: { style: StyleProp<ViewStyle>; children: ReactNode }): ReactNode {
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
      style={[styles.body, needed > room + space.sm && styles.ruled]}
      testID="sheet-body"
    >
      <View ref={content} collapsable={false} style={style}>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  body: { flexGrow: 0, flexShrink: 1, borderTopWidth: 1, borderBottomWidth: 1, borderColor: 'transparent' },
  ruled: { borderColor: colors.borderStrong },
}));
