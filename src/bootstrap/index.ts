export * from './createRuntime';
export * from './RuntimeProvider';
export * from './StartupScreen';
export * from './useRuntime';
