import { type ColorToken, PALETTES, TONES } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;
const SURFACES: ColorToken[] = ['canvas', 'panel', 'well', 'brandSoft'];

function combineTokens(foregrounds: ColorToken[], backgrounds: ColorToken[]) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => ({ foreground, background })),
  );
}

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('%s palette', colorScheme => {
  const colors = PALETTES[colorScheme];

  test.each([
    ...combineTokens(['ink', 'inkMuted', 'brand', 'danger', 'low', 'medium', 'high'], SURFACES),
    ...combineTokens(['onFill'], ['brand', 'danger', 'high']),
    ...combineTokens(['onHero', 'onHeroMuted', 'accent'], ['hero', 'heroEnd']),
    ...Object.values(TONES),
  ])('$foreground text is legible on $background', ({ foreground, background }) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThan(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(SURFACES)('outlines are visible on %s', surface => {
    expect(getContrastRatio(colors.outline, colors[surface])).toBeGreaterThan(MIN_OUTLINE_CONTRAST);
  });
});
