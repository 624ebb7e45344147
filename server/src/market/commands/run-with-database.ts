import type { DataSource } from 'typeorm';
import { createDataSource } from '../../database/create-data-source';
import { resolveDatabaseUrl } from '../../database/local-database';

export async function runWithDatabase<Result>(
  task: (dataSource: DataSource) => Promise<Result>,
): Promise<Result> {
  const dataSource = await createDataSource(await resolveDatabaseUrl());
  try {
    return await task(dataSource);
  } finally {
    await dataSource.destroy();
  }
}
