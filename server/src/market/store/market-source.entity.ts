import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { SourceSummary } from '../guide/price-guide';

/** The statistics of one source's imported records, which is all that the server reads. */
@Entity('market_sources')
export class MarketSourceEntity {
  @PrimaryColumn('text')
  source!: string;

  /** Increases with each import, across all sources, so that a server can detect a change. */
  @Column('integer')
  revision!: number;

  /** Identifies the coefficients that `summary` was computed with. */
  @Column('text', { name: 'guide_version' })
  guideVersion!: string;

  @Column('json')
  summary!: SourceSummary;
}
