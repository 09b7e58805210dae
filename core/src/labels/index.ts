export * from './labelPayload';
