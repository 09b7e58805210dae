export * from './document.types';
export * from './embedded.schemas';
export * from './enums';
export * from './field.schemas';
export * from './payload.schemas';
