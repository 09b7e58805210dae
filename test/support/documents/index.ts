export * from './documentBuilders';
export * from './pushItems';
export * from './syncRequests';
