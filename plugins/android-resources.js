const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withDangerousMod, withStringsXml } = require('expo/config-plugins');

/** Writes files into Android's `res` folder. `filesOf` gives their contents, by their paths inside it. */
exports.withResourceFiles = (config, filesOf) =>
  withDangerousMod(config, [
    'android',
    async (android) => {
      for (const [name, content] of Object.entries(await filesOf(android))) {
        const file = path.join(android.modRequest.platformProjectRoot, 'app/src/main/res', name);
        mkdirSync(path.dirname(file), { recursive: true });
        writeFileSync(file, content);
      }
      return android;
    },
  ]);

/** Texts by their names, as string resources, which locales/native-texts.ts translates. */
exports.withStrings = (config, texts) =>
  withStringsXml(config, (strings) => {
    const items = Object.entries(texts).map(([name, text]) => ({ $: { name }, _: text }));
    strings.modResults = AndroidConfig.Strings.setStringItem(items, strings.modResults);
    return strings;
  });
