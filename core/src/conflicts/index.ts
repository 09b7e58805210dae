export * from './conflict.schemas';
export * from './resolution.rules';
