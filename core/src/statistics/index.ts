export * from './statistics.rules';
export * from './statistics.schemas';
