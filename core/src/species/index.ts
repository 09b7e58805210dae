export * from './speciesMerge.schemas';
