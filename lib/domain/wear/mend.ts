import type { Change } from '../records/entities';
import { contentKey } from '../records/sync-record';
import type { Records } from '../records/table';
import type { WearSession } from '../records/wear';
import { type Instant, toIso } from '../time/units';
import { firstIndexWhere, type Session } from './history';
import { editEventId } from './taps';

interface OutTap {
  id: string;
  atUtc: string;
  madeAt: string;
}

function outTapsSince({ WearEvent }: Records, sinceUtc: string): OutTap[] {
  const taps: OutTap[] = [];
  for (const { id, data } of WearEvent.rows()) {
    if (data.kind === 'out' && data.atUtc >= sinceUtc)
      taps.push({ id, atUtc: data.atUtc, madeAt: data.madeAt ?? data.atUtc });
  }
  return taps.sort((a, b) => (a.atUtc + a.id < b.atUtc + b.id ? -1 : 1));
}

/** False for an end that was set by hand, for a session with no events, and while its Out has yet to arrive. */
function followsTaps({ WearEvent }: Records, { id, data }: Session, wasUndone: (eventId: string) => boolean): boolean {
  if (!data.endUtc) return Boolean(data.editedAt) || WearEvent.get(id) !== undefined;
  if (!data.outEventId) return false;
  return WearEvent.get(data.outEventId)?.data.atUtc === data.endUtc || wasUndone(data.outEventId);
}

/** A tap from a device that had not seen the latest edit by hand overwrites it, and this puts it back. */
function withLatestEdit({ WearEvent }: Records, { id, data }: Session): WearSession {
  const edit = WearEvent.get(editEventId(id))?.data;
  if (edit?.kind !== 'edit' || edit.atUtc <= (data.editedAt ?? '')) return data;
  return { ...data, startUtc: edit.startUtc, endUtc: edit.endUtc, outEventId: null, editedAt: edit.atUtc };
}

/**
 * Makes the tapped sessions that are open or reach `since` agree with the taps of every device: each ends at the first Out
 * after its start and after its last edit by hand. The result depends on the records alone, so devices mend alike.
 */
export function mendSessions(records: Records, since: Instant, wasUndone: (eventId: string) => boolean): Change[] {
  const recent = records.history.filter(({ countedTo, data }) => countedTo >= since || !data.endUtc);
  const tapped = recent
    .filter((session) => followsTaps(records, session, wasUndone))
    .map((session) => ({ session, edited: withLatestEdit(records, session) }));
  const earliest = tapped.reduce(
    (first, { edited }) => (edited.startUtc < first ? edited.startUtc : first),
    toIso(since),
  );
  const outs = outTapsSince(records, earliest);

  return tapped.flatMap(({ session, edited }): Change[] => {
    let data = edited;
    if (!edited.endUtc || edited.outEventId) {
      const isOwn = (out: OutTap): boolean => out.id === edited.outEventId;
      const opening = records.WearEvent.get(session.id)?.data;
      const settledAt = edited.editedAt ?? (opening?.kind === 'in' ? opening.madeAt : null) ?? '';
      const ends = (out: OutTap): boolean => out.atUtc > edited.startUtc && out.madeAt > settledAt;
      let index = firstIndexWhere(outs, ({ atUtc }) => atUtc >= edited.startUtc);
      while (index < outs.length && !isOwn(outs[index]) && !ends(outs[index])) index += 1;
      data = { ...edited, endUtc: outs[index]?.atUtc ?? null, outEventId: outs[index]?.id ?? null };
    }
    if (data.endUtc === session.data.endUtc && data.editedAt === session.data.editedAt) return [];
    return contentKey(data) === contentKey(session.data) ? [] : [{ entity: 'WearSession', id: session.id, data }];
  });
}
