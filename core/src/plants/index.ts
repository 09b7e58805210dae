export * from './plantStatus.rules';
