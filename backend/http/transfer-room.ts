// A photo, a push or a pull is held in memory for as long as it takes to travel, which is for ever if the phone loses its
// signal. So large transfers share a fixed room. One that does not fit waits, unread, and one that stalls gives way.
import type { FastifyReply, FastifyRequest } from 'fastify';

import { KB, MB } from '@/lib/domain/sizes';

import { watchConnection } from './connection';

/** A wearer's share fits the largest photo. Up to `freeBytes`, which any tap is, a transfer never waits. */
const TRANSFER_ROOM = { inAll: 32 * MB, perUser: 16 * MB, freeBytes: 64 * KB } as const;

interface Transfer {
  userId: string;
  bytes: number;
  admit(): void;
}

/** Lets the call hold this many bytes until its reply closes. Answers what to wait for first, or null if there is room. */
export type TakeRoom = (reply: FastifyReply, bytes: number) => Promise<void> | null;

const sizeOf = (transfers: Transfer[]): number => transfers.reduce((sum, { bytes }) => sum + bytes, 0);

export function transferRoom(): TakeRoom {
  let holders: Transfer[] = [];
  let waiting: Transfer[] = [];

  /** The holders that leave no room for this one: its wearer's own, or else everyone's. */
  function inTheWayOf({ userId, bytes }: Transfer): Transfer[] {
    const own = holders.filter((holder) => holder.userId === userId);
    if (sizeOf(own) + bytes > TRANSFER_ROOM.perUser) return own;
    return sizeOf(holders) + bytes > TRANSFER_ROOM.inAll ? holders : [];
  }

  /** Smallest first, so that an ordinary photo is not left behind a queue of huge ones. */
  function admitThoseThatFit(): void {
    for (const transfer of waiting.sort((a, b) => a.bytes - b.bytes)) {
      if (inTheWayOf(transfer).length > 0) continue;
      holders.push(transfer);
      waiting = waiting.filter((other) => other !== transfer);
      transfer.admit();
    }
  }

  return (reply, bytes) => {
    if (bytes <= TRANSFER_ROOM.freeBytes) return null;
    const transfer: Transfer = { userId: reply.request.userId, bytes, admit: () => undefined };
    const admitted = new Promise<void>((resolve) => (transfer.admit = resolve));
    const keepsOthersWaiting = (): boolean => waiting.some((other) => inTheWayOf(other).includes(transfer));
    const { closed, whileWaitingFor } = watchConnection(reply, keepsOthersWaiting);
    const leave = (): void => {
      [holders, waiting] = [holders, waiting].map((all) => all.filter((other) => other !== transfer));
      admitThoseThatFit();
    };
    waiting.push(transfer);
    admitThoseThatFit();
    closed.catch(leave);
    // Once an upload has arrived, any delay is the database's or the bucket's.
    if (reply.request.method !== 'GET')
      reply.request.raw.once('end', () => void whileWaitingFor(closed).catch(() => undefined));
    return holders.includes(transfer) ? null : whileWaitingFor(Promise.race([closed, admitted]));
  };
}

/** Sends a text whose length is known only once it is made. One that must wait is let go, and made again in its turn. */
export async function sendInRoom(
  takeRoom: TakeRoom,
  reply: FastifyReply,
  make: () => Promise<string>,
): Promise<FastifyReply> {
  let text = await make();
  const turn = takeRoom(reply, text.length);
  if (turn) {
    text = '';
    await turn;
    text = await make();
  }
  return reply.send(text);
}

/** For a route's `onRequest`. A body over the route's limit takes no room, as it is refused unread. */
export function roomForBody(takeRoom: TakeRoom): (request: FastifyRequest, reply: FastifyReply) => Promise<void> {
  return async ({ headers, routeOptions: { bodyLimit } }, reply) => {
    const bytes = Number(headers['content-length'] ?? (headers['transfer-encoding'] ? bodyLimit : 0));
    if (bytes <= bodyLimit) await takeRoom(reply, bytes);
  };
}
