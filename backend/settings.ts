import path from 'node:path';

import ipaddr from 'ipaddr.js';
import { z } from 'zod';

function wholeNumber(min: number, max: number) {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.string().regex(/^\d+$/, message).transform(Number).pipe(z.number().min(min, message).max(max, message));
}

function address(protocol: RegExp, example: string) {
  return z.url({ protocol, error: `must be an address such as ${example}` });
}

function isProxy(entry: string): boolean {
  if (ipaddr.isValidCIDR(entry)) return ipaddr.parseCIDR(entry)[1] > 0;
  const isAddress = ipaddr.IPv4.isValidFourPartDecimal(entry) || ipaddr.IPv6.isValid(entry);
  return isAddress || ['loopback', 'linklocal', 'uniquelocal'].includes(entry);
}

function isLoopback(host: string): boolean {
  const bare = host.replace(/^\[|\]$/g, '');
  return bare === 'localhost' || (ipaddr.isValid(bare) && ipaddr.process(bare).range() === 'loopback');
}

const S3_NAMES = ['S3_URL', 'S3_KEY', 'S3_SECRET'] as const;

const environmentSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(3333).describe('Port to listen on. Default 3333.'),
  HOST: z.string().default('127.0.0.1').describe('Address to listen on. Default 127.0.0.1; 0.0.0.0 lets phones in.'),
  DATA_DIR: z
    .string()
    .default('./data')
    .describe('Folder for the SQLite file, photos, signing secret and outbox. Default ./data.'),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/database')
    .optional()
    .describe('A postgres:// address. Unset, the database is a SQLite file.'),
  DATABASE_TIMEOUT_SECONDS: wholeNumber(1, 3600)
    .default(20)
    .describe('How long PostgreSQL may stay silent before its connection is replaced. Default 20.'),
  PUBLIC_URL: address(/^https?$/, 'https://aligners.example.org')
    .refine((url) => /^https?:\/\/[^/?#@]+\/?$/i.test(url), 'must be a scheme and a host, with no path')
    .optional()
    .describe('Where wearers reach this server, for invites and links in mail. Default http://HOST:PORT.'),
  SIGN_UP: z
    .enum(['open', 'invite'], 'must be open or invite')
    .optional()
    .describe('open or invite. Default invite once HOST or PUBLIC_URL lets others in.'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host')
    .optional()
    .describe('An smtp:// or smtps:// address. Unset, mail is saved in DATA_DIR/outbox.'),
  MAIL_FROM: z
    .string()
    .regex(/^[^\r\n]*\S@\S[^\r\n]*$/, 'must hold an email address')
    .optional()
    .describe("The sender of mail. Default no-reply@ and PUBLIC_URL's host."),
  S3_URL: address(/^https?$/, 'https://s3.example.org/bucket')
    .optional()
    .describe('Address of an S3-compatible bucket. Unset, photos are kept in DATA_DIR.'),
  S3_KEY: z.string().optional().describe("The bucket's access key."),
  S3_SECRET: z.string().optional().describe("The bucket's secret key."),
  SIGNING_SECRET: z
    .string()
    .min(32, 'must have at least 32 characters')
    .optional()
    .describe('Signs tokens and links. Unset, one is made at first start.'),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine((entries) => entries.every(isProxy), 'must list IP addresses or ranges, such as 127.0.0.1,10.0.0.0/8')
    .optional()
    .describe('Addresses of proxies whose X-Forwarded-For is believed. Default none.'),
  AUTH_REQUESTS_PER_MINUTE: wholeNumber(1, 1_000_000_000)
    .default(120)
    .describe('Calls to /auth that one IP address may make in a minute. Default 120.'),
  NEW_ADDRESS_MAILS_PER_HOUR: wholeNumber(1, 1_000_000_000)
    .default(100)
    .describe('Codes mailed to unconfirmed addresses in an hour; one IP address gets half. Default 100.'),
});

type Environment = z.output<typeof environmentSchema>;
export type Settings = Omit<Environment, 'SIGN_UP'> & { signUp: 'open' | 'invite' };

function letsOthersIn({ HOST, PUBLIC_URL }: Environment): boolean {
  const hosts = PUBLIC_URL ? [HOST, new URL(PUBLIC_URL).hostname] : [HOST];
  return !hosts.every(isLoopback);
}

export const SETTING_HELP = Object.entries(environmentSchema.shape).map(([name, { description }]) => ({
  name,
  description: description ?? '',
}));

/** A reason not to start that the operator can mend. The message is the whole report. */
export class SetupError extends Error {}

/** An empty value counts as unset. Messages never repeat a value, which may hold a password. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(SETTING_HELP.map(({ name }) => [name, environment[name]?.trim() || undefined]));
  const { data, error } = environmentSchema.safeParse(given);
  const problems = error?.issues.map(({ path: [name], message }) => `${String(name)} ${message}.`) ?? [];
  const missing = S3_NAMES.filter((name) => !given[name]);
  if (missing.length > 0 && missing.length < S3_NAMES.length) {
    problems.push(`${missing.join(' and ')} must be set too: a bucket needs ${S3_NAMES.join(', ')}.`);
  }
  if (!data || problems.length > 0) throw new SetupError(problems.join('\n'));
  const signUp = data.SIGN_UP ?? (letsOthersIn(data) ? 'invite' : 'open');
  return { ...data, signUp, DATA_DIR: path.resolve(data.DATA_DIR), PUBLIC_URL: data.PUBLIC_URL?.replace(/\/$/, '') };
}
