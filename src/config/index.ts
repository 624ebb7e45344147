export * from './queryKeys';
export * from './theme';
