import { CATEGORIES, type Category } from '@tagworth/contract';
import { Argument, program } from 'commander';
import { findCatalogConflicts } from './catalog/find-catalog-conflicts';
import { readCatalog } from './catalog/read-catalog';

function checkCatalog(categories: Category[]): void {
  const entries = readCatalog(categories);
  const conflicts = findCatalogConflicts(entries);
  if (conflicts.length > 0) {
    throw new Error(conflicts.join('\n'));
  }
  console.log(
    `Catalog is valid: ${entries.types.length} types, ${entries.brands.length} brands, ${entries.models.length} models.`,
  );
}

program
  .name('catalog')
  .description('Validates the catalog in server/data/catalog.')
  .addArgument(new Argument('[categories...]').choices(CATEGORIES).default(CATEGORIES, 'all'))
  .action(checkCatalog)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
