export * from './customerIdentity';
export * from './importFields';
export * from './imports.schemas';
