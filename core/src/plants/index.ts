export * from './plantCode.rules';
export * from './plantStatus.rules';
