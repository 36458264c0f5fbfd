/** Presses that could not be saved yet, as there is no plan or storage has failed. They outlast the process. */
import { spareSlot } from '@/lib/device/storage/spare-slot';
import type { Press } from '@/lib/domain/outside/press';

/** A phone's keystore takes 2 KB, which is about twenty presses. */
const MAX_STORED_LENGTH = 2000;

let waiting: Press[] | undefined;

export async function waitingPresses(): Promise<Press[]> {
  return (waiting ??= await spareSlot
    .read()
    .then((text): Press[] => JSON.parse(text ?? '[]'))
    .catch(() => []));
}

export async function setWaitingPresses(presses: Press[]): Promise<void> {
  waiting = presses;
  const stored = [...presses];
  while (JSON.stringify(stored).length > MAX_STORED_LENGTH) stored.shift();
  // Should this fail too, they are still in memory, and the wearer has been told each one's time.
  await spareSlot.write(stored.length > 0 ? JSON.stringify(stored) : null).catch(() => undefined);
}
