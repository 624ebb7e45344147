import { hash } from 'node:crypto';
import { statSync } from 'node:fs';
import { sum } from 'simple-statistics';
import { type DataSource, type EntityManager, In, Not } from 'typeorm';
import type { Coefficients } from '../pricing/linear-model';
import type { FileNotation } from './files/file-notation';
import type { MarketRecord, RowSkipCause } from './files/market-record';
import { readMarketFile } from './files/read-market-file';
import type { RecordMatcher } from './record-matcher';
import { getMarketRevision } from './store/imported-sources';
import { insertRecords } from './store/insert-records';
import { MarketRecordEntity } from './store/market-record.entity';
import { MarketSourceEntity } from './store/market-source.entity';
import { type SetAsideCause, summarizeSource } from './store/summarize-source';

export type ImportStage = 'Reading' | 'Matching';
export type SkipCause = RowSkipCause | SetAsideCause | 'duplicate';

export interface ImportOptions {
  recordMatcher: RecordMatcher;
  coefficients: Coefficients;
  notation?: Partial<FileNotation>;
  /** Receives the completed share of `stage`, from 0 to 1. */
  onProgress?: (stage: ImportStage, completedShare: number) => void;
}

export interface ImportReport {
  rowCount: number;
  /** Rows that added no price evidence, by cause. */
  skippedRows: Map<SkipCause, { count: number; example: string }>;
}

/** Imports the files in one transaction, so a failure or a kill leaves the database as it was. */
export function importFiles(
  dataSource: DataSource,
  filePaths: string[],
  options: ImportOptions,
): Promise<ImportReport> {
  return dataSource.transaction(async manager => {
    // Concurrent imports would each summarize a source without the other's records.
    await manager.query(`SELECT pg_advisory_xact_lock(hashtext('tagworth_market_import'))`);

    const report: ImportReport = { rowCount: 0, skippedRows: new Map() };
    const insertedCounts = await insertRecords(manager, readRecords(filePaths, options, report));
    const duplicateCount = countImportedRows(report) - sum([...insertedCounts.values()]);
    if (duplicateCount > 0) {
      report.skippedRows.set('duplicate', { count: duplicateCount, example: '' });
    }
    await updateSummaries(manager, [...insertedCounts.keys()], options, report);
    return report;
  });
}

export function countImportedRows({ rowCount, skippedRows }: ImportReport): number {
  return rowCount - sum([...skippedRows.values()].map(({ count }) => count));
}

function addSkippedRow({ skippedRows }: ImportReport, cause: SkipCause, example: string): void {
  const previous = skippedRows.get(cause) ?? { count: 0, example };
  skippedRows.set(cause, { ...previous, count: previous.count + 1 });
}

async function* readRecords(
  filePaths: string[],
  { notation, onProgress }: ImportOptions,
  report: ImportReport,
): AsyncGenerator<MarketRecord> {
  const fileSizes = filePaths.map(filePath => statSync(filePath).size);
  const totalBytes = sum(fileSizes);

  for (const [fileIndex, filePath] of filePaths.entries()) {
    const precedingBytes = sum(fileSizes.slice(0, fileIndex));
    const rows = readMarketFile(filePath, {
      ...notation,
      onProgress: bytesRead => onProgress?.('Reading', (precedingBytes + bytesRead) / totalBytes),
    });
    try {
      for await (const row of rows) {
        report.rowCount++;
        if (row.status === 'parsed') {
          yield row.record;
        } else {
          addSkippedRow(report, row.cause, `${filePath}:${row.lineNumber}`);
        }
      }
    } catch (error) {
      throw new Error(`${filePath}: ${(error as Error).message}`, { cause: error });
    }
  }
}

/** Summarizes the changed sources again, and those that an earlier release's guide summarized. */
async function updateSummaries(
  manager: EntityManager,
  changedSources: string[],
  { recordMatcher, coefficients, onProgress }: ImportOptions,
  report: ImportReport,
): Promise<void> {
  const guideVersion = hash('md5', JSON.stringify(coefficients));
  const outdatedRows = await manager.find(MarketSourceEntity, {
    select: { source: true },
    where: { guideVersion: Not(guideVersion) },
  });
  const sources = [...new Set([...changedSources, ...outdatedRows.map(row => row.source)])];
  const totalCount = await manager.countBy(MarketRecordEntity, { source: In(sources) });
  const revision = (await getMarketRevision(manager)) + 1;

  let completedCount = 0;
  for (const source of sources) {
    const summary = await summarizeSource(manager, source, {
      recordMatcher,
      coefficients,
      onRecord: (record, setAsideCause) => {
        if (record.isNew && setAsideCause) {
          addSkippedRow(report, setAsideCause, record.title);
        }
        completedCount++;
        onProgress?.('Matching', completedCount / totalCount);
      },
    });
    await manager.upsert(MarketSourceEntity, { source, revision, guideVersion, summary }, [
      'source',
    ]);
  }
}
