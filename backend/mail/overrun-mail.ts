/** Decides, from the synced records alone, whether a break that has passed its limit gets its one mail. */
import { sql } from 'kysely';

import type { Row } from '@/lib/domain/records/entities';
import { DEFAULT_OUT_LIMIT_MIN } from '@/lib/domain/records/plan';
import type { SyncRecord } from '@/lib/domain/records/sync-record';
import { todayFor } from '@/lib/domain/time/zones';
import { fromIso, type Instant, MINUTE, SECOND } from '@/lib/domain/time/units';
import { treatmentOn } from '@/lib/domain/treatment/day';
import { wornNoun } from '@/lib/domain/treatment/wording';
import { buildHistory } from '@/lib/domain/records/history/history';
import { type WearState, wearState } from '@/lib/domain/wear/timeline/state';

import { readBodies } from '../sync/keyed-rows';
import { type LiveRecords, STILL_OPEN } from '../sync/record-rows';
import { overrunLetter } from './letters';
import { OVERRUN_GRACE, type Recipient, type WantedMail } from './wanted-mail';

export const OVERRUN_KEY_PREFIX = 'overrun ';

const OVERRUN_LATENESS = 30 * MINUTE;
/** The app keeps one scheduled at a time. */
const MAX_CANDIDATES = 20;
/** The session that an Out closed can arrive in a later push than its Notification. */
const LOOK_AGAIN = 10 * SECOND;

interface RunningBreak {
  sessionId: string;
  /** When the aligners last went in before it. */
  inAt: Instant;
  outAt: Instant;
}

/**
 * In or out follows from three sessions: the last to end, the last that a tap ended, and the open ones.
 * A second Out ends no session, and is known by its note.
 */
async function readWearState(records: LiveRecords): Promise<WearState> {
  // As a sum, or the planner would walk all of the wearer's records in this order.
  const newest = sql`stamp + 0 desc`;
  const rows = await records.all('WearSession', (all) =>
    all.where('moment', '=', STILL_OPEN).orderBy(newest).limit(1000),
  );
  rows.push(...(await records.latest('WearSession', 1)));
  if (rows.length > 1) rows.push(...(await records.latest('WearSession', 1, { source: 'toggle' })));
  return wearState(buildHistory(rows, await records.latest('WearNote', 1)));
}

/**
 * Whether this break has had its mail, however the records that describe it were rewritten since.
 *
 * An Out at 12:00 is mailed at 13:05. If the wearer then corrects that Out to 11:50 or to 12:10, it is the same break,
 * and gets no second mail. An Out at 13:30 is a new break, since it came after the mail. So is an Out at 12:50 that
 * ends another session, begun at 12:30: the aligners had gone back in, on a phone that was offline.
 */
function wasMailed({ log }: Recipient, running: RunningBreak): boolean {
  return log.some(({ key, state, at: sentAt }) => {
    if (state !== 'sent' || !key.startsWith(OVERRUN_KEY_PREFIX)) return false;
    const [, sessionId, outAtText] = key.split(' ');
    const outAt = Number(outAtText);
    const wentBackIn = running.sessionId !== sessionId && running.inAt >= outAt;
    return running.outAt <= outAt || (running.outAt <= sentAt && !wentBackIn);
  });
}

async function judge(
  recipient: Recipient,
  notification: Row<'Notification'>,
  state: WearState,
  now: Instant,
): Promise<WantedMail | null> {
  const { id, data } = notification;
  const fireAt = fromIso(data.fireAtUtc);
  const { records } = recipient;
  const [body] = await readBodies(records.database, [{ user_id: records.userId, entity: 'WearSession', id }]);
  const stored: SyncRecord | null = JSON.parse(body ?? 'null');
  const [session] = stored && !stored.deleted ? buildHistory([stored as Row<'WearSession'>]).sessions : [];

  // Without the session, the Notification's own account of the break has to do.
  const statedOutAt = data.outAtUtc ? fromIso(data.outAtUtc) : null;
  const outAt = session ? session.to : statedOutAt;
  const stillOut = state.side === 'none' || (state.side === 'out' && state.since <= (outAt ?? fireAt));
  if (!stillOut || stored?.deleted) return { key: id, dueAt: now + LOOK_AGAIN, lateness: 0, letter: null };

  const guessedOutAt = fireAt - ((await records.only('Plan'))?.outLimitMin ?? DEFAULT_OUT_LIMIT_MIN) * MINUTE;
  const knownOutAt = outAt === Infinity && state.side === 'out' ? state.since : outAt;
  const running = {
    sessionId: id,
    inAt: session?.from ?? knownOutAt ?? guessedOutAt,
    outAt: knownOutAt ?? guessedOutAt,
  };
  if (wasMailed(recipient, running)) return null;

  const deviceZone = recipient.zone ?? session?.zone ?? 'UTC';
  const treatment = await records.treatment(now, deviceZone);
  const days = treatment
    ? [fireAt, now].map((at) => treatmentOn(treatment, todayFor(treatment.plan, at, deviceZone)))
    : [];
  if (days.some(({ overrunAlerts }) => !overrunAlerts)) return null;
  return {
    key: `${OVERRUN_KEY_PREFIX}${id} ${running.outAt}`,
    dueAt: fireAt + OVERRUN_GRACE,
    lateness: OVERRUN_LATENESS,
    letter: overrunLetter(treatment ? wornNoun(days[1].series) : 'aligners', knownOutAt, deviceZone, now),
    notification,
  };
}

/** Overruns that are due and not too late, and the next that is still to come. */
export async function wantedOverrunMail(recipient: Recipient, now: Instant): Promise<WantedMail[]> {
  const tooLate = now - OVERRUN_GRACE - OVERRUN_LATENESS;
  const scheduled = await recipient.records.all('Notification', (query) =>
    query.where('moment', '>', tooLate).orderBy('moment').limit(MAX_CANDIDATES),
  );
  const wanted: WantedMail[] = [];
  let state: WearState | undefined;
  for (const notification of scheduled) {
    const dueAt = fromIso(notification.data.fireAtUtc) + OVERRUN_GRACE;
    if (dueAt > now) return [...wanted, { key: notification.id, dueAt, lateness: 0, letter: null }];
    state ??= await readWearState(recipient.records);
    const mail = await judge(recipient, notification, state, now);
    if (mail) wanted.push(mail);
  }
  return wanted;
}
