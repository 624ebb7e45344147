import type { ComponentType } from 'react';
import type { PricedItem } from '../../domain';

export const ReportTab: ComponentType<{ item: PricedItem }> = () => null;
