const path = require('node:path');

const sharp = require('sharp');

const { withResourceFiles } = require('./android-resources');

const NAME = 'notification_icon';
const PIXELS_BY_DENSITY = { mdpi: 24, hdpi: 36, xhdpi: 48, xxhdpi: 72, xxxhdpi: 96 };

// Only JavaScript names the icon, so the resource shrinker would take it for unused.
const KEEP_RULE = `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/${NAME}" />\n`;

/** Android draws a notification's small icon from a drawable, which Notifee finds by name. */
module.exports = (config, { image }) =>
  withResourceFiles(config, async ({ modRequest }) => {
    const files = { [`raw/${NAME}_keep.xml`]: KEEP_RULE };
    for (const [density, pixels] of Object.entries(PIXELS_BY_DENSITY)) {
      const icon = sharp(path.join(modRequest.projectRoot, image)).resize(pixels, pixels);
      files[`drawable-${density}/${NAME}.png`] = await icon.png().toBuffer();
    }
    return files;
  });
