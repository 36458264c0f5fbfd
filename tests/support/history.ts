import type { Change } from '@/lib/domain/records/entities';
import { ALIGNER_COUNT, DEFAULT_OUT_LIMIT_MIN, type Plan } from '@/lib/domain/records/plan';
import { daysBetween } from '@/lib/domain/time/dates';
import { HOUR, type Instant, MINUTE, toIso } from '@/lib/domain/time/units';
import { dateAt, dayNumberAt, startOfDayNumber, type Zone } from '@/lib/domain/time/zones';

import { type SeededRandom, seededRandom } from './random';
import { HOME_ZONE } from './records';

const DESTINATIONS = ['America/New_York', 'Asia/Tokyo', 'Europe/Berlin', 'Asia/Kolkata', 'America/Los_Angeles'];
const WAKING_HOURS = { from: 7, to: 22 };
const USUAL_SESSIONS_PER_DAY = 5;
/** Past this length a history gets busier days and not more of them, as records cannot be dated before 2000. */
const LONGEST_DAYS = 3650;

type HistoryOptions = ({ days: number } | { sessions: number }) & {
  now: Instant;
  seed?: number;
  zone?: Zone;
  /** A week abroad about twice a year. On by default. */
  travel?: boolean;
};

interface GeneratedHistory {
  /** Each WearSession with its taps and its overrun Notification, oldest first. The last session is still open. */
  changes: Change[];
  sessionCount: number;
  /** A plan that starts with the history and outlasts it, where the limit on aligners allows. */
  plan: Pick<Plan, 'startDate' | 'alignerCount' | 'defaultDays'>;
}

interface Break {
  outAt: Instant;
  inAt: Instant;
  zone: Zone;
}

/** About two hours out in all, so that some days meet a goal of 22 hours and some miss it. */
function breaksOn(day: number, zone: Zone, usualCount: number, random: SeededRandom): Break[] {
  const count = Math.round(usualCount * random.between(0.7, 1.3));
  const slot = ((WAKING_HOURS.to - WAKING_HOURS.from) * HOUR) / count;
  const timeOut = random.chance(0.12) ? random.between(2.5, 5) * HOUR : random.between(1.2, 2.2) * HOUR;
  return Array.from({ length: count }, (_, index) => {
    const length = Math.round((timeOut / count) * random.between(0.4, 1.6));
    const slotStart = startOfDayNumber(day, zone) + WAKING_HOURS.from * HOUR + index * slot;
    const outAt = Math.round(slotStart + random.next() * (slot - length));
    return { outAt, inAt: outAt + length, zone };
  });
}

/** Works back from now, so that a history of any size ends today. */
function breaksFor(options: HistoryOptions, random: SeededRandom): Break[] {
  const { now, zone: home = HOME_ZONE, travel = true } = options;
  const sessions = 'sessions' in options ? options.sessions : Infinity;
  const today = dayNumberAt(now, home);
  const firstDay = 'days' in options ? today - options.days : -Infinity;
  const perDay = Math.max(USUAL_SESSIONS_PER_DAY, 'sessions' in options ? sessions / LONGEST_DAYS : 0);
  const newestFirst: Break[] = [];
  let trip = { zone: home, firstDay: Infinity };
  for (let day = today; day >= firstDay && newestFirst.length < sessions; day--) {
    if (travel && day < today && day < trip.firstDay && random.chance(1 / 180))
      trip = { zone: random.pick(DESTINATIONS), firstDay: day - 6 };
    for (const pause of breaksOn(day, day >= trip.firstDay ? trip.zone : home, perDay, random).reverse()) {
      if (pause.inAt < (newestFirst.at(-1)?.outAt ?? now)) newestFirst.push(pause);
    }
  }
  return newestFirst.slice(0, sessions).reverse();
}

/** What tapping In and Out around meals leaves in the store. */
export function generateHistory(options: HistoryOptions): GeneratedHistory {
  const { now, seed = 1, zone: home = HOME_ZONE } = options;
  const random = seededRandom(seed);
  const breaks = breaksFor(options, random);
  const deviceId = random.id();

  const changes = breaks.flatMap(({ inAt, zone }, index): Change[] => {
    const [id, startUtc, next] = [random.id(), toIso(inAt), breaks.at(index + 1)];
    const tapIn: Change = { entity: 'WearEvent', id, data: { kind: 'in', atUtc: startUtc, zone } };
    const session = { startUtc, endUtc: null, startTz: zone, source: 'toggle' } as const;
    if (!next) return [tapIn, { entity: 'WearSession', id, data: session }];

    const [outEventId, outAtUtc] = [random.id(), toIso(next.outAt)];
    const fireAtUtc = toIso(next.outAt + DEFAULT_OUT_LIMIT_MIN * MINUTE);
    return [
      tapIn,
      { entity: 'WearEvent', id: outEventId, data: { kind: 'out', atUtc: outAtUtc, zone: next.zone } },
      { entity: 'WearSession', id, data: { ...session, endUtc: outAtUtc, outEventId } },
      { entity: 'Notification', id, data: { kind: 'overrun', state: 'cancelled', fireAtUtc, outAtUtc, deviceId } },
    ];
  });

  const startDate = dateAt(breaks[0]?.inAt ?? now, home);
  const days = daysBetween(startDate, dateAt(now, home));
  const defaultDays = days < 14 * ALIGNER_COUNT.max ? 14 : 60;
  const alignerCount = Math.min(ALIGNER_COUNT.max, Math.max(20, Math.ceil(days / defaultDays) + 4));
  return { changes, sessionCount: breaks.length, plan: { startDate, alignerCount, defaultDays } };
}
