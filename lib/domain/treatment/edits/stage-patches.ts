/**
 * How a change to a series' aligners becomes Stage records. The change is a `Move`, which names only the fields to
 * set, so the others keep whatever another device gave them.
 */
import { t } from '../../language';
import { type Edit, type Occasion, Refusal } from '../../records/records';
import type { Change } from '../../records/entities';
import { type Stage, stageId } from '../../records/plan';
import type { Instant } from '../../time/units';
import { endingOn, stintsOf } from '../stints';
import { type Treatment, treatmentOf, type TreatmentRecords, type TreatmentSeries } from '../treatment';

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
  const planned = stintsOf({ ...series, stages }, treatment.pauses, treatment.zone);
  return { ...series, stages, stints: endingOn(series.until, planned) };
}

export function stageChanges(context: MoveContext, patches: readonly StagePatch[]): Change[] {
  const { id, stages, stints } = patchedSeries(context, patches);
  return [...new Set(patches.map(({ number }) => number))].map((number) => {
    const startDate = stints.find((stint) => stint.number === number)?.startDate;
    const [stored, data] = [context.series.stages.get(number), { startDate, ...stages.get(number)! }];
    // The two halves of a mark merge separately, so they change together or not at all. Otherwise a new instant from
    // one device could meet a cleared date from another, and read as a mark on the day of that instant.
    if (data.changedOn && data.changedOn === stored?.changedOn) data.changedAt = stored.changedAt ?? data.changedAt;
    return { entity: 'Stage', id: stageId(id, number), data };
  });
}

/**
 * Fixes the start of each series that could slip and has since begun. These changes are saved with any edit of the
 * aligners, so that correcting earlier ones cannot move days that have been lived into another series.
 */
export function fixBegunStarts({ series, today }: Treatment, records: TreatmentRecords): Change[] {
  return series
    .filter(({ startCanSlip, startDate }) => startCanSlip && startDate < today)
    .map(({ id, startDate }) => ({
      entity: 'Series',
      id,
      data: { ...records.Series.get(id)!.data, startDate, startCanSlip: false },
    }));
}

export function moveContext(records: TreatmentRecords, occasion: Occasion, seriesId: string): MoveContext {
  const treatment = treatmentOf(records, occasion);
  const series = treatment?.series.find(({ id }) => id === seriesId);
  if (!treatment || !series) throw new Refusal(t('This part of your treatment was removed on another device.'));
  return { treatment, series, now: occasion.now };
}

export function saveMove(seriesId: string, move: Move): Edit {
  return (records, occasion) => {
    const context = moveContext(records, occasion, seriesId);
    const changes = stageChanges(context, move(context));
    return changes.length > 0 ? [...fixBegunStarts(context.treatment, records), ...changes] : [];
  };
}
