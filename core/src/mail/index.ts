export * from './mail.schemas';
