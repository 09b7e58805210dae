export * from './date.utils';
