import { Directory, File, Paths } from 'expo-file-system';

import { appendToFile, removeIfThere } from '../files/disk';

/** Each wearer's photos on this device, as ciphertext. */
export interface PhotoFiles {
  ids(userId: string): Promise<string[]>;
  /** Null only when there is none. */
  read(userId: string, id: string): Promise<Uint8Array | null>;
  /** All or nothing. */
  write(userId: string, id: string, bytes: Uint8Array): Promise<void>;
  remove(userId: string, id: string): Promise<void>;
  removeAll(userId: string): Promise<void>;
  /** The picker and the manipulator work through unencrypted files in the cache, and never delete them. */
  removePlainCopies(): Promise<void>;
}

const UNFINISHED = 'unfinished';
export const PICKER_FOLDER = 'ImagePicker';
const PLAIN_FOLDERS = [PICKER_FOLDER, 'ImageManipulator'];

// Worked out at each use: iOS moves the app's folders when it is updated.
const folderOf = (userId: string): Directory => new Directory(Paths.document, 'photos', userId);

export const photoFiles: PhotoFiles = {
  async ids(userId) {
    const folder = folderOf(userId);
    return folder.exists ? folder.list().flatMap(({ name }) => (name === UNFINISHED ? [] : name)) : [];
  },

  async read(userId, id) {
    const file = new File(folderOf(userId), id);
    return file.exists ? file.bytes() : null;
  },

  async write(userId, id, bytes) {
    const [draft, file] = [new File(folderOf(userId), UNFINISHED), new File(folderOf(userId), id)];
    draft.create({ intermediates: true, overwrite: true });
    appendToFile(draft, bytes);
    draft.moveSync(file, { overwrite: true });
  },

  remove: async (userId, id) => removeIfThere(new File(folderOf(userId), id)),
  removeAll: async (userId) => removeIfThere(folderOf(userId)),
  removePlainCopies: async () => PLAIN_FOLDERS.forEach((name) => removeIfThere(new Directory(Paths.cache, name))),
};
