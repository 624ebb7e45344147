import { describe, expect, it } from 'vitest';
import { Catalog } from '../../catalog/catalog';
import { readCatalog } from '../../catalog/read-catalog';
import { EvidenceCollector } from '../evidence/evidence-collector';
import { createLines, createObservation } from '../observation-fixtures';
import { readCoefficients } from './coefficients';
import { refineIdentification } from './refine-identification';

const collector = new EvidenceCollector(new Catalog(readCatalog()));
const coefficients = readCoefficients();

const UNBRANDED_DRILL = {
  itemType: 'drill',
  brand: '',
  model: '',
  condition: 'fair',
  probabilities: { itemType: 0.6, brand: 1, model: 1 },
  sources: {
    itemType: 'appearance',
    brand: 'appearance',
    model: 'appearance',
    condition: 'appearance',
  },
  alternatives: [{ itemType: 'impact_driver', brand: '', model: '', probability: 0.2 }],
  facts: {},
};
const SELLER_CONFIRMATION = {
  probabilities: { itemType: 1, brand: 1, model: 1 },
  sources: { itemType: 'seller', brand: 'seller', model: 'seller', condition: 'seller' },
  alternatives: [],
};

function refineWithLabel(changes, ...texts) {
  const observation = createObservation('envelope', {
    textLines: createLines(...texts),
    color: 'white',
  });
  const result = refineIdentification(
    { ...UNBRANDED_DRILL, ...changes },
    collector.collectEvidence(observation),
    coefficients,
  );
  return result.identification ?? result;
}

describe('refineIdentification', () => {
  it('adds the brand and model number on the label', () => {
    expect(refineWithLabel({}, 'Makita', 'Model HP9917')).toMatchObject({
      itemType: 'drill',
      brand: 'Makita',
      model: 'HP9917',
      sources: { brand: 'printed', model: 'printed' },
    });
  });

  it('switches to a type that the label names', () => {
    expect(refineWithLabel({}, 'IMPACT DRIVER').itemType).toBe('impact_driver');
  });

  it('reads a clothing brand that the catalog lacks', () => {
    expect(
      refineWithLabel({ itemType: 't_shirt', alternatives: [] }, 'VELMORA', '100% COTTON').brand,
    ).toBe('Velmora');
  });

  it('drops the model of a brand that it replaces', () => {
    const previous = {
      brand: 'Bosch',
      model: 'PSB 500',
      probabilities: { itemType: 0.6, brand: 0.55, model: 0.6 },
    };
    expect(refineWithLabel(previous, 'Makita')).toMatchObject({ brand: 'Makita', model: '' });
  });

  it('keeps what the seller typed', () => {
    const previous = {
      ...SELLER_CONFIRMATION,
      itemType: 'drill',
      brand: 'Bosch',
      model: 'PSB 500',
    };
    expect(refineWithLabel(previous, 'Makita', 'IMPACT DRIVER', 'Model TD9917')).toMatchObject(
      previous,
    );
  });

  it('fills a field that the seller left empty', () => {
    expect(refineWithLabel(SELLER_CONFIRMATION, 'Makita').brand).toBe('Makita');
  });

  it('keeps the condition', () => {
    expect(refineWithLabel({}, 'Makita').condition).toBe('fair');
  });

  it('does not take the color of the label', () => {
    expect(refineWithLabel({}, 'Makita').facts).toEqual({});
  });

  it('refuses a close-up without text', () => {
    expect(refineWithLabel({})).toEqual({ status: 'not_identified', cause: 'no_text' });
  });
});
