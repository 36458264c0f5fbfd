import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { offerUndo, takeBack, type UndoOffer } from '@/hooks/useUndo';
import { t } from '@/lib/domain/language';

import { DayChanges } from './DayChanges';

/** What an answer did to each day. In a sheet, which covers the undo bar, it needs an Undo of its own. */
export function RepairReceipt({ offer, withUndo }: { offer: UndoOffer; withUndo?: boolean }): ReactNode {
  const actions = withUndo ? [{ label: t('Undo'), onPress: () => takeBack(offer), testID: 'undo-answer' }] : [];
  return (
    <Banner
      tone="success"
      title={offer.message}
      actions={actions}
      onDismiss={() => offerUndo(null)}
      testID="repair-receipt"
    >
      <DayChanges days={offer.days ?? []} />
    </Banner>
  );
}
