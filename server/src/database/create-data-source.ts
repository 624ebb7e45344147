import { DataSource } from 'typeorm';
import { throwStartupError } from './connection-errors';
import { ENTITIES, MIGRATIONS } from './schema';

const CONNECT_TIMEOUT_MS = 5_000;

/** Connects to `databaseUrl` and applies pending migrations. */
export async function createDataSource(databaseUrl: string): Promise<DataSource> {
  const dataSource = new DataSource({
    type: 'postgres',
    url: databaseUrl,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    entities: ENTITIES,
    migrations: MIGRATIONS,
    installExtensions: false,
  });
  await dataSource.initialize().catch(throwStartupError);

  // The advisory lock serializes processes that start at the same time.
  await dataSource.transaction(async manager => {
    await manager.query(`SELECT pg_advisory_xact_lock(hashtext('tagworth_migrations'))`);
    await dataSource.runMigrations({ transaction: 'each' });
  });
  return dataSource;
}
