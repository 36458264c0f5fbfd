import { Platform } from 'react-native';

import { expo } from '@/app.json';

const MB = 1024 * 1024;
/** Android reads a row through a cursor window of this size. A larger one can be written, but never read. */
const LARGEST_READABLE = 2 * MB;
const raisedSize = expo.plugins.find(([name]) => name === './plugins/android-build')?.[1].storageMegabytes;
const CAPACITY = Platform.OS === 'android' ? (raisedSize ?? 6) * MB : Infinity;

const values = new Map();
/** iOS keeps what it was asked to write in memory, and reads it back from there, even when the write failed. */
const unsaved = new Map();
const sizeOf = (key, value) => (value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value));

/** The phone's side of AsyncStorage, for looking inside and for causing faults. */
export const disk = {
  values: values as ReadonlyMap<string, string>,
  usedBytes: 0,
  capacityBytes: CAPACITY,
  readsFail: false,
  /** How many more entries can be written or removed before every write fails, as when the app is killed. */
  writesLeft: Infinity,
  /** Changes a value behind the app's back. Undefined removes it. */
  overwrite(key, value) {
    disk.usedBytes += sizeOf(key, value) - sizeOf(key, values.get(key));
    unsaved.delete(key);
    if (value === undefined) values.delete(key);
    else values.set(key, value);
  },
  /** The app's process ends, and only what reached the disk is left. */
  forgetUnsaved: () => unsaved.clear(),
  fill() {
    disk.capacityBytes = disk.usedBytes;
  },
};

function checkReadable() {
  if (disk.readsFail) throw new Error('disk I/O error');
}

function read(key) {
  checkReadable();
  const value = (unsaved.has(key) ? unsaved : values).get(key);
  if (Platform.OS === 'android' && sizeOf(key, value) > LARGEST_READABLE)
    throw new Error('Row too big to fit into CursorWindow requiredPos=0, totalRows=1');
  return value ?? null;
}

function write(key, value) {
  if (disk.writesLeft-- <= 0) throw new Error('disk I/O error');
  if (disk.usedBytes + sizeOf(key, value) - sizeOf(key, values.get(key)) > disk.capacityBytes) {
    if (Platform.OS === 'ios') unsaved.set(key, value);
    throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  }
  disk.overwrite(key, value);
}

/** A transaction on Android. On iOS the entries before a failure stay written. */
function writeMany(entries) {
  if (entries.length === 0) throw new Error('[AsyncStorage] Expected a non-empty array.');
  const before = entries.map(([key]) => [key, values.get(key)]);
  try {
    for (const [key, value] of entries) write(key, value);
  } catch (error) {
    if (Platform.OS === 'android') for (const [key, value] of before) disk.overwrite(key, value);
    throw error;
  }
}

function textOnly(value) {
  if (typeof value !== 'string') throw new Error('[AsyncStorage] The value must be a string.');
  return value;
}

export default {
  getItem: async (key) => read(key) || null,
  multiGet: async (keys) => keys.map((key) => [key, read(key)]),
  async getAllKeys() {
    checkReadable();
    return [...new Set([...values.keys(), ...unsaved.keys()])];
  },
  setItem: async (key, value) => write(key, textOnly(value)),
  multiSet: async (entries) => writeMany(entries.map(([key, value]) => [key, textOnly(value)])),
  removeItem: async (key) => write(key, undefined),
  multiRemove: async (keys) => writeMany(keys.map((key) => [key, undefined])),
};

export function reset() {
  values.clear();
  unsaved.clear();
  Object.assign(disk, { usedBytes: 0, capacityBytes: CAPACITY, readsFail: false, writesLeft: Infinity });
}
