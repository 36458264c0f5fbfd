// When two devices have changed one record, each field goes to whoever edited it last. A kind of record that needs
// more than that says so on its schema, with `.register(mergeRules, { … })`.
import { z } from 'zod';

type Fields = Record<string, unknown>;

export interface MergeRules {
  /**
   * The values that were in force before the record was first written, if any were. Writing them down is no edit, so
   * two devices that each change their first setting undo nothing of each other's.
   */
  implied?(written: Fields): Fields | null;
  /** For a field that does not always go by its own edit time: which field's time decides between these two versions. */
  decidedBy?: Record<string, (one: Fields, other: Fields) => string>;
}

export const mergeRules = z.registry<MergeRules>();
