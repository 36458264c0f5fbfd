// Keeps time-lapses within the server's memory, however many are asked for. Frames may not touch the disk, so each
// export may hold a few megabytes, one export at a time may hold more, and one at a time is encoded.
import { t } from '@/lib/domain/language';
import { serialQueue } from '@/lib/domain/serial-queue';
import { MB } from '@/lib/domain/sizes';

import { HttpError } from '../http/errors';

export const EXPORTS = { inAll: 12, perUser: 4, smallBytes: 2 * MB } as const;

/** One export's place among the others. */
interface Turn {
  /** Resolves once this export may hold more than `smallBytes`, which it then may until it ends. */
  becomeLarge(): Promise<void>;
  /** Whether another export is waiting for the memory that this one holds. */
  keepsOthersWaiting(): boolean;
  withEncoder<Result>(work: () => Promise<Result>): Promise<Result>;
}

type TakeTurn = (userId: string, work: (turn: Turn) => Promise<void>) => Promise<void>;

export function exportTurns(): TakeTurn {
  const users: string[] = [];
  /** Those that have asked to be large, in order. The first one is. */
  const large = new Map<Turn, () => void>();
  const withEncoder = serialQueue();
  const admitFirst = (): void => [...large.values()].at(0)?.();

  return async (userId, work) => {
    if (users.length >= EXPORTS.inAll || users.filter((user) => user === userId).length >= EXPORTS.perUser) {
      throw new HttpError(
        429,
        'timelapse_busy',
        t('The server is busy with other time-lapses. Try again in a minute.'),
      );
    }
    const turn: Turn = {
      becomeLarge: () =>
        new Promise((admit) => {
          large.set(turn, admit);
          admitFirst();
        }),
      keepsOthersWaiting: () => large.size > 1 && [...large.keys()][0] === turn,
      withEncoder,
    };
    users.push(userId);
    try {
      await work(turn);
    } finally {
      users.splice(users.indexOf(userId), 1);
      large.delete(turn);
      admitFirst();
    }
  };
}
