import path from 'node:path';

import { format, resolveConfig } from 'prettier';
import { z } from 'zod';

import { CODE_LIFE } from '@/backend/auth/codes';
import { SIGN_IN_LIFE } from '@/backend/auth/sign-ins';
import { ADDRESS_LIMITS } from '@/backend/auth/throttle';
import { ACCESS_TOKEN_LIFE } from '@/backend/auth/tokens';
import { MAX_BODY_BYTES } from '@/backend/http/app';
import { readSettings } from '@/backend/settings';
import { MAX_ACCOUNT_BYTES, MAX_RECORDS_PER_ACCOUNT } from '@/backend/sync/apply';
import { MAX_PULL_CHARACTERS, MAX_PULL_RECORDS } from '@/backend/sync/pull';
import { MAX_PUSH_BYTES } from '@/backend/sync/routes';
import { EXPORTS } from '@/backend/timelapse/turns';
import * as photos from '@/lib/domain/photos/limits';
import { SINGLETONS } from '@/lib/domain/records/entities';
import { ENTITY_SCHEMAS } from '@/lib/domain/records/schemas';
import { MAX_PUSH_RECORDS, MAX_STAMP_AHEAD } from '@/lib/domain/records/sync-record';
import { formatMegabytes as megabytes } from '@/lib/domain/sizes';
import { DAY, MINUTE } from '@/lib/domain/time/units';

import { ROOT } from '../project';
import { describeApi, type Endpoint, type JsonSchema } from './describe';

export const API_PAGE = path.join(ROOT, 'docs', 'api.md');

const FORMATS: Record<string, string> = { 'date-time': 'instant', date: 'date', uuid: 'UUID', base64: 'base64' };

const code = (text: unknown): string => `\`${text}\``;
const figure = (count: number): string => count.toLocaleString('en-GB');
const minutes = (ms: number): string => `${ms / MINUTE} minutes`;

