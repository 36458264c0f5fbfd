import { type MediaStore, objectName } from '@/backend/media/store';

export function memoryStore(objects = new Map<string, Buffer>()): MediaStore {
  return {
    put: async (userId, key, bytes) => void objects.set(objectName(userId, key), Buffer.from(bytes)),
    get: async (userId, key) => objects.get(objectName(userId, key)) ?? null,
    remove: async (userId, key) => void objects.delete(objectName(userId, key)),
  };
}
