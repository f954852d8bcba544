import { pipeline, Readable } from 'node:stream';
import { stringify } from 'csv-stringify';
import type { FastifyReply } from 'fastify';

/** `{ minor }` is an amount, written as a plain decimal that a spreadsheet can add up. */
export type CsvCell = string | number | Date | { minor: number } | null;

// A minus sign before a figure is no formula.
const figure = (value: string) => ({ value, escape_formulas: false });

/** Gives the stream for a route to return. Text that a spreadsheet would run as a formula is escaped. */
export function csvDownload(
  reply: FastifyReply,
  fileName: string,
  columns: string[],
  rows: AsyncIterable<CsvCell[]>,
): Readable {
  reply.type('text/csv; charset=utf-8').header('content-disposition', `attachment; filename="${fileName}"`);
  const csv = stringify({
    bom: true,
    header: true,
    columns,
    escape_formulas: true,
    cast: {
      date: date => date.toISOString(),
      number: number => figure(String(number)),
      object: amount => figure((Number(amount.minor) / 100).toFixed(2)),
    },
  });
  // A failure destroys `csv`, which Fastify reports.
  return pipeline(Readable.from(rows), csv, () => {});
}

const BATCH_ROWS = 1000;

/** Reads a long result in batches. `read` gives the rows that follow `last`, in a fixed order. */
export async function* inBatches<Row>(
  read: (last: Row | undefined, limit: number) => Promise<Row[]>,
): AsyncGenerator<Row> {
  let rows: Row[] = [];
  do {
    rows = await read(rows.at(-1), BATCH_ROWS);
    yield* rows;
  } while (rows.length === BATCH_ROWS);
}
