/**
 * The ways in which a wearer departs from the plan: other days, keeping an aligner, skipping one and going back.
 * Each stores what the wearer said and nothing else. None stores a date that the plan supplied.
 */
import { t } from '../../language';
import { addDays, daysBetween, earlierOf, type LocalDate } from '../../time/dates';
import { confirmPatch, fixedStarts, markStarted, refuse, restartPatch, startProblem } from './marks';
import { unpausedDays } from '../pauses';
import { type Move, patchedSeries, type StagePatch } from './stage-patches';
import { leftOn, type Stint, stintOn } from '../stints';
import type { Treatment, TreatmentSeries } from '../treatment';

/** Each move sees the series as those before it left it. */
export function chained(...moves: Move[]): Move {
  return (context) =>
    moves.reduce<StagePatch[]>(
      (patches, move) => [...patches, ...move({ ...context, series: patchedSeries(context, patches) })],
      [],
    );
}

function latestStart(series: TreatmentSeries): Stint {
  return fixedStarts(series).at(-1)!;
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

function holdOf(treatment: Treatment, startDate: LocalDate, until: LocalDate): StagePatch['lastHold'] {
  return { until, pausedDays: daysBetween(startDate, until) - unpausedDays(treatment, startDate, until) };
}

/** 2.0.0 stored a hold without the pauses that it allowed for. They are noted before a new one, which then moves it. */
export const noteRunningHold: Move = ({ series, treatment }) => {
  const stint = stintOn(series.stints, treatment.today);
  const stage = stint?.held ? series.stages.get(stint.number) : undefined;
  const until = stage?.keptUntil?.at(-1);
  if (!stint || !until || stage?.lastHold?.until === until) return [];
  return [{ number: stint.number, lastHold: holdOf(treatment, stint.startDate, until) }];
};

/** Null goes back to the aligner's days. */
export function keepUntil({ number, startDate }: Stint, until: LocalDate | null): Move {
  return ({ series, treatment }) => {
    const earlier = holdsUpTo(series, number, startDate);
    if (!until) return [{ number, keptUntil: earlier }];
    const later = fixedStarts(series).find((start) => start.startDate > startDate);
    if (later) refuse(t('You have already started aligner {number}.', { number: later.number }));
    if (until < treatment.today || until <= startDate) refuse(t('Choose a day that is still to come.'));
    return [{ number, keptUntil: [...earlier, until], lastHold: holdOf(treatment, startDate, until) }];
  };
}

/** The wearer has marked this aligner or a later one, so whether it was worn is no longer the plan's to say. */
export function isBehind(series: TreatmentSeries, number: number): boolean {
  return number <= (fixedStarts(series).at(-1)?.number ?? 0);
}

export function setSkipped(number: number, skipped: boolean): Move {
  return ({ series }) => {
    if (isBehind(series, number))
      refuse(t('You have already started aligner {number}.', { number: latestStart(series).number }));
    return [{ number, skipped }];
  };
}

/** Takes back every start, hold and word about `date` or later, to make way for what the wearer says now. */
function forgetFrom(date: LocalDate, exceptNumber?: number): Move {
  return ({ series, treatment }) =>
    [...series.stages.values()].flatMap((stage) => {
      const { number } = stage;
      const patches: StagePatch[] = [];
      if ((leftOn(stage, treatment.zone) ?? '') >= date) patches.push({ number, changedAt: null, changedOn: null });
      if (number === exceptNumber) return patches;
      for (const field of ['restartedOn', 'confirmedOn', 'keptUntil'] as const) {
        // A hold until that date speaks only of the days before it.
        const kept = stage[field]?.filter((said) => said < date || (field === 'keptUntil' && said === date));
        if (kept?.length !== stage[field]?.length) patches.push({ number, [field]: kept });
      }
      return patches;
    });
}

/** The stint of an aligner that has begun, by mark or by plan, with nothing marked since. */
export function unbrokenStint(series: TreatmentSeries, number: number, today: LocalDate): Stint | undefined {
  const since = fixedStarts(series).at(-1)?.startDate ?? today;
  return series.stints.find((stint) => stint.number === number && stint.startDate >= since && stint.startDate <= today);
}

/** It has been in since it began, and the changes that the plan made meanwhile never happened. */
function stayOn(number: number): Move {
  return (context) => {
    const { series, treatment } = context;
    const stint = unbrokenStint(series, number, treatment.today);
    if (!stint) return [];
    const needsSaying = !stint.confirmed || stint.overdueSince || stint !== stintOn(series.stints, treatment.today);
    const said = needsSaying ? [confirmPatch(series, stint, treatment.today)] : [];
    return [...forgetFrom(addDays(stint.startDate, 1), number)(context), ...said];
  };
}

/** Makes this the latest start. It replaces whatever was marked from `replacingFrom` on. */
function startAfresh(number: number, date: LocalDate, replacingFrom = date): Move {
  return chained(forgetFrom(replacingFrom), (context) => {
    const { series, treatment } = context;
    refuse(startProblem(series, number, date, treatment.today));
    const latest = latestStart(series).number;
    if (number > latest) return markStarted(number, date)(context);
    return number < latest ? [restartPatch(series, number, date)] : [];
  });
}

/**
 * `from` is the aligner that the wearer is leaving. They have not said when it began, so that stays the plan's.
 *
 * With 15 in since the 10th, "back to 14" on the 12th leaves 15 its two days, and starts 14 a second time.
 * Dated the 9th, when 14 was still in, it says that the change never happened: 14 has been in all along.
 */
export function goBack(from: Stint, number: number, date: LocalDate): Move {
  return (context) => {
    const { series, treatment } = context;
    refuse(startProblem(series, number, date, treatment.today));
    const dayBefore = addDays(date, -1);
    const left = stintOn(series.stints, earlierOf(from.startDate, dayBefore));
    if (!left || left.estimated || left.number <= number) {
      const start = left?.number === number && !left.estimated ? forgetFrom(date) : startAfresh(number, date);
      return chained(start, stayOn(number))(context);
    }
    const restart: Move = (cleared) => [
      ...(left.startMarked ? [] : [confirmPatch(cleared.series, left, dayBefore)]),
      restartPatch(cleared.series, number, date),
    ];
    return chained(forgetFrom(date), restart)(context);
  };
}

/**
 * "I am on this aligner." With no date, one that has begun has been in all along, and any other starts today.
 * A date is marked, and replaces the marks that contradict it.
 */
export function nowOn(number: number, since: LocalDate | null): Move {
  return (context) => {
    const { today } = context.treatment;
    const own = unbrokenStint(context.series, number, today);
    if (own && !since) return stayOn(number)(context);
    const date = since ?? today;
    const replacingFrom = own?.startMarked ? earlierOf(own.startDate, date) : date;
    return chained(startAfresh(number, date, replacingFrom), stayOn(number))(context);
  };
}

/** A joiner stays on the aligner that they named, even if its days have run out. Today then asks about the change. */
export const joinOnLatest: Move = ({ series, treatment: { today } }) => {
  const { number, endDate } = latestStart(series);
  return endDate <= today ? [{ number, stillInOn: today }] : [];
};

export const stillWaiting: Move = ({ series, treatment }) =>
  series.stints.slice(-1).map(({ number }) => ({ number, stillWaitingOn: treatment.today }));
