import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useConventions } from '@/hooks/useClock';
import { useTreatment } from '@/hooks/useRecords';
import { useTrial } from '@/hooks/useRepair';
import type { Edit } from '@/lib/domain/records/records';
import { effectsOf, marksLost, treatmentAfter } from '@/lib/domain/treatment/edits/preview';
import { nextChangeSentence } from '@/lib/domain/treatment/progress-wording';

/** What an edit would do to past aligners. */
export function useEffectsOf(edit: Edit | null): string[] {
  const [before, after] = [useTreatment(), useTrial(edit, treatmentAfter)];
  return before && after ? effectsOf(before, after) : [];
}

/** Says what a form's edit would do before it is saved: which aligner would be in, and what becomes of past ones. */
export function NextChangePreview({ edit }: { edit: Edit }): ReactNode {
  const conventions = useConventions();
  const [before, after] = [useTreatment(), useTrial(edit, treatmentAfter)];
  if (!after) return null;
  const effects = before ? [...effectsOf(before, after), ...marksLost(before, after)] : [];
  const message = [nextChangeSentence(after, conventions), ...effects].filter(Boolean).join('\n');
  return message ? <Banner icon="event" message={message} testID="next-change" /> : null;
}

/** For a form that is not about the next change. It shows nothing unless aligners would lose or gain days. */
export function EffectsPreview({ edit }: { edit: Edit }): ReactNode {
  const effects = useEffectsOf(edit);
  return effects.length > 0 ? <Banner tone="warning" message={effects.join('\n')} testID="edit-effects" /> : null;
}
