import { Migrator, sql, type Migration } from 'kysely';
import type { Db } from '../platform/database';
import { installJobTables } from '../platform/jobs';
import { market } from './market';
import { orders } from './orders';
import { people } from './people';

/** Applied in the order of their names, forward only. A released migration is never edited. */
const MIGRATIONS: Record<string, string> = {
  '001_people': people,
  '002_market': market,
  '003_orders': orders,
};

const asMigration = (statements: string): Migration => ({
  async up(db) {
    await sql.raw(statements).execute(db);
  },
});

export async function migrate(db: Db): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, statements]) => [name, asMigration(statements)]),
  );
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) {
    throw error;
  }
  await installJobTables(db);
}
