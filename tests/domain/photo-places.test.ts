import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { galleryLines, inTreatmentOrder } from '@/lib/domain/photos/gallery';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { buildTreatment } from '@/lib/domain/treatment/treatment';

const plan = { startDate: '2026-01-01', alignerCount: 10, defaultDays: 7, dailyGoalMin: 1320, tzMode: 'device' };
const refinements = {
  id: randomUUID(),
  data: { kind: 'aligners', startDate: '2026-06-01', alignerCount: 5, defaultDays: 7 },
};
const retainers = { id: randomUUID(), data: { kind: 'night-retainer', startDate: '2026-09-01' } };

const photo = (id, day, fields = { filed: 'by-date' }) => ({
  id,
  data: { stageNumber: 1, takenAt: `${day}T09:00:00.000Z`, ...fields },
});

function gallery(photos, series = []) {
  const treatment = buildTreatment(
    { planId: randomUUID(), plan, series },
    { now: Date.UTC(2026, 11, 1), deviceZone: 'UTC' },
  );
  return inTreatmentOrder(photos, treatment, NEUTRAL_CONVENTIONS);
}

const placesOf = (...sources) => gallery(...sources).map(({ id, placeName }) => `${id} ${placeName}`);

test('the gallery is grouped by aligner, in order of time, and fills its lines', () => {
  const photos = [
    ['d', 10, 1],
    ['b', 2, 3],
    ['c', 2, 4],
    ['a', 2, 2],
  ].map(([id, stageNumber, day]) => photo(id, `2026-02-0${day}`, { stageNumber }));
  const lines = galleryLines(gallery(photos), 2).map((runs) =>
    runs.map((run) => `${run.isFirst ? run.title : 'More'}: ${run.photos.map(({ id }) => id).join('')}`),
  );
  assert.deepEqual(lines, [['Aligner 2: ab'], ['More: c', 'Aligner 10: d']]);
});

test('a photo goes with what was worn on its date, also when a series is added afterwards', () => {
  const photos = [
    photo('d', '2026-10-01'),
    photo('c', '2026-06-08'),
    photo('b', '2026-01-15'),
    photo('a', '2025-12-24'),
  ];
  assert.deepEqual(placesOf(photos), ['a Before', 'b Aligner 3', 'c Aligner 10', 'd Aligner 10']);
  assert.deepEqual(placesOf(photos, [refinements, retainers]), [
    'a Before',
    'b Aligner 3',
    'c Refinement aligner 2',
    'd Night retainers',
  ]);
});

test('a photo that was filed by hand stays there, for as long as its series exists', () => {
  const photos = [
    photo('a', '2026-01-15', { filed: 'as-before' }),
    photo('b', '2026-01-15', { filed: 'by-hand', seriesId: refinements.id, stageNumber: 4 }),
  ];
  assert.deepEqual(placesOf(photos, [refinements]), ['a Before', 'b Refinement aligner 4']);
  assert.deepEqual(placesOf(photos), ['a Before', 'b Aligner 3']);
});

test("release 1.0's photos keep their aligner, except that those from before the plan are now Before", () => {
  const photos = [
    photo('a', '2025-12-24', {}),
    photo('b', '2026-03-01', {}),
    photo('c', '2025-12-24', { stageNumber: 12 }),
  ];
  assert.deepEqual(placesOf(photos), ['a Before', 'b Aligner 1', 'c Aligner 12']);
});

test('photos from one day each have a name of their own', () => {
  const photos = [photo('a', '2026-01-02'), photo('b', '2026-01-02'), photo('c', '2026-01-03')];
  assert.deepEqual(
    gallery(photos).map(({ name }) => name),
    ['Aligner 1, 2 Jan, photo 1', 'Aligner 1, 2 Jan, photo 2', 'Aligner 1, 3 Jan'],
  );
});
