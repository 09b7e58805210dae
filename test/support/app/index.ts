export * from './createTestApp';
export * from './renderApp';
