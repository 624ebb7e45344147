import { describe, expect, it } from 'vitest';
import { Catalog } from '../../catalog/catalog';
import { readCatalog } from '../../catalog/read-catalog';
import { EvidenceCollector } from '../evidence/evidence-collector';
import { createLine, createLines, createObservation } from '../observation-fixtures';
import { readCoefficients } from './coefficients';
import { identifyFromEvidence } from './identify-from-evidence';

const collector = new EvidenceCollector(new Catalog(readCatalog()));
// The heads need a real photo's features, so these tests run without them.
const coefficients = { ...readCoefficients(), heads: {} };

function identifyObservation(className, overrides = {}) {
  const result = identifyFromEvidence(
    collector.collectEvidence(createObservation(className, overrides)),
    coefficients,
  );
  return result.identification ?? result;
}

function identifyWithText(className, ...texts) {
  return identifyObservation(className, { textLines: createLines(...texts) });
}

describe('type', () => {
  it('names an item without text by its type alone', () => {
    expect(identifyObservation('toaster')).toMatchObject({
      itemType: 'toaster',
      brand: '',
      model: '',
      probabilities: { brand: 1, model: 1 },
    });
  });

  it('prefers the general type when finer ones look alike', () => {
    expect(identifyObservation('studio_couch').itemType).toBe('sofa');
  });

  it('lets a printed type name decide between similar shapes', () => {
    expect(identifyWithText('power_drill', 'ANGLE GRINDER').itemType).toBe('angle_grinder');
  });

  it('takes an ISBN as a book', () => {
    expect(identifyObservation('carton', { barcode: '9780141439518' }).itemType).toBe('book');
  });

  it('offers three other types for an ambiguous shape', () => {
    const { itemType, alternatives } = identifyObservation('mailbag');
    expect(new Set([itemType, ...alternatives.map(alternative => alternative.itemType)]).size).toBe(
      4,
    );
  });
});

describe('brand', () => {
  it('corrects the spelling of a catalog brand', () => {
    expect(identifyWithText('power_drill', 'MAKlTA').brand).toBe('Makita');
  });

  it('is less sure of a corrected brand than of an exact one', () => {
    const getProbability = text => identifyWithText('power_drill', text).probabilities.brand;
    expect(getProbability('MAKlTA')).toBeLessThan(getProbability('MAKITA'));
  });

  it('derives the brand from a model that implies it', () => {
    expect(identifyWithText('digital_watch', 'G-SHOCK').brand).toBe('Casio');
  });

  it.each(['MIND THE GAP', 'BEST COACH EVER', 'GUESS WHO IS BACK', 'BROOKLYN'])(
    'does not take the slogan "%s" for a brand',
    slogan => {
      expect(identifyWithText('jersey', slogan).brand).toBe('');
    },
  );

  it('ignores a brand in the background that does not make the item', () => {
    const textLines = [{ ...createLine('SAMSUNG'), saliency: 0 }];
    expect(identifyObservation('studio_couch', { textLines }).brand).toBe('');
  });

  it('does not offer a word of a title as a brand', () => {
    const { brand, alternatives } = identifyWithText('book_jacket', 'Theory', 'A novel');
    expect([brand, ...alternatives.map(alternative => alternative.brand)]).not.toContain('Theory');
  });

  it('reads a brand that the catalog lacks from a company name', () => {
    expect(identifyWithText('toaster', 'Manufactured by Velmora GmbH').brand).toBe('Velmora');
  });

  it('offers the leading brands of a type when none is legible', () => {
    const { alternatives } = identifyObservation('running_shoe');
    expect(alternatives).toContainEqual(expect.objectContaining({ brand: 'Nike' }));
  });

  it('reads a brand that the catalog lacks from a rating plate', () => {
    expect(identifyWithText('toaster', 'VELMORA', '230V 50Hz 900W').brand).toBe('Velmora');
  });
});

describe('model', () => {
  it('uses the catalog name for a printed model number', () => {
    expect(identifyWithText('digital_watch', 'CASIO', 'DW-5600E').model).toBe('G-Shock DW-5600');
  });

  it('keeps a captioned model number that the catalog lacks', () => {
    expect(identifyWithText('toaster', 'Model: TX-4417').model).toBe('TX-4417');
  });

  it('takes the title and not the larger name of the author', () => {
    const textLines = [
      createLine('STEPHEN KING', { centerY: 0.2, height: 0.12 }),
      createLine('THE SHINING', { centerY: 0.6 }),
      createLine('A novel', { centerY: 0.8 }),
    ];
    expect(identifyObservation('book_jacket', { textLines })).toMatchObject({
      model: 'The Shining',
      facts: { author: 'Stephen King' },
    });
  });
});

describe('condition', () => {
  it('assumes that an intact phone is good', () => {
    expect(identifyObservation('cellular_telephone', { crackActivation: 4 }).condition).toBe(
      'good',
    );
  });

  it('names cracked glass on a phone', () => {
    expect(identifyObservation('cellular_telephone', { crackActivation: 12 })).toMatchObject({
      condition: 'poor',
      facts: { damage: 'cracked_screen' },
    });
  });

  it('ignores a web pattern on an item without a screen', () => {
    expect(identifyObservation('wallet', { crackActivation: 12 }).condition).toBe('good');
  });

  it('calls clothing with a hang tag new', () => {
    expect(identifyWithText('jersey', 'MSRP $35.00').condition).toBe('new');
  });
});

describe('refusal', () => {
  it.each(['golden_retriever', 'seashore', 'pizza'])('finds nothing to sell in %s', className => {
    expect(identifyObservation(className)).toEqual({ status: 'not_identified', cause: 'no_item' });
  });

  it('accepts a dark photo whose text is legible', () => {
    const quality = { peakLuminance: 30, sharpness: 0.6, contrast: 15 };
    expect(
      identifyObservation('digital_watch', { quality, textLines: createLines('CASIO') }).brand,
    ).toBe('Casio');
  });
});
