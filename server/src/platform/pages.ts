export interface Page<Row> {
  items: Row[];
  nextCursor?: string;
}

/** From a query that asked for one row more than `limit`. The cursor is the id of the page's last row. */
export function pageOf<Row extends { id: string }>(rows: Row[], limit: number): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? items.at(-1)?.id : undefined };
}
