// A wearer's records as one JSON text. The server's export and a backup's `records.json` both have this form.
import { z } from 'zod';

import { Refusal } from '../records/context';
import { idField, instantField } from '../records/fields';
import { checkRecord, type SyncRecord, syncRecordOf } from '../records/sync-record';
import { fromIso, type Instant, toIso } from '../time/units';

export interface RecordsDocument {
  madeAt: Instant;
  ownerId: string;
  records: SyncRecord[];
}

export interface CheckedDocument extends RecordsDocument {
  /** What is wrong with each record that the server would refuse. Those are not among `records`. */
  faults: string[];
}

/** Called between the steps of long work with the share that is done. It rejects to stop the work. */
export type OnStep = (done: number) => Promise<void>;

const RECORDS_IN_A_STEP = 500;

const documentSchema = z.object({
  exportedAt: instantField,
  user: z.object({ id: idField }),
  records: z.custom<unknown[]>(Array.isArray),
});

export function writeDocument({ madeAt, ownerId, records }: RecordsDocument): string {
  return JSON.stringify({ exportedAt: toIso(madeAt), user: { id: ownerId }, records: records.map(syncRecordOf) });
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('This file is damaged or was cut off. Copy it again, or choose another.');
  }
}

export async function readDocument(text: string, onStep: OnStep): Promise<CheckedDocument> {
  const { data: outline } = documentSchema.safeParse(parseJson(text));
  if (!outline) throw new Refusal('This JSON file is not an export of Aligner Tracker. From another app, bring a CSV.');
  const records = new Map<string, SyncRecord>();
  const faults: string[] = [];
  for (const [index, input] of outline.records.entries()) {
    if (index % RECORDS_IN_A_STEP === 0) await onStep(index / outline.records.length);
    const checked = checkRecord(input, outline.user.id);
    if (!checked.ok) faults.push(`Record ${index + 1} of this file is damaged. ${checked.message}`);
    else records.set(`${checked.record.entity} ${checked.record.id}`, syncRecordOf(checked.record));
  }
  return { madeAt: fromIso(outline.exportedAt), ownerId: outline.user.id, records: [...records.values()], faults };
}
