export * from './ConfidenceGauge';
export * from './LostValuationNotice';
export * from './PriceBar';
export * from './PriceSummary';
export * from './ValuationErrorNotice';
