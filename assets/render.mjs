// Draws every icon from icon.svg. Run `node assets/render.mjs` after changing it, and commit the results.
import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const source = await readFile(new URL('icon.svg', import.meta.url), 'utf8');

const NO_GROUND = '#ground { display: none }';
const ROUNDED = '#ground { display: none } #tile { display: inline }';
const ONE_COLOUR = `${NO_GROUND} #track { display: none } #ring { stroke: #fff } #tooth { fill: #fff }`;

/** `zoom` keeps the mark inside the part that each launcher promises not to crop. */
const ICONS = [
  { file: 'icon.png', size: 1024, opaque: true },
  { file: 'adaptive-icon.png', size: 1024, css: NO_GROUND, zoom: 0.7 },
  { file: 'monochrome-icon.png', size: 1024, css: ONE_COLOUR, zoom: 0.7 },
  { file: 'splash-icon.png', size: 512, css: '#ground { display: none } #disc { display: inline }', zoom: 0.66 },
  { file: 'notification-icon.png', size: 96, css: ONE_COLOUR, zoom: 1.3 },
  { file: 'favicon.png', size: 64, css: ROUNDED, zoom: 1.15 },
  { file: '../public/icons/icon-192.png', size: 192, css: ROUNDED },
  { file: '../public/icons/icon-512.png', size: 512, css: ROUNDED },
  { file: '../public/icons/maskable-512.png', size: 512, zoom: 0.9, opaque: true },
  { file: '../public/icons/apple-touch-icon.png', size: 180, opaque: true },
];

for (const { file, size, css = '', zoom = 1, opaque } of ICONS) {
  const transform = `translate(512 512) scale(${zoom}) translate(-512 -512)`;
  const svg = source.replace('<g id="mark"', `<style>${css}</style><g transform="${transform}" id="mark"`);
  const image = sharp(Buffer.from(svg)).resize(size, size);
  await (opaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(file, import.meta.url)));
}
