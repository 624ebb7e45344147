import path from 'node:path';
import { z } from 'zod';
import { sumBy } from 'es-toolkit';
import { groupBy } from '../../common/grouping';
import { IDENTIFICATION_DATA_DIRECTORY, readDataRows } from '../data-files';
import { computeSoftmax, normalizeWeights } from '../../common/math';
import type { TypeCues } from './type-cues';

const imageClassSchema = z.strictObject({
  name: z.string(),
  /** Every kind but `object` indicates a photo with nothing to sell. */
  kind: z.enum(['object', 'scene', 'animal', 'food', 'plant']),
});
export type ImageClass = z.infer<typeof imageClassSchema>;

/** Softens the classifier, whose runner-up classes matter for the many types that it never saw. */
const TEMPERATURE = 1.3;
/** Shares of a type's photos that get one of its own classes, of its group's, and of its category's. */
const PROFILE_SHARES = { type: 0.8, group: 0.14, category: 0.06 };
/** Keeps a class that only one rare type lists from being taken as proof of that type. */
const CLASS_FREQUENCY_FLOOR = 0.002;

export interface TypeAppearance {
  /** Log likelihood ratio of the photo's class probabilities, for this type against any type. */
  likelihood: number;
  /** Weighted mean logit of the type's classes: high only when all of them respond. */
  meanLogit: number;
}

/** The classes in the order of the classifier's outputs. */
export function readImageClasses(): ImageClass[] {
  return readDataRows(
    path.join(IDENTIFICATION_DATA_DIRECTORY, 'image-classes.csv'),
    imageClassSchema,
  );
}

/** The expected distribution of classes over some photos. Classes without an entry have no share. */
type ClassProfile = { classIndex: number; share: number }[];

/** Translates the classifier's classes into catalog types. */
export class AppearanceMatcher {
  private readonly profiles: ClassProfile[];
  private readonly classFrequencies: number[];

  constructor(
    private readonly imageClasses: ImageClass[],
    private readonly typeCues: TypeCues[],
  ) {
    this.profiles = typeCues.map(cues => this.createProfile(cues));
    const entriesByClass = groupBy(this.profiles.flat(), entry => entry.classIndex);
    this.classFrequencies = imageClasses.map(
      (_, classIndex) =>
        sumBy(entriesByClass.get(classIndex) ?? [], entry => entry.share) / typeCues.length,
    );
  }

  /** Returns one entry per type, in the order of the constructor's `typeCues`. */
  matchTypes(classLogits: number[]): TypeAppearance[] {
    const ratios = computeSoftmax(classLogits, TEMPERATURE).map(
      (probability, index) => probability / (this.classFrequencies[index]! + CLASS_FREQUENCY_FLOOR),
    );
    const meanLogits = this.averageByType(classLogits);
    return this.averageByType(ratios).map((ratio, index) => ({
      likelihood: Math.log(ratio),
      meanLogit: meanLogits[index]!,
    }));
  }

  /** The probability of the classes that are scenes, animals, food or plants. */
  measureSceneShare(classLogits: number[]): number {
    return sumBy([...computeSoftmax(classLogits).entries()], ([index, probability]) =>
      this.imageClasses[index]?.kind === 'object' ? 0 : probability,
    );
  }

  /** Averages one value per class over each type's profile, blended with its group's and category's. */
  private averageByType(classValues: number[]): number[] {
    const entries = this.typeCues.map(({ type }, index) => ({
      type,
      value: sumBy(
        this.profiles[index]!,
        ({ classIndex, share }) => share * classValues[classIndex]!,
      ),
    }));
    const averageBy = (field: 'group' | 'category') =>
      new Map(
        [...groupBy(entries, entry => entry.type[field])].map(([key, members]) => [
          key,
          sumBy(members, member => member.value) / members.length,
        ]),
      );
    const groupMeans = averageBy('group');
    const categoryMeans = averageBy('category');
    return entries.map(
      ({ type, value }) =>
        PROFILE_SHARES.type * value +
        PROFILE_SHARES.group * groupMeans.get(type.group)! +
        PROFILE_SHARES.category * categoryMeans.get(type.category)!,
    );
  }

  private createProfile({ type, classNames }: TypeCues): ClassProfile {
    const shares = normalizeWeights(classNames.map((_, rank) => 1 / (rank + 1)));
    return classNames.map((name, rank) => {
      const classIndex = this.imageClasses.findIndex(imageClass => imageClass.name === name);
      if (classIndex < 0) {
        throw new Error(`Type "${type.id}" lists class "${name}", which image-classes.csv lacks`);
      }
      return { classIndex, share: shares[rank]! };
    });
  }
}
