import type {RentalSide} from '@frondlet/core/documents';
import type {MailRequest, MailStatus} from '@frondlet/core/mail';
import {TRANSFER_TIMEOUT_MS} from '../../config';
import type {SharedFile} from '../../services/device/device.types';
import type {ApiClient} from '../../shared/hooks/data';

export interface ReceiptReference {
  rentalId: string;
  receiptType: RentalSide;
}

export function downloadReceipt(
  api: ApiClient,
  {rentalId, receiptType}: ReceiptReference,
): Promise<SharedFile> {
  return api.downloadFile({
    path: `/rentals/${rentalId}/receipt`,
    query: {receiptType},
  });
}

export function mailReceipt(
  api: ApiClient,
  {rentalId, receiptType}: ReceiptReference,
  body: MailRequest,
): Promise<MailStatus> {
  return api.requestJson({
    method: 'POST',
    path: `/rentals/${rentalId}/receipt/mails`,
    query: {receiptType},
    body,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

export function fetchReceiptMails(
  api: ApiClient,
  {rentalId, receiptType}: ReceiptReference,
  signal: AbortSignal,
): Promise<{mails: MailStatus[]}> {
  return api.requestJson({
    path: `/rentals/${rentalId}/receipt/mails`,
    query: {receiptType},
    signal,
  });
}
