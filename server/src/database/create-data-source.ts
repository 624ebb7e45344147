import type { Client } from 'pg';
import { type AfterQueryEvent, DataSource } from 'typeorm';
import { isQueryTimeout, throwStartupError } from './connection-errors';
import { ENTITIES, MIGRATIONS } from './schema';

const CONNECT_TIMEOUT_MS = 5_000;

/** Applies pending migrations and connects. `queryTimeoutMs` does not limit the migrations. */
export async function createDataSource(
  databaseUrl: string,
  queryTimeoutMs?: number,
): Promise<DataSource> {
  await applyMigrations(databaseUrl);
  return openDataSource(databaseUrl, queryTimeoutMs);
}

async function applyMigrations(databaseUrl: string): Promise<void> {
  const dataSource = await openDataSource(databaseUrl);
  try {
    // The advisory lock serializes processes that start at the same time.
    await dataSource.transaction(async manager => {
      await manager.query(`SELECT pg_advisory_xact_lock(hashtext('tagworth_migrations'))`);
      await dataSource.runMigrations({ transaction: 'each' });
    });
  } finally {
    await dataSource.destroy();
  }
}

async function openDataSource(databaseUrl: string, queryTimeoutMs?: number): Promise<DataSource> {
  const dataSource = new DataSource({
    type: 'postgres',
    url: databaseUrl,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    // Enforced by the client, since an unresponsive server cannot report a `statement_timeout`.
    extra: { query_timeout: queryTimeoutMs },
    entities: ENTITIES,
    migrations: MIGRATIONS,
    installExtensions: false,
  });
  await dataSource.initialize().catch(throwStartupError);
  dataSource.subscribers.push({ afterQuery: closeTimedOutConnection });
  return dataSource;
}

/** Otherwise the connection returns to the pool with its query pending and its transaction open. */
async function closeTimedOutConnection({ error, queryRunner }: AfterQueryEvent): Promise<void> {
  if (isQueryTimeout(error)) {
    const client: Client = await queryRunner.connect();
    await client.end();
  }
}
