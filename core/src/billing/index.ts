export * from './billing.rules';
export * from './billing.schemas';
export * from './correction.rules';
export * from './statement.schemas';
