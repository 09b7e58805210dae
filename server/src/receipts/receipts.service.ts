import {getDateInTimeZone} from '@frondlet/core/dates';
import type {Language} from '@frondlet/core/documents';
import type {MailStatus} from '@frondlet/core/mail';
import type {RequestAuth, ServerContext} from '../http/http.types';
import {getServerTexts} from '../i18n/serverTexts';
import {queueCustomerMail} from '../mail/customerMail.service';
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

export async function mailReceipt(
  context: ServerContext,
  auth: RequestAuth,
  signedSide: SignedSide,
  recipient: string | undefined,
): Promise<MailStatus> {
  const receipt = await loadReceipt(context, auth, signedSide);
  const [{signedAt, signerName, snapshot}] = receipt.signatures;
  const organisationName = snapshot?.organisationName ?? '';
  const texts = getServerTexts(auth.language).receipts.mail;
  return queueCustomerMail(context, auth, {
    referenceId: getReceiptId(signedSide),
    customerId: signedSide.rental.customerId!,
    recipient,
    organisationName,
    subject: texts.subject(receipt.title, organisationName),
    introduction: texts.introduction(
      signerName,
      createPdfFormatters(receipt.locale).formatDateTime(signedAt),
    ),
    attachment: await createReceiptFile(receipt),
  });
}
