import { Injectable } from '@nestjs/common';
import type { Currency, RateTable } from '@tagworth/contract';
import { DataSource, type Repository } from 'typeorm';
import { ApiException } from '../errors/api.exception';
import { RateTableEntity } from './rate-table.entity';

export interface DatedRate {
  date: string;
  rate: number;
}

@Injectable()
export class RatesService {
  private readonly rateTables: Repository<RateTableEntity>;
  // A stored table never changes, so only the question of which is latest needs a query every time.
  private lastReadTable?: RateTable;

  constructor(dataSource: DataSource) {
    this.rateTables = dataSource.getRepository(RateTableEntity);
  }

  /** Returns the table of `date`, or the latest one when `date` is omitted. */
  async getTable(date?: string): Promise<RateTable> {
    if (date && this.lastReadTable?.date === date) {
      return this.lastReadTable;
    }
    const [table] = await this.rateTables.find({
      where: date ? { date } : {},
      order: { date: 'DESC' },
      take: 1,
    });
    if (!table) {
      throw new ApiException('invalid_request', `No rate table is dated ${date}.`);
    }
    this.lastReadTable = { date: table.date, rates: table.rates };
    return this.lastReadTable;
  }

  async getRate(currency: Currency, date?: string): Promise<DatedRate> {
    const table = await this.getTable(date);
    const rate = table.rates[currency];
    if (rate === undefined) {
      throw new ApiException(
        'invalid_request',
        `The rate table of ${table.date} has no rate for ${currency}.`,
      );
    }
    return { date: table.date, rate };
  }

  /** Keeps the stored table when one has the same date. */
  async addTable(table: RateTable): Promise<void> {
    await this.rateTables.createQueryBuilder().insert().values(table).orIgnore().execute();
  }
}
