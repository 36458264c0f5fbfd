import { z } from 'zod';

import { asciiDigits } from './typed-numbers';

export const PASSWORD_LENGTH = { min: 8, max: 256 } as const;
export const CODE_LENGTH = 6;

const ADDRESS_MESSAGE = 'Enter an email address, such as name@example.com.';
const PASSWORD_MESSAGE = `Use ${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters.`;
const CODE_MESSAGE = 'Enter the six digits from the email.';

export const emailField = z
  .string(ADDRESS_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, { error: ADDRESS_MESSAGE, abort: true })
  .regex(z.regexes.html5Email, ADDRESS_MESSAGE);

export const passwordField = z
  .string(PASSWORD_MESSAGE)
  .min(PASSWORD_LENGTH.min, PASSWORD_MESSAGE)
  .max(PASSWORD_LENGTH.max, PASSWORD_MESSAGE);

export const codeField = z
  .string(CODE_MESSAGE)
  .overwrite((code) => asciiDigits(code).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, CODE_MESSAGE);

export const credentialsSchema = z.object({ email: emailField, password: passwordField });

export interface AccountUser {
  id: string;
  email: string;
  emailVerified: boolean;
  hasPassword: boolean;
}

export interface SignInReply {
  accessToken: string;
  refreshToken: string;
  user: AccountUser;
}
