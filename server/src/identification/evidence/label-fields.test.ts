import { describe, expect, it } from 'vitest';
import { createLine, createLines } from '../observation-fixtures';
import { findCompanyName, findModelNumbers, isPackaging, isRatingPlate } from './label-fields';

describe('findModelNumbers', () => {
  it.each([
    ['Model: KSM150PS', 'KSM150PS', 'model'],
    ['MODEL NO.DCD771', 'DCD771', 'model'],
    ['MODELKSM150PS', 'KSM150PS', 'model'],
    ['Modell WK 3100', 'WK 3100', 'model'],
    ['Modelo: RI2110', 'RI2110', 'model'],
    ['型番：NA-F50B9', 'NA-F50B9', 'model'],
    ['Cat. No. 6852-20', '6852-20', 'code'],
    ['Type HD9252/90', 'HD9252/90', 'code'],
    ['SL-1200', 'SL-1200', 'none'],
  ])('reads "%s"', (line, text, caption) => {
    expect(findModelNumbers(createLines(line))).toMatchObject([{ text, caption }]);
  });

  it('reads a value that stands beside its caption', () => {
    const lines = [createLine('Model', { centerX: 0.2 }), createLine('A1466', { centerX: 0.52 })];
    expect(findModelNumbers(lines)[0]).toMatchObject({ text: 'A1466', caption: 'model' });
  });

  it.each(['AC230V', 'IP67', 'WR100M', 'Type 2200W', 'Serial No. AB12345'])(
    'ignores "%s"',
    line => {
      expect(findModelNumbers(createLines(line))).toEqual([]);
    },
  );
});

describe('findCompanyName', () => {
  it.each([
    ['Velmora Appliances Co., Ltd.', 'Velmora Appliances'],
    ['Manufactured by Velmora GmbH', 'Velmora'],
    ['Batteries included', undefined],
  ])('reads "%s"', (text, expectedName) => {
    expect(findCompanyName(text)).toBe(expectedName);
  });
});

describe('isRatingPlate', () => {
  it('accepts electrical ratings', () => {
    expect(isRatingPlate(createLines('230V 50Hz', '1200 W'))).toBe(true);
  });

  it('rejects a lone voltage', () => {
    expect(isRatingPlate(createLines('18V Brushless'))).toBe(false);
  });
});

describe('isPackaging', () => {
  it('accepts a product barcode beside a warning', () => {
    expect(isPackaging(createLines('WARNING: small parts'), true)).toBe(true);
  });

  it('rejects a product barcode alone', () => {
    expect(isPackaging(createLines('Greatest Hits'), true)).toBe(false);
  });
});
