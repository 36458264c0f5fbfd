// Checks a record's data against its schema, and keeps whatever a later release has added to it.
import type { z } from 'zod';

import { isSameValue } from './changed-fields';
import { ENTITIES, type Entity } from './entities';
import { CHOICE_NAME, isKnown } from './fields';
import { type MergeRules, mergeRules } from './merge-rules';
import { ENTITY_SCHEMAS } from './schemas';

/** How much of one record's JSON may be unknown to this release. */
export const MAX_UNKNOWN_CHARACTERS = 16_000;
const MAX_DEPTH = 10;

export type Fields = Record<string, unknown>;
type CheckedContent = { ok: true; data: Fields } | { ok: false; field: string; message: string };

export function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** As JSON would give it back. */
export function withoutUndefined(data: Fields): Fields {
  return Object.fromEntries(Object.entries(data).filter(([, value]) => value !== undefined));
}

function isDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((part) => isDeeperThan(levels - 1, part));
}

/** Puts back into `parsed` what the schema left out of it, at any depth, and lists those names and values. */
function restoreUnknown(given: unknown, parsed: unknown): unknown[] {
  if (typeof given !== 'object' || typeof parsed !== 'object' || !given || !parsed) return [];
  const restored: unknown[] = [];
  for (const [name, value] of Object.entries(given)) {
    if (Object.hasOwn(parsed, name)) restored.push(...restoreUnknown(value, (parsed as Fields)[name]));
    else if (name !== '__proto__') restored.push(name, ((parsed as Fields)[name] = value));
  }
  return restored;
}

function withinLimits(data: Fields, unknown: unknown[]): CheckedContent {
  if (unknown.length === 0) return { ok: true, data };
  if (!isDeeperThan(MAX_DEPTH, unknown) && JSON.stringify(unknown).length <= MAX_UNKNOWN_CHARACTERS)
    return { ok: true, data };
  const message = `Unknown fields may hold at most ${MAX_UNKNOWN_CHARACTERS} characters, ${MAX_DEPTH} levels deep.`;
  return { ok: false, field: 'data', message };
}

/** Where the shape depends on the record's `kind`, nothing can be said about a kind from a later release. */
function isOfLaterKind({ kind }: Fields, { issues: [issue] }: z.ZodError): boolean {
  return (
    issue.code === 'invalid_union' && issue.path[0] === 'kind' && typeof kind === 'string' && CHOICE_NAME.test(kind)
  );
}

/** Known fields come out in canonical form, and unknown ones as they were. */
export function checkContent(entity: string, data: unknown): CheckedContent {
  if (!isFields(data)) return { ok: false, field: 'data', message: 'The data must be an object.' };
  if (!isKnown(ENTITIES, entity)) return withinLimits(data, [data]);
  const parsed = ENTITY_SCHEMAS[entity].safeParse(data);
  if (parsed.success) return withinLimits(parsed.data, restoreUnknown(data, parsed.data));
  if (isOfLaterKind(data, parsed.error)) return withinLimits(data, [data]);
  const [{ path, message }] = parsed.error.issues;
  return { ok: false, field: path.join('.'), message };
}

export function mergeRulesOf(entity: string): MergeRules {
  return (isKnown(ENTITIES, entity) && mergeRules.get(ENTITY_SCHEMAS[entity])) || {};
}

/** False for a record that this release can only carry. A later release may have raised a limit, which does no harm. */
export function isReadable(entity: string, data: object): boolean {
  if (!isKnown(ENTITIES, entity)) return false;
  const { error } = ENTITY_SCHEMAS[entity].safeParse(data);
  return !error || error.issues.every(({ code }) => code === 'too_big');
}

/**
 * Checks a record's new data. Unknown fields that the edit left out are kept, and so is a value past this release's
 * limits that the edit did not touch. `before` is the old data in the same canonical form, to compare with.
 */
export function checkEdit(
  entity: Entity,
  held: Fields | undefined,
  edited: Fields,
): CheckedContent & { before: Fields } {
  if (!held) return { ...checkContent(entity, edited), before: {} };
  const schema = ENTITY_SCHEMAS[entity];
  const known: Fields = schema.safeParse(held).data ?? held;
  const unknown = Object.entries(held).filter(([name]) => !Object.hasOwn(known, name));
  const [before, data] = [
    { ...held, ...known },
    { ...Object.fromEntries(unknown), ...edited },
  ];
  const checked = checkContent(entity, data);
  if (checked.ok) return { ...checked, before };
  const isInherited = ({ code, path }: z.core.$ZodIssue): boolean =>
    code === 'too_big' && isSameValue(held[String(path[0])], data[String(path[0])]);
  return schema.safeParse(data).error?.issues.every(isInherited) ? { ok: true, data, before } : { ...checked, before };
}
