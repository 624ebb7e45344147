import type { Language } from '@tagworth/contract';
import { en } from './en';
import type { Wording } from './wording';

export const WORDINGS: Partial<Record<Language, Wording>> & { en: Wording } = { en };
