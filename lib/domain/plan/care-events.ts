import type { CareEvent } from '../records/care';
import type { Edit } from '../records/context';

export const CARE_LABELS: Record<CareEvent['type'], string> = {
  elastics: 'Elastics',
  toothbrush: 'New toothbrush',
  cleaning: 'Dental cleaning',
  checkup: 'Checkup',
  other: 'Other',
};

/** A null id adds a new one. A note is kept exactly as typed, unless it is blank. */
export function saveCareEvent(id: string | null, event: CareEvent): Edit {
  return (_, { newId }) => [
    { entity: 'CareEvent', id: id ?? newId(), data: { ...event, note: event.note?.trim() ? event.note : null } },
  ];
}

export function deleteCareEvent(id: string): Edit {
  return () => [{ entity: 'CareEvent', id, data: null }];
}
