import { randomUUID } from 'node:crypto';

import { Paths, putFile } from './expo-file-system';

/** `chosen` is the `{ name, bytes }` that the wearer picks next. Null backs out. */
export const documentPicker = { chosen: null };

/** The file is copied into the cache, and left there. */
export async function getDocumentAsync() {
  const { chosen } = documentPicker;
  documentPicker.chosen = null;
  if (!chosen) return { canceled: true, assets: null };
  const uri = putFile(`${Paths.cache.uri}DocumentPicker/${randomUUID()}`, Buffer.from(chosen.bytes));
  return { canceled: false, assets: [{ uri, name: chosen.name }] };
}

export function reset() {
  documentPicker.chosen = null;
}
