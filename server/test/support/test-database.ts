import { randomBytes } from 'node:crypto';
import {
  createDatabase,
  createDatabaseUrl,
  runMaintenanceQuery,
} from '../../src/database/local-database';

/** Creates an empty database on the server of `DATABASE_URL`, or on the local one. */
export async function createTestDatabase() {
  const name = `tagworth_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return {
    url: createDatabaseUrl(name),
    drop: () => runMaintenanceQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
