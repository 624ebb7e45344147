import type { ComponentType } from 'react';
import type { PricedItem } from '../../domain';

export const WhereToSellTab: ComponentType<{ item: PricedItem }> = () => null;
