import type { PickedFile } from '@/lib/device/files/pick-file';
import { type Backup, MAX_BACKUP_BYTES, MAX_DOCUMENT_BYTES, openArchive } from '@/lib/domain/backup/archive';
import type { Missing } from '@/lib/domain/backup/bring-back';
import { readDocument } from '@/lib/domain/backup/document';
import { t } from '@/lib/domain/language';
import { type OnStep, partOf } from '@/lib/domain/steps';
import { guessReading } from '@/lib/domain/import/guess';
import type { Reading } from '@/lib/domain/import/reading';
import { type HistorySheet, readSheet } from '@/lib/domain/import/sheet';
import { MAX_CSV_BYTES } from '@/lib/domain/import/table';
import { Refusal } from '@/lib/domain/records/records';
import { formatMegabytes } from '@/lib/domain/sizes';
import type { RecordStore } from '@/lib/store/record-store';

import { compareWithStore } from './document';

export interface OpenedBackup extends Missing {
  kind: 'backup';
  backup: Backup;
}

export type OpenedFile = OpenedBackup | { kind: 'csv'; sheet: HistorySheet; guess: Reading };

const OPENING_BYTES = 64;

function readUpTo(file: PickedFile, limit: number, kind: 'backup' | 'json' | 'csv'): Promise<Uint8Array> {
  if (file.size <= limit) return file.read(file.size);
  throw new Refusal(
    t(
      '{kind, select, backup {This file has {size}, and a backup can have {limit}.} json {This file has {size}, and a JSON export can have {limit}.} other {This file has {size}, and a CSV can have {limit}.}}',
      { kind, size: formatMegabytes(file.size), limit: formatMegabytes(limit) },
    ),
  );
}

/** Reads and checks a backup, a JSON export or a CSV, and saves nothing. Apps rename files, so its content says which. */
export async function openFile(store: RecordStore, file: PickedFile, onStep: OnStep): Promise<OpenedFile> {
  const opening = new TextDecoder().decode(await file.read(Math.min(file.size, OPENING_BYTES)));
  const onReadingStep = partOf(onStep, 0, 0.9);
  async function compared(backup: Backup): Promise<OpenedBackup> {
    const { canComeBack, cannotComeBack } = await compareWithStore(store, backup, partOf(onStep, 0.9, 1));
    return { kind: 'backup', backup, canComeBack, cannotComeBack };
  }

  if (opening.startsWith('PK\x03\x04'))
    return compared(await openArchive(await readUpTo(file, MAX_BACKUP_BYTES, 'backup'), onReadingStep));
  if (/^\s*(\[\s*)?\{/.test(opening)) {
    const document = await readDocument(await readUpTo(file, MAX_DOCUMENT_BYTES, 'json'), onReadingStep);
    // With no checksum, a wrong record is the only sign of damage. In a ZIP it must not cost the wearer all the others.
    if (document.faults.length > 0) throw new Refusal(document.faults[0]);
    return compared({ ...document, photoIds: [], eachPhoto: async () => undefined });
  }
  const sheet = await readSheet(await readUpTo(file, MAX_CSV_BYTES, 'csv'), onStep);
  return { kind: 'csv', sheet, guess: guessReading(sheet) };
}
