/** Every key that the app stores. All of a wearer's data is under `wearerPrefix`, so a wipe misses none. */
export const STORAGE_KEYS = {
  /** Who is signed in. */
  account: 'account',
  /** Whose events are in the phone's calendar. It outlasts a wipe until they are removed, which a restart may finish. */
  calendarEvents: 'calendar-events',
  everyWearer: 'wearer.',
  wearerPrefix: (userId: string): string => `wearer.${userId}.`,
  /** The account's email address, which outlasts a forced sign-out. */
  address: (userId: string): string => `wearer.${userId}.address`,
  header: (userId: string): string => `wearer.${userId}.header`,
  shardPrefix: (userId: string): string => `wearer.${userId}.shard.`,
} as const;

/** Every name in the keystore. */
export const SECRET_NAMES = {
  tokens: 'tokens',
  /** All of a wearer's photo keys in one entry, since a keystore cannot be listed for a wipe. */
  photoKeys: (userId: string): string => `photo-keys.${userId}`,
} as const;
