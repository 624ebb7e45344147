import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResult } from 'pg';
import { throwStartupError } from './connection-errors';

const DEVELOPMENT_DATABASE_NAME = 'tagworth_development';
const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';

/** Addresses `databaseName` on the server of `DATABASE_URL`, or else on the local one as the current user. */
export function createDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || createLocalServerUrl());
  url.pathname = databaseName;
  return url.href;
}

function createLocalServerUrl(): string {
  const url = `postgresql://${encodeURIComponent(userInfo().username)}@localhost/`;
  // Linux packages accept the current user without a password on the socket only.
  const hasSocket = existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  return hasSocket ? `${url}?host=${LINUX_SOCKET_DIRECTORY}` : url;
}

export async function runMaintenanceQuery(
  sql: string,
  parameters: string[] = [],
): Promise<QueryResult> {
  const client = new Client(createDatabaseUrl('postgres'));
  await client.connect().catch(throwStartupError);
  try {
    return await client.query(sql, parameters).catch(throwStartupError);
  } finally {
    await client.end();
  }
}

export async function createDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

/** Returns `DATABASE_URL` when it is set. Otherwise creates the local development database if missing, and returns its URL. */
export async function resolveDatabaseUrl(): Promise<string> {
  if (process.env.DATABASE_URL) {
    return process.env.DATABASE_URL;
  }
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    DEVELOPMENT_DATABASE_NAME,
  ]);
  if (rowCount === 0) {
    await createDatabase(DEVELOPMENT_DATABASE_NAME);
  }
  return createDatabaseUrl(DEVELOPMENT_DATABASE_NAME);
}
