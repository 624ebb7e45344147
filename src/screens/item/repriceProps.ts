import type { PricedItem } from '../../domain';
import type { ItemChanges } from '../../hooks';

/** The props of a section whose controls re-price the item. */
export interface RepriceProps {
  item: PricedItem;
  /** False while offline and during a re-price. */
  canReprice: boolean;
  onReprice(changes: ItemChanges): void;
}
