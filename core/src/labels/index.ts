export * from './labelPayload';
export * from './labels.schemas';
export * from './labelSheet';
