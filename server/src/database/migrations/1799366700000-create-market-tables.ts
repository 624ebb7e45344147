import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateMarketTables1799366700000 implements MigrationInterface {
  name = 'CreateMarketTables1799366700000';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE market_records (
        deduplication_key uuid PRIMARY KEY,
        imported_at timestamptz NOT NULL DEFAULT now(),
        source text NOT NULL,
        marketplace text NOT NULL,
        kind text NOT NULL,
        observed_on date NOT NULL,
        title text NOT NULL,
        brand text NOT NULL,
        model text NOT NULL,
        category text,
        condition text,
        price numeric NOT NULL,
        currency text NOT NULL,
        price_usd double precision NOT NULL
      );
      CREATE INDEX market_records_source ON market_records (source);

      CREATE TABLE market_sources (
        source text PRIMARY KEY,
        revision integer NOT NULL,
        guide_version text NOT NULL,
        summary json NOT NULL
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE market_sources, market_records');
  }
}
