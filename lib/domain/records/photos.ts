import { z } from 'zod';

import { base64Field, choiceField, idField, instantField, wholeNumberField, zoneField } from './fields';
import { mergeRules } from './merge-rules';
import { alignerNumberField } from './plan';

const UPLOAD_STATES = ['local', 'uploading', 'synced', 'failed'] as const;

const pixelsField = wholeNumberField({ min: 1, max: 20_000 }, 'pixels');

export const FRAMING_ZOOM = { min: 0.25, max: 6 } as const;
export const MAX_FRAMING_SHIFT = 20;

const shiftField = z.number().min(-MAX_FRAMING_SHIFT).max(MAX_FRAMING_SHIFT);

/** Where a photo lies behind the square frame. Lengths are in sides of the frame, so they hold at any size. */
export const framingSchema = z.object({
  /** How far the photo's centre is to the right of the frame's. */
  x: shiftField,
  /** How far the photo's centre is below the frame's. */
  y: shiftField,
  /** The length of the photo's shorter side. */
  zoom: z.number().min(FRAMING_ZOOM.min).max(FRAMING_ZOOM.max),
  /** Degrees clockwise, about the photo's centre. */
  turn: z.number().min(-180).max(180),
});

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
  /** Missing until the wearer lines it up. One field, so that halves of two devices' framings never mix. */
  framing: framingSchema.nullish(),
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

// A key opens only with all the fields of one wrapping. If two devices each set a new passphrase, the later stands whole.
photoKeySchema.register(mergeRules, {
  decidedBy: Object.fromEntries(Object.keys(photoKeySchema.shape).map((name) => [name, () => 'wrappedB64'])),
});

export type UploadState = (typeof UPLOAD_STATES)[number];
export type Framing = z.output<typeof framingSchema>;
export type Photo = z.output<typeof photoSchema>;
export type PhotoKey = z.output<typeof photoKeySchema>;
