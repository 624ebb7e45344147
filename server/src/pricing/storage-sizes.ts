import type { CatalogType } from '../catalog/catalog-entries';
import type { ResolvedItem } from './item-resolver';

const GB_PER_TB = 1024;

/** Reads a storage size as sellers type it: "128 GB", "1TB", "256 Go", "64". */
export function parseStorageFact(text: string): number | undefined {
  const sizesGb = [...text.normalize('NFKC').matchAll(/(\d{1,4}(?:[.,]\d)?)\s*(t[bo]?\b)?/gi)].map(
    ([, amount = '', terabyteUnit]) =>
      Number(amount.replace(',', '.')) * (terabyteUnit ? GB_PER_TB : 1),
  );
  // In "8/256 GB", the smaller size is RAM.
  return Math.max(0, ...sizesGb) || undefined;
}

export function formatStorageSize(sizeGb: number): string {
  return sizeGb % GB_PER_TB === 0 ? `${sizeGb / GB_PER_TB} TB` : `${sizeGb} GB`;
}

export function listStorageOptionsGb(type: CatalogType): number[] {
  if (type.id === 'game_console') {
    return [32, 250, 500, 1024, 2048];
  }
  return hasLargeDrive(type) ? [128, 256, 512, 1024, 2048] : [32, 64, 128, 256, 512, 1024];
}

/** The entry-level size of the item's time, which the catalog's price presumes. */
export function getCatalogStorageGb({ type, model }: ResolvedItem): number {
  const releaseYear = model?.year ?? 2019;
  if (type.id === 'game_console') {
    return releaseYear < 2020 ? 500 : 1024;
  }
  if (hasLargeDrive(type)) {
    return 256;
  }
  if (releaseYear < 2017) {
    return 32;
  }
  return releaseYear < 2021 ? 64 : 128;
}

function hasLargeDrive(type: CatalogType): boolean {
  return type.group === 'computer' && type.id !== 'chromebook';
}
