export * from './anonymization.rules';
