import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import type { ReportSnapshot } from './report-snapshot';

/** Never updated. It references no scan or valuation, because it outlives them. */
@Entity('reports')
export class ReportEntity {
  @PrimaryColumn('text')
  code!: string;

  @Index('reports_device')
  @Column('text', { name: 'device_hash' })
  deviceHash!: string;

  @Column('timestamptz', { name: 'issued_at' })
  issuedAt!: Date;

  /** The report's own copy of the scan's photo. */
  @Column('text', { name: 'photo_path' })
  photoPath!: string;

  @Column('text', { name: 'pdf_path' })
  pdfPath!: string;

  @Column('jsonb')
  snapshot!: ReportSnapshot;
}
