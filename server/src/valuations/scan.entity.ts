import { Column, Entity, PrimaryColumn, Unique } from 'typeorm';

/** One successfully valued photo. It shares its ID with its first valuation. */
@Entity('scans')
@Unique('scans_device_key', ['deviceHash', 'idempotencyKey'])
export class ScanEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text', { name: 'device_hash' })
  deviceHash!: string;

  @Column('text', { name: 'idempotency_key', nullable: true })
  idempotencyKey!: string | null;

  @Column('text', { name: 'photo_path' })
  photoPath!: string;

  @Column('integer', { name: 'close_up_count' })
  closeUpCount!: number;
}
