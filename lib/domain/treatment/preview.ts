import type { Occasion } from '../records/context';
import type { Change } from '../records/entities';
import { planOf } from '../records/settings';
import type { Records } from '../records/table';
import { withChanges } from '../records/with-changes';
import { buildTreatment, sourcesOf, type Treatment } from './treatment';

/** The treatment as it would be once the changes were saved. */
export function treatmentAfter(changes: Change[], records: Records, occasion: Occasion): Treatment | null {
  const changed = withChanges(records, changes);
  const plan = planOf(changed);
  return plan && buildTreatment(sourcesOf(changed, plan), occasion);
}
