// What a wearer would call some records of each kind.
import { t } from '../language';
import { ENTITIES, type Entity } from './entities';
import { isKnown } from './fields';

const COUNTED: Record<Entity, (count: number) => string> = {
  Plan: (count) => t('{count, plural, one {# treatment plan} other {# treatment plans}}', { count }),
  Series: (count) =>
    t('{count, plural, one {# set of refinements or retainers} other {# sets of refinements or retainers}}', { count }),
  TimeOff: (count) => t('{count, plural, one {# stretch of time off} other {# stretches of time off}}', { count }),
  Stage: (count) => t('{count, plural, one {# aligner} other {# aligners}}', { count }),
  Profile: (count) => t('{count, plural, one {# profile setting} other {# profile settings}}', { count }),
  WearSession: (count) => t('{count, plural, one {# wear session} other {# wear sessions}}', { count }),
  WearEvent: (count) => t('{count, plural, one {# In or Out tap} other {# In or Out taps}}', { count }),
  WearNote: (count) =>
    t('{count, plural, one {# wear estimate or correction} other {# wear estimates or corrections}}', { count }),
  WearImport: (count) => t('{count, plural, one {# imported file} other {# imported files}}', { count }),
  CareEvent: (count) => t('{count, plural, one {# care event} other {# care events}}', { count }),
  ChewiePlan: (count) => t('{count, plural, one {# chewie plan} other {# chewie plans}}', { count }),
  ChewieSession: (count) => t('{count, plural, one {# chewie session} other {# chewie sessions}}', { count }),
  Expense: (count) => t('{count, plural, one {# expense} other {# expenses}}', { count }),
  Photo: (count) => t('{count, plural, one {# photo} other {# photos}}', { count }),
  PhotoKey: (count) => t('{count, plural, one {# photo key} other {# photo keys}}', { count }),
  ReminderSettings: (count) => t('{count, plural, one {# reminder setting} other {# reminder settings}}', { count }),
  Notification: (count) =>
    t('{count, plural, one {# overrun alert setting} other {# overrun alert settings}}', { count }),
};

/** `1 photo`, `2 expenses`. */
export function counted(entity: string, count: number): string {
  if (isKnown(ENTITIES, entity)) return COUNTED[entity](count);
  return t('{count, plural, one {# other record} other {# other records}}', { count });
}
