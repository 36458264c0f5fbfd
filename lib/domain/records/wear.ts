import { z } from 'zod';

import { choiceField, idField, instantField, zoneField } from './fields';

const sideField = z.enum(['in', 'out']);
const sourceField = choiceField(['toggle', 'manual']);

export const wearSessionSchema = z
  .object({
    startUtc: instantField,
    /** Null while the aligners are in. */
    endUtc: instantField.nullish(),
    startTz: zoneField,
    source: sourceField,
    /** The Out that gave this end. */
    outEventId: idField.nullish(),
    /** An end that the wearer gave for this session alone. An Out can still end it sooner. */
    typedEndUtc: instantField.nullish(),
    /** Its times were set by hand, which overruled the taps that the device had at the time. */
    edited: z.boolean().nullish(),
    /** When 1.0.0 set its times by hand. That release overruled all of its earlier taps, and marked none. */
    editedAt: instantField.nullish(),
    /** Filled in or imported, so its times are not ones that anybody noted. */
    estimated: z.boolean().nullish(),
    /** The stretch without taps that it was guessed for. If taps turn up in that stretch, the guess is withdrawn. */
    guessFromUtc: instantField.nullish(),
    guessToUtc: instantField.nullish(),
    /** The wearer has said that the aligners really stayed in until then. */
    wornUntilUtc: instantField.nullish(),
    /** The wearer has said that, after this session, the aligners really stayed out until then. */
    notWornUntilUtc: instantField.nullish(),
  })
  .refine((session) => !session.endUtc || session.endUtc >= session.startUtc, {
    path: ['endUtc'],
    error: 'A session cannot end before it starts.',
  });

const tapSchema = z.object({
  kind: sideField,
  atUtc: instantField,
  zone: zoneField,
  /** `manual` for an In or Out that an edit by hand implies. 1.0.0 wrote none. */
  source: sourceField.nullish(),
  /** When the button was pressed, where that is not `atUtc`. */
  madeAt: instantField.nullish(),
  /** Made on the side already shown, and the wearer has yet to say when the missing tap was. */
  repeat: z.boolean().nullish(),
  /** An In that starts a session whenever none covers it. */
  spare: z.boolean().nullish(),
  /** For an In that was given by hand to end a break: the start of the session before that break. */
  resumesUtc: instantField.nullish(),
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

export type Side = z.output<typeof sideField>;
export type WearSession = z.output<typeof wearSessionSchema>;
export type WearEvent = z.output<typeof wearEventSchema>;
export type TapEvent = z.output<typeof tapSchema>;
