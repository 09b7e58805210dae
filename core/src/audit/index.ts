export * from './auditEvent';
export * from './auditLog.schemas';
