export * from './geo.schemas';
