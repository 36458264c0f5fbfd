import type { ReactNode } from 'react';

import { t } from '@/lib/domain/language';

import { Button } from './Button';
import { ErrorText } from './FieldFrame';
import { Row } from './Layout';

interface SaveFooterProps {
  /** Why the last save failed. */
  problem?: string;
  busy: boolean;
  onSave(): void;
  /** Buttons that go before Save. */
  children?: ReactNode;
  testID?: string;
}

/** The foot of a sheet that holds a form. */
export function SaveFooter({ problem, busy, onSave, children, testID }: SaveFooterProps): ReactNode {
  return (
    <>
      <ErrorText message={problem} />
      <Row wrap>
        {children}
        <Button grow label={t('Save')} busy={busy} onPress={onSave} testID={testID} />
      </Row>
    </>
  );
}
