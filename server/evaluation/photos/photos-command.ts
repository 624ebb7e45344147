import { CATEGORIES } from '@tagworth/contract';
import { Command, Option } from 'commander';
import { z } from 'zod';
import { sumBy } from 'es-toolkit';
import { groupBy } from '../../src/common/grouping';
import { readDataRows } from '../../src/identification/data-files';
import { readCoefficients } from '../../src/identification/decision/coefficients';
import { resolveUserPath } from '../../src/server-paths';
import { crossValidate, identifyPhotos, type Outcome } from './cross-validate';
import { readLabelledPhotos } from './labelled-photos';
import { createFieldChecks, createMetrics, type Metric, type TypeJudgments } from './photo-metrics';

interface PhotosOptions {
  holdOut: 'group' | 'source_repo' | 'none';
  cache?: string;
  judgments?: string;
  misses?: boolean;
}

const judgmentSchema = z.object({ label: z.string(), type: z.string(), isSame: z.stringbool() });
const PROBABILITY_BAND_FLOORS = [0.8, 0.5, 0];

export const photosCommand = new Command('photos')
  .description('Measures identification on labelled photos.')
  .argument('<directory>', 'a directory with labels.csv and img/')
  .addOption(
    new Option(
      '--hold-out <column>',
      'the column to cross-validate by; none scores the shipped coefficients',
    )
      .choices(['group', 'source_repo', 'none'])
      .default('group'),
  )
  .option('--cache <directory>', "keep the models' outputs between runs")
  .option('--judgments <file>', "a CSV of a reviewer's verdicts on types: label, type, isSame")
  .option('--misses', 'list the photos with a wrong type, brand or model')
  .action(evaluatePhotos);

async function evaluatePhotos(directory: string, options: PhotosOptions): Promise<void> {
  const judgments = options.judgments
    ? readDataRows(resolveUserPath(options.judgments), judgmentSchema)
    : [];
  const photos = await readLabelledPhotos(directory, options.cache);
  const outcomes =
    options.holdOut === 'none'
      ? identifyPhotos(photos, readCoefficients())
      : crossValidate(photos, options.holdOut);

  const metrics = createMetrics(judgments);
  const formatMetrics = (subset: Outcome[]) =>
    Object.fromEntries(metrics.map(metric => [metric.name, formatMetric(metric, subset)]));
  console.table(formatMetrics(outcomes));
  console.table(
    Object.fromEntries(
      CATEGORIES.map(category => [
        category,
        formatMetrics(outcomes.filter(({ label }) => label.category === category)),
      ]),
    ),
  );
  console.table(listCalibrationRows(outcomes, judgments));
  if (options.misses) {
    console.table(listMisses(outcomes, judgments));
  }
}

function formatMetric({ isCounted, isHit }: Metric, outcomes: Outcome[]): string {
  const counted = outcomes.filter(isCounted);
  const hitCount = counted.filter(isHit).length;
  return counted.length > 0
    ? `${formatPercent(hitCount / counted.length)} (${hitCount}/${counted.length})`
    : '';
}

/** Compares the stated probability of each field with how often the field is correct. */
function listCalibrationRows(outcomes: Outcome[], judgments: TypeJudgments) {
  const checks = createFieldChecks(judgments);
  return (['itemType', 'brand', 'model'] as const).flatMap(field => {
    const getProbability = (outcome: Outcome) => outcome.identification!.probabilities[field];
    const bands = groupBy(
      outcomes.filter(outcome => outcome.identification && checks[field].isCounted(outcome)),
      outcome => PROBABILITY_BAND_FLOORS.find(floor => getProbability(outcome) >= floor)!,
    );
    return [...bands]
      .sort(([left], [right]) => left - right)
      .map(([minProbability, band]) => ({
        field,
        minProbability,
        stated: formatPercent(sumBy(band, getProbability) / band.length),
        correct: formatMetric(checks[field], band),
      }));
  });
}

function listMisses(outcomes: Outcome[], judgments: TypeJudgments) {
  const checks = Object.values(createFieldChecks(judgments));
  return outcomes
    .filter(outcome => checks.some(check => check.isCounted(outcome) && !check.isHit(outcome)))
    .map(({ label, identification }) => ({
      id: label.id,
      expected: [label.item_type, label.brand, label.model].join(' / '),
      actual: identification
        ? [identification.itemType, identification.brand, identification.model].join(' / ')
        : 'refused',
    }));
}

function formatPercent(share: number): string {
  return `${Math.round(100 * share)}%`;
}
