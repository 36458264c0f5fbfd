import { type ColumnDefinitionBuilder, type RawBuilder, sql } from 'kysely';

import type { Database } from '../database';

export const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
export const primary = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().primaryKey();
export const fromZero = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().defaultTo(0);

/** Keys compare byte by byte on both engines, which is also the quickest order. */
export function keyType({ sqlite }: Database): RawBuilder<unknown> {
  return sqlite ? sql`text` : sql`text collate "C"`;
}
