import { z } from 'zod';

import { t } from '../language';
import { choiceField, dateField, idField, instantField, textField, zoneField } from './fields';

/** Well above a year of usual breaks, which is the most that one note is asked to hold. */
const MAX_NOTE_PARTS = 10_000;
export const MAX_IMPORT_NAME_LENGTH = 200;

const sideField = z.enum(['in', 'out']);

/** Written by 1.0.0 and 2.0.0, and read only in `history/old-formats.ts`. */
const OLD_SESSION_FIELDS = {
  editedAt: instantField.nullish(),
  estimated: z.boolean().nullish(),
  guessFromUtc: instantField.nullish(),
  guessToUtc: instantField.nullish(),
  wornUntilUtc: instantField.nullish(),
  notWornUntilUtc: instantField.nullish(),
};

/** Wear that was tapped or typed. `endingOf` reads how it ended. */
export const wearSessionSchema = z
  .object({
    startUtc: instantField,
    /** Null while the aligners are in. */
    endUtc: instantField.nullish(),
    startTz: zoneField,
    source: choiceField(['toggle', 'manual']),
    /** The tap that gave this end: an Out, or a second In. */
    outEventId: idField.nullish(),
    /** An end that the wearer gave for this session alone. A tap can still end it sooner. */
    typedEndUtc: instantField.nullish(),
    /** Its times were set by hand. */
    edited: z.boolean().nullish(),
    ...OLD_SESSION_FIELDS,
  })
  .refine((session) => !session.endUtc || session.endUtc >= session.startUtc, {
    path: ['endUtc'],
    error: () => t('A session cannot end before it starts.'),
  });

const tapSchema = z.object({
  kind: sideField,
  atUtc: instantField,
  zone: zoneField,
  /** If nobody pressed it: what implies it. That is an edit by hand, an answer, or a break typed into an estimate. */
  source: choiceField(['toggle', 'manual', 'answer', 'estimate']).nullish(),
  /** When it was made, where that is not `atUtc`. */
  madeAt: instantField.nullish(),
  /** It says that the side changed just then. So if the tap before it was to the same side, one is missing. */
  provesChange: z.boolean().nullish(),
  /** An In that starts a session whenever none covers it. */
  spare: z.boolean().nullish(),
  /** For a time that was given by hand: the last tap that the wearer knew of before it. */
  resumesUtc: instantField.nullish(),
  /** For a corrected time: the time of the press that it corrects. */
  correctsUtc: instantField.nullish(),
  /** Written by 2.0.0, and read only in `history/old-formats.ts`. */
  repeat: z.boolean().nullish(),
});

/**
 * What the wearer did, kept apart from the session so that last write wins cannot lose it.
 * An In takes the id of the session that it opened.
 */
export const wearEventSchema = z.discriminatedUnion('kind', [
  tapSchema,
  /** A tap that no longer counts: an edit by hand contradicted it, or it was made on a clock that was wrong. */
  z.object({ kind: z.enum(['overruled', 'set-aside']), side: sideField, atUtc: instantField, zone: zoneField }),
  /** The copy of a session's edited times that 1.0.0 kept. */
  z.object({ kind: z.literal('edit'), atUtc: instantField, startUtc: instantField, endUtc: instantField.nullish() }),
]);

const notePartSchema = z.tuple([z.enum(['in', 'out', 'unknown']), instantField, instantField]);

/** What something other than the taps says about a span of time. The timeline lays it beneath the sessions. */
export const wearNoteSchema = z.object({
  /** `confirmed` is the answer that the taps are right. */
  kind: choiceField(['typed', 'imported', 'answered', 'confirmed', 'assumed']),
  fromUtc: instantField,
  toUtc: instantField,
  zone: zoneField,
  /** Of two notes of one rank, the later stands. */
  madeUtc: instantField,
  /** Each is a side, with its start and end. The note says nothing of time that they leave out. */
  parts: z.array(notePartSchema).max(MAX_NOTE_PARTS),
  /** Imported days of which only the sum is known: a date, and the milliseconds worn. */
  totals: z
    .array(z.tuple([dateField, z.int().min(0)]))
    .max(MAX_NOTE_PARTS)
    .nullish(),
  importId: idField.nullish(),
  /** For an assumed note: the side that was tapped at both of its ends. */
  repeated: sideField.nullish(),
  /** The wearer has seen the assumption, and let it stand. */
  accepted: z.boolean().nullish(),
});

/** One imported file. Its wear is in notes that name it, about one for each month. */
export const wearImportSchema = z.object({
  name: textField(MAX_IMPORT_NAME_LENGTH),
  madeUtc: instantField,
  /** From the start of its first day to the end of its last. */
  fromUtc: instantField,
  toUtc: instantField,
  zone: zoneField,
});

export type Side = z.output<typeof sideField>;
export type WearSession = z.output<typeof wearSessionSchema>;
export type WearEvent = z.output<typeof wearEventSchema>;
export type TapEvent = z.output<typeof tapSchema>;
export type WearNote = z.output<typeof wearNoteSchema>;
export type NotePart = z.output<typeof notePartSchema>;
