// A wearer's records as one JSON text. The server's export and a backup's `records.json` both have this form.
import { z } from 'zod';

import { sentences, t } from '../language';
import { Refusal } from '../records/records';
import { idField, instantField } from '../records/fields';
import { checkRecord, type SyncRecord, syncRecordOf } from '../records/sync-record';
import { fromIso, type Instant, toIso } from '../time/units';
import { type OnStep, type Piece, piecesOf } from '../steps';

export interface RecordsDocument {
  madeAt: Instant;
  ownerId: string;
  records: SyncRecord[];
}

export interface CheckedDocument extends RecordsDocument {
  /** What is wrong with each record that the server would refuse. Those are not among `records`. */
  faults: string[];
}

/** Few enough for a phone to write or check in a few milliseconds. */
const RECORDS_IN_A_LINE = 25;
const [LIST_START, LIST_END] = ['"records":[', ']}'];
const NEW_LINE = 10;
const LONGEST_FIRST_LINE = 200;

const damaged = (): string => t('This file is damaged or was cut off. Copy it again, or choose another.');

const documentSchema = z.object({
  exportedAt: instantField,
  user: z.object({ id: idField }),
  records: z.custom<unknown[]>(Array.isArray),
});

/**
 * The text, line by line. Years of records take a phone too long to write or parse in one go, so they lie a few to a
 * line, and each line can be handled by itself:
 *
 *     {"exportedAt":"…","user":{"id":"…"},"records":[
 *     {…},{…},
 *     {…},{…}
 *     ]}
 */
export function* documentLines({ madeAt, ownerId, records }: RecordsDocument): Generator<Piece<string>> {
  const outline = JSON.stringify({ exportedAt: toIso(madeAt), user: { id: ownerId }, records: [] });
  yield { content: `${outline.slice(0, -LIST_END.length)}\n`, done: 0 };
  for (const { content, done } of piecesOf(records, RECORDS_IN_A_LINE))
    yield { content: `${JSON.stringify(content.map(syncRecordOf)).slice(1, -1)}${done < 1 ? ',' : ''}\n`, done };
  yield { content: LIST_END, done: 1 };
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal(damaged());
  }
}

const textOf = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

/** The records that follow the first line of `documentLines`, still unchecked. */
function* recordsInLines(bytes: Uint8Array): Generator<Piece<unknown[]>> {
  let start = bytes.indexOf(NEW_LINE) + 1;
  for (let end = bytes.indexOf(NEW_LINE, start); end >= 0; end = bytes.indexOf(NEW_LINE, start)) {
    const line = textOf(bytes.subarray(start, end)).trim();
    if (line === LIST_END) break;
    yield {
      content: parseJson(`[${line.endsWith(',') ? line.slice(0, -1) : line}]`) as unknown[],
      done: end / bytes.length,
    };
    start = end + 1;
  }
  if (textOf(bytes.subarray(start)).trim() !== LIST_END) throw new Refusal(damaged());
}

/** A text that is laid out in any other way than `documentLines` does, such as one indented for reading, is parsed whole. */
export async function readDocument(bytes: Uint8Array, onStep: OnStep): Promise<CheckedDocument> {
  const [firstLine, nextLine] = textOf(bytes.subarray(0, LONGEST_FIRST_LINE)).split('\n');
  const isInLines = nextLine !== undefined && firstLine.endsWith(LIST_START);
  const { data: outline } = documentSchema.safeParse(parseJson(isInLines ? firstLine + LIST_END : textOf(bytes)));
  if (!outline)
    throw new Refusal(t('This JSON file is not an export of Aligner Tracker. From another app, bring a CSV.'));

  const records: SyncRecord[] = [];
  const faults: string[] = [];
  // One map for each first digit of an id. A single one would hold up a phone each time that it had to grow.
  const placesByDigit: Record<string, Map<string, number>> = {};
  let count = 0;
  for (const { content, done } of isInLines ? recordsInLines(bytes) : piecesOf(outline.records, RECORDS_IN_A_LINE)) {
    for (const input of content) {
      count += 1;
      const checked = checkRecord(input, outline.user.id);
      if (!checked.ok) {
        faults.push(sentences(t('Record {number} of this file is damaged.', { number: count }), checked.message));
        continue;
      }
      // Of a record that is there twice, the later copy stands.
      const { entity, id } = checked.record;
      const [name, places] = [`${entity} ${id}`, (placesByDigit[id[0]] ??= new Map())];
      if (!places.has(name)) places.set(name, records.length);
      records[places.get(name)!] = syncRecordOf(checked.record);
    }
    await onStep(done);
  }
  return { madeAt: fromIso(outline.exportedAt), ownerId: outline.user.id, records, faults };
}
