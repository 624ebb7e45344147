export * from './FramingGuide';
export * from './SweepLine';
