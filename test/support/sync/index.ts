export * from './TestDevice';
export * from './convergence';
export * from './deviceSetup';
export * from './networkFaults';
export * from './userActions';
