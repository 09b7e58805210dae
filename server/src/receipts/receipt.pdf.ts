import {SIGNATURE_VIEW_BOX, type Signature} from '@frondlet/core/documents';
import {ERASED_NAME} from '@frondlet/core/erasure';
import type {Content} from 'pdfmake/interfaces';
import {getServerTexts} from '../i18n/serverTexts';
import {
  collapseWhitespace,
  CONTENT_WIDTH_PT,
  createFieldRow,
  createHint,
  createLetterhead,
  createPageLayout,
  createSection,
  PDF_COLORS,
} from '../pdf/pdfContent';
import {createPdfBytes} from '../pdf/pdfDocument';
import {createPdfFormatters} from '../pdf/pdfFormatters';
import type {Receipt, ReceiptPhoto} from './receipt.types';
import {createSideSection, type ReceiptContext} from './receiptTable';

const PHOTOS_PER_ROW = 4;
const PHOTO_GAP_PT = 9;
const PHOTO_SIZE_PT =
  (CONTENT_WIDTH_PT + PHOTO_GAP_PT) / PHOTOS_PER_ROW - PHOTO_GAP_PT;
const MAX_CAPTION_CODE_COUNT = 4;
const SIGNATURE_WIDTH_PT = 200;

function formatName({texts}: ReceiptContext, name: string | undefined): string {
  return name === ERASED_NAME ? texts.erased : collapseWhitespace(name);
}

/** signatureSchema admits numbers of any size, and PDF does not. */
function clampCoordinates(svgPath: string): string {
  return svgPath.replace(/(?<![\d.])\d{5,}/g, '9999');
}

function createPhotoRow(photos: ReceiptPhoto[]): Content {
  return {
    unbreakable: true,
    columnGap: PHOTO_GAP_PT,
    marginBottom: PHOTO_GAP_PT,
    columns: photos.map(({jpegBytes, plantCodes}) => ({
      width: PHOTO_SIZE_PT,
      stack: [
        {
          image: `data:image/jpeg;base64,${Buffer.from(jpegBytes).toString('base64')}`,
          fit: [PHOTO_SIZE_PT, PHOTO_SIZE_PT],
        },
        {
          text:
            plantCodes.slice(0, MAX_CAPTION_CODE_COUNT).join(', ') +
            (plantCodes.length > MAX_CAPTION_CODE_COUNT ? ', …' : ''),
          style: 'hint',
        },
      ],
    })),
  };
}

function createPhotoSection({
  texts,
  photos,
  awaitedPhotoCount,
  omittedPhotoCount,
}: ReceiptContext): Content {
  const [firstItem, ...otherItems] = [
    ...Array.from(
      {length: Math.ceil(photos.length / PHOTOS_PER_ROW)},
      (_value, rowIndex) =>
        createPhotoRow(
          photos.slice(
            rowIndex * PHOTOS_PER_ROW,
            (rowIndex + 1) * PHOTOS_PER_ROW,
          ),
        ),
    ),
    awaitedPhotoCount > 0 && createHint(texts.awaitedPhotos(awaitedPhotoCount)),
    omittedPhotoCount > 0 && createHint(texts.omittedPhotos(omittedPhotoCount)),
  ].filter((item): item is Content => Boolean(item));
  return firstItem
    ? [
        {stack: [createSection(texts.photos, [firstItem])], unbreakable: true},
        ...otherItems,
      ]
    : [];
}

function createSignatureSection(
  context: ReceiptContext,
  {signerName, svgPath, signedAt}: Signature,
): Content {
  const {width, height} = SIGNATURE_VIEW_BOX;
  const {texts, formatDateTime} = context;
  return {
    unbreakable: true,
    stack: [
      createSection(texts.signature, [
        // signatureSchema restricts svgPath to path commands and numbers.
        svgPath && {
          svg: `<svg viewBox="0 0 ${width} ${height}" fill="none"><path d="M0 ${height - 1}H${width}" stroke="${PDF_COLORS.border}" stroke-width="2"/><path d="${clampCoordinates(svgPath)}" stroke="${PDF_COLORS.text}" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/></svg>`,
          width: SIGNATURE_WIDTH_PT,
          marginBottom: 4,
        },
        {text: formatName(context, signerName), bold: true},
        formatDateTime(signedAt),
        {text: texts.signatureHint, style: 'hint', marginTop: 6},
      ]),
    ],
  };
}

export default function renderReceipt(receipt: Receipt): Promise<Uint8Array> {
  const {title, locale, signatures} = receipt;
  const [{signedAt, snapshot = {}}] = signatures;
  const texts = getServerTexts(locale.language).receipts;
  const context = {...receipt, ...createPdfFormatters(locale), texts};
  const signedAtText = context.formatDateTime(signedAt);
  return createPdfBytes({
    ...createPageLayout(`${title} · ${signedAtText}`),
    language: locale.language,
    // With a fixed creationDate, every copy has the same bytes.
    info: {title, creationDate: new Date(signedAt)},
    content: [
      createLetterhead(
        {
          name: snapshot.organisationName,
          address: snapshot.organisationAddress,
        },
        title,
        signedAtText,
      ),
      createFieldRow([
        [texts.customer, formatName(context, snapshot.customerName)],
        [texts.address, receipt.lines[0]?.address],
      ]),
      createSideSection(context, 'return'),
      createSideSection(context, 'out'),
      createPhotoSection(context),
      snapshot.terms
        ? createSection(texts.terms, [{text: snapshot.terms, fontSize: 8}])
        : [],
      signatures.map(signature => createSignatureSection(context, signature)),
    ],
  });
}
