export {TABLE_NAMES} from './documentColumns';
export {loadDocument, loadDocuments} from './documents.repository';
export type {DocumentColumns} from './documentTables.types';
export * from './DocumentTransaction';
