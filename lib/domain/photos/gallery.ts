import { t } from '../language';
import type { Row } from '../records/entities';
import type { LocalDate } from '../time/dates';
import { type Conventions, formatNearDate } from '../time/format';
import type { Treatment } from '../treatment/treatment';
import { dateTaken, type PhotoPlace, placeKey, placeName, placeOf } from './place';

export type PhotoRow = Row<'Photo'>;

/** A photo with its place in the treatment, and the words for it. */
export interface GalleryPhoto extends PhotoRow {
  place: PhotoPlace;
  date: LocalDate;
  /** `Aligner 3`. */
  placeName: string;
  /** `6 Jan`. */
  dateName: string;
  /** `Aligner 3, 6 Jan`, followed by `photo 2` where that alone would fit several. */
  name: string;
}

/** Those of a line's photos that have one place. */
export interface GalleryRun {
  title: string;
  /** False when the place's photos began on an earlier line. */
  isFirst: boolean;
  photos: GalleryPhoto[];
}

function groupedBy<Item>(items: Item[], keyOf: (item: Item) => string): [string, Item[]][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(item);
  }
  return [...groups];
}

/** By series, then aligner, then time, which is the order of a time-lapse. */
export function inTreatmentOrder(
  rows: readonly PhotoRow[],
  treatment: Treatment,
  conventions: Conventions,
): GalleryPhoto[] {
  const timeKey = ({ id, data }: PhotoRow): string => data.takenAt + id;
  const photos = rows
    .map(({ id, updatedAt, data }): GalleryPhoto => {
      const [place, date] = [placeOf(treatment, data), dateTaken(data, treatment.zone)];
      const [where, when] = [placeName(treatment, place), formatNearDate(date, treatment.today, conventions)];
      return { id, updatedAt, data, place, date, placeName: where, dateName: when, name: `${where}, ${when}` };
    })
    .sort(
      (a, b) =>
        treatment.series.indexOf(a.place.series) - treatment.series.indexOf(b.place.series) ||
        a.place.number - b.place.number ||
        (timeKey(a) < timeKey(b) ? -1 : 1),
    );
  for (const [name, namesakes] of groupedBy(photos, (photo) => photo.name)) {
    if (namesakes.length > 1)
      namesakes.forEach((photo, index) => (photo.name = t('{name}, photo {number}', { name, number: index + 1 })));
  }
  return photos;
}

/** Full lines of `columns`, in the order given. One place follows another on the same line, so that none is half empty. */
export function galleryLines(photos: GalleryPhoto[], columns: number): GalleryRun[][] {
  return Array.from({ length: Math.ceil(photos.length / columns) }, (_, line) => {
    const start = line * columns;
    const runs = groupedBy(photos.slice(start, start + columns), (photo) => placeKey(photo.place));
    const previous = start > 0 && placeKey(photos[start - 1].place);
    return runs.map(([key, own]) => ({ title: own[0].placeName, isFirst: key !== previous, photos: own }));
  });
}
