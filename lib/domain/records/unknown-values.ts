declare const fromLaterRelease: unique symbol;

/**
 * A choice that a later release added, such as a new expense category. It is no key of a table of labels or colours,
 * so code that looks one up does not compile until it has said what to do with it.
 */
export type UnknownValue = string & { readonly [fromLaterRelease]: true };

export function isKnown<Known extends string>(known: readonly Known[], value: string): value is Known {
  return (known as readonly string[]).includes(value);
}

/** The value, or the choice that stands in for it on screen. The record keeps its own. */
export function knownOr<Known extends string>(known: readonly Known[], value: string, standIn: NoInfer<Known>): Known {
  return isKnown(known, value) ? value : standIn;
}
