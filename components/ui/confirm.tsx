import { type ReactNode, useEffect } from 'react';
import { Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';

import { t } from '@/lib/domain/language';
import { radius, space, themedStyles } from '@/theme';

import { Button } from './Button';
import { Row } from './Layout';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

export interface Question {
  title: string;
  message?: string;
  /** Names the action: `Delete`, not `OK`. */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const useAsking = create<{ open: (Question & { resolve(agreed: boolean): void }) | null }>(() => ({ open: null }));

function answer(agreed: boolean): void {
  const { open } = useAsking.getState();
  useAsking.setState({ open: null });
  open?.resolve(agreed);
}

/** True if the wearer agrees. Escape, Back and a newer question all count as no. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  Keyboard.dismiss();
  return new Promise((resolve) => useAsking.setState({ open: { ...question, resolve } }));
}

export function confirmDelete(title: string, message?: string): Promise<boolean> {
  return confirm({ title, message, confirmLabel: t('Delete'), destructive: true });
}

export function confirmRemove(title: string, message: string): Promise<boolean> {
  return confirm({ title, message, confirmLabel: t('Remove'), destructive: true });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('Discard your changes?'),
    message: t('What you entered has not been saved.'),
    confirmLabel: t('Discard'),
    cancelLabel: t('Keep editing'),
    destructive: true,
  });
}

/** Draws the open question. The root layout holds the only one. */
export function ConfirmHost(): ReactNode {
  const styles = useStyles();
  const open = useAsking((state) => state.open);
  useEffect(() => () => answer(false), []);
  if (!open) return null;

  const dialog = (
    <View style={styles.scrim} accessibilityViewIsModal onAccessibilityEscape={() => answer(false)}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content} testID="confirm">
        <Text variant="heading" level={2}>
          {open.title}
        </Text>
        {open.message ? <Text color="inkMuted">{open.message}</Text> : null}
        <Row wrap align="stretch" style={styles.answers}>
          <Button
            grow
            variant="secondary"
            label={open.cancelLabel ?? t('Cancel')}
            onPress={() => answer(false)}
            testID="confirm-no"
          />
          <Button
            grow
            variant={open.destructive ? 'danger' : 'primary'}
            label={open.confirmLabel}
            onPress={() => answer(true)}
            testID="confirm-yes"
          />
        </Row>
      </ScrollView>
    </View>
  );
  // iOS will not present a second modal from a screen that already shows one, such as a sheet.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{dialog}</FullWindowOverlay>;
  return (
    <ModalLayer label={open.title} onRequestClose={() => answer(false)}>
      {dialog}
    </ModalLayer>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.xxxl + space.lg,
    backgroundColor: colors.scrim,
  },
  dialog: { flexGrow: 0, width: '100%', maxWidth: 400, borderRadius: radius.sheet, backgroundColor: colors.sheet },
  content: { gap: space.sm, padding: space.xl },
  answers: { marginTop: space.md },
}));
