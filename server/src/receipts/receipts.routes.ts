import {mailRequestSchema, mailStatusSchema} from '@frondlet/core/mail';
import {receiptQuerySchema} from '@frondlet/core/receipts';
import * as z from 'zod';
import type {ApiInstance, RequestAuth} from '../http/http.types';
import {idParamsSchema} from '../http/schemas';
import {listMailStatuses} from '../mail/mail.service';
import {PDF_RESPONSE, sendPdfFile} from '../pdf';
import {createReceiptFile, loadReceipt, mailReceipt} from './receipts.service';
import {getReceiptId, loadSignedSide, type SignedSide} from './signatureGroup';

const RECEIPT_SCHEMA = {
  params: idParamsSchema,
  querystring: receiptQuerySchema,
};

interface ReceiptRequest {
  auth: RequestAuth;
  params: z.output<typeof idParamsSchema>;
  query: z.output<typeof receiptQuerySchema>;
}

export default async function registerReceiptRoutes(
  app: ApiInstance,
): Promise<void> {
  function loadRequestedSide({
    auth,
    params,
    query,
  }: ReceiptRequest): Promise<SignedSide> {
    return loadSignedSide(
      app.database,
      auth.orgId,
      params.id,
      query.receiptType,
    );
  }

  app.get(
    '/rentals/:id/receipt',
    {
      config: {permission: 'rentals.read'},
      schema: {
        ...RECEIPT_SCHEMA,
        summary: 'Download the receipt of everything signed with this rental',
        response: PDF_RESPONSE,
      },
    },
    async (request, reply) => {
      const signedSide = await loadRequestedSide(request);
      const receipt = await loadReceipt(app, request.auth, signedSide);
      return sendPdfFile(reply, await createReceiptFile(receipt));
    },
  );

  app.post(
    '/rentals/:id/receipt/mails',
    {
      config: {permission: 'rentals.write'},
      schema: {
        ...RECEIPT_SCHEMA,
        summary: 'Mail the receipt to `recipient`, by default the customer',
        body: mailRequestSchema.partial(),
        response: {200: mailStatusSchema},
      },
    },
    async request =>
      mailReceipt(
        app,
        request.auth,
        await loadRequestedSide(request),
        request.body.recipient,
      ),
  );

  app.get(
    '/rentals/:id/receipt/mails',
    {
      config: {permission: 'rentals.read'},
      schema: {
        ...RECEIPT_SCHEMA,
        summary: 'List the mails of the receipt, newest first',
        response: {200: z.object({mails: z.array(mailStatusSchema)})},
      },
    },
    async request => ({
      mails: await listMailStatuses(app.database, request.auth.orgId, [
        getReceiptId(await loadRequestedSide(request)),
      ]),
    }),
  );
}
