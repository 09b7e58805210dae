import type {
  RentalSide,
  Signature,
  SignatureSnapshot,
} from '@frondlet/core/documents';
import type {PdfLocale} from '../pdf';

export interface ReceiptLine extends SignatureSnapshot {
  side: RentalSide;
}

export interface ReceiptPhoto {
  jpegBytes: Uint8Array;
  /** The plants that the photo documents; empty when it documents all of them. */
  plantCodes: string[];
}

export interface Receipt {
  locale: PdfLocale;
  title: string;
  /** The first one's snapshot supplies the values that all lines share. */
  signatures: [Signature, ...Signature[]];
  lines: ReceiptLine[];
  photos: ReceiptPhoto[];
  /** Photos that no device has uploaded yet. */
  awaitedPhotoCount: number;
  /** Photos past the limit of one receipt. */
  omittedPhotoCount: number;
}
