// An answer about a forgotten stretch assumes that nobody tapped in it. It stands up to the first tap that proves
// otherwise, or not at all if that came within a day, as the stretch was then never forgotten.
import type { Change } from '../records/entities';
import type { Records } from '../records/table';
import type { WearSession } from '../records/wear';
import { firstIndexWhere } from '../search';
import { DAY, fromIso, type Instant } from '../time/units';
import { dateAt } from '../time/zones';
import { CLOCK_SLACK, type Tap, tapsSince } from './taps/standing';

type Guess = Pick<WearSession, 'guessFromUtc' | 'guessToUtc'>;

function disproof({ guessFromUtc, guessToUtc }: Guess, taps: Tap[]): { tap: Tap; isWhole: boolean } | undefined {
  if (!guessFromUtc || !guessToUtc) return undefined;
  const [from, to] = [fromIso(guessFromUtc), fromIso(guessToUtc) - CLOCK_SLACK];
  const within = taps.slice(
    firstIndexWhere(taps, ({ at }) => at > from + CLOCK_SLACK),
    firstIndexWhere(taps, ({ at }) => at >= to),
  );
  // A tap that was back-dated afterwards is a correction of the guess.
  const tap = within.find(({ madeAt }) => madeAt < to);
  return tap && { tap, isWhole: tap.at - from <= DAY };
}

/** Null when nothing is left of the session. One that began with an In stays, and loses only its guessed end. */
export function withoutWrongGuess(id: string, session: WearSession, taps: Tap[]): WearSession | null {
  const wrong = disproof(session, taps);
  if (!wrong || (!wrong.isWhole && fromIso(session.startUtc) < wrong.tap.at)) return session;
  if (session.estimated && !taps.some((tap) => tap.id === id)) return null;
  const endUtc = session.endUtc === session.typedEndUtc ? null : session.endUtc;
  const unguessed = { estimated: null, guessFromUtc: null, guessToUtc: null, notWornUntilUtc: null };
  return { ...session, ...unguessed, endUtc, typedEndUtc: null };
}

/** Days that were left out for want of taps count again once their taps turn up. */
export function recountTappedDays(records: Records, since: Instant): Change[] {
  return records.TimeOff.rows().flatMap(({ id, data }): Change[] => {
    if (!data.guessFromUtc || !data.guessToUtc || fromIso(data.guessToUtc) < since) return [];
    const wrong = disproof(data, tapsSince(records, fromIso(data.guessFromUtc)));
    if (!wrong) return [];
    if (wrong.isWhole) return [{ entity: 'TimeOff', id, data: null }];
    const to = dateAt(wrong.tap.at, wrong.tap.data.zone);
    return data.to && data.from <= to && to < data.to ? [{ entity: 'TimeOff', id, data: { ...data, to } }] : [];
  });
}
