// A backup is one ZIP: `records.json`, each photo's ciphertext as `photos/<id>`, and `backup.json`, which gives the
// format's number and every other entry's CRC-32. The library does not check a ZIP's own CRCs, so these stand in.
import { unzipSync, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { z } from 'zod';

import { MAX_MEDIA_BYTES, MEDIA_QUOTA } from '../photos/limits';
import { Refusal } from '../records/context';
import { formatMegabytes, MB } from '../sizes';
import {
  type CheckedDocument,
  type OnStep,
  parseJson,
  readDocument,
  type RecordsDocument,
  writeDocument,
} from './document';

export const BACKUP_FORMAT = 1;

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

const DAMAGED = 'This backup is damaged or was cut off. Copy it again, or choose another.';
const TOO_LARGE = `A backup holds at most ${formatMegabytes(MAX_BACKUP_BYTES)}, with ${formatMegabytes(MAX_DOCUMENT_BYTES)} of records.`;

const manifestSchema = z.object({ format: z.number(), checksums: z.record(z.string(), z.number()).catch({}) });

export interface ArchiveWriter {
  addPhoto(id: string, ciphertext: Uint8Array): void;
  finish(): void;
}

/** Hands each piece of the ZIP to `write` as it is made, so that the photos are never all in memory. */
export function startArchive(document: RecordsDocument, write: (piece: Uint8Array) => void): ArchiveWriter {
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
      if (size > MAX_BACKUP_BYTES) throw new Refusal(TOO_LARGE);
      write(piece);
    }
  }

  function add(entry: ZipDeflate | ZipPassThrough, content: Uint8Array): void {
    if (content.length > MAX_DOCUMENT_BYTES) throw new Refusal(TOO_LARGE);
    entry.mtime = document.madeAt;
    zip.add(entry);
    entry.push(content, true);
    checksums[entry.filename] = entry.crc >>> 0;
    flush();
  }

  const addText = (name: string, text: string): void =>
    add(new ZipDeflate(name, { level: 1 }), new TextEncoder().encode(text));

  addText(RECORDS, writeDocument(document));
  return {
    // Ciphertext does not compress.
    addPhoto: (id, ciphertext) => add(new ZipPassThrough(PHOTOS + id), ciphertext),
    finish() {
      addText(MANIFEST, JSON.stringify({ format: BACKUP_FORMAT, checksums }));
      zip.end();
      flush();
    },
  };
}

export interface Backup extends CheckedDocument {
  /** The photos whose bytes it holds. */
  photoIds: string[];
  /** The bytes last only until `visit` has finished. */
  eachPhoto(ids: string[], visit: (id: string, ciphertext: Uint8Array) => unknown, onStep: OnStep): Promise<void>;
}

function checksumOf(content: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(content, true);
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
          throw new Refusal('This ZIP unpacks to far more than a backup would, so it was not opened.');
        return isWanted(name);
      },
    });
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(DAMAGED);
  }
}

/** Checks all of a backup, so that a damaged one is refused before anything has been changed. */
export async function openArchive(bytes: Uint8Array, onStep: OnStep): Promise<Backup> {
  // Safari unpacks a download. Zipped again, the entries lie in a folder.
  const [found] = Object.entries(unzip(bytes, (name) => `/${name}`.endsWith(`/${MANIFEST}`)));
  if (!found)
    throw new Refusal('This file is not a backup of Aligner Tracker. If it is a spreadsheet, save it as CSV.');
  const folder = found[0].slice(0, -MANIFEST.length);
  const { data: manifest } = manifestSchema.safeParse(parseJson(new TextDecoder().decode(found[1])));
  if (!manifest) throw new Refusal(DAMAGED);
  if (manifest.format > BACKUP_FORMAT) {
    throw new Refusal('This backup was made by a newer version of the app. Update the app to restore it.');
  }

  const extract = (names: string[]): Uint8Array[] => {
    const paths = names.map((name) => folder + name);
    const entries = unzip(bytes, (path) => paths.includes(path));
    return paths.map((path) => entries[path]);
  };
  const checked = (name: string, content: Uint8Array | undefined): Uint8Array => {
    if (!content || checksumOf(content) !== manifest.checksums[name]) throw new Refusal(DAMAGED);
    return content;
  };

  const eachPhoto: Backup['eachPhoto'] = async (ids, visit, onPhotoStep) => {
    for (let done = 0; done < ids.length; done += PHOTOS_IN_A_STEP) {
      await onPhotoStep(done / ids.length);
      const some = ids.slice(done, done + PHOTOS_IN_A_STEP);
      const contents = extract(some.map((id) => PHOTOS + id));
      for (const [index, id] of some.entries()) await visit(id, contents[index]);
      // Left to the collector, these copies pile up by the tens of megabytes. Not every engine can free one early.
      for (const { buffer } of contents) (buffer as ArrayBuffer).transfer?.(0);
    }
  };

  const recordsText = new TextDecoder().decode(checked(RECORDS, extract([RECORDS])[0]));
  const document = await readDocument(recordsText, (done) => onStep(done / 2));
  // The list has no checksum of its own, so a name that has changed in it is found by looking for every entry.
  const listed = Object.keys(manifest.checksums).filter((name) => name !== RECORDS);
  await eachPhoto(
    listed.map((name) => name.slice(PHOTOS.length)),
    (id, ciphertext) => checked(PHOTOS + id, ciphertext),
    (done) => onStep((1 + done) / 2),
  );
  const photoIds = document.records
    .filter(({ entity, id, deleted }) => entity === 'Photo' && !deleted && PHOTOS + id in manifest.checksums)
    .map(({ id }) => id);
  return { ...document, photoIds, eachPhoto };
}
