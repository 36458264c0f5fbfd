/** What an edit would do to the treatment, for a form to show before it is saved. */
import { t } from '../language';
import type { Occasion } from '../records/context';
import type { Change } from '../records/entities';
import { planOf } from '../records/settings';
import type { Records } from '../records/table';
import { withChanges } from '../records/with-changes';
import { earlierOf } from '../time/dates';
import { unpausedDays } from './pauses';
import { buildTreatment, sourcesOf, type Treatment, type TreatmentSeries } from './treatment';
import { alignersName } from './wording';

/** The treatment as it would be once the changes were saved. */
export function treatmentAfter(changes: Change[], records: Records, occasion: Occasion): Treatment | null {
  const changed = withChanges(records, changes);
  const plan = planOf(changed);
  return plan && buildTreatment(sourcesOf(changed, plan), occasion);
}

/** What one aligner has had before today. */
interface Past {
  days: number;
  starts: string;
  marks: number;
  /** It has days, past or to come. */
  isWorn: boolean;
}

function pastOf(treatment: Treatment, series: TreatmentSeries, number: number): Past {
  const { today } = treatment;
  const own = series.stints.filter((stint) => stint.number === number);
  const begun = own.filter(({ startDate }) => startDate < today);
  const lengths = begun.map(({ startDate, until }) =>
    unpausedDays(treatment, startDate, earlierOf(until ?? today, today)),
  );
  return {
    days: lengths.reduce((sum, days) => sum + days, 0),
    starts: begun.map(({ startDate }) => startDate).join(),
    marks: own.filter(({ startMarked }) => startMarked).length,
    isWorn: own.length > 0,
  };
}

type Effect =
  | { kind: 'not-worn' | 'moved' | 'no-longer-worn' | 'mark-lost' }
  | { kind: 'other-days'; days: number; formerDays: number };
/** `isCut` says that the series now ends on another day. */
type EffectOn = (was: Past, becomes: Past, isCut: boolean) => Effect | null;

function effectOnDays(was: Past, becomes: Past, isCut: boolean): Effect | null {
  if (isCut && was.isWorn && was.days === 0 && !becomes.isWorn) return { kind: 'not-worn' };
  if (was.days === becomes.days) return was.days > 0 && was.starts !== becomes.starts ? { kind: 'moved' } : null;
  if (becomes.days === 0) return { kind: 'no-longer-worn' };
  return { kind: 'other-days', days: becomes.days, formerDays: was.days };
}

function effectOnMarks(was: Past, becomes: Past): Effect | null {
  return becomes.marks < was.marks ? { kind: 'mark-lost' } : null;
}

/** `aligners` names `count` of them, as in `Aligners 2 to 4`. */
function effectInWords(effect: Effect, aligners: string, count: number): string {
  switch (effect.kind) {
    case 'not-worn':
      return t('{count, plural, one {{aligners} will not be worn.} other {{aligners} will not be worn.}}', {
        aligners,
        count,
      });
    case 'moved':
      return t(
        '{count, plural, one {{aligners} will move to other dates.} other {{aligners} will move to other dates.}}',
        { aligners, count },
      );
    case 'no-longer-worn':
      return t(
        '{count, plural, one {{aligners} will no longer count as worn.} other {{aligners} will no longer count as worn.}}',
        { aligners, count },
      );
    case 'mark-lost':
      return t(
        '{count, plural, one {{aligners} will lose the start that you marked.} other {{aligners} will lose the start that you marked.}}',
        { aligners, count },
      );
    case 'other-days': {
      const { days, formerDays } = effect;
      return count > 1
        ? t('{aligners} will have had {days, plural, one {# day} other {# days}} each, not {formerDays}.', {
            aligners,
            days,
            formerDays,
          })
        : t('{aligner} will have had {days, plural, one {# day} other {# days}}, not {formerDays}.', {
            aligner: aligners,
            days,
            formerDays,
          });
    }
  }
}

/** One sentence for each run of aligners of which the same is true. The first of `effects` is aligner 1's. */
function inRuns(series: TreatmentSeries, effects: (Effect | null)[]): string[] {
  const keys = effects.map((effect) => JSON.stringify(effect));
  return effects.flatMap((effect, first) => {
    if (!effect || keys[first - 1] === keys[first]) return [];
    let last = first;
    while (keys[last + 1] === keys[first]) last += 1;
    return effectInWords(effect, alignersName(series, first + 1, last + 1), last - first + 1);
  });
}

/** Goes through the aligners of each series that both treatments have. */
function sentencesAbout(before: Treatment, after: Treatment, effectOn: EffectOn): string[] {
  return after.series.flatMap((series) => {
    const former = before.series.find(({ id }) => id === series.id);
    if (!former) return [];
    const isCut = series.until !== null && series.until !== former.until;
    const effects = Array.from({ length: Math.max(former.alignerCount, series.alignerCount) }, (_, index) =>
      effectOn(pastOf(before, former, index + 1), pastOf(after, series, index + 1), isCut),
    );
    return inRuns(series, effects);
  });
}

/** What changes for past aligners, and which aligners a new series would cut off. */
export function effectsOf(before: Treatment, after: Treatment): string[] {
  return sentencesAbout(before, after, effectOnDays);
}

export function marksLost(before: Treatment, after: Treatment): string[] {
  return sentencesAbout(before, after, effectOnMarks);
}
