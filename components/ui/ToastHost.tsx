import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';

import { SECOND } from '@/lib/domain/time/units';
import { radius, size, space, themedStyles } from '@/theme';

import { oncePerTap } from './double-tap';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text, useAnnouncement } from './Text';

type Message = Pick<ToastConfigParams<unknown>, 'type' | 'text1' | 'text2'>;

/**
 * A modal covers the root's toast, so the topmost one draws the message in its place. The root still owns it,
 * as a form says that it has saved just when its sheet closes.
 */
const useShown = create<{ message: Message | null; isCovered: boolean }>(() => ({ message: null, isCovered: false }));

/** A tap puts it away, as it lies over the back button. */
function MessageCard({ type, text1, text2 }: Message): ReactNode {
  const styles = useStyles();
  const failed = type === 'error';
  const ink = failed ? 'onDanger' : 'onPrimary';
  return (
    <View
      testID="toast"
      onStartShouldSetResponder={() => true}
      onResponderRelease={oncePerTap(() => Toast.hide())}
      style={[styles.toast, failed && styles.failed]}
    >
      <Icon name={failed ? 'error-outline' : type === 'success' ? 'check-circle' : 'info-outline'} color={ink} />
      <Stack role="alert" gap="none" grow style={styles.words}>
        <Text variant="label" color={ink}>
          {text1}
        </Text>
        {text2 ? (
          <Text variant="caption" color={ink}>
            {text2}
          </Text>
        ) : null}
      </Stack>
    </View>
  );
}

function RootMessage({ isVisible, type, text1, text2 }: Message & { isVisible: boolean }): ReactNode {
  const isCovered = useShown((shown) => shown.isCovered);
  useAnnouncement(isVisible ? [text1, text2].filter(Boolean).join(' ') : null);
  useEffect(() => {
    if (!isVisible) return;
    useShown.setState({ message: { type, text1, text2 } });
    return () => useShown.setState({ message: null });
  }, [isVisible, type, text1, text2]);
  return isVisible && !isCovered ? <MessageCard type={type} text1={text1} text2={text2} /> : null;
}

const draw: ToastConfig[string] = (params) => <RootMessage {...params} />;
const CONFIG: ToastConfig = { success: draw, error: draw, info: draw };

/** Where `Toast.show` draws. The root layout holds the only one. */
export function ToastHost(): ReactNode {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + space.md} visibilityTime={5 * SECOND} />;
}

/** For the topmost modal, and no other. */
export function ToastOverModal(): ReactNode {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + space.md;
  const message = useShown((shown) => shown.message);
  useEffect(() => {
    useShown.setState({ isCovered: true });
    return () => useShown.setState({ isCovered: false });
  }, []);
  return (
    message && (
      <View style={[styles.overModal, { top }]}>
        <MessageCard {...message} />
      </View>
    )
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    width: '92%',
    maxWidth: size.column - 2 * size.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  overModal: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
  failed: { backgroundColor: colors.danger },
  words: { paddingVertical: space.md + 2 },
}));
