import {idSchema} from '@frondlet/core/documents';
import {mailStatusSchema} from '@frondlet/core/mail';
import * as z from 'zod';
import type {ApiInstance} from '../http/http.types';
import {deleteMails, DELIVER_MAIL_TASK, listMailStatuses} from './mail.service';
import {deliverMail} from './mailDelivery';

export default async function registerMailRoutes(
  app: ApiInstance,
): Promise<void> {
  app.jobRunner.registerTask<{mailId: string}>(
    DELIVER_MAIL_TASK,
    ({mailId}, job) => deliverMail(app, mailId, job),
  );
  app.erasureHandlers.push(({database, orgId}, {subjectType, subjectId}) =>
    deleteMails(database, orgId, `${subjectType}Id`, subjectId),
  );

  app.get(
    '/mails',
    {
      config: {permission: 'organisation.manage'},
      schema: {
        summary: 'List the delivery status of the mails about one record',
        querystring: z.object({referenceId: idSchema}),
        response: {200: z.object({mails: z.array(mailStatusSchema)})},
      },
    },
    async ({auth, query}) => ({
      mails: await listMailStatuses(app.database, auth.orgId, [
        query.referenceId,
      ]),
    }),
  );
}
