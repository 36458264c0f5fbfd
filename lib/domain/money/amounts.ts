import { languageHabits, t } from '../language';
import { expenseSchema } from '../records/expenses';
import type { Conventions } from '../time/format';
import { asciiDigits } from '../typed-numbers';
import { type Currency, currencyOf } from './currencies';

type NumberStyle = Pick<Conventions, 'decimalSeparator'>;

type AmountReading = { ok: true; amountMinor: number } | { ok: false; message: string };

const MAX_TYPED_LENGTH = 60;
/** What stands before the digits, the digits with their separators, and what follows. */
const PARTS = /^(\D*?)([.,]?\d(?:[\d.,'’ ]*\d)?)(\D*)$/;
/** Thousands, or the Indian lakhs and crores, with one kind of separator. */
const GROUPED = /^(?:\d*|[1-9]\d{0,2}([.,'’ ])(?:\d{3}\1)*\d{3}|[1-9]\d?,(?:\d{2},)+\d{3})$/;
/** `1.250`: a thousand and more, or one and a quarter. */
const ONE_GROUP_OR_FRACTION = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** `14,-` and `14/-` say that there are no cents. */
const NO_CENTS = /^[.,:/][-–—]+/;
/** The stop in `Rs.500` is not a decimal point. */
const ABBREVIATION_STOP = /^([a-z/]+)\.(?=\d)/i;

const refused = (message: string): AmountReading => ({ ok: false, message });

function decimalMarkOf({ decimalSeparator }: NumberStyle): string | null {
  return decimalSeparator && asciiDigits(decimalSeparator);
}

function isSignOf(text: string, { code, signs }: Currency): boolean {
  const sign = text.toLowerCase();
  const name = code.toLowerCase();
  if (sign === '' || sign === name) return true;
  // `US$` and `A$` put the start of the code before the sign.
  return signs.some((known) => sign.endsWith(known) && name.startsWith(sign.slice(0, -known.length)));
}

function readDigits(digits: string, { code, decimals }: Currency, style: NumberStyle): AmountReading {
  const at = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  let hasFraction = at >= 0 && !GROUPED.test(digits);
  if (ONE_GROUP_OR_FRACTION.test(digits)) {
    const [mark, larger] = [decimalMarkOf(style), digits.replace(/\D/, '')];
    // With the device's own decimal mark, `19.999` is as likely a slip for 19.99 as it is thousands.
    if (decimals === 2 && digits[at] === mark)
      return refused(
        t('Did you mean {smaller} or {larger}? Type the one that you mean.', { smaller: digits.slice(0, -1), larger }),
      );
    // With three decimal places both readings are good, and only the device can say which mark this is.
    if (decimals === 3 && !mark)
      return refused(
        t('{typed} could mean two amounts. Type {larger} for the larger or {smaller} for the smaller.', {
          typed: digits,
          larger,
          smaller: `${digits}0`,
        }),
      );
    hasFraction = decimals === 3 && digits[at] === mark;
  }
  const [whole, fraction] = hasFraction ? [digits.slice(0, at), digits.slice(at + 1)] : [digits, ''];
  if (!GROUPED.test(whole) || /\D/.test(fraction) || (fraction && whole.includes(digits[whole.length])))
    return refused(t('The separators in that amount are unclear. Type it without thousands separators.'));
  if (/[1-9]/.test(fraction.slice(decimals)))
    return refused(
      t('{decimals, plural, =0 {{currency} has no decimal places.} other {{currency} has only # decimal places.}}', {
        currency: code,
        decimals,
      }),
    );

  // Joined as text, since 19.99 * 100 is not 1999 in floating point.
  const minor = Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0').slice(0, decimals));
  const checked = expenseSchema.shape.amountMinor.safeParse(minor);
  return checked.success ? { ok: true, amountMinor: checked.data } : refused(checked.error.issues[0].message);
}

/** An amount as people type it, in the currency's smallest unit. */
export function readAmount(text: string, code: string, style: NumberStyle): AmountReading {
  if (text.length > MAX_TYPED_LENGTH) return refused(t('That is too long to be an amount.'));
  const parts = PARTS.exec(asciiDigits(text).replace(ABBREVIATION_STOP, '$1 '));
  if (!parts)
    return refused(
      t('Enter the amount as a number, such as {example}.', { example: amountAsTyped(1499, code, style) }),
    );

  const [before, digits, after] = [parts[1], parts[2], parts[3].replace(NO_CENTS, '')];
  if (/[-−–(]/.test(before + after))
    return refused(t('The amount must be more than 0. For money that came back, switch on Refund.'));
  const currency = currencyOf(code);
  const signs = [before.replace(/\.?\s*$/, ''), after.replace(/^[.,]?\s*|\.$/g, '')];
  const stranger = signs.find((sign) => !isSignOf(sign, currency));
  if (stranger)
    return refused(
      t('“{sign}” does not stand for {currency}. Type only the number, or change the currency.', {
        sign: stranger,
        currency: code,
      }),
    );
  return readDigits(digits, currency, style);
}

function written(amountMinor: number, code: string, mark: string, groupMark: string): string {
  const { decimals } = currencyOf(code);
  const digits = String(amountMinor).padStart(decimals + 1, '0');
  const whole = digits.slice(0, digits.length - decimals).replace(/\B(?=(\d{3})+$)/g, groupMark);
  return decimals === 0 ? whole : `${whole}${mark}${digits.slice(-decimals)}`;
}

/** `3,000.00 USD`. The code and not the sign, since one list can hold several kinds of dollar. */
export function formatAmount(amountMinor: number, code: string, style: NumberStyle): string {
  const { decimalMark, groupMark } = languageHabits();
  const mark = decimalMarkOf(style) ?? decimalMark;
  const digits = written(Math.abs(amountMinor), code, mark, mark === '.' ? ',' : groupMark);
  return `${amountMinor < 0 ? '−' : ''}${digits} ${code}`;
}

/** For a text box. `readAmount` gives the same amount back. */
export function amountAsTyped(amountMinor: number, code: string, style: NumberStyle): string {
  const mark = decimalMarkOf(style);
  const text = written(amountMinor, code, mark ?? '.', '');
  return !mark && ONE_GROUP_OR_FRACTION.test(text) ? `${text}0` : text;
}
