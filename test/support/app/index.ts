export * from './createTestApp';
export * from './renderApp';
export * from './screenActions';
