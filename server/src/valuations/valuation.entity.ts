import { Column, Entity, JoinColumn, ManyToOne, PrimaryColumn, Unique } from 'typeorm';
import type { Identification } from '../identification/identification';
import type { PhotoAssessment } from './photo-assessment';
import { ScanEntity } from './scan.entity';
import type { ValuationSnapshot } from './valuation-factory';

@Entity('valuations')
@Unique('valuations_scan_key', ['scan', 'idempotencyKey'])
export class ValuationEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @ManyToOne(() => ScanEntity, { nullable: false, onDelete: 'CASCADE' })
  @JoinColumn({ name: 'scan_id', foreignKeyConstraintName: 'valuations_scan' })
  scan!: ScanEntity;

  /** Set on close-ups only; a scan's key is on the scan. */
  @Column('text', { name: 'idempotency_key', nullable: true })
  idempotencyKey!: string | null;

  @Column('jsonb')
  identification!: Identification;

  @Column('jsonb', { name: 'photo_assessment' })
  photoAssessment!: PhotoAssessment;

  @Column('jsonb')
  snapshot!: ValuationSnapshot;
}
