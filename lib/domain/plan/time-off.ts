/** Pauses and days left out: their form, and adding and ending them. */
import { z } from 'zod';

import { t } from '../language';
import type { Change } from '../records/entities';
import { dateField } from '../records/fields';
import { type Edit, localValue, type Records } from '../records/records';
import { TIME_OFF_KINDS, type TimeOff } from '../records/time-off';
import { withChanges } from '../records/with-changes';
import { addDays, type LocalDate } from '../time/dates';
import type { Instant } from '../time/units';
import { dateAt } from '../time/zones';
import { covers, currentSeries } from '../treatment/day';
import { noteRunningHold } from '../treatment/edits/moves';
import { currentPause } from '../treatment/progress';
import { saveMove } from '../treatment/edits/stage-patches';
import { type Treatment, treatmentOf } from '../treatment/treatment';
import { outTimeLeftMs } from '../wear/days/outlook';
import { wearState } from '../wear/timeline/state';
import { viewForEdit } from '../wear/view';

const timeOffFields = z.object({ kind: z.enum(TIME_OFF_KINDS), from: dateField, hasEnd: z.boolean(), to: dateField });

/** It checks nothing, as a form can open on ends that two devices have moved past each other. */
export function timeOffOf({ kind, from, hasEnd, to }: z.output<typeof timeOffFields>): TimeOff {
  return { kind, from, to: hasEnd ? to : null };
}

export const timeOffFormSchema = timeOffFields
  .refine(({ from, hasEnd, to }) => !hasEnd || from <= to, {
    path: ['to'],
    error: () => t('The last day cannot be before the first.'),
  })
  .transform(timeOffOf);

export function addTimeOff(timeOff: TimeOff): Edit {
  return (records, occasion) => {
    const treatment = treatmentOf(records, occasion);
    const hold = treatment ? saveMove(currentSeries(treatment).id, noteRunningHold)(records, occasion) : [];
    return [{ entity: 'TimeOff', id: occasion.newId(), data: timeOff }, ...hold];
  };
}

/** A pause that covers today, or days left out that have no end. */
export function canEndToday(timeOff: TimeOff, today: LocalDate): boolean {
  return covers(timeOff, today) && (timeOff.kind === 'pause' || !timeOff.to);
}

/**
 * Ends it with yesterday, so that alerts and changes go on from now. Time off that only began today is removed.
 *
 * A wearer who puts the aligners in at 18:00, after a week's pause, has not missed today's goal: most of the day was
 * still the pause. So where the goal is already out of reach, today is left out of the figures.
 */
export const endTimeOff: Edit = (records, occasion) => {
  const { today } = viewForEdit(records, occasion);
  const ended = records.TimeOff.rows()
    .filter(({ data }) => canEndToday(data, today))
    .map(({ id, data }): Change => ({
      entity: 'TimeOff',
      id,
      data: data.from < today ? { ...data, to: addDays(today, -1) } : null,
    }));
  const view = viewForEdit(withChanges(records, ended), occasion);
  const isPartDay = ended.some(({ data }) => data) && view.firstLogged !== null && (outTimeLeftMs(view) ?? 0) < 0;
  const leftOut = { kind: 'untracked', from: today, to: today } as const;
  return isPartDay ? [...ended, { entity: 'TimeOff', id: occasion.newId(), data: leftOut }] : ended;
};

const pauseKeptAt = localValue<Instant>('pauseKeptAt');

/** Saving a pause does this too, so that an In from before it raises no question. */
export const keepPause: Edit = (_, { now }) => [pauseKeptAt.set(now)];

/** An In during a pause may mean that the pause is over. Today asks once for each such In. */
export function asksToEndPause(treatment: Treatment, records: Pick<Records, 'history' | 'Local'>): boolean {
  const pause = currentPause(treatment);
  if (!pause) return false;
  const state = wearState(records.history);
  return (
    state.side === 'in' &&
    dateAt(state.since, treatment.zone) >= pause.from &&
    state.since > (pauseKeptAt.read(records) ?? 0)
  );
}
