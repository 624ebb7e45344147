import type { EntityManager } from 'typeorm';
import { mergeSources } from '../guide/merge-sources';
import type { PriceGuide, SourceSummary } from '../guide/price-guide';
import { MarketSourceEntity } from './market-source.entity';

/** Returns 0 before the first import. */
export async function getMarketRevision(manager: EntityManager): Promise<number> {
  return (await manager.maximum(MarketSourceEntity, 'revision')) ?? 0;
}

export async function listImportedSources(manager: EntityManager): Promise<SourceSummary[]> {
  const rows = await manager.find(MarketSourceEntity, { order: { source: 'ASC' } });
  return rows.map(row => row.summary);
}

export async function addImportedSources(
  manager: EntityManager,
  guide: PriceGuide,
): Promise<PriceGuide> {
  return { ...guide, sources: mergeSources(guide.sources, await listImportedSources(manager)) };
}
