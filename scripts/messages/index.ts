import type { Translated } from '@/lib/domain/language/languages';

import {
  compileCatalogs,
  compiledFiles,
  contentOf,
  entriesFor,
  faultOf,
  poFile,
  readEntries,
  TRANSLATED,
  writeEntries,
} from './catalogs';
import { readMessages } from './source';

const USAGE = 'Usage: npm run messages -- [update | check] [LANGUAGE…], or npm run messages -- source [FILE…]';

/** Brings the PO files in line with the source, and compiles them. */
function update(languages: Translated[]): string[] {
  const { messages, problems } = readMessages();
  // A call that cannot be read would lose its translations.
  if (problems.length > 0) return problems;
  for (const language of languages) {
    const entries = entriesFor(messages, readEntries(language));
    writeEntries(language, entries);
    const all = Object.values(entries);
    console.log(`${poFile(language)}: ${all.length} messages, ${all.filter(faultOf).length} to translate or mend`);
  }
  compileCatalogs(languages);
  return [];
}

function check(languages: Translated[]): string[] {
  const { messages, problems } = readMessages();
  for (const language of languages) {
    const known = readEntries(language);
    const wanted = entriesFor(messages, known);
    for (const [id, entry] of Object.entries({ ...known, ...wanted })) {
      const fault = id in wanted ? faultOf(entry) : 'is no longer in the source. Run npm run messages';
      if (fault) problems.push(`${poFile(language)}: "${entry.message}" ${fault}`);
    }
  }
  for (const [file, content] of compiledFiles(languages))
    if (contentOf(file) !== content) problems.push(`${file} is out of date. Run npm run messages`);
  return problems;
}

function problemsOf([command = 'update', ...rest]: string[]): string[] {
  if (command === 'source') return readMessages(rest.length > 0 ? rest : undefined).problems;
  const languages = rest.length > 0 ? (rest as Translated[]) : TRANSLATED;
  if (languages.some((language) => !TRANSLATED.includes(language))) return [USAGE];
  if (command === 'update') return update(languages);
  return command === 'check' ? check(languages) : [USAGE];
}

for (const problem of problemsOf(process.argv.slice(2))) {
  console.error(problem);
  process.exitCode = 1;
}
