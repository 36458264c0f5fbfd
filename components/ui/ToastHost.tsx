import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { SECOND } from '@/lib/domain/time/units';
import { radius, size, space, themedStyles } from '@/theme';

import { useAnnouncement } from './announce';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** What `Toast.show` takes as `props`. */
export interface ToastExtras {
  action?: { label: string; onPress(): void };
}

type MessageProps = ToastConfigParams<ToastExtras | undefined> & { inModal: boolean };

/** A modal takes its toast with it when it closes, which is just when a form says that it has saved. */
function useHandOver({ inModal, isVisible, type, text1, text2, props }: MessageProps): void {
  const showing = useRef<Parameters<typeof Toast.show>[0] | null>(null);
  useEffect(() => {
    showing.current = inModal && isVisible ? { type, text1, text2, props } : null;
  });
  useEffect(
    () => () => {
      const message = showing.current;
      if (message) setTimeout(() => Toast.show(message));
    },
    [],
  );
}

function Message(message: MessageProps): ReactNode {
  const { type, text1, text2, isVisible, props, hide } = message;
  const styles = useStyles();
  useAnnouncement(isVisible ? [text1, text2].filter(Boolean).join(' ') : null);
  useHandOver(message);
  if (!isVisible) return null;

  const failed = type === 'error';
  const ink = failed ? 'onDanger' : 'onPrimary';
  const action = props?.action;
  return (
    <View testID="toast" style={[styles.toast, failed && styles.failed]}>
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
            hide();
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

function configFor(inModal: boolean): ToastConfig {
  const draw = (params: ToastConfigParams<ToastExtras>): ReactNode => <Message {...params} inModal={inModal} />;
  return { success: draw, error: draw, info: draw };
}

/** Where `Toast.show` draws. A modal covers the root's, so each holds its own. */
export function ToastHost({ inModal = false }: { inModal?: boolean }): ReactNode {
  const { top } = useSafeAreaInsets();
  return <Toast config={configFor(inModal)} topOffset={top + space.md} visibilityTime={5 * SECOND} />;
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
  failed: { backgroundColor: colors.danger },
  words: { paddingVertical: space.md + 2 },
  action: { minHeight: size.target, minWidth: size.target, alignItems: 'center', justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
}));
