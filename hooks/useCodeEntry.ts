import { useState } from 'react';

import { codeField } from '@/lib/domain/account';
import { requestCode } from '@/lib/sync/account';

import { useMutation } from './useServerCall';

export interface CodeEntry {
  /** For a `CodeField`. */
  field: { onChange(code: string): void; onComplete(code: string): void; error?: string; hint?: string };
  submit(): void;
  isSubmitting: boolean;
  resend(): void;
  isResending: boolean;
}

/** Checks a code that was mailed to `email` and hands it to `verify`, whose failure is shown beside the field. */
export function useCodeEntry(email: string, verify: (code: string) => Promise<void>): CodeEntry {
  const [code, setCode] = useState('');
  const entry = useMutation({
    async mutationFn(typed: string) {
      const { data, error } = codeField.safeParse(typed);
      if (error) throw new Error(error.issues[0].message);
      await verify(data);
    },
  });
  const resend = useMutation({ mutationFn: () => requestCode(email), onMutate: () => entry.reset() });
  const submit = (typed: string): void => {
    if (!entry.isPending) entry.mutate(typed);
  };
  return {
    field: {
      onChange: setCode,
      onComplete: submit,
      error: (entry.error ?? resend.error)?.message,
      hint: resend.isSuccess ? 'A new code is on its way.' : undefined,
    },
    submit: () => submit(code),
    isSubmitting: entry.isPending,
    resend: () => resend.mutate(),
    isResending: resend.isPending,
  };
}
