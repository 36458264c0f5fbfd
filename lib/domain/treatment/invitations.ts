/** The two things that Today offers once and never insists on. Each device keeps its own note of them. */
import { type Edit, localValue, type Records } from '../records/records';
import { fromIso, type Instant } from '../time/units';
import { dateAt } from '../time/zones';
import { justFinished } from './progress';
import type { Treatment, TreatmentSeries } from './treatment';

const changeAnsweredAt = localValue<Instant>('changeAnsweredAt');
const finishSeen = localValue<string>('finishSeen');

/** Saved with the answer to a change, so that undoing the answer takes the offer with it. */
export const offerPhoto: Edit = (_, { now }) => [changeAnsweredAt.set(now)];
export const closePhotoOffer: Edit = () => [changeAnsweredAt.set(null)];

/** For the rest of that day, unless it has a photo. */
export function offersPhoto({ today, zone }: Treatment, records: Pick<Records, 'Local' | 'Photo'>): boolean {
  const answeredAt = changeAnsweredAt.read(records);
  if (answeredAt === null || dateAt(answeredAt, zone) !== today) return false;
  return !records.Photo.rows().some(({ data }) => dateAt(fromIso(data.takenAt), zone) === today);
}

export function closeFinish({ id }: TreatmentSeries): Edit {
  return () => [finishSeen.set(id)];
}

export function unseenFinish(treatment: Treatment, records: Pick<Records, 'Local'>): TreatmentSeries | null {
  const series = justFinished(treatment);
  return series && series.id !== finishSeen.read(records) ? series : null;
}
