export * from './text.utils';
