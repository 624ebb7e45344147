import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateValuationTables1799366400000 implements MigrationInterface {
  name = 'CreateValuationTables1799366400000';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE quota_periods (
        device_hash text PRIMARY KEY,
        month text NOT NULL,
        ends_at timestamptz NOT NULL,
        scans_used integer NOT NULL
      );

      CREATE TABLE rate_tables (
        date date PRIMARY KEY,
        rates jsonb NOT NULL
      );

      CREATE TABLE scans (
        id uuid PRIMARY KEY,
        device_hash text NOT NULL,
        idempotency_key text,
        photo_path text NOT NULL,
        close_up_count integer NOT NULL,
        CONSTRAINT scans_device_key UNIQUE (device_hash, idempotency_key)
      );

      CREATE TABLE valuations (
        id uuid PRIMARY KEY,
        scan_id uuid NOT NULL,
        idempotency_key text,
        identification jsonb NOT NULL,
        photo_assessment jsonb NOT NULL,
        snapshot jsonb NOT NULL,
        CONSTRAINT valuations_scan FOREIGN KEY (scan_id) REFERENCES scans (id) ON DELETE CASCADE,
        CONSTRAINT valuations_scan_key UNIQUE (scan_id, idempotency_key)
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE valuations, scans, rate_tables, quota_periods');
  }
}
