import { readFileSync } from 'node:fs';
import path from 'node:path';
import { DATA_DIRECTORY } from '../../server-paths';
import { COLORS } from '../report-theme';

function declareColors(scheme: 'light' | 'dark'): string {
  const declarations = Object.entries(COLORS).map(([name, color]) => `--${name}:${color[scheme]}`);
  return `:root{${declarations.join(';')}}`;
}

/** Inlined into the page, which then needs no request but the photo's. */
export const STYLESHEET = [
  declareColors('light'),
  `@media (prefers-color-scheme:dark){${declareColors('dark')}}`,
  readFileSync(path.join(DATA_DIRECTORY, 'reports', 'verify-page.css'), 'utf8'),
].join('\n');
