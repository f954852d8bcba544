import { MARKETS } from '@homebaker/domain';
import { readPhone } from '@homebaker/domain/phone';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../platform/context';
import type { Tables } from '../platform/database';

/** Keeps the rows that sort after the cursor's row. Use `<` for a list in descending order. */
export function pastCursor(
  table: keyof Tables,
  columns: string[],
  direction: '<' | '>',
  cursor: string | number | undefined,
): RawBuilder<boolean> {
  const key = sql.join(columns.map(column => sql.ref(`${table}.${column}`)));
  return cursor
    ? sql`(${key}) ${sql.raw(direction)} (select ${key} from ${sql.table(table)} where id = ${cursor})`
    : sql`true`;
}

/** A pattern for `ilike` in which typed `%` and `_` stay text, and either kind of apostrophe matches both. */
export const containing = (typed: string): string =>
  `%${typed.replace(/[\\%_]/g, '\\$&').replace(/['’]/g, '_')}%`;

/** The number that a search holds, in the form in which numbers are stored. */
export function phoneIn(ctx: Context, typed: string): string | undefined {
  const phone = readPhone(typed, MARKETS[ctx.config.CURRENCY].country);
  return phone.ok ? phone.value : undefined;
}
