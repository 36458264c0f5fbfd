import { t } from '../language';
import type { Framing, Photo } from '../records/photos';
import { type Edit, type Records, Refusal } from '../records/records';
import type { LocalDate } from '../time/dates';
import { fromIso, toIso } from '../time/units';
import { dateAt, instantAt, wallTimeAt } from '../time/zones';
import { type Treatment, treatmentOf } from '../treatment/treatment';
import { dateTaken, type PhotoPlace, placeFields, placeKey, placeOn, zoneTaken } from './place';
import { type DateClues, type Taken, whenTaken } from './taken';

type Sealed = Pick<Photo, 'ivB64' | 'keyId' | 'width' | 'height'>;
type Filing = Pick<Photo, 'takenAt' | 'takenTz' | 'filed' | 'seriesId' | 'stageNumber'>;

function filedByDate(treatment: Treatment | null, { at, zone }: Taken): Filing {
  if (!treatment) throw new Refusal(t('Set up your plan before adding photos.'));
  return { takenAt: toIso(at), takenTz: zone, filed: 'by-date', ...placeFields(placeOn(treatment, dateAt(at, zone))) };
}

function findPhoto({ Photo: photos }: Records, id: string): Photo {
  const photo = photos.get(id);
  if (!photo) throw new Refusal(t('This photo has been deleted.'));
  return photo.data;
}

export function addPhoto(id: string, sealed: Sealed, clues: DateClues): Edit {
  return (records, occasion) => {
    const filing = filedByDate(treatmentOf(records, occasion), whenTaken(clues, occasion.now, occasion.deviceZone));
    return [{ entity: 'Photo', id, data: { ...sealed, ...filing, mediaKey: id } }];
  };
}

/** Keeps the time of day, and files the photo under what was worn on the new date. */
export function redatePhoto(id: string, date: LocalDate): Edit {
  return (records, occasion) => {
    const photo = findPhoto(records, id);
    const zone = zoneTaken(photo, occasion.deviceZone);
    if (date > dateAt(occasion.now, zone)) throw new Refusal(t('Choose today or an earlier date.'));
    const at = Math.min(occasion.now, instantAt({ ...wallTimeAt(fromIso(photo.takenAt), zone), date }, zone));
    return [{ entity: 'Photo', id, data: { ...photo, ...filedByDate(treatmentOf(records, occasion), { at, zone }) } }];
  };
}

/** A photo that is moved back to where its date puts it follows its date again. */
export function movePhoto(id: string, place: PhotoPlace): Edit {
  return (records, occasion) => {
    const [photo, treatment] = [findPhoto(records, id), treatmentOf(records, occasion)];
    const fitsDate = treatment && placeKey(placeOn(treatment, dateTaken(photo, treatment.zone))) === placeKey(place);
    const byHand = place.series.isPlan && place.number === 0 ? 'as-before' : 'by-hand';
    return [{ entity: 'Photo', id, data: { ...photo, ...placeFields(place), filed: fitsDate ? 'by-date' : byHand } }];
  };
}

/** With null, the photo is shown and shared whole again. */
export function framePhoto(id: string, framing: Framing | null): Edit {
  return (records) => [{ entity: 'Photo', id, data: { ...findPhoto(records, id), framing } }];
}

export function deletePhoto(id: string): Edit {
  return () => [{ entity: 'Photo', id, data: null }];
}
