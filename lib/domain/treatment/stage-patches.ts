/**
 * How a change to a series' aligners becomes Stage records. The change is a `Move`, which names only the fields to
 * set, so the others keep whatever another device gave them.
 */
import { type Edit, type Occasion, Refusal } from '../records/context';
import type { Change } from '../records/entities';
import { stageId } from '../records/ids';
import type { Stage } from '../records/plan';
import type { Instant } from '../time/units';
import { fixBegunStarts } from './begun-series';
import { pausedDaysOf } from './pauses';
import { endingOn, stintsOf } from './stints';
import { type Treatment, treatmentOf, type TreatmentRecords, type TreatmentSeries } from './treatment';

export type StagePatch = Partial<Stage> & Pick<Stage, 'number'>;

export interface MoveContext {
  treatment: Treatment;
  series: TreatmentSeries;
  now: Instant;
}

/** Throws a Refusal where the rules do not allow it. */
export type Move = (context: MoveContext) => StagePatch[];

/** The series as it would be with the patches saved. */
export function patchedSeries({ treatment, series }: MoveContext, patches: readonly StagePatch[]): TreatmentSeries {
  const stages = new Map(series.stages);
  const fresh = { planId: series.id, wearDays: series.defaultDays, daysEdited: false };
  for (const patch of patches) stages.set(patch.number, { ...(stages.get(patch.number) ?? fresh), ...patch });
  const pauses = pausedDaysOf(treatment.timeOff, treatment.today);
  const planned = stintsOf({ ...series, stages }, pauses, treatment.zone);
  return { ...series, stages, stints: endingOn(series.until, planned) };
}

export function stageChanges(context: MoveContext, patches: readonly StagePatch[]): Change[] {
  const { id, stages, stints } = patchedSeries(context, patches);
  return [...new Set(patches.map(({ number }) => number))].map((number) => {
    const startDate = stints.find((stint) => stint.number === number)?.startDate;
    return { entity: 'Stage', id: stageId(id, number), data: { startDate, ...stages.get(number)! } };
  });
}

export function moveContext(records: TreatmentRecords, occasion: Occasion, seriesId: string): MoveContext {
  const treatment = treatmentOf(records, occasion);
  const series = treatment?.series.find(({ id }) => id === seriesId);
  if (!treatment || !series) throw new Refusal('This part of your treatment was removed on another device.');
  return { treatment, series, now: occasion.now };
}

export function saveMove(seriesId: string, move: Move): Edit {
  return (records, occasion) => {
    const context = moveContext(records, occasion, seriesId);
    const changes = stageChanges(context, move(context));
    return changes.length > 0 ? [...fixBegunStarts(context.treatment, records), ...changes] : [];
  };
}
