export * from './clock.utils';
export * from './protocol.schemas';
export * from './protocol.types';
export * from './push/applyPushBatch';
export * from './push/finalizePushResults';
export * from './push/parsePushItem';
export * from './push/references';
export * from './pushBatch.types';
