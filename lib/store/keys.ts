/** Every key that the app stores. All of a wearer's data is under `wearerPrefix`, so a wipe misses none. */
export const STORAGE_KEYS = {
  /** Who is signed in. */
  account: 'account',
  wearerPrefix: (userId: string): string => `wearer.${userId}.`,
  header: (userId: string): string => `wearer.${userId}.header`,
  shardPrefix: (userId: string): string => `wearer.${userId}.shard.`,
} as const;

/** Every name in the keystore. */
export const SECRET_NAMES = {
  tokens: 'tokens',
  /** All of a wearer's photo keys in one entry, since a keystore cannot be listed for a wipe. */
  photoKeys: (userId: string): string => `photo-keys.${userId}`,
} as const;
