import path from 'node:path';
import { CATEGORIES } from '@tagworth/contract';
import { z } from 'zod';
import type { Catalog } from '../../catalog/catalog';
import type { CatalogType } from '../../catalog/catalog-entries';
import { IDENTIFICATION_DATA_DIRECTORY, readDataRows } from '../data-files';

const listSchema = z.string().transform(cell => cell.split('|').filter(Boolean));

const cueRowSchema = z.strictObject({
  /** A type's ID, or `@group` for words that every type of the group shares. */
  type: z.string(),
  parent: z.string(),
  classes: listSchema,
  words: listSchema,
});
type CueRow = z.infer<typeof cueRowSchema>;

/** What a photo of one catalog type shows. */
export interface TypeCues {
  type: CatalogType;
  /** The type and its ever more general names: Chelsea boots, ankle boots, boots. */
  lineage: CatalogType[];
  /** The fitted heads that apply to it, where they exist. */
  headNames: Record<'category' | 'group' | 'family', string>;
  /** The image classes that it resembles, most typical first. */
  classNames: string[];
  /** Words that are typically printed on it. */
  words: string[];
}

/** Returns the cues of every catalog type. A type without a row is recognized by its group. */
export function readTypeCues(catalog: Catalog): TypeCues[] {
  const rows = CATEGORIES.flatMap(category =>
    readDataRows(
      path.join(IDENTIFICATION_DATA_DIRECTORY, 'type-cues', `${category}.csv`),
      cueRowSchema,
    ),
  );
  const rowsByType = new Map(rows.map(row => [row.type, row]));

  return catalog.types.map(type => {
    const lineage = listLineage(type, rowsByType, catalog);
    const inheritedRows = [...lineage.map(member => member.id), `@${type.group}`].flatMap(
      key => rowsByType.get(key) ?? [],
    );
    return {
      type,
      lineage,
      headNames: {
        category: `category:${type.category}`,
        group: `group:${type.group}`,
        family: `family:${lineage.at(-1)!.id}`,
      },
      classNames: inheritedRows.find(row => row.classes.length > 0)?.classes ?? [],
      words: [...new Set(inheritedRows.flatMap(row => row.words))],
    };
  });
}

function listLineage(
  type: CatalogType,
  rowsByType: Map<string, CueRow>,
  catalog: Catalog,
): CatalogType[] {
  const parentId = rowsByType.get(type.id)?.parent;
  return parentId ? [type, ...listLineage(catalog.getType(parentId), rowsByType, catalog)] : [type];
}
