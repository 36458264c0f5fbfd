import assert from 'node:assert/strict';
import { test } from 'node:test';

import { GLOW_OPACITY, PALETTES, TONE_COLORS } from '@/theme/tokens';

function channels(colour) {
  if (!colour.startsWith('#')) return colour.match(/[\d.]+/g).map(Number);
  return [...colour.match(/\w\w/g).map((pair) => parseInt(pair, 16)), 1];
}

function over(colour, ground, opacity = 1) {
  const [red, green, blue, alpha] = channels(colour);
  return [red, green, blue].map((value, index) => ground[index] + (value - ground[index]) * alpha * opacity);
}

function luminance(rgb) {
  const [red, green, blue] = rgb
    .map((value) => value / 255)
    .map((v) => (v <= 0.04045 ? v / 12.92 : ((v + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(colour, ground) {
  const [darker, lighter] = [luminance(over(colour, ground)), luminance(ground)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test('the measure gives the published ratios', () => {
  assert.equal(contrast('#000000', [255, 255, 255]).toFixed(0), '21');
  assert.equal(contrast('#767676', [255, 255, 255]).toFixed(2), '4.54');
});

for (const [scheme, colors] of Object.entries(PALETTES)) {
  const solid = (...names) => Object.fromEntries(names.map((name) => [name, channels(colors[name]).slice(0, 3)]));
  const layered = (name, grounds, opacity = 1) =>
    Object.fromEntries(
      Object.entries(grounds).map(([under, rgb]) => [`${name} on ${under}`, over(colors[name], rgb, opacity)]),
    );
  const shortfalls = (inks, grounds, least) =>
    inks.flatMap((ink) =>
      Object.entries(grounds)
        .filter(([, rgb]) => contrast(colors[ink], rgb) < least)
        .map(([ground, rgb]) => `${ink} on ${ground}: ${contrast(colors[ink], rgb).toFixed(2)}`),
    );

  const plain = solid('canvas', 'wash');
  const discs = {
    ...layered('sageGlow', solid('canvas'), GLOW_OPACITY),
    ...layered('clayGlow', solid('canvas', 'dangerTint'), GLOW_OPACITY),
  };
  const cards = { ...layered('card', { ...plain, ...discs }), ...solid('surface', 'sheet') };

  test(`${scheme}: text meets AA wherever it can sit`, () => {
    const tints = solid('sageTint', 'clayTint', 'dangerTint');
    assert.deepEqual(
      shortfalls(['ink', 'inkMuted', 'sageText', 'clayText', 'danger'], { ...plain, ...cards, ...tints }, 4.5),
      [],
    );
    assert.deepEqual(
      shortfalls(
        ['ink', 'inkMuted'],
        { ...discs, ...layered('track', cards), ...layered('bar', solid('canvas', 'primary')) },
        4.5,
      ),
      [],
    );
  });

  test(`${scheme}: text on a filled control meets AA`, () => {
    const pairs = { onPrimary: 'primary', highlight: 'primary', onSage: 'sage', onClay: 'clay', onDanger: 'danger' };
    assert.deepEqual(
      Object.entries(pairs).flatMap(([ink, fill]) => shortfalls([ink], solid(fill), 4.5)),
      [],
    );
  });

  test(`${scheme}: a number on a met, close or under mark meets AA`, () => {
    assert.deepEqual(
      Object.values(TONE_COLORS).flatMap(({ ink, fill }) => shortfalls([ink], solid(fill), 4.5)),
      [],
    );
  });

  test(`${scheme}: field edges and chart colours stand out 3 to 1`, () => {
    assert.deepEqual(
      shortfalls(['outline', 'sage', 'clay', 'chart1', 'chart2', 'chart3', 'chart4', 'chart5'], cards, 3),
      [],
    );
  });
}
