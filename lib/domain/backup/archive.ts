// A backup is one ZIP: `records.json`, each photo's ciphertext as `photos/<id>`, and `backup.json`, which gives the
// format's number and every other entry's CRC-32. The library does not check a ZIP's own CRCs, so these stand in.
// Nothing is compressed: ciphertext does not shrink, and deflating the records would take a phone a second a year.
import { unzipSync, Zip, ZipPassThrough } from 'fflate';
import { z } from 'zod';

import { t } from '../language';
import { MAX_MEDIA_BYTES, MEDIA_QUOTA } from '../photos/limits';
import { Refusal } from '../records/records';
import { formatMegabytes, MB } from '../sizes';
import { type CheckedDocument, documentLines, parseJson, readDocument, type RecordsDocument } from './document';
import { flatMapInSteps, type OnStep, partOf, type Piece, piecesOf } from '../steps';

const BACKUP_FORMAT = 1;

/** A restore holds the file in memory. A photo every day for five years takes about half of this. */
export const MAX_BACKUP_BYTES = 1024 * MB;
/** Ten years of taps take about a seventh of this. */
export const MAX_DOCUMENT_BYTES = 100 * MB;

const MANIFEST = 'backup.json';
const RECORDS = 'records.json';
const PHOTOS = 'photos/';

/** A Mac that zips the folder again adds a hidden entry for each file. */
const MAX_ENTRIES = 2 * MEDIA_QUOTA.count + 100;
/** Each extraction walks the whole list of entries, so photos are taken out several at a time. */
const PHOTOS_IN_A_STEP = 8;
/** A phone works out the checksum of this many in a few milliseconds. */
const BYTES_IN_A_STEP = 16 * 1024;

const damaged = (): string => t('This backup is damaged or was cut off. Copy it again, or choose another.');
const tooLarge = (): string =>
  t('A backup holds at most {size}, with {recordsSize} of records.', {
    size: formatMegabytes(MAX_BACKUP_BYTES),
    recordsSize: formatMegabytes(MAX_DOCUMENT_BYTES),
  });

const manifestSchema = z.object({ format: z.number(), checksums: z.record(z.string(), z.number()).catch({}) });

interface ArchiveSource {
  document: RecordsDocument;
  /** Null leaves the photo's bytes out. */
  readPhoto(id: string): Promise<Uint8Array | null>;
}

function livePhotoIds({ records }: RecordsDocument, onStep: OnStep): Promise<string[]> {
  return flatMapInSteps(records, ({ entity, deleted, id }) => (entity === 'Photo' && !deleted ? id : []), onStep);
}

/**
 * Hands each piece of the ZIP to `write` as it is made, so that the photos are never all in memory.
 * Answers how many photos had to be left out.
 */
export async function writeArchive(
  { document, readPhoto }: ArchiveSource,
  write: (piece: Uint8Array) => void,
  onStep: OnStep,
): Promise<number> {
  const checksums: Record<string, number> = {};
  const pieces: Uint8Array[] = [];
  let size = 0;
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  });

  // Outside the library's callback, where it would catch a failed write.
  function flush(): void {
    for (const piece of pieces.splice(0)) {
      size += piece.length;
      if (size > MAX_BACKUP_BYTES) throw new Refusal(tooLarge());
      write(piece);
    }
  }

  async function add(name: string, parts: Iterable<Piece<string | Uint8Array>>, onPartStep: OnStep): Promise<void> {
    const entry = Object.assign(new ZipPassThrough(name), { mtime: document.madeAt });
    zip.add(entry);
    for (const { content, done } of parts) {
      entry.push(typeof content === 'string' ? new TextEncoder().encode(content) : content);
      if (entry.size > MAX_DOCUMENT_BYTES) throw new Refusal(tooLarge());
      flush();
      await onPartStep(done);
    }
    entry.push(new Uint8Array(), true);
    checksums[name] = entry.crc >>> 0;
  }

  const ids = await livePhotoIds(document, partOf(onStep, 0, 0));
  const onRecordStep = partOf(onStep, 0, ids.length > 0 ? 1 / 2 : 1);
  await add(RECORDS, documentLines(document), onRecordStep);
  let leftOut = 0;
  for (const [index, id] of ids.entries()) {
    const onPhotoStep: OnStep = (done) => onStep((1 + (index + done) / ids.length) / 2);
    await onPhotoStep(0);
    const ciphertext = await readPhoto(id);
    if (ciphertext) await add(PHOTOS + id, piecesOf(ciphertext, BYTES_IN_A_STEP), onPhotoStep);
    else leftOut += 1;
  }
  await add(MANIFEST, [{ content: JSON.stringify({ format: BACKUP_FORMAT, checksums }), done: 1 }], onStep);
  zip.end();
  flush();
  return leftOut;
}

