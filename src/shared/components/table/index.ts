export * from './DataTable';
export * from './offsetPaging';
export * from './TableBar';
export * from './TableText';
export type * from './table.types';
