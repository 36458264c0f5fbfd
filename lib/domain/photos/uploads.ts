import { type LocalValue, localValue, type Records } from '../records/records';

/** The server's epoch when it was last known to hold this photo's bytes. A restore changes the epoch. */
export function uploadedIn(photoId: string): LocalValue<string> {
  return localValue(`uploaded.${photoId}`);
}

export function isUploaded(records: Records, photoId: string, epoch: string | null): boolean {
  return epoch !== null && uploadedIn(photoId).read(records) === epoch;
}

/** Of the photos whose bytes this device holds, those that the server may lack. */
export function notUploaded(records: Records, heldIds: string[], epoch: string | null): string[] {
  return heldIds.filter((id) => records.Photo.get(id) && !isUploaded(records, id, epoch));
}
