import path from 'node:path';
import { z } from 'zod';
import { groupBy } from '../../market/group-by';
import { IDENTIFICATION_DATA_DIRECTORY, readDataRows } from '../data-files';
import {
  computeDotProduct,
  computeMeanVector,
  computeSoftmax,
  normalizeWeights,
  sumBy,
} from '../math';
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

/** Translates the classifier's classes into catalog types. */
export class AppearanceMatcher {
  /** For each type, the expected distribution of classes over its photos. */
  private readonly profiles: Float32Array[];
  private readonly classFrequencies: number[];

  constructor(
    private readonly imageClasses: ImageClass[],
    typeCues: TypeCues[],
  ) {
    const entries = typeCues.map(cues => ({ ...cues, profile: this.createProfile(cues) }));
    const describedEntries = entries.filter(entry => entry.classNames.length > 0);
    const averageProfilesBy = (field: 'group' | 'category') =>
      new Map(
        [...groupBy(describedEntries, entry => entry.type[field])].map(([key, members]) => [
          key,
          computeMeanVector(members.map(member => member.profile)),
        ]),
      );
    const groupProfiles = averageProfilesBy('group');
    const categoryProfiles = averageProfilesBy('category');

    this.profiles = entries.map(({ type, profile }) => {
      const groupProfile = groupProfiles.get(type.group) ?? profile;
      const categoryProfile = categoryProfiles.get(type.category) ?? profile;
      return profile.map(
        (share, index) =>
          PROFILE_SHARES.type * share +
          PROFILE_SHARES.group * groupProfile[index]! +
          PROFILE_SHARES.category * categoryProfile[index]!,
      );
    });
    this.classFrequencies = computeMeanVector(this.profiles);
  }

  /** Returns one entry per type, in the order of the constructor's `typeCues`. */
  matchTypes(classLogits: number[]): TypeAppearance[] {
    const ratios = computeSoftmax(classLogits, TEMPERATURE).map(
      (probability, index) => probability / (this.classFrequencies[index]! + CLASS_FREQUENCY_FLOOR),
    );
    return this.profiles.map(profile => ({
      likelihood: Math.log(computeDotProduct(profile, ratios)),
      meanLogit: computeDotProduct(profile, classLogits),
    }));
  }

  /** The probability of the classes that are scenes, animals, food or plants. */
  measureSceneShare(classLogits: number[]): number {
    return sumBy([...computeSoftmax(classLogits).entries()], ([index, probability]) =>
      this.imageClasses[index]?.kind === 'object' ? 0 : probability,
    );
  }

  private createProfile({ type, classNames }: TypeCues): Float32Array {
    const profile = new Float32Array(this.imageClasses.length);
    const shares = normalizeWeights(classNames.map((_, rank) => 1 / (rank + 1)));
    for (const [rank, name] of classNames.entries()) {
      const classIndex = this.imageClasses.findIndex(imageClass => imageClass.name === name);
      if (classIndex < 0) {
        throw new Error(`Type "${type.id}" lists class "${name}", which image-classes.csv lacks`);
      }
      profile[classIndex] = shares[rank]!;
    }
    return profile;
  }
}
