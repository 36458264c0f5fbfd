/** Reads and writes the translators' PO files, and makes the files that the app and the phone projects load. */
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { formatter } from '@lingui/format-po';
import { generateMessageId } from '@lingui/message-utils/generateMessageId';

import { addCatalog, type Catalog, messageKey, setLanguage } from '@/lib/domain/language';
import { LANGUAGES, OFFERED, type Translated } from '@/lib/domain/language/languages';
import { nativeTexts } from '@/locales/native-texts';

import { ROOT } from '../project';
import { placeholdersOf, type SourceMessage } from './source';

export const TRANSLATED = OFFERED.filter((language) => language !== 'en') as Translated[];

export interface Entry {
  message: string;
  context?: string;
  translation: string;
  origin: [file: string][];
  extra?: { flags?: string[] };
}
type Entries = Record<string, Entry>;

/** Lingui types its formatters as possibly asynchronous, and this one is not. */
const po = formatter({ lineNumbers: false }) as unknown as {
  parse(text: string): Entries;
  serialize(entries: Entries, about: { locale: string; sourceLocale: string; existing: string | null }): string;
};

export const poFile = (language: Translated): string => `locales/${language}.po`;

export function contentOf(file: string): string | null {
  return existsSync(path.join(ROOT, file)) ? readFileSync(path.join(ROOT, file), 'utf8') : null;
}

function write(file: string, content: string): void {
  if (contentOf(file) !== content) writeFileSync(path.join(ROOT, file), content);
}

export const readEntries = (language: Translated): Entries => po.parse(contentOf(poFile(language)) ?? '');

/** One entry for each message of the source, in the source's order, with the translation that it has so far. */
export function entriesFor(messages: SourceMessage[], known: Entries): Entries {
  const entries: Entries = {};
  for (const { english, context, file } of messages) {
    const id = generateMessageId(english, context);
    entries[id] ??= { ...known[id], message: english, context, translation: known[id]?.translation ?? '', origin: [] };
    if (!entries[id].origin.some(([listed]) => listed === file)) entries[id].origin.push([file]);
  }
  return entries;
}

export function writeEntries(language: Translated, entries: Entries): void {
  const file = poFile(language);
  write(file, po.serialize(entries, { locale: language, sourceLocale: 'en', existing: contentOf(file) }));
}

/** Why a translation cannot be used, or null. A language may drop a plural that it has no need of, but not its number. */
export function faultOf({ message, translation, extra }: Entry): string | null {
  if (!translation) return 'is not translated';
  if (extra?.flags?.includes('fuzzy')) return 'is marked as needing work';
  try {
    const [english, own] = [placeholdersOf(message), placeholdersOf(translation)];
    const lacking = (from: Set<string>, within: Set<string>): string[] => [...from].filter((name) => !within.has(name));
    const differing = [
      ...lacking(own.names, english.names),
      ...lacking(english.printed, own.printed),
      ...lacking(english.choices, own.choices),
      ...lacking(own.choices, english.choices),
    ];
    return differing.length > 0 ? `differs from the English in {${differing.join(', ')}}` : null;
  } catch (error) {
    return `is not valid: ${(error as Error).message.split('\n')[0]}`;
  }
}

function catalogOf(language: Translated): Catalog {
  const usable = Object.values(readEntries(language)).filter((entry) => !faultOf(entry));
  return Object.fromEntries(usable.map((entry) => [messageKey(entry.message, entry.context), entry.translation]));
}

/** What each generated file should hold, by its path. */
export function compiledFiles(languages = TRANSLATED): Map<string, string> {
  const files = new Map<string, string>();
  for (const language of languages) {
    const catalog = catalogOf(language);
    const notice = `// Made from ${poFile(language)} by \`npm run messages\`. Edit that file, not this one.`;
    const code = `export const catalog: Record<string, string> = ${JSON.stringify(catalog, null, 2)};`;
    files.set(`lib/domain/language/catalogs/${language}.ts`, `${notice}\n${code}\n`);

    addCatalog(language, catalog);
    setLanguage(language);
    files.set(`locales/native/${LANGUAGES[language].tag}.json`, `${JSON.stringify(nativeTexts(), null, 2)}\n`);
    setLanguage('en');
  }
  return files;
}

export function compileCatalogs(languages = TRANSLATED): void {
  for (const [file, content] of compiledFiles(languages)) write(file, content);
}
