export * from './createStandInBackend';
