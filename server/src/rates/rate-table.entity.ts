import type { ExchangeRates } from '@tagworth/contract';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Never updated or deleted, because valuations and reports refer to a table by its date. */
@Entity('rate_tables')
export class RateTableEntity {
  @PrimaryColumn('date')
  date!: string;

  @Column('jsonb')
  rates!: ExchangeRates;
}
