import type { Records } from '../records/records';
import type { Conventions } from '../time/format';
import { todayFor, type Zone } from '../time/zones';
import type { Instant } from '../time/units';
import { type TreatmentDay, treatmentOn } from '../treatment/day';
import type { WearView } from '../wear/view';

/** All that decides what a device's notifications and widgets show. */
export interface AlertSituation {
  records: Records;
  deviceId: string;
  now: Instant;
  zone: Zone;
  conventions: Conventions;
}

/** Alerts are set ahead, so each goes by the treatment at its own time: a pause may begin before it is due. */
export function treatmentAt({ treatment, plan, deviceZone }: WearView, instant: Instant): TreatmentDay {
  return treatmentOn(treatment, todayFor(plan, instant, deviceZone));
}
