import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { strToU8, unzipSync, zipSync } from 'fflate';

import { openArchive, writeArchive } from '@/lib/domain/backup/archive';
import { documentLines, readDocument } from '@/lib/domain/backup/document';
import { Refusal } from '@/lib/domain/records/records';

import { FIXTURE } from '../support/photos';
import { asSyncRecords } from '../support/records';

const fixture = (name) => readFileSync(path.join(__dirname, '../fixtures', name));
const BACKUP = new Uint8Array(fixture('backup-1.zip'));
const carryOn = async () => undefined;

async function contentsOf(bytes) {
  const { eachPhoto, photoIds, ...document } = await openArchive(bytes, carryOn);
  const photos = {};
  await eachPhoto(photoIds, (id, ciphertext) => (photos[id] = Buffer.from(ciphertext)), carryOn);
  return { ...document, photos };
}

async function archiveOf(document, ciphertext) {
  const pieces = [];
  await writeArchive({ document, readPhoto: async () => ciphertext }, (piece) => pieces.push(piece), carryOn);
  return Buffer.concat(pieces);
}

const readText = (text) => readDocument(Buffer.from(text), carryOn);

test('records of any kind, tombstones and any bytes come back as they went in', async () => {
  const changes = [
    FIXTURE.photo.change,
    { entity: 'Whitening', id: randomUUID(), data: { shade: '😁' } },
    { entity: 'Expense', id: randomUUID(), data: null },
  ];
  const document = {
    madeAt: Date.UTC(2027, 0, 6),
    ownerId: randomUUID(),
    records: asSyncRecords(changes, Date.UTC(2027, 0, 5)),
  };
  // Ciphertext now and then holds the bytes that mark the end of a ZIP's entry.
  const ciphertext = Buffer.from('a smile PK\x07\x08 and PK\x03\x04 and PK\x01\x02 and PK\x05\x06 to end with');
  assert.deepEqual(await contentsOf(await archiveOf(document, ciphertext)), {
    ...document,
    faults: [],
    photos: { [FIXTURE.photo.id]: ciphertext },
  });
});

test('one unreadable photo record does not cost the rest of a backup', async () => {
  const unreadable = { entity: 'Photo', id: randomUUID(), data: { takenAt: 'never' } };
  const madeAt = Date.UTC(2027, 0, 6);
  const records = asSyncRecords([unreadable, FIXTURE.photo.change], madeAt);
  const bytes = await archiveOf({ madeAt, ownerId: randomUUID(), records }, Buffer.from('a smile'));
  const { photos, faults } = await contentsOf(bytes);
  assert.deepEqual([Object.keys(photos), faults.length], [[FIXTURE.photo.id], 1]);
});

test('a backup that is cut off anywhere is refused', async () => {
  for (let length = 4; length < BACKUP.length; length += 7)
    await assert.rejects(contentsOf(BACKUP.slice(0, length)), /damaged or was cut off/);
});

test('a backup with any one byte changed is refused, or holds just what it did', async () => {
  const whole = await contentsOf(BACKUP);
  for (let at = 0; at < BACKUP.length; at += 1) {
    const outcome = await contentsOf(BACKUP.with(at, BACKUP[at] ^ (1 << (at % 8)))).catch((error) => error);
    if (!(outcome instanceof Refusal)) assert.deepEqual(outcome, whole, `byte ${at}`);
  }
});

test('a backup that a Mac has unpacked and zipped again still opens', async () => {
  const again = zipSync({ 'my backup': unzipSync(BACKUP), '__MACOSX/my backup/._backup.json': new Uint8Array(9) });
  assert.deepEqual(await contentsOf(again), await contentsOf(BACKUP));
});

test('another kind of ZIP, a newer format and an archive that unpacks far past its size are each named', async () => {
  const withEntry = (name, content) => zipSync({ ...unzipSync(BACKUP), [name]: content }, { level: 1 });
  await assert.rejects(contentsOf(zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })), /save it as CSV/);
  await assert.rejects(contentsOf(withEntry('backup.json', strToU8('{"format":2}'))), /newer version/);
  await assert.rejects(contentsOf(withEntry('photos/large', new Uint8Array(16 * 2 ** 20))), /unpacks to far more/);
});

test('a JSON export that is cut off or is not ours is refused, and a wrong record is named', async () => {
  const text = String(fixture('export-1.0.0.json'));
  await assert.rejects(readText(text.slice(0, -40)), /cut off/);
  await assert.rejects(readText('{"events":[]}'), /not an export of Aligner Tracker/);
  assert.match((await readText(text.replace('"startUtc":"', '"startUtc":"x'))).faults[0], /Record \d+ .*startUtc/);
});

test('records written in lines are plain JSON, read the same in any layout, and are refused when cut off', async () => {
  const madeAt = Date.UTC(2027, 0, 6);
  for (const length of [0, 1, 25, 51]) {
    const notes = Array.from({ length }, () => ({ entity: 'Whitening', id: randomUUID(), data: { note: 'é\n]},' } }));
    const document = { madeAt, ownerId: randomUUID(), records: asSyncRecords(notes, madeAt) };
    const lines = Array.from(documentLines(document), ({ content }) => content);
    const text = lines.join('');
    for (const layout of [
      text,
      `\ufeff${text}\n`,
      text.replaceAll('\n', '\r\n'),
      JSON.stringify(JSON.parse(text), null, 2),
    ])
      assert.deepEqual(await readText(layout), { ...document, faults: [] });
    for (let kept = 1; kept < lines.length; kept += 1)
      await assert.rejects(readText(lines.slice(0, kept).join('')), /cut off/);
  }
});
