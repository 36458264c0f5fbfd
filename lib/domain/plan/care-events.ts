import { type Phrase, t } from '../language';
import { CARE_TYPES, type CareEvent, type CareType } from '../records/care';
import { changeRecord } from '../records/changed-fields';
import { planOf } from '../records/settings';
import type { Edit, Occasion, Records } from '../records/records';
import { knownOr } from '../records/fields';
import { type Conventions, formatMinuteOfDay } from '../time/format';
import { fixedZoneOf, type WallTime, wallTimeAt } from '../time/zones';

export const CARE_LABELS: Record<CareType, Phrase> = {
  elastics: () => t('Elastics', { context: 'orthodontic rubber bands' }),
  toothbrush: () => t('New toothbrush'),
  cleaning: () => t('Dental cleaning'),
  checkup: () => t('Checkup'),
  other: () => t('Other', { context: 'kind of care event' }),
};

/** A type from a later release is shown as "Other". */
export function careTypeOf({ type }: Pick<CareEvent, 'type'>): CareType {
  return knownOr(CARE_TYPES, type, 'other');
}

/** `Checkup`, or `Checkup at 15:40`. */
export function careTitle(event: CareEvent, conventions: Conventions): string {
  const label = CARE_LABELS[careTypeOf(event)]();
  return event.minuteOfDay == null
    ? label
    : t('{appointment} at {time}', { appointment: label, time: formatMinuteOfDay(event.minuteOfDay, conventions) });
}

/** Earliest first. Within a date, those with no time lead. */
export function byCareTime(a: Pick<CareEvent, 'date' | 'minuteOfDay'>, b: typeof a): number {
  return a.date === b.date ? (a.minuteOfDay ?? -1) - (b.minuteOfDay ?? -1) : a.date < b.date ? -1 : 1;
}

/** Something dated today is still to come only if its time says so. */
function isStillToCome(event: Pick<CareEvent, 'date' | 'minuteOfDay'>, now: WallTime): boolean {
  return byCareTime(event, now) > 0;
}

function wallTimeOf(records: Records, { now, deviceZone }: Occasion): WallTime {
  return wallTimeAt(now, fixedZoneOf(planOf(records)) ?? deviceZone);
}

/** A note is kept exactly as typed, unless it is blank. */
function tidied(event: CareEvent): CareEvent {
  return { ...event, note: event.note?.trim() ? event.note : null };
}

export function addCareEvent(event: CareEvent): Edit {
  return (records, occasion) => {
    const done = !isStillToCome(event, wallTimeOf(records, occasion)) || undefined;
    return [{ entity: 'CareEvent', id: occasion.newId(), data: { ...tidied(event), done } }];
  };
}

/**
 * An appointment stays one when it is edited on its day: a note added at 16:00 to the 15:40 checkup leaves its card on
 * Today. An event that moves to another date, or to a time still to come, is judged afresh.
 */
export function changeCareEvent(id: string, opened: CareEvent, edited: CareEvent): Edit {
  return (records, occasion) => {
    const isPast = !isStillToCome(edited, wallTimeOf(records, occasion));
    const done = (isPast && (edited.date !== opened.date || opened.done)) || undefined;
    return changeRecord('CareEvent', id, tidied(opened), { ...tidied(edited), done })(records, occasion);
  };
}
