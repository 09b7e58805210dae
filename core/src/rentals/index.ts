export * from './documentation.rules';
export * from './rental.rules';
