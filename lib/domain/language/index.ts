/**
 * Words a message in the language in use. Lingui parses the ICU syntax, on a message's first use. Its own runtime is
 * not used: it needs `Intl.PluralRules`, which Hermes lacks, and turns a `\x41` in the wearer's own text into `A`.
 */
import { type CompiledMessage, compileMessage } from '@lingui/message-utils/compileMessage';

import { type Language, LANGUAGES } from './languages';

/** Translations by `messageKey`. */
export type Catalog = Record<string, string>;

/** A message for a table or a constant, which is worded when it is called: `() => t('Paused')`. */
export type Phrase = () => string;

/** What the placeholders stand for. `context` is none: it tells translators which sense of a short message is meant. */
export type Values = Record<string, string | number | boolean>;

const catalogs: Partial<Record<Language, Catalog>> = {};
const parsed = new Map<string, CompiledMessage>();
let appLanguage: Language = 'en';
let taskLanguage: () => Language | undefined = () => undefined;

export function addCatalog(language: Language, catalog: Catalog): void {
  catalogs[language] = catalog;
}

export function setLanguage(language: Language): void {
  appLanguage = language;
}

/** For the server, where each request and each mail has a language of its own. */
export function takeLanguageFrom(source: () => Language | undefined): void {
  taskLanguage = source;
}

export function currentLanguage(): Language {
  return taskLanguage() ?? appLanguage;
}

/** For what programs read, such as a CSV file's values, when it shares a formatter with the screens. */
export function inEnglish<Result>(work: () => Result): Result {
  const before = taskLanguage;
  taskLanguage = () => 'en';
  try {
    return work();
  } finally {
    taskLanguage = before;
  }
}

export function languageHabits(): (typeof LANGUAGES)[Language] {
  return LANGUAGES[currentLanguage()];
}

/** As gettext joins them. */
export function messageKey(english: string, context?: Values[string]): string {
  return context ? `${context}\u0004${english}` : english;
}

/** A number with the language's decimal mark, and with exactly `decimals` places if that is given. */
export function formatNumber(value: number, decimals?: number): string {
  if (decimals === undefined && Number.isInteger(value)) return String(value);
  return (decimals === undefined ? String(value) : value.toFixed(decimals)).replace('.', languageHabits().decimalMark);
}

const ACCENTED = 'åƀçðéƒĝĥîĵķļɱñöþǫŕšţûṽŵẋýž';

function ownWords(text: string): string {
  if (currentLanguage() !== 'pseudo') return text;
  return text.replace(/[a-z]/gi, (letter) => ACCENTED[letter.toLowerCase().charCodeAt(0) - 'a'.charCodeAt(0)]);
}

function placeholderText(token: Exclude<CompiledMessage[number], string>, values: Values, count?: number): string {
  const value = values[token[0]];
  const kind = token[1];
  if (!kind) return typeof value === 'number' ? formatNumber(value) : String(value ?? '');
  const cases = token[2] as Record<string, CompiledMessage | undefined>;
  if (kind === 'select') return fill(cases[String(value)] ?? cases.other!, values, count);
  const form = languageHabits().isOne(Number(value)) ? 'one' : 'other';
  return fill(cases[String(value)] ?? cases[form] ?? cases.other!, values, Number(value));
}

/**
 * `count` is that of the plural that these tokens are inside, which `#` stands for.
 * A widget's tap words over a hundred reminders, so this makes no arrays or closures, which are slow in Hermes.
 */
function fill(tokens: CompiledMessage, values: Values, count?: number): string {
  let text = '';
  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index];
    if (typeof token !== 'string') text += placeholderText(token, values, count);
    else if (token === '#' && count !== undefined) text += formatNumber(count);
    // A date that ends in a full stop also ends the sentence: `bis 29. Sept.`
    else if (text.endsWith('.') && /^\.(\s|$)/.test(token)) text += ownWords(token.slice(1));
    else text += ownWords(token);
  }
  return text;
}

/**
 * `english` is a whole message in ICU syntax, written out in the call so that `npm run messages` finds it:
 * `t('{days, plural, one {# day} other {# days}} to go', { days })`. Without a translation it stays English.
 */
export function t(english: string, values: Values = {}): string {
  const message = catalogs[currentLanguage()]?.[messageKey(english, values.context)] ?? english;
  if (!message.includes('{')) return ownWords(message);
  if (!parsed.has(message)) parsed.set(message, compileMessage(message));
  return fill(parsed.get(message)!, values);
}

/** `a, b and c`. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  const first = items.slice(0, -1).reduce((list, next) => t('{list}, {next}', { list, next, context: 'in a list' }));
  return t('{first} and {last}', { first, last: items[items.length - 1], context: 'ends a list' });
}

/** Whole sentences, one after another. Chinese sets no space between them. */
export function sentences(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(currentLanguage() === 'zh' ? '' : ' ');
}
