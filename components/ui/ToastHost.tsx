import { type ReactNode, useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';

import { SECOND } from '@/lib/domain/time/units';
import { radius, size, space, themedStyles } from '@/theme';

import { useAnnouncement } from './announce';
import { oncePerTap } from './double-tap';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** What `Toast.show` takes as `props`. */
interface ToastExtras {
  action?: { label: string; onPress(): void };
}

type Message = Pick<ToastConfigParams<ToastExtras | undefined>, 'type' | 'text1' | 'text2' | 'props'>;

/**
 * A modal covers the root's toast, so the topmost one draws the message in its place. The root still owns it,
 * as a form says that it has saved just when its sheet closes.
 */
const useShown = create<{ message: Message | null; modals: string[] }>(() => ({ message: null, modals: [] }));

/** A tap puts it away, as it lies over the back button. */
function MessageCard({ type, text1, text2, props }: Message): ReactNode {
  const styles = useStyles();
  const failed = type === 'error';
  const ink = failed ? 'onDanger' : 'onPrimary';
  const action = props?.action;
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
      {action && (
        <Tappable
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Text variant="label" color={ink} style={styles.underlined}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

function RootMessage({ isVisible, type, text1, text2, props }: Message & { isVisible: boolean }): ReactNode {
  const covered = useShown(({ modals }) => modals.length > 0);
  useAnnouncement(isVisible ? [text1, text2].filter(Boolean).join(' ') : null);
  useEffect(() => {
    if (!isVisible) return;
    useShown.setState({ message: { type, text1, text2, props } });
    return () => useShown.setState({ message: null });
  }, [isVisible, type, text1, text2, props]);
  return isVisible && !covered ? <MessageCard type={type} text1={text1} text2={text2} props={props} /> : null;
}

function ModalMessage({ top }: { top: number }): ReactNode {
  const styles = useStyles();
  const id = useId();
  const message = useShown((shown) => (shown.modals.at(-1) === id ? shown.message : null));
  useEffect(() => {
    useShown.setState(({ modals }) => ({ modals: [...modals, id] }));
    return () => useShown.setState(({ modals }) => ({ modals: modals.filter((other) => other !== id) }));
  }, [id]);
  return (
    message && (
      <View style={[styles.overModal, { top }]}>
        <MessageCard {...message} />
      </View>
    )
  );
}

const draw: ToastConfig[string] = (params) => <RootMessage {...params} />;
const CONFIG: ToastConfig = { success: draw, error: draw, info: draw };

/** Where `Toast.show` draws: once in the root layout, and with `inModal` in each modal. */
export function ToastHost({ inModal }: { inModal?: boolean }): ReactNode {
  const top = useSafeAreaInsets().top + space.md;
  return inModal ? <ModalMessage top={top} /> : <Toast config={CONFIG} topOffset={top} visibilityTime={5 * SECOND} />;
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
  action: { minHeight: size.target, minWidth: size.target, alignItems: 'center', justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
}));
