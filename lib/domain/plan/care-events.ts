import { CARE_TYPES, type CareEvent, type CareType } from '../records/care';
import { changeRecord } from '../records/changed-fields';
import type { Edit } from '../records/context';
import { knownOr } from '../records/unknown-values';

export const CARE_LABELS: Record<CareType, string> = {
  elastics: 'Elastics',
  toothbrush: 'New toothbrush',
  cleaning: 'Dental cleaning',
  checkup: 'Checkup',
  other: 'Other',
};

/** A type from a later release is shown as "Other". */
export function careTypeOf({ type }: Pick<CareEvent, 'type'>): CareType {
  return knownOr(CARE_TYPES, type, 'other');
}

/** A note is kept exactly as typed, unless it is blank. */
function tidied(event: CareEvent): CareEvent {
  return { ...event, note: event.note?.trim() ? event.note : null };
}

export function addCareEvent(event: CareEvent): Edit {
  return (_, { newId }) => [{ entity: 'CareEvent', id: newId(), data: tidied(event) }];
}

export function changeCareEvent(id: string, opened: CareEvent, edited: CareEvent): Edit {
  return changeRecord('CareEvent', id, tidied(opened), tidied(edited));
}

export function deleteCareEvent(id: string): Edit {
  return () => [{ entity: 'CareEvent', id, data: null }];
}
