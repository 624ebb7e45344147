import type { DataSource, EntityManager } from 'typeorm';
import type { Device } from './device';

/** Runs `work` in a transaction that excludes the device's other writes, across all server processes. */
export function runWithDeviceLock<Result>(
  dataSource: DataSource,
  device: Device,
  work: (manager: EntityManager) => Promise<Result>,
): Promise<Result> {
  return dataSource.transaction(async manager => {
    // Releases the lock if this process becomes unreachable without closing its connection.
    await manager.query(`SET LOCAL idle_in_transaction_session_timeout = '60s'`);
    await manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [device.hash]);
    return work(manager);
  });
}
