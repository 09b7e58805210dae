export * from './date.utils';
export * from './instant.utils';
