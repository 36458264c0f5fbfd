/** A number for each field that has a value. It tells whether the value has changed, and keeps no deleted text. */
export type Fingerprints = Record<string, number>;

/** The 32-bit FNV-1a hash of the value's JSON. An empty field has none. */
export function fingerprintOf(value: unknown): number | undefined {
  if (value === null || value === undefined) return undefined;
  const text = JSON.stringify(value);
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return hash;
}

export function fingerprintsOf(data: object): Fingerprints {
  const fields = Object.entries(data).map(([name, value]) => [name, fingerprintOf(value)]);
  return Object.fromEntries(fields.filter(([, fingerprint]) => fingerprint !== undefined));
}
