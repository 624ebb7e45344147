import { readFileSync } from 'node:fs';
import path from 'node:path';
import { DATA_DIRECTORY } from '../server-paths';

export const PRODUCT_NAME = 'Tagworth';
export const MARK_SVG = readFileSync(path.join(DATA_DIRECTORY, 'reports', 'mark.svg'));

/** The tokens of LOOK.md that reports use. The PDF is always light. */
export const COLORS = {
  canvas: { light: '#FFFFFF', dark: '#0B171C' },
  well: { light: '#F2F6F7', dark: '#1C313A' },
  divider: { light: '#DDE5E8', dark: '#2A424C' },
  ink: { light: '#14232A', dark: '#EEF5F7' },
  inkMuted: { light: '#4F626B', dark: '#A5B9C1' },
  brand: { light: '#0B4A5E', dark: '#6CCBE3' },
  onFill: { light: '#FFFFFF', dark: '#06222C' },
  hero: { light: '#0B4A5E', dark: '#0F4657' },
  onHero: { light: '#FFFFFF', dark: '#FFFFFF' },
  onHeroMuted: { light: '#C5DFE7', dark: '#C5DFE7' },
  accent: { light: '#FBCB1E', dark: '#FBCB1E' },
  low: { light: '#A3221B', dark: '#FFABA3' },
  lowSoft: { light: '#FDE5E2', dark: '#47201D' },
  medium: { light: '#7A4B00', dark: '#FFD070' },
  mediumSoft: { light: '#FFF0CC', dark: '#3F2F0A' },
  high: { light: '#11633A', dark: '#7EE0A8' },
  highSoft: { light: '#DDF4E6', dark: '#123826' },
};
