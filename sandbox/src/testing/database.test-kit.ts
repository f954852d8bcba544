import { randomUUID } from 'node:crypto';
import { connectPostgres, migrate } from '@homebaker/server';
import { openEmbedded } from '@homebaker/server/platform/embedded';
import { sql } from 'kysely';
import { afterAll } from 'vitest';

export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** An empty database on the server at TEST_DATABASE_URL. */
export async function createPostgresDatabase() {
  const admin = connectPostgres(process.env.TEST_DATABASE_URL);
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await sql.raw(`create database ${name}`).execute(admin.db);
  return {
    url: Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href,
    async drop() {
      await sql.raw(`drop database ${name} with (force)`).execute(admin.db);
      await admin.close();
    },
  };
}

async function open() {
  const remote = onPostgres ? await createPostgresDatabase() : undefined;
  const database = remote ? connectPostgres(remote.url) : await openEmbedded();
  await migrate(database.db);
  const { rows } =
    await sql`select tablename as name from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`.execute(
      database.db,
    );
  const tables = rows.map(row => row.name);
  const restores = [];
  for (const table of tables) {
    if ((await sql.raw(`select 1 from ${table} limit 1`).execute(database.db)).rows.length > 0) {
      await sql
        .raw(`create schema if not exists pristine; create table pristine.${table} as table ${table}`)
        .execute(database.db);
      restores.push(`insert into ${table} table pristine.${table};`);
    }
  }
  // Replica mode skips foreign keys and the ledger's guard. Deleting is far quicker than truncating small tables.
  const deletes = [...tables, 'pgboss.job'].map(table => `delete from ${table};`);
  const reset = `begin; set local session_replication_role = replica; ${deletes.join('')} ${restores.join('')} commit;`;
  return { database, remote, reset };
}

let opened;

afterAll(async () => {
  const { database, remote } = (await opened) ?? {};
  await database?.close();
  await remote?.drop();
});

/** One database for each test file, put back to its freshly migrated state for each test. */
export async function freshDatabase() {
  const { database, remote, reset } = await (opened ??= open());
  await sql.raw(reset).execute(database.db);
  return { ...database, url: remote?.url };
}
