export * from './receipts.schemas';
