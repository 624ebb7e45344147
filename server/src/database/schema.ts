import { MarketRecordEntity } from '../market/store/market-record.entity';
import { MarketSourceEntity } from '../market/store/market-source.entity';
import { QuotaPeriodEntity } from '../quota/quota-period.entity';
import { RateTableEntity } from '../rates/rate-table.entity';
import { ReportEntity } from '../reports/report.entity';
import { ScanEntity } from '../valuations/scan.entity';
import { ValuationEntity } from '../valuations/valuation.entity';
import { CreateValuationTables1799366400000 } from './migrations/1799366400000-create-valuation-tables';
import { CreateMarketTables1799366700000 } from './migrations/1799366700000-create-market-tables';
import { CreateReportTable1799367000000 } from './migrations/1799367000000-create-report-table';

// Listed as classes, because a bundled server cannot load them by glob.
export const ENTITIES = [
  MarketRecordEntity,
  MarketSourceEntity,
  QuotaPeriodEntity,
  RateTableEntity,
  ReportEntity,
  ScanEntity,
  ValuationEntity,
];
export const MIGRATIONS = [
  CreateValuationTables1799366400000,
  CreateMarketTables1799366700000,
  CreateReportTable1799367000000,
];
