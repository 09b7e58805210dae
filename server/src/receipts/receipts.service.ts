import {getDateInTimeZone} from '@frondlet/core/dates';
import type {Language} from '@frondlet/core/documents';
import type {MailStatus} from '@frondlet/core/mail';
import {loadDocument} from '../documents';
import {ApiError} from '../http/ApiError';
import type {RequestAuth, ServerContext} from '../http/http.types';
import {getServerTexts} from '../i18n/serverTexts';
import {queueMail} from '../mail/mail.service';
import type {MailAttachment} from '../mail/mail.types';
import {createPdfFile, createPdfFormatters, renderPdf} from '../pdf';
import type {Receipt, ReceiptLine} from './receipt.types';
import {loadReceiptPhotos} from './receiptPhotos';
import {
  getReceiptId,
  loadSignatureGroup,
  type SignedSide,
} from './signatureGroup';

/** A side that was signed offline has its address only in its location, from the lookup at sync. */
function createReceiptLine(
  {rental, side, signature: {snapshot}}: SignedSide,
  language: Language,
): ReceiptLine {
  const location =
    side === 'out' ? rental.deliveryLocation : rental.returnLocation;
  const address = snapshot?.address ?? location?.address;
  return {
    ...snapshot,
    side,
    address:
      address && address === location?.address && location.isApproximate
        ? getServerTexts(language).receipts.approximateAddress(address)
        : address,
  };
}

/** Reads only signed fields, none of which a later edit changes. */
export async function loadReceipt(
  context: ServerContext,
  {orgId, language, timeZone, currency}: RequestAuth,
  signedSide: SignedSide,
): Promise<Receipt> {
  const group = await loadSignatureGroup(context.database, signedSide);
  const [firstSignature = signedSide.signature, ...otherSignatures] = group
    .map(({signature}) => signature)
    .filter(
      ({signerName, svgPath}, index, signatures) =>
        signatures.findIndex(
          other => other.signerName === signerName && other.svgPath === svgPath,
        ) === index,
    );
  const isReplacement = group.some(({side}) => side !== signedSide.side);
  return {
    locale: {
      language,
      timeZone,
      currency: firstSignature.snapshot?.currency ?? currency,
    },
    title:
      getServerTexts(language).receipts.title[
        isReplacement ? 'replacement' : signedSide.side
      ],
    signatures: [firstSignature, ...otherSignatures],
    lines: group.map(member => createReceiptLine(member, language)),
    ...(await loadReceiptPhotos(context, orgId, group)),
  };
}

export async function createReceiptFile(
  receipt: Receipt,
): Promise<MailAttachment> {
  const [{signedAt, snapshot}] = receipt.signatures;
  return createPdfFile(
    [
      receipt.title,
      getDateInTimeZone(signedAt, receipt.locale.timeZone),
      snapshot?.customerName ?? '',
    ],
    await renderPdf<Receipt>(require.resolve('./receipt.pdf'), receipt),
  );
}

/** Queues the receipt for `recipient`, by default the customer. Replies go to the caller. */
export async function mailReceipt(
  context: ServerContext,
  auth: RequestAuth,
  signedSide: SignedSide,
  recipient: string | undefined,
): Promise<MailStatus> {
  const {database} = context;
  const {orgId, userId} = auth;
  const customerId = signedSide.rental.customerId!;
  const [customer, user] = await Promise.all([
    loadDocument(database, orgId, 'customers', customerId),
    loadDocument(database, orgId, 'users', userId),
  ]);
  const address = recipient ?? customer?.email;
  if (!address) {
    throw new ApiError(
      'invalid_request',
      `recipient is absent and customer id=${customerId} has no email`,
    );
  }
  const receipt = await loadReceipt(context, auth, signedSide);
  const [{signedAt, signerName, snapshot}] = receipt.signatures;
  const organisationName = snapshot?.organisationName ?? '';
  const texts = getServerTexts(auth.language).receipts.mail;
  return queueMail(context, {
    orgId,
    userId,
    customerId,
    referenceId: getReceiptId(signedSide),
    recipient: address,
    content: {
      subject: texts.subject(receipt.title, organisationName),
      paragraphs: [
        texts.introduction(
          signerName,
          createPdfFormatters(receipt.locale).formatDateTime(signedAt),
        ),
        texts.replyHint(organisationName),
      ],
      replyTo: user?.email,
      attachments: [await createReceiptFile(receipt)],
    },
  });
}
