import { Readable } from 'node:stream';

import type { FastifyReply } from 'fastify';

import { KB } from '@/lib/domain/sizes';
import { MINUTE, SECOND } from '@/lib/domain/time/units';

import { HttpError } from './errors';

/** A transfer has stalled while it moves less than this. */
const PROGRESS_BYTES = 32 * KB;
const STALL_LIMIT = { alone: 30 * SECOND, withOthersWaiting: 3 * SECOND };
const TRANSFER_LIMIT = 8 * MINUTE;
const CHECK_EVERY = SECOND / 2;

interface WatchedConnection {
  /** Aborts when the connection closes. */
  signal: AbortSignal;
  /** Rejects when the connection closes. */
  closed: Promise<never>;
  /** Suspends the check for a stall during `work`, since that delay is the server's own. */
  whileWaitingFor<Result>(work: Promise<Result>): Promise<Result>;
}

/** Drops an upload or download that has stalled, since it holds memory that others need. */
export function watchConnection({ raw, request }: FastifyReply, keepsOthersWaiting: () => boolean): WatchedConnection {
  const { socket } = request.raw;
  let [movedBefore, stalledFor, transferredFor, isWaiting] = [0, 0, 0, false];
  const timer = setInterval(() => {
    if (isWaiting) return;
    const moved = socket.bytesRead + socket.bytesWritten;
    if (moved - movedBefore >= PROGRESS_BYTES) [movedBefore, stalledFor] = [moved, 0];
    else stalledFor += CHECK_EVERY;
    transferredFor += CHECK_EVERY;
    const stallLimit = STALL_LIMIT[keepsOthersWaiting() ? 'withOthersWaiting' : 'alone'];
    if (stalledFor >= stallLimit || transferredFor >= TRANSFER_LIMIT) socket.destroy();
  }, CHECK_EVERY);

  const closing = new AbortController();
  const closed = new Promise<never>((_, reject) => {
    function onClose(): void {
      clearInterval(timer);
      closing.abort(new HttpError(400, 'cancelled', 'The connection closed before the call was finished.'));
      reject(closing.signal.reason);
    }
    if (socket.destroyed) onClose();
    else raw.once('close', onClose);
  });
  // Every reply closes in the end, also those that nothing is waiting on by then.
  closed.catch(() => undefined);

  return {
    signal: closing.signal,
    closed,
    whileWaitingFor(work) {
      isWaiting = true;
      return work.finally(() => ([isWaiting, stalledFor] = [false, 0]));
    },
  };
}

function* piecesOf(bytes: Buffer): Generator<Buffer> {
  for (let start = 0; start < bytes.length; start += PROGRESS_BYTES)
    yield bytes.subarray(start, start + PROGRESS_BYTES);
}

/** Sent whole, the bytes would count as written at once, and a slow download would look like a stalled one. */
export function sendInPieces(reply: FastifyReply, bytes: Buffer): FastifyReply {
  return reply.header('content-length', bytes.length).send(Readable.from(piecesOf(bytes)));
}
