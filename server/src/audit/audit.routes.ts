import {
  auditLogPageSchema,
  auditLogQuerySchema,
  type AuditLogRow,
} from '@frondlet/core/audit';
import type {ApiInstance} from '../http/http.types';
import {selectAuditLogPage} from './auditLog.repository';

export default async function registerAuditRoutes(
  app: ApiInstance,
): Promise<void> {
  app.get(
    '/audit-log',
    {
      config: {permission: 'auditLog.read'},
      schema: {
        summary: 'List who changed what and when, with the overwritten values',
        querystring: auditLogQuerySchema,
        response: {200: auditLogPageSchema},
      },
    },
    ({auth, query}) =>
      selectAuditLogPage<AuditLogRow>(app.database, auth, query),
  );
}
