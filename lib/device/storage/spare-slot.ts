import { secrets } from './secrets';

/** Room for one short text that does not depend on the storage which holds the records. */
export interface SpareSlot {
  read(): Promise<string | null>;
  /** Null empties it. */
  write(text: string | null): Promise<void>;
}

const NAME = 'spare-slot';

export const spareSlot: SpareSlot = {
  read: () => secrets.read(NAME),
  write: (text) => (text === null ? secrets.remove(NAME) : secrets.write(NAME, text)),
};
