/** What an edit would do to the treatment, for a form to show before it is saved. */
import { t } from '../../language';
import type { Change } from '../../records/entities';
import type { Occasion, Records } from '../../records/records';
import { withChanges } from '../../records/with-changes';
import { earlierOf } from '../../time/dates';
import { unpausedDays } from '../pauses';
import { type Treatment, treatmentFrom, type TreatmentSeries } from '../treatment';
import { alignersName } from '../wording';

/** The treatment as it would be once the changes were saved. */
export function treatmentAfter(records: Records, changes: Change[], occasion: Occasion): Treatment | null {
  return treatmentFrom(withChanges(records, changes), occasion);
}

/** What one aligner has had before today. */
interface Past {
  days: number;
  starts: string;
  marks: number;
  /** It has days, past or to come. */
  isWorn: boolean;
  /** It is in today, so its days go on. */
  isIn: boolean;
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
    isIn: own.some(({ startDate, until }) => startDate <= today && (!until || until > today)),
  };
}

/** A sentence about `count` aligners, which are named as in `Aligners 2 to 4`. */
type Effect = (aligners: string, count: number) => string;
/** `isCut` says that the series now ends on another day. */
type EffectOn = (was: Past, becomes: Past, isCut: boolean) => Effect | null;

const notWorn: Effect = (aligners, count) =>
  t('{count, plural, one {{aligners} will not be worn.} other {{aligners} will not be worn.}}', { aligners, count });

const moved: Effect = (aligners, count) =>
  t('{count, plural, one {{aligners} will move to other dates.} other {{aligners} will move to other dates.}}', {
    aligners,
    count,
  });

const noLongerWorn: Effect = (aligners, count) =>
  t(
    '{count, plural, one {{aligners} will no longer count as worn.} other {{aligners} will no longer count as worn.}}',
    { aligners, count },
  );

const markLost: Effect = (aligners, count) =>
  t(
    '{count, plural, one {{aligners} will lose the start that you marked.} other {{aligners} will lose the start that you marked.}}',
    { aligners, count },
  );

function otherDays(formerDays: number, { days, isIn }: Past): Effect {
  return (aligners, count) => {
    if (count > 1)
      return t('{aligners} will have had {days, plural, one {# day} other {# days}} each, not {formerDays}.', {
        aligners,
        days,
        formerDays,
      });
    const aligner = aligners;
    return isIn
      ? t('{aligner} will have had {days, plural, one {# day} other {# days}} so far, not {formerDays}.', {
          aligner,
          days,
          formerDays,
        })
      : t('{aligner} will have had {days, plural, one {# day} other {# days}}, not {formerDays}.', {
          aligner,
          days,
          formerDays,
        });
  };
}

const effectOnDays: EffectOn = (was, becomes, isCut) => {
  if (isCut && was.isWorn && was.days === 0 && !becomes.isWorn) return notWorn;
  if (was.days === becomes.days) return was.days > 0 && was.starts !== becomes.starts ? moved : null;
  return becomes.days === 0 ? noLongerWorn : otherDays(was.days, becomes);
};

/** Neighbours of which the same would be said share one sentence. The first of `effects` is aligner 1's. */
function inRuns(series: TreatmentSeries, effects: (Effect | null)[]): string[] {
  const said = effects.map((effect) => effect?.('', 1));
  return effects.flatMap((effect, first) => {
    if (!effect || said[first - 1] === said[first]) return [];
    let last = first;
    while (said[last + 1] === said[first]) last += 1;
    return effect(alignersName(series, first + 1, last + 1), last - first + 1);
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
  return sentencesAbout(before, after, (was, becomes) => (becomes.marks < was.marks ? markLost : null));
}
