import type { ComponentType } from 'react';
import type { PricedItem } from '../../domain';

export const ListingsTab: ComponentType<{ item: PricedItem }> = () => null;
