import type { ComponentType } from 'react';
import type { PricedItem } from '../../domain';

export const ShareTab: ComponentType<{ item: PricedItem }> = () => null;
