import { QuotaPeriodEntity } from '../quota/quota-period.entity';
import { RateTableEntity } from '../rates/rate-table.entity';
import { ScanEntity } from '../valuations/scan.entity';
import { ValuationEntity } from '../valuations/valuation.entity';
import { CreateValuationTables1799366400000 } from './migrations/1799366400000-create-valuation-tables';

// Listed as classes, because a bundled server cannot load them by glob.
export const ENTITIES = [QuotaPeriodEntity, RateTableEntity, ScanEntity, ValuationEntity];
export const MIGRATIONS = [CreateValuationTables1799366400000];
