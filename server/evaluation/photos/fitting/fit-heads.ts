import { sumBy } from 'es-toolkit';
import {
  type Heads,
  type HeadScores,
  scoreHeads,
} from '../../../src/identification/decision/coefficients';
import { computeDotProduct } from '../../../src/common/math';
import { addScaledVector, invertMatrix } from './invert-matrix';

const RIDGE_PENALTY = 0.15;
/** Added to the kernel, it gives each head a bias that is barely penalized. */
const BIAS_VARIANCE = 10;

export interface HeadExample {
  /** Examples of one group are held out together. */
  group: string;
  embedding: number[];
  /** The heads whose target is 1 for this example. */
  positiveNames: string[];
}

export interface FittedHeads {
  heads: Heads;
  /** The scores that the heads would give `example` had its group been left out of the fit. */
  scoreHeldOut(example: Pick<HeadExample, 'group' | 'embedding'>): HeadScores;
}

/** One ridge regression per name, solved in the dual because photos are fewer than features. */
export function fitHeads(examples: HeadExample[], names: string[]): FittedHeads {
  const inverseKernel = invertMatrix(
    examples.map(row =>
      examples.map(
        column =>
          computeDotProduct(row.embedding, column.embedding) +
          BIAS_VARIANCE +
          (row === column ? RIDGE_PENALTY : 0),
      ),
    ),
  );
  const solutions = names.map(name => {
    const targets = examples.map(example => Number(example.positiveNames.includes(name)));
    return { name, targets, duals: inverseKernel.map(row => computeDotProduct(row, targets)) };
  });
  const heads = Object.fromEntries(
    solutions.map(({ name, duals }) => [name, createHead(examples, duals)]),
  );

  const scoreHeldOut: FittedHeads['scoreHeldOut'] = ({ group, embedding }) => {
    const index = examples.findIndex(example => example.embedding === embedding);
    if (index < 0) {
      return scoreHeads(heads, embedding);
    }
    // A group's held-out residuals are the inverse of its block of `inverseKernel`, times its duals.
    const members = examples.flatMap((example, member) =>
      example.group === group ? [member] : [],
    );
    const block = members.map(row => members.map(column => inverseKernel[row]![column]!));
    const factors = invertMatrix(block)[members.indexOf(index)]!;
    return Object.fromEntries(
      solutions.map(({ name, targets, duals }) => [
        name,
        targets[index]! -
          computeDotProduct(
            factors,
            members.map(member => duals[member]!),
          ),
      ]),
    );
  };
  return { heads, scoreHeldOut };
}

function createHead(examples: HeadExample[], duals: number[]): Heads[string] {
  const weights = new Float64Array(examples[0]?.embedding.length ?? 0);
  examples.forEach((example, index) => addScaledVector(weights, example.embedding, duals[index]!));
  return { bias: BIAS_VARIANCE * sumBy(duals, Number), weights: [...weights] };
}
