export * from './protocol.types';
export * from './pushBatch.types';
