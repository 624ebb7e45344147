import type { Language } from '@tagworth/contract';
import type { CatalogEntries } from './catalog-entries';
import { createNameKey } from './normalize-text';

const GENDERED_LANGUAGES: Language[] = ['es', 'fr', 'de', 'it', 'pt', 'nl', 'pl'];

interface NamedEntry {
  label: string;
  /** Names must be unique within one scope. */
  scope: string;
  names: string[];
}

/** Returns one message per violation of the rules that span rows, which the row schemas cannot check. */
export function findCatalogConflicts({ types, brands, models }: CatalogEntries): string[] {
  const namedEntries: NamedEntry[] = [
    ...types.map(type => ({ label: type.id, scope: 'type ID', names: [type.id] })),
    ...types.map(type => ({
      label: type.id,
      scope: 'type name',
      names: [type.names.en, ...type.synonyms, ...type.aliases],
    })),
    ...brands.map(brand => ({
      label: brand.name,
      scope: 'brand name',
      names: [brand.name, ...brand.aliases],
    })),
    ...models.map(model => ({
      label: model.name,
      scope: `${model.brand.name} ${model.type.id} model name`,
      names: [model.name, ...model.aliases],
    })),
  ];
  const missingGenders = types.flatMap(type =>
    GENDERED_LANGUAGES.filter(language => type.nouns[language].gender === null).map(
      language => `type "${type.id}" has no gender suffix in column "${language}"`,
    ),
  );
  return [...findDuplicateNames(namedEntries), ...missingGenders];
}

function findDuplicateNames(entries: NamedEntry[]): string[] {
  const entriesByKey = new Map<string, NamedEntry>();
  const messages: string[] = [];
  for (const entry of entries) {
    for (const name of entry.names) {
      const key = `${entry.scope}:${createNameKey(name)}`;
      const firstEntry = entriesByKey.get(key) ?? entry;
      entriesByKey.set(key, firstEntry);
      if (firstEntry !== entry) {
        messages.push(
          `${entry.scope} "${name}" is used by both "${firstEntry.label}" and "${entry.label}"`,
        );
      }
    }
  }
  return messages;
}
