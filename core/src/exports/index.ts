export * from './exports.schemas';
