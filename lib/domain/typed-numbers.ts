import { z } from 'zod';

/** The zero of Arabic-Indic, Persian, Devanagari, Bengali and Thai digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59]/g;
const DIRECTION_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
/** A Chinese keyboard types `12。5` for 12.5. */
const CHINESE_POINT = /(\d)。(?=\d)/g;

/** The units in each of the app's languages, whichever is in use. */
const HOURS = /\s?(?:h(?:ours?|rs?|eures?|oras?)?|std|stunden?|个?小时|时)\.?\s?/i;
const MINUTES = /\s?(?:m(?:in(?:ut[eo][ns]?|s)?)?|分钟?)\.?$/i;

/** Rewrites the digits and separators of other keyboards in ASCII, and trims the text. */
export function asciiDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(OTHER_DIGITS, (digit) => {
      const code = digit.charCodeAt(0);
      return String(code - ZEROS.find((zero) => code >= zero && code <= zero + 9)!);
    })
    .replace(DIRECTION_MARKS, '')
    .replaceAll('\u066b', '.')
    .replace(CHINESE_POINT, '$1.')
    .replaceAll('\u066c', ',')
    .trim();
}

/** A small number such as `21,5` or `21.5`; NaN for anything else. */
export function readDecimal(text: string): number {
  const plain = asciiDigits(text).replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

/** As `readDecimal`, but `1,800`, `1.800` and `1 800` are thousands, since no fraction is expected. */
export function readWholeNumber(text: string): number {
  const plain = asciiDigits(text);
  return readDecimal(/^[1-9]\d{0,2}([,. ]\d{3})+$/.test(plain) ? plain.replace(/\D/g, '') : plain);
}

/** `21,5`, `21.5` and `21:30` are all 1290 sixtieths. */
function readSixtieths(text: string): number {
  const clock = /^(\d+):([0-5]\d)$/.exec(text);
  return clock ? Number(clock[1]) * 60 + Number(clock[2]) : Math.round(readDecimal(text) * 60);
}

/** Also reads `22 h`, `21h30` and `21 Std. 30 Min.` */
export function readHoursAsMinutes(text: string): number {
  const [hours, minutes, ...more] = asciiDigits(text).split(HOURS);
  if (more.length > 0) return NaN;
  return readSixtieths(minutes ? `${hours}:${minutes.replace(MINUTES, '')}` : hours);
}

/** Also reads `5 min` and `5分钟`. */
export function readMinutesAsSeconds(text: string): number {
  return readSixtieths(asciiDigits(text).replace(MINUTES, ''));
}

/** A form's text box for a record's number field, which gives the limits and their message. */
export function typedNumber<Field extends z.ZodType<number, number>>(
  field: Field,
  read: (text: string) => number = readWholeNumber,
): z.ZodPipe<z.ZodPipe<z.ZodString, z.ZodTransform<number, string>>, Field> {
  return z
    .string()
    .transform((text) => read(text))
    .pipe(field as z.ZodType<number, number>) as never;
}

/** Reads a number field that is only sometimes on show, so that what it holds while hidden cannot block a save. */
export function readShown(field: z.ZodNumber, name: string, text: string, context: z.RefinementCtx): number {
  const { data, error } = typedNumber(field).safeParse(text);
  if (error) context.addIssue({ code: 'custom', path: [name], message: error.issues[0].message });
  return data ?? NaN;
}
