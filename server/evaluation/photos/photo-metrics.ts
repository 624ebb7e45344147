import type { ItemIdentity } from '../../src/identification/identification';
import { isDamaged, isSameBrand, isSameModel } from './compare-labels';
import type { Outcome } from './cross-validate';
import { isItemPhoto } from './labelled-photos';

/** A reviewer's verdicts on whether a label and a type ID name the same kind of thing. */
export type TypeJudgments = { label: string; type: string; isSame: boolean }[];

export interface Metric {
  name: string;
  isCounted(outcome: Outcome): boolean;
  isHit(outcome: Outcome): boolean;
}

/** Without a verdict, a type is correct when it is the label's catalog type or a finer one. */
export function isCorrectType(
  outcome: Outcome,
  typeId: string | undefined,
  judgments: TypeJudgments,
): boolean {
  const judgment = judgments.find(
    ({ label, type }) => label === outcome.label.item_type && type === typeId,
  );
  return judgment?.isSame ?? findLineage(outcome, typeId).some(type => type === outcome.labelType);
}

export function createFieldChecks(judgments: TypeJudgments): Record<keyof ItemIdentity, Metric> {
  return {
    itemType: {
      name: 'Type',
      isCounted: isItemPhoto,
      isHit: outcome => isCorrectType(outcome, outcome.identification?.itemType, judgments),
    },
    brand: {
      name: 'Brand precision',
      isCounted: ({ label, identification }) => Boolean(label.brand && identification?.brand),
      isHit: ({ label, identification }) => isSameBrand(identification?.brand ?? '', label.brand),
    },
    model: {
      name: 'Model precision',
      isCounted: ({ label, identification }) => Boolean(label.model && identification?.model),
      isHit: ({ label, identification }) => isSameModel(identification?.model ?? '', label),
    },
  };
}

export function createMetrics(judgments: TypeJudgments): Metric[] {
  const { itemType, brand, model } = createFieldChecks(judgments);
  const isRefused = (outcome: Outcome) => !outcome.identification;
  const isCalledDamaged = (outcome: Outcome) => isDamaged(outcome.identification?.condition ?? '');
  return [
    {
      name: 'Category',
      isCounted: isItemPhoto,
      isHit: outcome =>
        findLineage(outcome, outcome.identification?.itemType)[0]?.category ===
        outcome.label.category,
    },
    itemType,
    {
      name: 'Type in top 4',
      isCounted: isItemPhoto,
      isHit: outcome =>
        listIdentities(outcome).some(({ itemType: typeId }) =>
          isCorrectType(outcome, typeId, judgments),
        ),
    },
    {
      name: 'Brand found',
      isCounted: ({ label }) => label.brand_visible === 'yes',
      isHit: brand.isHit,
    },
    brand,
    {
      name: 'Brand in top 4',
      isCounted: ({ label }) => label.brand_visible === 'yes',
      isHit: outcome =>
        listIdentities(outcome).some(identity => isSameBrand(identity.brand, outcome.label.brand)),
    },
    { name: 'Model found', isCounted: ({ label }) => label.model !== '', isHit: model.isHit },
    model,
    {
      name: 'Nothing to sell',
      isCounted: ({ label }) => label.category === 'none',
      isHit: isRefused,
    },
    { name: 'Wrongly refused', isCounted: isItemPhoto, isHit: isRefused },
    {
      name: 'Damage seen',
      isCounted: ({ label }) => isDamaged(label.condition),
      isHit: isCalledDamaged,
    },
    {
      name: 'Damage imagined',
      isCounted: ({ label }) => label.condition !== '' && !isDamaged(label.condition),
      isHit: isCalledDamaged,
    },
  ];
}

function listIdentities({ identification }: Outcome): ItemIdentity[] {
  return identification ? [identification, ...identification.alternatives] : [];
}

function findLineage({ evidence }: Outcome, typeId: string | undefined) {
  return evidence.types.find(({ type }) => type.id === typeId)?.lineage ?? [];
}
