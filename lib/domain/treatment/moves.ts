/** The ways in which a wearer departs from the plan: other days, keeping an aligner, skipping one and going back. */
import { Refusal } from '../records/context';
import { addDays, type LocalDate } from '../time/dates';
import {
  fixedStarts,
  markStarted,
  moveStart,
  refuse,
  restartPatch,
  startPatch,
  startProblem,
  unmarkStarted,
} from './marks';
import { type Move, patchedSeries, type StagePatch } from './stage-patches';
import { type Stint, stintOn } from './stints';
import type { TreatmentSeries } from './treatment';

/** Each move sees the series as those before it left it. */
export function chained(...moves: Move[]): Move {
  return (context) =>
    moves.reduce<StagePatch[]>(
      (patches, move) => [...patches, ...move({ ...context, series: patchedSeries(context, patches) })],
      [],
    );
}

function holdsUpTo({ stages }: TreatmentSeries, number: number, date: LocalDate): LocalDate[] {
  return stages.get(number)?.keptUntil?.filter((until) => until <= date) ?? [];
}

/** The days take the place of a date that this stint was being kept until. */
export function setWearDays({ number, startDate, held }: Stint, wearDays: number): Move {
  return ({ series }) => [
    { number, wearDays, daysEdited: true, ...(held && { keptUntil: holdsUpTo(series, number, startDate) }) },
  ];
}

/** Null goes back to the aligner's days. */
export function keepUntil({ number, startDate }: Stint, until: LocalDate | null): Move {
  return ({ series, treatment }) => {
    const earlier = holdsUpTo(series, number, startDate);
    if (!until) return [{ number, keptUntil: earlier }];
    const later = fixedStarts(series).find((start) => start.startDate > startDate);
    if (later) throw new Refusal(`You have already started aligner ${later.number}.`);
    if (until < treatment.today || until <= startDate) throw new Refusal('Choose a day that is still to come.');
    return [{ number, keptUntil: [...earlier, until] }];
  };
}

export function setSkipped(number: number, skipped: boolean): Move {
  return ({ series }) => {
    const isBehind = number <= (fixedStarts(series).at(-1)?.number ?? 0);
    if (skipped && isBehind) throw new Refusal(`You have already started aligner ${number}.`);
    return [{ number, skipped }];
  };
}

/** Makes way for a new latest start. It replaces one that was marked for the same day. */
function makeWayFor(number: number, date: LocalDate): Move {
  return (context) => {
    refuse(startProblem(context.series, number, date, context.treatment.today));
    const latest = fixedStarts(context.series).at(-1)!;
    if (latest.startDate < date) return [];
    if (latest.startDate === date && latest.startMarked) return unmarkStarted(latest)(context);
    throw new Refusal(`Choose a day after you started aligner ${latest.number}.`);
  };
}

/** The aligners gone back over get their starts marked, so that nothing done the second time round can move the first. */
export function goBack(number: number, date: LocalDate): Move {
  return chained(makeWayFor(number, date), (context) => {
    const { series } = context;
    const marks = series.stints
      .slice(1)
      .filter((worn) => worn.number > number && worn.startDate < date && !worn.startMarked && !worn.estimated)
      .map((worn) => startPatch(context, worn.number, worn.startDate));
    const endedHolds = [...series.stages.values()]
      .filter(({ keptUntil }) => keptUntil?.some((until) => until > date))
      .map((stage) => ({ number: stage.number, keptUntil: holdsUpTo(series, stage.number, date) }));
    return [...marks, ...endedHolds, restartPatch(series, number, date)];
  });
}

function jumpTo(number: number, date: LocalDate): Move {
  return chained(makeWayFor(number, date), (context) => {
    if (number <= fixedStarts(context.series).at(-1)!.number) return goBack(number, date)(context);
    const left = stintOn(context.series.stints, addDays(date, -1))!.number;
    const between = Array.from({ length: Math.max(0, number - left - 1) }, (_, index) => left + 1 + index);
    return [...between.map((passed) => ({ number: passed, skipped: true })), ...markStarted(number, date)(context)];
  });
}

/** A joiner stays on the aligner that they named, even if its days have run out. Today then asks about the change. */
export const joinOnLatest: Move = ({ series, treatment: { today } }) => {
  const latest = fixedStarts(series).at(-1)!;
  const hasRunOut = latest !== series.stints.at(-1) && latest.endDate <= today;
  return hasRunOut ? [{ number: latest.number, stillInOn: today }] : [];
};

/** Where the days of the aligner last started have already run out, it is kept until tomorrow. */
const stayOnLatest: Move = (context) => {
  const { series, treatment } = context;
  const latest = fixedStarts(series).at(-1)!;
  const hasRunOut = latest !== series.stints.at(-1) && (latest.overdueSince ?? latest.endDate) <= treatment.today;
  return hasRunOut ? keepUntil(latest, addDays(treatment.today, 1))(context) : [];
};

/** "I am on this aligner, since that day." It marks, skips, goes back and keeps, whichever of them that takes. */
export function nowOn(number: number, since: LocalDate): Move {
  const start: Move = (context) => {
    const latest = fixedStarts(context.series).at(-1);
    const dayBefore = stintOn(context.series.stints, addDays(since, -1));
    const isLatestStint = latest?.number === number && (!dayBefore || dayBefore.startDate <= latest.startDate);
    if (!isLatestStint) return jumpTo(number, since)(context);
    return latest.startMarked && latest.startDate !== since ? moveStart(latest, since)(context) : [];
  };
  return chained(start, stayOnLatest);
}

export const stillWaiting: Move = ({ series, treatment }) =>
  series.stints.slice(-1).map(({ number }) => ({ number, stillWaitingOn: treatment.today }));
