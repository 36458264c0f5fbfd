import type { CareEvent } from '../records/care';
import type { Edit } from '../records/context';

export const CARE_LABELS: Record<CareEvent['type'], string> = {
  elastics: 'Elastics',
  toothbrush: 'New toothbrush',
  cleaning: 'Dental cleaning',
  checkup: 'Check-up',
  other: 'Other',
};

/** A null id adds a new one. */
export function saveCareEvent(id: string | null, event: CareEvent): Edit {
  return (_, { newId }) => [
    { entity: 'CareEvent', id: id ?? newId(), data: { ...event, note: event.note?.trim() || null } },
  ];
}

export function deleteCareEvent(id: string): Edit {
  return () => [{ entity: 'CareEvent', id, data: null }];
}
