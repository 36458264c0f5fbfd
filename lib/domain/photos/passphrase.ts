import { z } from 'zod';

import { t } from '../language';
import { base64Field } from '../records/fields';

export const PASSPHRASE_LENGTH = { min: 10, max: 256 } as const;

/** What new keys are wrapped with. Each PhotoKey record names its own, so these can rise later. */
export const KEY_DERIVATION = { memoryKiB: 65_536, passes: 3, lanes: 1 } as const;

/** The same on every keyboard, also one that adds a space after a suggested word. */
export function canonicalPassphrase(typed: string): string {
  return typed.normalize('NFKC').trim();
}

const LENGTH_MESSAGE = {
  error: () =>
    t('Use {min} to {max} characters. A few unrelated words work well.', {
      min: PASSPHRASE_LENGTH.min,
      max: PASSPHRASE_LENGTH.max,
    }),
};
const typedField = z.string().overwrite(canonicalPassphrase);

export const newPassphraseSchema = z
  .object({
    passphrase: typedField.min(PASSPHRASE_LENGTH.min, LENGTH_MESSAGE).max(PASSPHRASE_LENGTH.max, LENGTH_MESSAGE),
    repeated: typedField,
  })
  .refine(({ passphrase, repeated }) => passphrase === repeated, {
    path: ['repeated'],
    error: () => t('The two passphrases differ. Type the same one twice.'),
  });

export const unlockSchema = z.object({
  passphrase: typedField.min(1, { error: () => t('Enter your recovery passphrase.') }),
});

/** A passphrase, hashed as the account's password is, and then again with this salt. */
export const passwordCheckSchema = z.object({ saltB64: base64Field.length(24), digestB64: base64Field });
export type PasswordCheck = z.output<typeof passwordCheckSchema>;
