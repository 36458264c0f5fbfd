// Says where in the treatment a photo belongs. Its date decides, unless the wearer has filed it by hand.
import { t } from '../language';
import type { Photo } from '../records/photos';
import type { LocalDate } from '../time/dates';
import { fromIso } from '../time/units';
import { dateAt, isKnownZone, type Zone } from '../time/zones';
import { treatmentOn } from '../treatment/day';
import type { Treatment, TreatmentSeries } from '../treatment/treatment';
import { alignerName } from '../treatment/wording';

export interface PhotoPlace {
  series: TreatmentSeries;
  /** The aligner's. It is 0 before the treatment starts, and with retainers. */
  number: number;
}

export function zoneTaken({ takenTz }: Pick<Photo, 'takenTz'>, fallback: Zone): Zone {
  return takenTz && isKnownZone(takenTz) ? takenTz : fallback;
}

/** The date where it was taken. */
export function dateTaken(photo: Pick<Photo, 'takenAt' | 'takenTz'>, fallbackZone: Zone): LocalDate {
  return dateAt(fromIso(photo.takenAt), zoneTaken(photo, fallbackZone));
}

export function placeOn(treatment: Treatment, date: LocalDate): PhotoPlace {
  const { series, aligner } = treatmentOn(treatment, date);
  return { series, number: aligner?.number ?? 0 };
}

export function placeOf(treatment: Treatment, photo: Photo): PhotoPlace {
  const date = dateTaken(photo, treatment.zone);
  const series = treatment.series.find(({ id, isPlan }) => (photo.seriesId ? id === photo.seriesId : isPlan));
  // Release 1.0 filed the photos from before the plan under its first aligner.
  const predatesPlan = !photo.filed && photo.stageNumber === 1 && date < treatment.startDate;
  if (!series || photo.filed === 'by-date' || predatesPlan) return placeOn(treatment, date);
  return { series, number: series.kind === 'aligners' && photo.filed !== 'as-before' ? photo.stageNumber : 0 };
}

/** What a record stores of a place. */
export function placeFields({ series, number }: PhotoPlace): Pick<Photo, 'seriesId' | 'stageNumber'> {
  return { seriesId: series.isPlan ? null : series.id, stageNumber: Math.max(1, number) };
}

export function placeKey({ series, number }: PhotoPlace): string {
  return series.isPlan ? String(number) : `${series.id}.${number}`;
}

/** `Before`, `Aligner 3`, `Refinement aligner 3`, `Night retainers`. No two places share one. */
export function placeName(treatment: Treatment, { series, number }: PhotoPlace): string {
  if (number === 0) return series.isPlan ? t('Before', { context: 'photos from before the treatment' }) : series.name;
  const firstRefinements = treatment.series.find(({ kind, isPlan }) => kind === 'aligners' && !isPlan);
  return series.isPlan || series === firstRefinements
    ? alignerName(series, number)
    : t('{series}, aligner {number}', { series: series.name, number });
}

/** In treatment order. `current` is among them even if its series has since been shortened. */
export function everyPlace(treatment: Treatment, current: PhotoPlace): PhotoPlace[] {
  return treatment.series.flatMap((series) => {
    const last = Math.max(series.alignerCount, series === current.series ? current.number : 0);
    const first = series.isPlan || series.kind !== 'aligners' ? 0 : 1;
    return Array.from({ length: last - first + 1 }, (_, index) => ({ series, number: first + index }));
  });
}
