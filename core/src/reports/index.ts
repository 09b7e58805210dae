export * from './report.types';
export * from './reportColumns';
export * from './reportQuery.schemas';
export * from './searchTerms';
