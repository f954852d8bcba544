import { afterAll } from 'vitest';
import { createDatabaseOn, openScratchDatabase } from '../scratchDatabase';

export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** An empty database on the server at TEST_DATABASE_URL. */
export const createPostgresDatabase = () => createDatabaseOn(process.env.TEST_DATABASE_URL);

let opened;

afterAll(async () => (await opened)?.discard());

/** One database for each test file, put back to its freshly migrated state for each test. */
export async function freshDatabase() {
  const { database, url, reset } = await (opened ??= openScratchDatabase(process.env.TEST_DATABASE_URL));
  await reset();
  return { ...database, url };
}
