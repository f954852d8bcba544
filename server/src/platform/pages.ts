import { sql, type RawBuilder } from 'kysely';
import type { Tables } from './database';

export interface Page<Row> {
  items: Row[];
  nextCursor?: string;
}

/** From a query that asked for one row more than `limit`. The cursor is the id of the page's last row. */
export function pageOf<Row extends { id: string }>(rows: Row[], limit: number): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? items.at(-1)?.id : undefined };
}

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
