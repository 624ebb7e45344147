export * from './OptionCard';
export * from './OptionGrid';
export * from './toggleValue';
