import { serialQueue } from '@/lib/domain/serial-queue';

import { HttpError } from '../http/errors';

export const EXPORTS = { running: 2, inAll: 12, perUser: 4 } as const;

export type TakeTurn = <Result>(userId: string, work: () => Promise<Result>) => Promise<Result>;

/** Bounds memory and processor use. One user's exports share a lane, so nobody can occupy them all. */
export function exportTurns(): TakeTurn {
  const lanes = Array.from({ length: EXPORTS.running }, () => ({ inTurn: serialQueue(), users: [] as string[] }));

  return async (userId, work) => {
    const users = lanes.flatMap((lane) => lane.users);
    if (users.length >= EXPORTS.inAll || users.filter((user) => user === userId).length >= EXPORTS.perUser) {
      throw new HttpError(429, 'timelapse_busy', 'The server is busy with other time-lapses. Try again in a minute.');
    }
    const lane =
      lanes.find((candidate) => candidate.users.includes(userId)) ??
      lanes.reduce((shortest, other) => (other.users.length < shortest.users.length ? other : shortest));
    lane.users.push(userId);
    try {
      return await lane.inTurn(work);
    } finally {
      lane.users.shift();
    }
  };
}
