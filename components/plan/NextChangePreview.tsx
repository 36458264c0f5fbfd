import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useConventions, useDeviceZone, useNow } from '@/hooks/useClock';
import { useAllRecords } from '@/hooks/useRecords';
import { type Edit, type Occasion, Refusal } from '@/lib/domain/records/context';
import type { Records } from '@/lib/domain/records/table';
import { treatmentAfter } from '@/lib/domain/treatment/preview';
import { nextChangeSentence } from '@/lib/domain/treatment/progress-wording';
import type { Treatment } from '@/lib/domain/treatment/treatment';

/** Null for an edit that would be refused. Saving it says why. */
function outcomeOf(edit: Edit, records: Records, occasion: Occasion): Treatment | null {
  try {
    return treatmentAfter(edit(records, occasion), records, occasion);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** Says which aligner would be in, and when the next is due, if a form's edit were saved. */
export function NextChangePreview({ edit }: { edit: Edit }): ReactNode {
  const records = useAllRecords();
  const occasion = { now: useNow(), deviceZone: useDeviceZone(), deviceId: '', newId: () => '' };
  const conventions = useConventions();
  const outcome = records && outcomeOf(edit, records, occasion);
  const sentence = outcome && nextChangeSentence(outcome, conventions);
  return sentence ? <Banner icon="event" message={sentence} testID="next-change" /> : null;
}
