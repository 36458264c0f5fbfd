/** Every key that the app stores. All of a wearer's data is under `wearerPrefix`, so a wipe misses none. */
export const STORAGE_KEYS = {
  /** Whose records are open. */
  account: 'account',
  /** The user of a sign-in that has yet to bring this device's records along. */
  joining: 'joining',
  /** The server that the wearer chose for signing in. */
  server: 'server',
  /** The language that the wearer chose, in place of the device's. */
  language: 'language',
  /** Whose events are in the phone's calendar. It outlasts a wipe until they are removed, which a restart may finish. */
  calendarEvents: 'calendar-events',
  everyWearer: 'wearer.',
  wearerPrefix: (userId: string): string => `wearer.${userId}.`,
  /** The account's email address, which outlasts a forced sign-out. */
  address: (userId: string): string => `wearer.${userId}.address`,
  /** The account's server. */
  home: (userId: string): string => `wearer.${userId}.home`,
  header: (userId: string): string => `wearer.${userId}.header`,
  shardPrefix: (userId: string): string => `wearer.${userId}.shard.`,
} as const;

/** Every name in the keystore. */
export const SECRET_NAMES = {
  tokens: 'tokens',
  deviceProofs: 'device-proofs',
  /** Presses that could not be saved yet. A browser keeps these in localStorage. */
  waitingPresses: 'spare-slot',
  /** This device's id in that account. */
  deviceId: (userId: string): string => `device-id.${userId}`,
  /** All of a wearer's photo keys in one entry, since a keystore cannot be listed for a wipe. */
  photoKeys: (userId: string): string => `photo-keys.${userId}`,
} as const;
