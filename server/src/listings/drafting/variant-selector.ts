import { createHash } from 'node:crypto';

/**
 * Selects one option from each list of alternatives.
 *
 * `variant` is read as a mixed-radix number with one digit per list, so consecutive variants give
 * different combinations until all are used. Each digit also shifts the later selections, so that
 * one Regenerate changes most sentences. `seed` makes two items start from different combinations.
 */
export class VariantSelector {
  private remainingDigits: number;
  private digitSum = 0;

  constructor(
    private readonly seed: string,
    variant: number,
  ) {
    this.remainingDigits = Math.abs(variant);
  }

  selectOption<Option>(options: Option[]): Option | undefined {
    if (options.length === 0) {
      return undefined;
    }
    this.digitSum += this.remainingDigits % options.length;
    this.remainingDigits = Math.floor(this.remainingDigits / options.length);
    const offset = createHash('sha1')
      .update(this.seed + options.join())
      .digest()
      .readUInt32BE();
    return options[(offset + this.digitSum) % options.length];
  }
}
