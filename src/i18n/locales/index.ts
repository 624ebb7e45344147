import type { Language } from '@tagworth/contract';
import type { ResourceLanguage } from 'i18next';
import de from './de.json';
import { en } from './en';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import ja from './ja.json';
import ko from './ko.json';
import nl from './nl.json';
import pl from './pl.json';
import pt from './pt.json';
import tr from './tr.json';
import zh from './zh.json';

/**
 * English is the source language. Every other language is model-translated and keeps all its
 * namespaces in one file. `pt` is Brazilian Portuguese and `zh` is Simplified Chinese.
 */
export const RESOURCES: Record<Language, ResourceLanguage> = {
  de,
  en,
  es,
  fr,
  it,
  ja,
  ko,
  nl,
  pl,
  pt,
  tr,
  zh,
};
