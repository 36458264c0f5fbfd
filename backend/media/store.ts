/** Keeps ciphertext, and knows nothing of photos or quotas. Users' ids and keys are UUIDs, so they are safe in a path. */
export interface MediaStore {
  /** Durable once it resolves. A reader gets the old bytes or the new, never a part. */
  put(userId: string, key: string, bytes: Buffer): Promise<void>;
  /** Null only when there is no such object. */
  get(userId: string, key: string): Promise<Buffer | null>;
  /** Removing what is not there succeeds. */
  remove(userId: string, key: string): Promise<void>;
}

export function objectName(userId: string, key: string): string {
  return `${userId}_${key}`;
}
