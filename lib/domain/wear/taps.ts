import { v5 as uuidv5 } from 'uuid';

import { type Edit, Refusal } from '../records/context';
import type { Change, Row } from '../records/entities';
import type { Records } from '../records/table';
import type { Side } from '../records/wear';
import { fromIso, type Instant, toIso } from '../time/units';
import { firstIndexWhere, isOutMarker, wearState } from './history';

/** The session's own id as a version 8 UUID, which every device works out alike. */
export function editEventId(sessionId: string): string {
  return `${sessionId.slice(0, 14)}8${sessionId.slice(15)}`;
}

/** Deletes a session, and with it the copy of its times that an edit by hand left. */
export function sessionDeletion(records: Records, sessionId: string): Change[] {
  const editId = editEventId(sessionId);
  const changes: Change[] = [{ entity: 'WearSession', id: sessionId, data: null }];
  return records.WearEvent.get(editId) ? [...changes, { entity: 'WearEvent', id: editId, data: null }] : changes;
}

/** In, now or back-dated to `earlier`. It never starts before the last Out, even on a clock that runs behind. */
export function tapIn(earlier?: Instant): Edit {
  return ({ history }, { now, deviceZone, newId }) => {
    const state = wearState(history);
    if (state.side === 'in') return [];
    const id = newId();
    const startUtc = toIso(Math.max(Math.min(earlier ?? now, now), state.side === 'out' ? state.since : -Infinity));
    const madeAt = earlier === undefined ? undefined : toIso(now);
    return [
      { entity: 'WearEvent', id, data: { kind: 'in', atUtc: startUtc, zone: deviceZone, madeAt } },
      { entity: 'WearSession', id, data: { startUtc, endUtc: null, startTz: deviceZone, source: 'toggle' } },
    ];
  };
}

/** Out, now or back-dated to `earlier`. It closes every open session, and none before its own start. */
export function tapOut(earlier?: Instant): Edit {
  return (records, { now, deviceZone, newId }) => {
    const state = wearState(records.history);
    if (state.side === 'out') return [];
    const at = Math.max(Math.min(earlier ?? now, now), state.side === 'in' ? state.since : -Infinity);
    const atUtc = toIso(at);
    const outEventId = newId();
    const madeAt = earlier === undefined ? undefined : toIso(now);
    const event: Change = {
      entity: 'WearEvent',
      id: outEventId,
      data: { kind: 'out', atUtc, zone: deviceZone, madeAt },
    };
    if (state.side === 'none') {
      const marker = { startUtc: atUtc, endUtc: atUtc, startTz: deviceZone, source: 'toggle', outEventId } as const;
      return [event, { entity: 'WearSession', id: newId(), data: marker }];
    }
    const closed = records.history
      .filter(({ data }) => !data.endUtc)
      .map(({ id, data, start, end }): Change => {
        const closesAt = Math.max(start, Math.min(end, at));
        const ending = closesAt === at ? { endUtc: atUtc, outEventId } : { endUtc: toIso(closesAt) };
        return { entity: 'WearSession', id, data: { ...data, ...ending } };
      });
    return [event, ...closed];
  };
}

export interface LastTap {
  side: 'in' | 'out';
  /** When the tap was made, which for a back-dated one is later than when it took effect. */
  madeAt: Instant;
  event: Row<'WearEvent'>;
}

/** The tap that brought about the present state, unless an edit by hand has overtaken it. */
export function lastTap({ history, WearEvent }: Pick<Records, 'history' | 'WearEvent'>): LastTap | null {
  const state = wearState(history);
  if (state.side === 'none') return null;
  const { id, data } = state.session;
  const eventId = state.side === 'in' ? !data.editedAt && id : data.outEventId;
  const event = eventId ? WearEvent.get(eventId) : undefined;
  if (event?.data.kind !== 'in' && event?.data.kind !== 'out') return null;
  return { side: state.side, madeAt: fromIso(event.data.madeAt ?? event.data.atUtc), event };
}

export const undoLastTap: Edit = (records) => {
  const tap = lastTap(records);
  if (!tap) throw new Refusal('There is no tap to undo. You can still change the times in the wear log.');
  const forget = ({ id }: Row<'WearEvent'>): Change => ({ entity: 'WearEvent', id, data: null });
  if (tap.side === 'in') return [forget(tap.event), ...sessionDeletion(records, tap.event.id)];

  // Another device may have tapped Out for the same break, and the next mend would end the session there instead.
  const { atUtc } = tap.event.data;
  const outs = records.WearEvent.rows().filter(({ data }) => data.kind === 'out' && data.atUtc >= atUtc);
  const { history } = records;
  const reopened = history
    .slice(firstIndexWhere(history, ({ countedTo }) => countedTo >= fromIso(atUtc)))
    .filter(({ data }) => outs.some(({ id }) => id === data.outEventId))
    .map((session): Change => {
      const onlyMarksTheOut = isOutMarker(session) && !records.WearEvent.get(session.id);
      const data = onlyMarksTheOut ? null : { ...session.data, endUtc: null, outEventId: null };
      return { entity: 'WearSession', id: session.id, data };
    });
  return [...outs.map(forget), ...reopened];
};

/** A press outside the app, at its own time however late it arrives. Delivered twice, it counts once. */
export function pressedAt(side: Side, at: Instant): Edit {
  return (records, occasion) => {
    const id = uuidv5(`${side} ${at}`, records.userId);
    if (records.WearEvent.get(id)) return [];
    return (side === 'in' ? tapIn : tapOut)(at)(records, { ...occasion, newId: () => id });
  };
}
