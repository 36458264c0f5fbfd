import { z } from 'zod';

import { base64Field, choiceField, idField, instantField, wholeNumberField, zoneField } from './fields';
import { alignerNumberField } from './plan';

export const UPLOAD_STATES = ['local', 'uploading', 'synced', 'failed'] as const;

const pixelsField = wholeNumberField({ min: 1, max: 20_000 }, 'pixels');

export const photoSchema = z.object({
  stageNumber: alignerNumberField,
  /** The Series that `stageNumber` counts in. Missing for the Plan. */
  seriesId: idField.nullish(),
  /** A photo filed by its date follows later corrections to the treatment, so readers work out its place afresh. */
  filed: choiceField(['by-date', 'by-hand', 'as-before']).nullish(),
  takenAt: instantField,
  takenTz: zoneField.nullish(),
  mediaKey: idField,
  ivB64: base64Field,
  width: pixelsField,
  height: pixelsField,
  /** The PhotoKey that encrypted it. */
  keyId: idField.nullish(),
  /** Each device follows its own uploads, so a change of state is never an edit. */
  uploadState: choiceField(UPLOAD_STATES).nullish(),
});

/** A photo key, wrapped under a key that Argon2id derives from the recovery passphrase. */
export const photoKeySchema = z.object({
  wrappedB64: base64Field,
  ivB64: base64Field,
  saltB64: base64Field,
  memoryKiB: wholeNumberField({ min: 19_456, max: 262_144 }, 'KiB'),
  passes: wholeNumberField({ min: 2, max: 10 }, 'passes'),
  lanes: wholeNumberField({ min: 1, max: 4 }, 'lanes'),
  /** When the wearer chose the passphrase, by which the app names it if they have had several. */
  passphraseSetAt: instantField.nullish(),
});

export type UploadState = (typeof UPLOAD_STATES)[number];
export type Photo = z.output<typeof photoSchema>;
export type PhotoKey = z.output<typeof photoKeySchema>;
