export {TABLE_NAMES} from './documentColumns';
export {loadDocument, loadDocuments} from './documents.repository';
export * from './DocumentTransaction';
