import type { ReactNode } from 'react';

import { t } from '@/lib/domain/language';

import { Button, type ButtonProps } from './Button';
import { ErrorText } from './FieldFrame';
import { Row } from './Layout';
import { Sheet, type SheetProps } from './Sheet';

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

interface FormSheetProps extends Pick<SheetProps, 'title' | 'onClose' | 'children'> {
  form: { isDirty: boolean; busy: boolean; problem?: string; submit(): void };
  /** The button that deletes what is being edited. */
  remove?: ButtonProps | null;
  saveID?: string;
}

/** A sheet around a form from `useEditForm`. */
export function FormSheet({ form, remove, saveID, ...sheet }: FormSheetProps): ReactNode {
  const footer = (
    <SaveFooter problem={form.problem} busy={form.busy} onSave={form.submit} testID={saveID}>
      {remove && <Button grow variant="secondary" {...remove} />}
    </SaveFooter>
  );
  return <Sheet {...sheet} dirty={form.isDirty} footer={footer} />;
}
