import { type ReactNode, useRef } from 'react';
import OTPTextView from 'react-native-otp-textinput';

import { CODE_LENGTH } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';
import { asciiDigits } from '@/lib/domain/typed-numbers';
import { fonts, radius, space, themedStyles, useTheme } from '@/theme';

import { FieldFrame } from './FieldFrame';

/** The library keeps one character of a paste or an autofill, and refuses the digits of other keyboards. */
class DigitCells extends OTPTextView {
  constructor(props: ConstructorParameters<typeof OTPTextView>[0]) {
    super(props);
    const typeInCell = this.onTextChange;
    this.onTextChange = (text, cell) => {
      const digits = asciiDigits(text).replace(/\D/g, '');
      const held = this.state.otpText[cell] ?? '';
      const added = digits.length === CODE_LENGTH || digits === held ? digits : digits.replace(held, '');
      if (added.length > 1) this.setValue(added.slice(0, CODE_LENGTH));
      else if (added !== '' || text === '') typeInCell(added, cell);
    };
    const pressKey = this.onKeyPress;
    // On any other key it would leave a filled cell, and so spoil Tab, a paste and typing over a digit.
    this.onKeyPress = (event, cell) => {
      if (event.nativeEvent.key === 'Backspace' && this.state.otpText[cell - 1]) pressKey(event, cell);
    };
  }
}

interface CodeFieldProps {
  onChange?(code: string): void;
  /** Called when the last digit is typed, pasted or filled in. */
  onComplete?(code: string): void;
  hint?: string;
  error?: string;
}

/** The six digits of a one-time code, in cells `code-0` to `code-5`. */
export function CodeField({ onChange, onComplete, hint, error }: CodeFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const latest = useRef('');
  const follow = (code: string): void => {
    if (code === latest.current) return;
    // Typing over a full code changes it digit by digit, and each of those would use up one of the few tries.
    const changed = [...code].filter((digit, cell) => digit !== latest.current[cell]).length;
    const isTypedOver = latest.current.length === CODE_LENGTH && changed === 1;
    latest.current = code;
    onChange?.(code);
    if (code.length === CODE_LENGTH && !isTypedOver) onComplete?.(code);
  };
  return (
    <FieldFrame label={t('Six-digit code')} hint={hint} error={error}>
      <DigitCells
        inputCount={CODE_LENGTH}
        handleTextChange={follow}
        maxLength={undefined}
        autoFocus
        selectTextOnFocus
        autoComplete="one-time-code"
        keyboardType="number-pad"
        maxFontSizeMultiplier={1.4}
        aria-label={t('Digit of the code')}
        tintColor={colors.primary}
        offTintColor={error ? colors.danger : colors.outline}
        containerStyle={styles.cells}
        textInputStyle={styles.cell}
        testIDPrefix="code-"
      />
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  cells: { gap: space.xs + 2 },
  cell: {
    flex: 1,
    minWidth: 0,
    height: 56,
    margin: 0,
    borderWidth: 1,
    borderBottomWidth: 1,
    borderRadius: radius.control - 2,
    backgroundColor: colors.surface,
    color: colors.ink,
    fontFamily: fonts.strong,
    fontWeight: 'normal',
  },
}));
