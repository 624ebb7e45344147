import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { QuotaPeriod } from './quota-period';

/** A device's latest period. */
@Entity('quota_periods')
export class QuotaPeriodEntity implements QuotaPeriod {
  @PrimaryColumn('text', { name: 'device_hash' })
  deviceHash!: string;

  @Column('text')
  month!: string;

  @Column('timestamptz', { name: 'ends_at' })
  endsAt!: Date;

  @Column('integer', { name: 'scans_used' })
  scansUsed!: number;
}
