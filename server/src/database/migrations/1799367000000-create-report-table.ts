import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateReportTable1799367000000 implements MigrationInterface {
  name = 'CreateReportTable1799367000000';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE reports (
        code text PRIMARY KEY,
        device_hash text NOT NULL,
        issued_at timestamptz NOT NULL,
        photo_path text NOT NULL,
        pdf_path text NOT NULL,
        snapshot jsonb NOT NULL
      );

      CREATE INDEX reports_device ON reports (device_hash);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE reports');
  }
}
