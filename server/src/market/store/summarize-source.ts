import type { EntityManager } from 'typeorm';
import type { Coefficients } from '../../pricing/linear-model';
import type { SourceSummary } from '../guide/price-guide';
import { SourceSummarizer } from '../guide/source-summarizer';
import type { RecordMatcher } from '../record-matcher';
import type { TitleExclusionCause } from '../titles/find-exclusion-cause';
import { type SourceRecord, streamSourceRecords } from './read-source-records';

export type SetAsideCause = TitleExclusionCause | 'unmatched';

export interface SummaryOptions {
  recordMatcher: RecordMatcher;
  coefficients: Coefficients;
  /** Called for each record, with the cause if it does not count as evidence. */
  onRecord?: (record: SourceRecord, setAsideCause: SetAsideCause | null) => void;
}

/** Matches all of a source's stored records against the current catalog, and summarizes them. */
export async function summarizeSource(
  manager: EntityManager,
  source: string,
  { recordMatcher, coefficients, onRecord }: SummaryOptions,
): Promise<SourceSummary> {
  const summarizer = new SourceSummarizer(coefficients);
  const months = new Set<string>();
  let recordCount = 0;
  let matchedCount = 0;

  for await (const batch of streamSourceRecords(manager, source)) {
    for (const record of batch) {
      const matched = recordMatcher.matchRecord(record);
      const setAsideCause = matched ? matched.match.exclusionCause : 'unmatched';
      if (matched && !setAsideCause) {
        summarizer.addRecord(matched);
        matchedCount++;
      }
      recordCount++;
      months.add(record.month);
      onRecord?.(record, setAsideCause);
    }
  }

  const sortedMonths = [...months].sort();
  return {
    source,
    recordCount,
    matchedCount,
    firstMonth: sortedMonths.at(0) ?? '',
    lastMonth: sortedMonths.at(-1) ?? '',
    statistics: summarizer.listStatistics(),
  };
}
