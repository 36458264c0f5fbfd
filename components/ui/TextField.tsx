import { type ReactNode, type Ref, useId, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { t } from '@/lib/domain/language';
import { useTheme } from '@/theme';

import { IconButton } from './Button';
import { FieldFrame, type FieldProps, useFieldStyles } from './FieldFrame';
import { Text } from './Text';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KEYPADS = {
  text: {},
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  password: VERBATIM,
  number: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  url: { ...VERBATIM, inputMode: 'url' },
  search: { ...VERBATIM, inputMode: 'search' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus'> {
  /** `password` also hides the text, with a button to show it. */
  keypad?: keyof typeof KEYPADS;
  /** A unit, shown at the end of the box. */
  suffix?: string;
  hideLabel?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  grow,
  keypad = 'text',
  suffix,
  hideLabel,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useFieldStyles();
  const { colors, scheme } = useTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const note = error ?? hint;
  return (
    <FieldFrame label={hideLabel ? undefined : label} hint={hint} error={error} grow={grow} noteId={noteId}>
      <View
        style={[styles.box, !!error && styles.invalid, focused && (error ? styles.focusedInvalid : styles.focused)]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          secureTextEntry={keypad === 'password' && !revealed}
          placeholderTextColor={colors.inkMuted}
          selectionColor={colors.sage}
          keyboardAppearance={scheme}
          {...KEYPADS[keypad]}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {suffix ? (
          <Text color="inkMuted" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {keypad === 'password' && (
          <IconButton
            icon={revealed ? 'visibility-off' : 'visibility'}
            label={revealed ? t('Hide what is typed') : t('Show what is typed')}
            color="inkMuted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