function table(heading: string[], rows: string[][]): string {
  return [heading, heading.map(() => '-'), ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}

function range(min: number | undefined, max: number | undefined, unit = ''): string {
  if (max === undefined) return '';
  return `, ${min === undefined ? 'up' : figure(min)} to ${figure(max)}${unit}`;
}

function kindOf(schema: JsonSchema): string {
  const choices = schema.anyOf?.filter(({ type }) => type !== 'null');
  if (choices) return kindOf(choices[0]);
  const values = schema.enum ?? (schema.const === undefined ? null : [schema.const]);
  if (values) return values.map(code).join(', ');
  if (schema.format && schema.format in FORMATS) return FORMATS[schema.format];
  if (schema.type === 'array') {
    const fields = Object.keys((schema.items as JsonSchema).properties ?? {});
    return `list${fields.length > 0 ? ` of ${code(`{${fields.join(', ')}}`)}` : ''}${range(undefined, schema.maxItems)}`;
  }
  if (schema.type === 'string') {
    const pattern = schema.pattern && schema.maxLength === undefined ? ` matching ${code(schema.pattern)}` : '';
    return `text${pattern}${range(schema.minLength, schema.maxLength, ' characters')}`;
  }
  const least = typeof schema.exclusiveMinimum === 'number' ? schema.exclusiveMinimum + 1 : schema.minimum;
  return `${[schema.type].flat()[0]}${range(least, schema.maximum)}`;
}

function fieldRow(name: string, schema: JsonSchema, required: boolean): string[] {
  const fallback = schema.default === undefined ? 'optional' : `default ${code(schema.default)}`;
  return [name, kindOf(schema), required ? 'required' : fallback];
}

function fieldRows({ properties = {}, required = [] }: JsonSchema): string[][] {
  return Object.entries(properties).map(([name, field]) =>
    fieldRow(code(name), field as JsonSchema, required.includes(name)),
  );
}

function fieldTable(rows: string[][]): string {
  return rows.length > 0 ? table(['Field', 'Value', 'Presence'], rows) : '';
}

function endpointSection({
  method,
  path: url,
  summary,
  description,
  security,
  parameters,
  requestBody,
}: Endpoint): string {
  const rows = [
    ...parameters.map(({ name, in: place, schema, required }) =>
      fieldRow(`${code(name)} (${place})`, schema, !!required),
    ),
    ...fieldRows(requestBody?.content['application/json']?.schema ?? {}),
  ];
  const sentences = [`${summary}.`, security && 'Needs a bearer token.', description].filter(Boolean);
  return `### ${code(`${method} ${url}`)}\n\n${sentences.join(' ')}\n\n${fieldTable(rows)}`;
}

function entitySection([name, schema]: [string, z.ZodType]): string {
  const described = z.toJSONSchema(schema, { io: 'input' });
  const forms = described.oneOf ?? described.anyOf ?? [described];
  return `### ${name}\n\n${forms.map((form) => fieldTable(fieldRows(form))).join('\n\nor\n\n')}`;
}

function limitRows(): string[][] {
  const perAddress = ({ most, window }: { most: number; window: number }): string => `${most} in ${minutes(window)}`;
  const limited = '429 `rate_limited`';
  const { bytes, count } = photos.MEDIA_QUOTA;
  return [
    [
      'Calls to `/auth` from one IP address',
      `${readSettings({}).AUTH_REQUESTS_PER_MINUTE} a minute, by default`,
      limited,
    ],
    ['Wrong passwords for one address', perAddress(ADDRESS_LIMITS.wrongPasswords), limited],
    ['Wrong codes for one address', perAddress(ADDRESS_LIMITS.wrongCodes), limited],
    ['Codes sent to one address', perAddress(ADDRESS_LIMITS.codeRequests), limited],
    [
      'Codes to unconfirmed addresses',
      `${readSettings({}).NEW_ADDRESS_MAILS_PER_HOUR} an hour by default, half from one IP address`,
      '`{sent: "if-confirmed"}`',
    ],
    ['Life of a code', minutes(CODE_LIFE), '401 `wrong_code`'],
    ['Life of an access token', minutes(ACCESS_TOKEN_LIFE), '401 `signed_out`'],
    ['Life of a sign-in', `${SIGN_IN_LIFE / DAY} days from its last refresh`, '401 `signed_out`'],
    ['Records in a push', figure(MAX_PUSH_RECORDS), '400 `invalid_request`'],
    ['Size of a push', megabytes(MAX_PUSH_BYTES), '413 `too_large`'],
    ["`updatedAt` ahead of the server's clock", minutes(MAX_STAMP_AHEAD), 'that record: `stamp_ahead`'],
    ['Records in an account, with tombstones', figure(MAX_RECORDS_PER_ACCOUNT), 'that record: `too_many_records`'],
    [
      "An account's records",
      `${megabytes(MAX_ACCOUNT_BYTES.confirmed)}, or ${megabytes(MAX_ACCOUNT_BYTES.unconfirmed)} until its address is confirmed`,
      'that record: `too_many_records`',
    ],
    [
      'A page of a pull',
      `${figure(MAX_PULL_RECORDS)} records, or about ${figure(MAX_PULL_CHARACTERS)} characters`,
      '`hasMore`',
    ],
    ['One photo', megabytes(photos.MAX_MEDIA_BYTES), '413 `too_large`'],
    ["An account's photos", `${megabytes(bytes)}, or ${figure(count)} photos`, '413 `quota_exceeded`'],
    ['A time-lapse', `${photos.MAX_FRAMES} frames, or ${megabytes(photos.MAX_TIMELAPSE_BYTES)}`, '413'],
    ['Time-lapses at once', `${EXPORTS.inAll}, or ${EXPORTS.perUser} from one wearer`, '429 `timelapse_busy`'],
    ['Any other body', `${MAX_BODY_BYTES / 1024} KB`, '413 `too_large`'],
  ];
}

const ERRORS = [
  ['400', '`invalid_request`', 'The body or a parameter is malformed. Nothing changed.'],
  ['401', '`signed_out`', 'The token is missing, expired or ended. Refresh once; if that gets a 401, sign in again.'],
  ['404', '`not_found`', 'There is no such call.'],
  ['410', '`account_deleted`', 'The account was deleted. A device wipes itself on this reply and on no other.'],
  ['413', '`too_large`', 'The body is over its limit.'],
  ['415', '`unsupported_type`', 'The call does not take that `Content-Type`.'],
  ['429', '`rate_limited`', '`Retry-After` gives the wait in seconds.'],
  ['500', '`server_error`', 'The database or the bucket failed. Pushes and uploads are safe to repeat.'],
];

export async function apiPage(): Promise<string> {
  const page = `# HTTP API

[Calls](#calls) · [Errors](#errors) · [Limits](#limits) · [Records](#records). \`npm run docs:api\` generates this page from the server's schemas.

## Write and read a record

Sign in, and take \`accessToken\` from the reply. It lasts 15 minutes.

\`\`\`sh
curl http://localhost:3333/auth/login --json '{"email": "you@example.com", "password": "your password"}'
\`\`\`

Push a record with a new UUID and the present time, and pull everything:

\`\`\`sh
curl http://localhost:3333/sync/push --oauth2-bearer "$TOKEN" --json '{"records": [{
  "entity": "CareEvent", "id": "0b0e6f0c-8a4e-4d0c-9d55-3f1a2b7c9e10", "updatedAt": "2027-01-06T12:00:00Z",
  "data": {"type": "toothbrush", "date": "2027-01-06"}}]}'
curl http://localhost:3333/sync/pull --oauth2-bearer "$TOKEN"
\`\`\`

| What | Form |
|-|-|
| Bodies | JSON, unless a call says otherwise |
| Token | \`Authorization: Bearer <accessToken>\` |
| Instants | ISO 8601. They come back in UTC with milliseconds. |
| Dates | \`YYYY-MM-DD\`. In records, dates and instants lie in the years 2000 to 2099. |
| Language | \`Accept-Language\` chooses that of the messages for wearers |

## Calls

${(await describeApi()).map(endpointSection).join('\n\n')}

## Errors

An error is \`{code, message}\`, and the message is fit to show to the wearer. These can follow any call.

${table(['Status', 'Code', 'Meaning'], ERRORS)}

## Limits

${table(['What', 'Limit', 'Past it'], limitRows())}

## Records

A record is \`{entity, id, updatedAt, deleted, data}\`, and belongs to the token's user. The later \`updatedAt\` wins; a tie goes
to the tombstone, and then by content. A tombstone's \`data\` is \`{}\`. An optional field may be null. Fields, choices, zones and kinds of record that
are not listed here are kept, up to 16,000 characters and 10 levels deep, since they may come from a later release.

The app adds two optional parts, to [merge by field](storage-and-sync.md#merging). \`editTimes\` is stored with the record. \`base\` names the
version that a push was made from, and the push is \`stale\` if the server holds another.

An id is a UUID. ${SINGLETONS.map(code).join(', ')} take the user's id. A \`Stage\` takes the UUIDv5 of its number in the plan id's
namespace. An overrun \`Notification\` takes the id of the session that the Out ended.

${Object.entries(ENTITY_SCHEMAS).map(entitySection).join('\n\n')}
`;
  return format(page, { ...(await resolveConfig(API_PAGE)), parser: 'markdown' });
}
