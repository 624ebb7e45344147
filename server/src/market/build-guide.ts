import type { DataSource, EntityManager } from 'typeorm';
import type { Catalog } from '../catalog/catalog';
import { FeatureMap } from '../pricing/feature-map';
import type { Coefficients } from '../pricing/linear-model';
import { type CatalogMatchers, createCatalogMatchers } from './catalog-matchers';
import { calibrateConfidence, measureHeldOutErrors } from './fitting/calibrate-confidence';
import { createSourceFoldSelector, selectFoldByTitle } from './fitting/fold-selectors';
import { GuideFitter, MAX_FITTED_RECORDS_PER_SOURCE } from './fitting/guide-fitter';
import { coversSource, mergeSources } from './guide/merge-sources';
import type { PriceGuide, SourceSummary } from './guide/price-guide';
import { isPublishable } from './guide/publication-rules';
import { listImportedSources } from './store/imported-sources';
import { sampleSourceRecords } from './store/read-source-records';
import { summarizeSource } from './store/summarize-source';

export interface BuiltGuide {
  guide: PriceGuide;
  /** The previous guide's sources that the database lacks in whole or in part. */
  missingSources: string[];
}

/**
 * Builds a guide from the imported records and the sources that only `previousGuide` has.
 * The coefficients are refitted only when no source is missing, since a fit needs the records.
 */
export function buildGuide(
  dataSource: DataSource,
  catalog: Catalog,
  previousGuide: PriceGuide,
): Promise<BuiltGuide> {
  const matchers = createCatalogMatchers(catalog);

  return dataSource.transaction('REPEATABLE READ', async manager => {
    const importedSources = await listImportedSources(manager);
    const missingSources = previousGuide.sources
      .filter(
        bundled =>
          !importedSources.some(
            imported => imported.source === bundled.source && coversSource(imported, bundled),
          ),
      )
      .map(({ source }) => source);
    const coefficients =
      missingSources.length === 0
        ? await fitCoefficients(manager, importedSources, matchers)
        : previousGuide.coefficients;

    const sources: SourceSummary[] = [];
    for (const { source } of importedSources) {
      const summary = await summarizeSource(manager, source, { ...matchers, coefficients });
      const statistics = summary.statistics.filter(statistic => isPublishable(statistic, catalog));
      sources.push({ ...summary, statistics });
    }
    return {
      guide: { coefficients, sources: mergeSources(previousGuide.sources, sources) },
      missingSources,
    };
  });
}

async function fitCoefficients(
  manager: EntityManager,
  sources: SourceSummary[],
  matchers: CatalogMatchers,
): Promise<Coefficients> {
  const samples = [];
  for (const { source } of sources) {
    samples.push(await sampleSourceRecords(manager, source, MAX_FITTED_RECORDS_PER_SOURCE));
  }
  const records = samples
    .flat()
    .flatMap(record => matchers.recordMatcher.matchRecord(record) ?? []);

  const fitter = new GuideFitter(records, matchers);

  // A seller's item may resemble a known source's sales or none of them, so both splits calibrate.
  const heldOutErrors = [selectFoldByTitle, createSourceFoldSelector(records)]
    .flatMap(selectFold => fitter.fitFolds(selectFold))
    .flatMap(measureHeldOutErrors);
  return new FeatureMap([...fitter.fitGuide().coefficients, ...calibrateConfidence(heldOutErrors)]);
}
