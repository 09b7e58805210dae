export * from './billing.rules';
export * from './billing.schemas';
export * from './correction.rules';
export type {DateRange} from './dateRange.utils';
export * from './statement.schemas';
