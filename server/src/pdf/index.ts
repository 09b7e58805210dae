// pdfDocument is not exported here, so that only the worker threads load pdfmake.
export * from './pdfFormatters';
export * from './pdfResponse';
export * from './workerPool';
