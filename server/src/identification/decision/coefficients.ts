import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { IDENTIFICATION_DATA_DIRECTORY } from '../data-files';
import { computeDotProduct } from '../../common/math';

export const COEFFICIENTS_PATH = path.join(IDENTIFICATION_DATA_DIRECTORY, 'coefficients.json');

const coefficientsSchema = z.object({
  /** Feature weights of each decision. */
  weights: z.record(
    z.enum(['noItem', 'type', 'typeCalibration', 'brand', 'model', 'crack']),
    z.record(z.string(), z.number()),
  ),
  /** Linear functions of a photo's embedding, such as `category:shoes` or `noItem`. */
  heads: z.record(z.string(), z.object({ bias: z.number(), weights: z.array(z.number()) })),
});

/** Everything that is fitted to labelled photos. `npm run eval -- fit-photos` writes it. */
export type Coefficients = z.infer<typeof coefficientsSchema>;
export type DecisionWeights = Coefficients['weights'];
export type Heads = Coefficients['heads'];
export type HeadScores = Partial<Record<string, number>>;

export function readCoefficients(): Coefficients {
  return coefficientsSchema.parse(JSON.parse(readFileSync(COEFFICIENTS_PATH, 'utf8')));
}

export function scoreHeads(heads: Heads, embedding: number[]): HeadScores {
  return Object.fromEntries(
    Object.entries(heads).map(([name, head]) => [
      name,
      head.bias + computeDotProduct(head.weights, embedding),
    ]),
  );
}
