import { stageOn, stageSchedule, stagesIn } from '../plan/schedule';
import { type Edit, Refusal } from '../records/context';
import type { Photo } from '../records/photos';
import { planOf } from '../records/settings';
import { toIso } from '../time/units';
import { todayFor } from '../wear/view';
import { type DateClues, whenTaken } from './taken';
import { uploadedIn } from './uploads';

type Sealed = Pick<Photo, 'ivB64' | 'keyId' | 'width' | 'height'>;

/** Files the photo under the aligner that was worn when it was taken. */
export function addPhoto(id: string, sealed: Sealed, clues: DateClues): Edit {
  return (records, { now, deviceZone }) => {
    const plan = planOf(records);
    if (!plan) throw new Refusal('Set up your plan before adding photos.');
    const { at, zone } = whenTaken(clues, now, deviceZone);
    const stage = stageOn(stageSchedule(plan, stagesIn(records.Stage), deviceZone), todayFor(plan, at, zone));
    const data = { ...sealed, stageNumber: stage.number, takenAt: toIso(at), takenTz: zone, mediaKey: id };
    return [{ entity: 'Photo', id, data }];
  };
}

export function movePhoto(id: string, stageNumber: number): Edit {
  return ({ Photo: photos }) => {
    const photo = photos.get(id);
    if (!photo) throw new Refusal('This photo has been deleted.');
    if (photo.data.stageNumber === stageNumber) return [];
    // This edit may outrank a deletion made elsewhere, which took the server's bytes with it.
    return [{ entity: 'Photo', id, data: { ...photo.data, stageNumber } }, uploadedIn(id).set(null)];
  };
}

export function deletePhoto(id: string): Edit {
  return () => [{ entity: 'Photo', id, data: null }];
}
