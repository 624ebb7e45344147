export * from './ItemGridCard';
export * from './ItemList';
export * from './ItemPhoto';
export * from './ItemPriceText';
export * from './ItemRowCard';
export * from './ItemStatusBadge';
