import { createContext, type ReactNode, type Ref, useContext } from 'react';
import { Platform, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space, themedStyles } from '@/theme';

import { Backdrop, type BackdropTone } from './Backdrop';
import { AboveKeyboard } from './keyboard';

/** The height of whatever floats over the foot of the screens below it. */
export const FootClearance = createContext(0);

/** The column that content sits in, clear of the notch and the tab bar. A list takes it as `contentContainerStyle`. */
export function useScreenColumn(): ViewStyle {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingTop: space.lg + (top > 0 ? -space.sm : 0),
    paddingBottom: Math.max(useContext(FootClearance), bottom) + space.lg,
    paddingLeft: left + size.gutter,
    paddingRight: right + size.gutter,
  };
}

/** As a flex item the column is laid out twice, in full, whenever any text in it changes. */
const BLOCK_FLOW = Platform.select<Record<'scroller' | 'column', ViewStyle>>({
  web: { scroller: { display: 'block' as 'flex' }, column: { minHeight: '100%', marginHorizontal: 'auto' } },
});

interface ScreenProps {
  children: ReactNode;
  /** Soft discs in this tone, in place of the wash. */
  backdrop?: BackdropTone;
  /** False leaves scrolling and padding to a list, which uses `useScreenColumn`. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Stays in view below the content: the place for Save. */
  footer?: ReactNode;
  testID?: string;
}

export function Screen({ children, backdrop, scroll = true, scrollRef, footer, testID }: ScreenProps): ReactNode {
  const styles = useStyles();
  const column = useScreenColumn();
  const { top } = useSafeAreaInsets();
  // An iOS scroll view makes room for the keyboard itself, and also brings the focused field into view.
  const scrollViewAvoidsKeyboard = scroll && Platform.OS === 'ios';
  return (
    <View role="main" testID={testID} style={[styles.screen, { paddingTop: top }]}>
      <Backdrop tone={backdrop} />
      <AboveKeyboard enabled={!scrollViewAvoidsKeyboard} style={styles.fill}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            style={BLOCK_FLOW?.scroller}
            contentContainerStyle={[column, styles.spaced, BLOCK_FLOW?.column]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={[column, styles.footer]}>{footer}</View>}
      </AboveKeyboard>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  fill: { flex: 1 },
  footer: { flexGrow: 0, gap: space.sm, paddingTop: space.sm },
  spaced: { gap: space.md },
}));
