import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '../log.ts';
import type { Database } from './types.ts';

/** Nodes that start together take turns, so each migration runs once. */
async function migrateAlone(connectionString: string, migrationsFolder: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('surf migrations'))");
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}

export async function openPostgres(
  connectionString: string,
  migrationsFolder: string,
  log: Log,
): Promise<Database> {
  await migrateAlone(connectionString, migrationsFolder);
  // JIT compilation costs more than any of our queries takes to run.
  const pool = new pg.Pool({ connectionString, max: 10, options: '-c jit=off -c timezone=UTC' });
  // Without listeners, a restart of Postgres would end the process. The pool reconnects by itself.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
  return {
    db: drizzle(pool, { casing: 'snake_case' }),
    query: (text, values) => pool.query(text, values),
    queueOptions: { connectionString, max: 4 },
    close: () => pool.end(),
  };
}
