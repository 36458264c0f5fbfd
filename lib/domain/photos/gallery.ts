import type { Row } from '../records/entities';
import type { LocalDate } from '../time/dates';
import { fromIso } from '../time/units';
import { dateAt, type Zone } from '../time/zones';

export type PhotoRow = Row<'Photo'>;

export type GalleryLine =
  | { kind: 'heading'; key: string; stageNumber: number; count: number }
  | { kind: 'photos'; key: string; photos: PhotoRow[] };

/** By aligner and then by time, which is the order of a time-lapse. */
export function inTreatmentOrder(photos: readonly PhotoRow[]): PhotoRow[] {
  const timeKey = ({ id, data }: PhotoRow): string => data.takenAt + id;
  return [...photos].sort((a, b) => a.data.stageNumber - b.data.stageNumber || (timeKey(a) < timeKey(b) ? -1 : 1));
}

/** A heading for each aligner, then its photos in lines of `columns`. Keeps the order given. */
export function galleryLines(photos: PhotoRow[], columns: number): GalleryLine[] {
  const byStage = new Map<number, PhotoRow[]>();
  for (const photo of photos) {
    const { stageNumber } = photo.data;
    if (!byStage.has(stageNumber)) byStage.set(stageNumber, []);
    byStage.get(stageNumber)!.push(photo);
  }
  return [...byStage].flatMap(([stageNumber, group]): GalleryLine[] => [
    { kind: 'heading', key: `${stageNumber}`, stageNumber, count: group.length },
    ...Array.from({ length: Math.ceil(group.length / columns) }, (_, line): GalleryLine => {
      return {
        kind: 'photos',
        key: `${stageNumber}.${line}`,
        photos: group.slice(line * columns, (line + 1) * columns),
      };
    }),
  ]);
}

/** The date where it was taken. */
export function dateTaken({ data }: PhotoRow, deviceZone: Zone): LocalDate {
  return dateAt(fromIso(data.takenAt), data.takenTz ?? deviceZone);
}
