import type { CareEvent } from '../records/care';
import { type Edit, Refusal } from '../records/context';
import type { Change } from '../records/entities';

export const CARE_LABELS: Record<CareEvent['type'], string> = {
  elastics: 'Elastics',
  toothbrush: 'New toothbrush',
  cleaning: 'Dental cleaning',
  checkup: 'Checkup',
  other: 'Other',
};

/** A type from a newer release reads as "Other". */
export function careLabel(type: CareEvent['type']): string {
  return Object.hasOwn(CARE_LABELS, type) ? CARE_LABELS[type] : CARE_LABELS.other;
}

/** A note is kept exactly as typed, unless it is blank. */
function careChange(id: string, event: CareEvent): Change {
  return { entity: 'CareEvent', id, data: { ...event, note: event.note?.trim() ? event.note : null } };
}

export function addCareEvent(event: CareEvent): Edit {
  return (_, { newId }) => [careChange(newId(), event)];
}

export function changeCareEvent(id: string, changed: Partial<CareEvent>): Edit {
  return (records) => {
    const saved = records.CareEvent.get(id);
    if (!saved) throw new Refusal('This care event was deleted on another device.');
    return [careChange(id, { ...saved.data, ...changed })];
  };
}

export function saveCareEvent(id: string | null, event: CareEvent): Edit {
  return id ? changeCareEvent(id, event) : addCareEvent(event);
}

export function deleteCareEvent(id: string): Edit {
  return () => [{ entity: 'CareEvent', id, data: null }];
}
