import { type FeatureKey, FeatureMap } from '../../pricing/feature-map';
import type { Feature } from '../../pricing/linear-model';

export interface TrainingRow {
  target: number;
  weight: number;
  features: readonly Feature[];
}

export interface RegressionOptions {
  /** Ridge penalty by feature family: the row weight at which a coefficient is shrunk by half. */
  penalties: Readonly<Record<string, number>>;
  /** Features in fewer rows get no coefficient. */
  minRowCount: number;
  /** Residuals beyond this size count linearly (Huber loss), which limits the pull of outliers. */
  huberThreshold: number;
  sweepCount: number;
}

/** One feature's nonzero entries. */
interface Column {
  key: FeatureKey;
  rowIndexes: number[];
  values: number[];
}

/** A sparse, robust ridge regression, solved by coordinate descent. */
export class RidgeRegression<Sample> {
  private readonly targets: number[] = [];
  private readonly weights: number[] = [];
  private readonly columns: Column[];

  constructor(
    private readonly samples: readonly Sample[],
    createRow: (sample: Sample) => TrainingRow,
    private readonly options: RegressionOptions,
  ) {
    const columnsByKey = new FeatureMap<Column>();
    samples.forEach((sample, rowIndex) => {
      const { target, weight, features } = createRow(sample);
      this.targets.push(target);
      this.weights.push(weight);
      for (const feature of features) {
        const column = columnsByKey.get(feature);
        if (column) {
          column.rowIndexes.push(rowIndex);
          column.values.push(feature.value);
        } else {
          columnsByKey.set(feature, {
            key: feature,
            rowIndexes: [rowIndex],
            values: [feature.value],
          });
        }
      }
    });
    // Broad features go first, so that narrow ones start from what those leave unexplained.
    this.columns = Array.from(columnsByKey, ([, column]) => column)
      .filter(column => column.rowIndexes.length >= options.minRowCount)
      .sort((first, second) => second.rowIndexes.length - first.rowIndexes.length);
  }

  /** Fits on the samples that `isIncluded` accepts, so that all folds share one design matrix. */
  fitCoefficients(isIncluded: (sample: Sample) => boolean = () => true): [FeatureKey, number][] {
    const { minRowCount, huberThreshold, sweepCount } = this.options;
    const inclusions = this.samples.map(isIncluded);
    const weights = this.weights.map((weight, rowIndex) => (inclusions[rowIndex] ? weight : 0));
    const residuals = Float64Array.from(this.targets);
    const terms = this.columns
      .filter(column => column.rowIndexes.filter(index => inclusions[index]).length >= minRowCount)
      .map(column => ({ column, penalty: this.getPenalty(column.key), coefficient: 0 }));

    for (let sweep = 0; sweep < sweepCount; sweep++) {
      const robustWeights = residuals.map(
        (residual, rowIndex) =>
          (weights[rowIndex] ?? 0) * Math.min(1, huberThreshold / Math.abs(residual)),
      );
      terms.forEach(term => updateCoefficient(term, residuals, robustWeights));
    }
    return terms.map(({ column, coefficient }) => [column.key, coefficient]);
  }

  private getPenalty({ family }: FeatureKey): number {
    const penalty = this.options.penalties[family];
    if (penalty === undefined) {
      throw new Error(`options.penalties has no entry for the feature family "${family}"`);
    }
    return penalty;
  }
}

function updateCoefficient(
  term: { column: Column; penalty: number; coefficient: number },
  residuals: Float64Array,
  weights: Float64Array,
): void {
  const { rowIndexes, values } = term.column;
  let gradient = -term.penalty * term.coefficient;
  let curvature = term.penalty;
  for (let index = 0; index < rowIndexes.length; index++) {
    const rowIndex = rowIndexes[index] ?? 0;
    const value = values[index] ?? 0;
    const weightedValue = value * (weights[rowIndex] ?? 0);
    gradient += weightedValue * (residuals[rowIndex] ?? 0);
    curvature += weightedValue * value;
  }

  const step = gradient / curvature;
  term.coefficient += step;
  for (let index = 0; index < rowIndexes.length; index++) {
    const rowIndex = rowIndexes[index] ?? 0;
    residuals[rowIndex] = (residuals[rowIndex] ?? 0) - step * (values[index] ?? 0);
  }
}
