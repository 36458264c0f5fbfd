import { type ReactNode, useState } from 'react';

import { Text } from '@/components/ui/Text';
import { useUndoOffer } from '@/hooks/useUndo';
import { useWearView } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';
import type { LocalDate } from '@/lib/domain/time/dates';
import { forgottenBetween } from '@/lib/domain/wear/questions/forgotten';

import { ForgottenQuestion } from './ForgottenQuestion';
import { RepairReceipt } from './RepairReceipt';

/** For a sheet: asks in turn about each forgotten stretch on these dates. It draws nothing when there are none. */
export function OpenQuestions({ first, last }: { first: LocalDate; last: LocalDate }): ReactNode {
  const view = useWearView();
  const offer = useUndoOffer((state) => state.offer);
  const [offerAtOpening] = useState(offer);
  if (!view) return null;
  const [next, ...later] = forgottenBetween(view, first, last);
  return (
    <>
      {offer && offer !== offerAtOpening && <RepairReceipt offer={offer} withUndo />}
      {next && <ForgottenQuestion view={view} forgotten={next} />}
      {later.length > 0 && (
        <Text variant="caption">
          {t('{questions, plural, one {# more to answer after this.} other {# more to answer after this.}}', {
            questions: later.length,
          })}
        </Text>
      )}
    </>
  );
}
