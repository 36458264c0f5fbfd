import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

import { filesUnder, ROOT } from '../project';
import { trimmedZoneData } from './zone-data';

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

/** Latin letters, punctuation, currencies, arrows and signs. Other scripts are drawn in the system's font. */
const TEXT_RANGES = [
  [0x20, 0x17f],
  [0x218, 0x21b],
  [0x2000, 0x22ff],
];

const readPackageFile = (file: string): Buffer => readFileSync(path.join(ROOT, 'node_modules', file));

/** Every quoted string in the app's source. Each icon and font that it uses is named in one. */
function quotedStrings(): Set<string> {
  const files = ['app', 'components', 'hooks', 'lib', 'theme'].flatMap((folder) => filesUnder(path.join(ROOT, folder)));
  return new Set(files.flatMap((file) => readFileSync(file, 'utf8').match(/(?<=['"`])[\w@/-]+(?=['"`])/g) ?? []));
}

/** Smaller copies of packages' fonts and data, under the same paths, which web/resolve.js prefers to the originals. */
export async function writeTrimmedFiles(folder: string): Promise<void> {
  rmSync(folder, { recursive: true, force: true });
  const write = (file: string, content: string | Buffer): void => {
    mkdirSync(path.dirname(path.join(folder, file)), { recursive: true });
    writeFileSync(path.join(folder, file), content);
  };
  const writeFont = async (file: string, codePoints: number[]): Promise<void> =>
    write(
      file,
      await subsetFont(readPackageFile(file), String.fromCodePoint(...codePoints), {
        noLayoutClosure: file.startsWith(ICONS),
      }),
    );
  const quoted = quotedStrings();

  const glyphMap = `${ICONS}/glyphmaps/MaterialIcons.json`;
  const icons = Object.entries<number>(JSON.parse(String(readPackageFile(glyphMap)))).filter(([name]) =>
    quoted.has(name),
  );
  write(glyphMap, JSON.stringify(Object.fromEntries(icons)));
  await writeFont(
    `${ICONS}/Fonts/MaterialIcons.ttf`,
    icons.map(([, codePoint]) => codePoint),
  );

  const text = TEXT_RANGES.flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, i) => first + i));
  for (const face of [...quoted].filter((name) => name.startsWith('@expo-google-fonts/'))) {
    const file = filesUnder(path.join(ROOT, 'node_modules', face)).find((name) => name.endsWith('.ttf'))!;
    await writeFont(`${face}/${path.basename(file)}`, text);
  }

  write('moment-timezone/data/packed/latest.json', JSON.stringify(trimmedZoneData()));
}
