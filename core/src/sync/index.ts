export * from './clock.utils';
export * from './protocol.types';
export * from './pushBatch.types';
