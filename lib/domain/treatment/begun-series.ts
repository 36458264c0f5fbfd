import type { Change } from '../records/entities';
import type { Treatment, TreatmentRecords } from './treatment';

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
