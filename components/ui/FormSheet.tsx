import type { ReactNode } from 'react';

import { Button, type ButtonProps } from './Button';
import { SaveFooter } from './SaveFooter';
import { Sheet, type SheetProps } from './Sheet';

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
