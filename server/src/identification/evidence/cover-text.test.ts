import { describe, expect, it } from 'vitest';
import { createLine, createLines } from '../observation-fixtures';
import { findAuthor, findCoverHeadings } from './cover-text';

function findHeadingTexts(lines) {
  return findCoverHeadings(lines).map(heading => heading.text);
}

describe('findCoverHeadings', () => {
  it('joins stacked lines in reading order', () => {
    const lines = [
      createLine('OF WRATH', { centerY: 0.26 }),
      createLine('THE GRAPES', { centerY: 0.2 }),
    ];
    expect(findHeadingTexts(lines)).toEqual(['The Grapes of Wrath']);
  });

  it('follows the reading order of a cover that lies sideways', () => {
    const angle = Math.PI / 2;
    const lines = [
      createLine('OF WRATH', { centerX: 0.2, angle }),
      createLine('THE GRAPES', { centerX: 0.26, angle }),
    ];
    expect(findHeadingTexts(lines)).toEqual(['The Grapes of Wrath']);
  });

  it('separates a smaller subtitle', () => {
    const lines = [
      createLine('Sapiens', { centerY: 0.2, height: 0.1 }),
      createLine('A Brief History', { centerY: 0.27, height: 0.03 }),
    ];
    expect(findHeadingTexts(lines)).toEqual(['Sapiens', 'A Brief History']);
  });

  it.each(['Oxford University Press', 'Suhrkamp Verlag', 'Éditions Gallimard'])(
    'drops the publisher "%s"',
    text => {
      expect(findHeadingTexts(createLines(text))).toEqual([]);
    },
  );

  it('keeps an opening parenthesis', () => {
    expect(findHeadingTexts(createLines('(500) Days of Summer'))).toEqual(['(500) Days of Summer']);
  });

  it('drops blurbs and format banners', () => {
    expect(findHeadingTexts(createLines('The Sunday Times Bestseller', 'DVD VIDEO'))).toEqual([]);
  });
});

describe('findAuthor', () => {
  it('joins a name that is printed on two lines', () => {
    const lines = [
      createLine('AGATHA', { centerY: 0.2 }),
      createLine('CHRISTIE', { centerY: 0.26 }),
    ];
    expect(findAuthor(findCoverHeadings(lines), '')).toBe('Agatha Christie');
  });

  it('accepts initials', () => {
    expect(findAuthor(findCoverHeadings(createLines('by A. A. Milne')), '')).toBe('A. A. Milne');
  });

  it('does not take a name in the title for the author', () => {
    expect(findAuthor(findCoverHeadings(createLines('JANE EYRE')), 'Jane Eyre')).toBeUndefined();
  });
});
