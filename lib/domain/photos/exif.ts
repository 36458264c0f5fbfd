import { KB } from '../sizes';
import type { ExifDates } from './taken';

const SUB_DIRECTORY_TAG = 0x8769;
const TEXT_TAGS = { DateTimeOriginal: 0x9003, OffsetTimeOriginal: 0x9011 } as const;
const ENTRY_BYTES = 12;
const MAX_TEXT_BYTES = 32;

/** Metadata lies within this much of a file's start, or in a WebP of its end. */
export const METADATA_BYTES = 128 * KB;

/** What comes just before the metadata: a JPEG's or HEIC's marker, a PNG's chunk name, or a WebP's with its length. */
const EXIF_START = /(?:Exif\0\0|eXIf|EXIF[^]{4})(?=II\*\0|MM\0\*)/;

function textOf(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
}

function datesIn(block: Uint8Array): ExifDates {
  const view = new DataView(block.buffer, block.byteOffset, block.length);
  const littleEndian = block[0] === 'I'.charCodeAt(0);
  const word = (at: number): number => view.getUint32(at, littleEndian);
  const entryOf = (directory: number, tag: number): number | undefined =>
    Array.from({ length: view.getUint16(directory, littleEndian) }, (_, i) => directory + 2 + i * ENTRY_BYTES).find(
      (entry) => view.getUint16(entry, littleEndian) === tag,
    );

  const pointer = entryOf(word(4), SUB_DIRECTORY_TAG);
  if (pointer === undefined) return {};
  const fields = Object.entries(TEXT_TAGS).flatMap(([name, tag]) => {
    const entry = entryOf(word(pointer + 8), tag);
    if (entry === undefined) return [];
    const [start, length] = [word(entry + 8), Math.min(word(entry + 4), MAX_TEXT_BYTES)];
    return [[name, textOf(block.subarray(start, start + length)).split('\0')[0]]];
  });
  return Object.fromEntries(fields);
}

/** Reads when an image was taken from its file's bytes, for when no picker gives its metadata. */
export function readExifDates(file: Uint8Array): ExifDates {
  const marker = EXIF_START.exec(textOf(file));
  try {
    return marker ? datesIn(file.subarray(marker.index + marker[0].length)) : {};
  } catch {
    // An offset points outside the file. The picture itself may still be sound.
    return {};
  }
}
