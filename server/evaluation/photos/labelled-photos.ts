import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { CATEGORIES, CONDITIONS } from '@tagworth/contract';
import { z } from 'zod';
import { Catalog } from '../../src/catalog/catalog';
import type { CatalogType } from '../../src/catalog/catalog-entries';
import { readCatalog } from '../../src/catalog/read-catalog';
import { readDataRows } from '../../src/identification/data-files';
import {
  EvidenceCollector,
  type PhotoEvidence,
} from '../../src/identification/evidence/evidence-collector';
import { InferencePool } from '../../src/identification/inference-pool';
import type { PhotoObservation } from '../../src/identification/observation/photo-observation';
import { decodePhoto } from '../../src/media/decode-photo';
import { resolveUserPath } from '../../src/server-paths';
import { resolveLabelType } from './compare-labels';

const labelSchema = z.object({
  id: z.string(),
  group: z.string(),
  category: z.enum([...CATEGORIES, 'none']),
  item_type: z.string(),
  brand: z.string(),
  model: z.string(),
  condition: z.enum([...CONDITIONS, '']),
  brand_visible: z.string(),
  tags: z.string(),
  source_repo: z.string(),
});
/** A row of labels.csv. An empty field is unknown, not absent. */
export type PhotoLabel = z.infer<typeof labelSchema>;

export interface LabelledPhoto {
  label: PhotoLabel;
  /** The catalog type that the label's text names, if any does. */
  labelType: CatalogType | undefined;
  evidence: PhotoEvidence;
}

/** True for a photo of a whole item, as opposed to an empty scene or a close-up of a label. */
export function isItemPhoto({ label }: LabelledPhoto): boolean {
  return label.category !== 'none' && !label.tags.includes('label_only');
}

/** Runs the models on `img/<id>.jpg` for each row of the directory's labels.csv. */
export async function readLabelledPhotos(
  directory: string,
  cacheDirectory?: string,
): Promise<LabelledPhoto[]> {
  const labels = readDataRows(path.join(resolveUserPath(directory), 'labels.csv'), labelSchema);
  const catalog = new Catalog(readCatalog());
  const collector = new EvidenceCollector(catalog);
  const pool = await InferencePool.start(process.env.MODELS_DIR);
  try {
    const photos: LabelledPhoto[] = [];
    for (const label of labels) {
      const imagePath = path.join(resolveUserPath(directory), 'img', `${label.id}.jpg`);
      const observePhoto = async () =>
        pool.observePhoto(await decodePhoto(await readFile(imagePath)));
      const observation = cacheDirectory
        ? await readThroughCache(
            path.join(resolveUserPath(cacheDirectory), `${label.id}.json`),
            observePhoto,
          )
        : await observePhoto();
      photos.push({
        label,
        labelType: resolveLabelType(label, catalog.types),
        evidence: collector.collectEvidence(observation),
      });
    }
    return photos;
  } finally {
    await pool.close();
  }
}

async function readThroughCache(
  cachePath: string,
  observePhoto: () => Promise<PhotoObservation>,
): Promise<PhotoObservation> {
  if (!existsSync(cachePath)) {
    await mkdir(path.dirname(cachePath), { recursive: true });
    await writeFile(cachePath, JSON.stringify(await observePhoto()));
  }
  return JSON.parse(await readFile(cachePath, 'utf8')) as PhotoObservation;
}
