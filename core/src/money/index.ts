export * from './money.utils';
