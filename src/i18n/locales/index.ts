import de from './de.json';
import { en } from './en';
import ja from './ja.json';

export const RESOURCES = { en, de, ja };
