import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useConventions, useDeviceZone, useNow } from '@/hooks/useClock';
import { useAllRecords, useTreatment } from '@/hooks/useRecords';
import { type Edit, type Occasion, Refusal } from '@/lib/domain/records/context';
import type { Records } from '@/lib/domain/records/table';
import { effectsOf, marksLost, treatmentAfter } from '@/lib/domain/treatment/edits/preview';
import { nextChangeSentence } from '@/lib/domain/treatment/progress-wording';
import type { Treatment } from '@/lib/domain/treatment/treatment';

/** Any id will do for a record that is never saved, but stages take theirs from it, so it has to be a UUID. */
const UNSAVED_ID = 'ffffffff-ffff-4fff-8fff-ffffffffffff';

/** Null for an edit that would be refused. Saving it says why. */
function outcomeOf(edit: Edit, records: Records, occasion: Occasion): Treatment | null {
  try {
    return treatmentAfter(edit(records, occasion), records, occasion);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** The treatment once an edit was saved, what that would do to past aligners, and the marks that it would remove. */
export function useOutcome(edit: Edit): { outcome: Treatment | null; effects: string[]; lost: string[] } {
  const records = useAllRecords();
  const treatment = useTreatment();
  const occasion = { now: useNow(), deviceZone: useDeviceZone(), deviceId: '', newId: () => UNSAVED_ID };
  const outcome = records ? outcomeOf(edit, records, occasion) : null;
  if (!treatment || !outcome) return { outcome, effects: [], lost: [] };
  return { outcome, effects: effectsOf(treatment, outcome), lost: marksLost(treatment, outcome) };
}

/** Says what a form's edit would do before it is saved: which aligner would be in, and what becomes of past ones. */
export function NextChangePreview({ edit }: { edit: Edit }): ReactNode {
  const conventions = useConventions();
  const { outcome, effects, lost } = useOutcome(edit);
  const message = [outcome && nextChangeSentence(outcome, conventions), ...effects, ...lost].filter(Boolean).join('\n');
  return message ? <Banner icon="event" message={message} testID="next-change" /> : null;
}

/** For a form that is not about the next change. It shows nothing unless aligners would lose or gain days. */
export function EffectsPreview({ edit }: { edit: Edit }): ReactNode {
  const { effects } = useOutcome(edit);
  return effects.length > 0 ? <Banner tone="warning" message={effects.join('\n')} testID="edit-effects" /> : null;
}
