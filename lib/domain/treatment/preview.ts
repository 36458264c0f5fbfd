/** What an edit would do to the treatment, for a form to show before it is saved. */
import type { Occasion } from '../records/context';
import type { Change } from '../records/entities';
import { planOf } from '../records/settings';
import type { Records } from '../records/table';
import { withChanges } from '../records/with-changes';
import { earlierOf } from '../time/dates';
import { countOf } from '../wording';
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

type Sentence = (name: string, isSeveral: boolean) => string;
/** `isCut` says that the series now ends on another day. */
type Effect = (was: Past, becomes: Past, isCut: boolean) => Sentence | null;

function effectOnDays(was: Past, becomes: Past, isCut: boolean): Sentence | null {
  if (isCut && was.isWorn && was.days === 0 && !becomes.isWorn) return (name) => `${name} will not be worn.`;
  if (was.days === becomes.days) {
    return was.days > 0 && was.starts !== becomes.starts ? (name) => `${name} will move to other dates.` : null;
  }
  if (becomes.days === 0) return (name) => `${name} will no longer count as worn.`;
  const days = countOf(becomes.days, 'day');
  return (name, isSeveral) =>
    isSeveral
      ? `${name} will have had ${days} each, not ${was.days}.`
      : `${name} will have had ${days}, not ${was.days}.`;
}

function effectOnMarks(was: Past, becomes: Past): Sentence | null {
  return becomes.marks < was.marks ? (name) => `${name} will lose the start that you marked.` : null;
}

/** One sentence for each run of aligners of which the same is true. The first of `effects` is aligner 1's. */
function inRuns(series: TreatmentSeries, effects: (Sentence | null)[]): string[] {
  const keys = effects.map((effect) => effect?.('', true));
  return effects.flatMap((effect, first) => {
    if (!effect || keys[first - 1] === keys[first]) return [];
    let last = first;
    while (keys[last + 1] === keys[first]) last += 1;
    return effect(alignersName(series, first + 1, last + 1), last > first);
  });
}

/** Goes through the aligners of each series that both treatments have. */
function sentencesAbout(before: Treatment, after: Treatment, effectOn: Effect): string[] {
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
