import type { ReactNode } from 'react';
import { View } from 'react-native';

import { fonts, radius, size, space, themedStyles } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row, useShareOfRow } from './Layout';
import { Tappable } from './Tappable';
import { Text, type TextProps, useAnnouncement } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares the width of a wrapping row with its neighbours. */
  grow?: boolean;
  testID?: string;
}

type ErrorTextProps = { message?: string | null } & Pick<TextProps, 'id' | 'testID'>;

/** A problem with a field or a whole form. Nothing is drawn without a message. */
export function ErrorText({ message, ...ids }: ErrorTextProps): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="error-outline" size={18} color="danger" />
      <Text role="alert" {...ids} variant="caption" color="danger" grow>
        {message}
      </Text>
    </Row>
  );
}

interface FieldFrameProps extends Partial<FieldProps> {
  /** Given to the hint or error, for the control's `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
}

/** The least width of a field that shares a row, at the usual size of text. */
const SHARED_WIDTH = 140;

/** A label above a control, with its error or else its hint below. */
export function FieldFrame({ label, hint, error, grow, noteId, children }: FieldFrameProps): ReactNode {
  const styles = useFieldStyles();
  const share = useShareOfRow(SHARED_WIDTH);
  return (
    <View style={[styles.frame, grow && [share, styles.atTop]]}>
      {label ? (
        <Text variant="caption" strong color="ink">
          {label}
        </Text>
      ) : null}
      {children}
      <ErrorText id={noteId} message={error} />
      {hint && !error ? (
        <Text id={noteId} variant="caption">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface ChooserFieldProps extends FieldProps {
  text: string;
  icon: IconName;
  onPress(): void;
  /** The chooser's sheet, while it is open. */
  children: ReactNode;
}

/** Looks like a text box, and opens a chooser. */
export function ChooserField({ text, icon, onPress, testID, children, ...field }: ChooserFieldProps): ReactNode {
  const styles = useFieldStyles();
  const box = [styles.box, styles.padded, !!field.error && styles.invalid];
  return (
    <FieldFrame {...field}>
      <Tappable aria-label={`${field.label}: ${text}`} onPress={onPress} testID={testID} style={box}>
        <Text grow>{text}</Text>
        <Icon name={icon} size={20} color="inkMuted" />
      </Tappable>
      {children}
    </FieldFrame>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  frame: { gap: space.xs + 2 },
  atTop: { alignSelf: 'flex-start' },
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  padded: { gap: space.sm, paddingHorizontal: space.md + 2, paddingVertical: space.sm },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger },
  focusedInvalid: { boxShadow: `0 0 0 1px ${colors.danger}` },
  // Under 16 points, Safari on a phone zooms the page to the field.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: space.md + 2,
    paddingVertical: space.md,
    borderRadius: radius.control,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 2 * size.target, textAlignVertical: 'top' },
  suffix: { paddingRight: space.md + 2 },
}));
