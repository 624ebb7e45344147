export * from './createFakeDevice';
export * from './createTestServices';
export * from './renderApp';
