import type { Category, Condition, Currency } from '@tagworth/contract';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import type { RecordKind } from '../files/market-record';

/** Kept whole even when unmatched or set aside, because a later catalog may match it. */
@Entity('market_records')
export class MarketRecordEntity {
  @PrimaryColumn('uuid', { name: 'deduplication_key' })
  deduplicationKey!: string;

  @Column('timestamptz', { name: 'imported_at', default: () => 'now()' })
  importedAt!: Date;

  @Index('market_records_source')
  @Column('text')
  source!: string;

  @Column('text')
  marketplace!: string;

  @Column('text')
  kind!: RecordKind;

  @Column('date', { name: 'observed_on' })
  observedOn!: string;

  @Column('text')
  title!: string;

  @Column('text')
  brand!: string;

  @Column('text')
  model!: string;

  @Column('text', { nullable: true })
  category!: Category | null;

  @Column('text', { nullable: true })
  condition!: Condition | null;

  @Column('numeric')
  price!: string;

  @Column('text')
  currency!: Currency;

  @Column('double precision', { name: 'price_usd' })
  priceUsd!: number;
}
