import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { plainFraming, sizeInFrame, stepFraming } from '@/lib/domain/photos/framing';
import { framingSchema } from '@/lib/domain/records/photos';

const side = fc.integer({ min: 1, max: 1440 });
const size = fc.record({ width: side, height: side });
const between = (min, max) => fc.double({ min, max, noNaN: true });

test('a photo of any shape fills the frame until it is lined up', () => {
  fc.assert(
    fc.property(size, (photo) => {
      const { x, y, zoom } = plainFraming(photo);
      const { width, height } = sizeInFrame(photo, zoom);
      assert.ok(width / 2 - Math.abs(x) >= 0.5 && height / 2 - Math.abs(y) >= 0.5);
    }),
    { seed: 1440 },
  );
});

test('whatever the fingers do, the framing can be saved', () => {
  const step = fc.record({ x: between(-3, 3), y: between(-3, 3), zoom: between(0, 9), turn: between(-360, 360) });
  fc.assert(
    fc.property(size, fc.array(step), (photo, steps) => {
      framingSchema.parse(steps.reduce((from, by) => stepFraming(from, photo, by), plainFraming(photo)));
    }),
    { seed: 1440 },
  );
});
