import { readFile, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

import { filesUnder } from '../project';

/** Latin letters, punctuation, currencies, arrows and signs. Other scripts are drawn in the system's font. */
const TEXT_RANGES = [
  [0x20, 0x17f],
  [0x218, 0x21b],
  [0x2000, 0x22ff],
];

/** Cuts the exported text fonts down to those characters. */
export async function trimFonts(folder: string): Promise<void> {
  const kept = TEXT_RANGES.flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, i) => first + i));
  for (const file of filesUnder(folder).filter((name) => /@expo-google-fonts.*\.ttf$/.test(name))) {
    await writeFile(file, await subsetFont(await readFile(file), String.fromCodePoint(...kept)));
  }
}
