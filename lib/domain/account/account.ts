import { z } from 'zod';

import { t } from '../language';
import { asciiDigits } from '../typed-numbers';

export const PASSWORD_LENGTH = { min: 8, max: 256 } as const;
export const CODE_LENGTH = 6;
export const MAX_DEVICE_PROOFS = 8;

const ADDRESS_MESSAGE = { error: () => t('Enter an email address, such as name@example.com.') };
const PASSWORD_MESSAGE = {
  error: () => t('Use {min} to {max} characters.', { min: PASSWORD_LENGTH.min, max: PASSWORD_LENGTH.max }),
};
const NO_PASSWORD_MESSAGE = { error: () => t('Enter your password.') };
const CODE_MESSAGE = { error: () => t('Enter the six digits from the email.') };

export const emailField = z
  .string(ADDRESS_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, { ...ADDRESS_MESSAGE, abort: true })
  .regex(z.regexes.html5Email, ADDRESS_MESSAGE);

export const passwordField = z
  .string(PASSWORD_MESSAGE)
  .min(PASSWORD_LENGTH.min, PASSWORD_MESSAGE)
  .max(PASSWORD_LENGTH.max, PASSWORD_MESSAGE);

export const codeField = z
  .string(CODE_MESSAGE)
  .overwrite((code) => asciiDigits(code).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, CODE_MESSAGE);

/** The rule on length is for choosing a password. One that is too short to be anyone's is simply wrong. */
export const triedPasswordField = z
  .string(NO_PASSWORD_MESSAGE)
  .min(1, NO_PASSWORD_MESSAGE)
  .max(PASSWORD_LENGTH.max, PASSWORD_MESSAGE);

/** The value of one typed field. Throws its message if there is none. */
export function checked(field: z.ZodString, typed: string): string {
  const { data, error } = field.safeParse(typed);
  if (error) throw new Error(error.issues[0].message);
  return data;
}

const inviteField = z.string().max(200).optional();

export const credentialsSchema = z.object({ email: emailField, password: passwordField });
export const signUpSchema = credentialsSchema.extend({ invite: inviteField });
export const logInSchema = z.object({ email: emailField, password: triedPasswordField });
export const mailedCodeSchema = z.object({ email: emailField, code: codeField });

export const codeSignInSchema = mailedCodeSchema.extend({
  /** This and the next show that an unconfirmed account at the address is the caller's own. */
  password: triedPasswordField.optional(),
  deviceProofs: z.array(z.string().max(100)).max(MAX_DEVICE_PROOFS).optional(),
  /** Leaves an unconfirmed account to its author, and makes a new one. */
  startEmpty: z.boolean().optional(),
  /** Refuses to make an account for an address that has none. */
  existingOnly: z.boolean().optional(),
  invite: inviteField,
});

/** The account's password, or a code that was sent to its address. */
export const identityProofSchema = z.object({ password: triedPasswordField.optional(), code: codeField.optional() });

export const accountUserSchema = z.object({
  id: z.guid(),
  email: z.string(),
  emailVerified: z.boolean(),
  hasPassword: z.boolean(),
  /** Someone else has proved to own `email`, so it only serves to sign in with the password. */
  needsAddress: z.boolean().optional(),
});

export const signInReplySchema = z.object({
  accessToken: z.string().min(1),
  refreshToken: z.string().min(1),
  user: accountUserSchema,
  /** For an unconfirmed account: shows later that this device has been signed in to it. */
  deviceProof: z.string().max(100).optional(),
});

/** `if-confirmed` means that the server has paused its mail to other addresses. */
export const codeReplySchema = z.object({ sent: z.literal([true, 'if-confirmed']) });

/** What a server answers to show that it is one of ours. */
export const SERVER_PRODUCT = 'aligner-tracker';

/** A server's origin without the scheme, as a browser shows it. */
export function serverName(origin: string): string {
  return origin.replace(/^https?:\/\//, '');
}

/** Opens Welcome in a browser, and names the server when it is pasted into the phone app. */
export function inviteLink(server: string, invite: string): string {
  return `${server}/welcome?invite=${invite}`;
}

/** The invite in a link, also when the link is pasted with the message around it. */
export function inviteIn(text: string): string | undefined {
  return /[?&]invite=(\w+(\.[\w-]+)?)/.exec(text)?.[1];
}

export type SignUp = z.output<typeof signUpSchema>;
export type MailedCode = z.output<typeof mailedCodeSchema>;
export type CodeSignIn = z.output<typeof codeSignInSchema>;
export type IdentityProof = z.output<typeof identityProofSchema>;
export type AccountUser = z.output<typeof accountUserSchema>;
export type SignInReply = z.output<typeof signInReplySchema>;
export type CodeReply = z.output<typeof codeReplySchema>;
