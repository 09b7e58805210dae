export * from './documentation.rules';
export * from './rental.rules';
export * from './rentalLifecycle.rules';
export * from './signatureSnapshot';