export interface Backup extends CheckedDocument {
  /** The photos whose bytes it holds. */
  photoIds: string[];
  /** The bytes last only until `visit` has finished. */
  eachPhoto(
    ids: string[],
    visit: (id: string, ciphertext: Uint8Array, onStep: OnStep) => unknown,
    onStep: OnStep,
  ): Promise<void>;
}

async function checksumOf(bytes: Uint8Array, onStep: OnStep): Promise<number> {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  for (const { content, done } of piecesOf(bytes, BYTES_IN_A_STEP)) {
    entry.push(content);
    await onStep(done);
  }
  entry.push(new Uint8Array(), true);
  return entry.crc >>> 0;
}

/** The library unpacks no entry past its stated size, so judging the stated sizes is enough. */
function unzip(bytes: Uint8Array, isWanted: (name: string) => boolean): Record<string, Uint8Array> {
  let [count, total] = [0, 0];
  try {
    return unzipSync(bytes, {
      filter({ name, originalSize }) {
        [count, total] = [count + 1, total + originalSize];
        const largest = name.endsWith(RECORDS) ? MAX_DOCUMENT_BYTES : MAX_MEDIA_BYTES;
        if (count > MAX_ENTRIES || originalSize > largest || total > bytes.length + MAX_DOCUMENT_BYTES)
          throw new Refusal(t('This ZIP unpacks to far more than a backup would, so it was not opened.'));
        return isWanted(name);
      },
    });
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(damaged());
  }
}

/** Checks all of a backup, so that a damaged one is refused before anything has been changed. */
export async function openArchive(bytes: Uint8Array, onStep: OnStep): Promise<Backup> {
  // Safari unpacks a download. Zipped again, the entries lie in a folder.
  const [found] = Object.entries(unzip(bytes, (name) => `/${name}`.endsWith(`/${MANIFEST}`)));
  if (!found)
    throw new Refusal(t('This file is not a backup of Aligner Tracker. If it is a spreadsheet, save it as CSV.'));
  const folder = found[0].slice(0, -MANIFEST.length);
  const { data: manifest } = manifestSchema.safeParse(parseJson(new TextDecoder().decode(found[1])));
  if (!manifest) throw new Refusal(damaged());
  if (manifest.format > BACKUP_FORMAT) {
    throw new Refusal(t('This backup was made by a newer version of the app. Update the app to restore it.'));
  }

  const extract = (names: string[]): Uint8Array[] => {
    const paths = names.map((name) => folder + name);
    const entries = unzip(bytes, (path) => paths.includes(path));
    return paths.map((path) => entries[path]);
  };
  const checked = async (name: string, content: Uint8Array | undefined, onPartStep: OnStep): Promise<Uint8Array> => {
    if (!content || (await checksumOf(content, onPartStep)) !== manifest.checksums[name]) throw new Refusal(damaged());
    return content;
  };

  const eachPhoto: Backup['eachPhoto'] = async (ids, visit, onPhotoStep) => {
    for (let done = 0; done < ids.length; done += PHOTOS_IN_A_STEP) {
      const onPartStep = (): Promise<void> => onPhotoStep(done / ids.length);
      await onPartStep();
      const some = ids.slice(done, done + PHOTOS_IN_A_STEP);
      const contents = extract(some.map((id) => PHOTOS + id));
      for (const [index, id] of some.entries()) await visit(id, contents[index], onPartStep);
      // Left to the collector, these copies pile up by the tens of megabytes. Not every engine can free one early.
      for (const { buffer } of contents) (buffer as ArrayBuffer).transfer?.(0);
    }
  };

  await onStep(0);
  const recordBytes = await checked(RECORDS, extract([RECORDS])[0], partOf(onStep, 0, 0.1));
  const document = await readDocument(recordBytes, partOf(onStep, 0.1, 0.6));
  // The list has no checksum of its own, so a name that has changed in it is found by looking for every entry.
  const listed = Object.keys(manifest.checksums).filter((name) => name !== RECORDS);
  await eachPhoto(
    listed.map((name) => name.slice(PHOTOS.length)),
    (id, ciphertext, onPartStep) => checked(PHOTOS + id, ciphertext, onPartStep),
    partOf(onStep, 0.6, 1),
  );
  const photoIds = (await livePhotoIds(document, partOf(onStep, 1, 1))).filter(
    (id) => PHOTOS + id in manifest.checksums,
  );
  return { ...document, photoIds, eachPhoto };
}
