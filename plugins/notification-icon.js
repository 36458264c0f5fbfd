const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');
const sharp = require('sharp');

const NAME = 'notification_icon';
const PIXELS_BY_DENSITY = { mdpi: 24, hdpi: 36, xhdpi: 48, xxhdpi: 72, xxxhdpi: 96 };

// Only JavaScript names the icon, so the resource shrinker would take it for unused.
const KEEP_RULE = `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/${NAME}" />\n`;

/** Android draws a notification's small icon from a drawable, which Notifee finds by name. */
module.exports = (config, { image }) =>
  withDangerousMod(config, [
    'android',
    async (android) => {
      const { projectRoot, platformProjectRoot } = android.modRequest;
      const write = (folder, file, content) => {
        const location = path.join(platformProjectRoot, 'app/src/main/res', folder);
        mkdirSync(location, { recursive: true });
        writeFileSync(path.join(location, file), content);
      };
      for (const [density, pixels] of Object.entries(PIXELS_BY_DENSITY)) {
        const icon = await sharp(path.join(projectRoot, image)).resize(pixels, pixels).png().toBuffer();
        write(`drawable-${density}`, `${NAME}.png`, icon);
      }
      write('raw', `${NAME}_keep.xml`, KEEP_RULE);
      return android;
    },
  ]);
