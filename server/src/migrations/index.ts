import { Migrator, sql, type Migration } from 'kysely';
import type { Db } from '../platform/database';
import { installJobTables } from '../platform/jobs';
import { accounts } from './accounts';
import { conversations } from './conversations';
import { kitchens } from './kitchens';
import { designs } from './designs';
import { payments } from './payments';
import { disputes } from './disputes';
import { discovery } from './discovery';
import { operator } from './operator';
import { market } from './market';
import { orders } from './orders';
import { people } from './people';

/** Applied in the order of their names, forward only. A released migration is never edited. */
const MIGRATIONS: Record<string, string> = {
  '001_people': people,
  '002_market': market,
  '003_orders': orders,
  '004_accounts': accounts,
  '005_conversations': conversations,
  '006_kitchens': kitchens,
  '007_designs': designs,
  '008_payments': payments,
  '009_disputes': disputes,
  '010_discovery': discovery,
  '011_operator': operator,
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
