import * as z from 'zod';
import {LIMITS} from '../limits';
import {LOCATION_SOURCES, PLANT_RATINGS, POT_RATINGS} from './enums';
import {
  calendarDateSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  instantSchema,
  makeOptional,
  moneySchema,
  optionalTextSchema,
} from './field.schemas';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const locationSchema = z.object({
  lat: makeOptional(latitudeSchema),
  lng: makeOptional(longitudeSchema),
  accuracyM: makeOptional(z.number().min(0)),
  address: optionalTextSchema,
  /** True when `address` is the nearest locality instead of a street address. */
  isApproximate: makeOptional(z.boolean()),
  source: z.enum(LOCATION_SOURCES),
});
export type Location = z.output<typeof locationSchema>;

export const EMPTY_LOCATION: Location = {source: 'none'};

export const defaultedLocationSchema = locationSchema
  .nullish()
  .transform(location => location ?? EMPTY_LOCATION);

/** The values displayed above the signature pad. Receipts render from it. */
const signatureSnapshotSchema = z.object({
  organisationName: optionalTextSchema,
  organisationAddress: optionalTextSchema,
  customerName: optionalTextSchema,
  plantCode: optionalTextSchema,
  speciesName: optionalTextSchema,
  placement: optionalTextSchema,
  startDate: makeOptional(calendarDateSchema),
  plannedReturnDate: makeOptional(calendarDateSchema),
  returnDate: makeOptional(calendarDateSchema),
  dailyRate: makeOptional(moneySchema),
  amountDue: makeOptional(z.string().regex(/^\d{1,13}\.\d\d$/)),
  currency: makeOptional(currencySchema),
  plantRating: makeOptional(z.enum(PLANT_RATINGS)),
  potRating: makeOptional(z.enum(POT_RATINGS)),
  conditionNote: optionalTextSchema,
  address: optionalTextSchema,
  terms: optionalTextSchema,
});
export type SignatureSnapshot = z.output<typeof signatureSnapshotSchema>;

export const SIGNATURE_VIEW_BOX = {width: 600, height: 300} as const;

/** An empty signerName or svgPath is valid here and is reported by listMissingDocumentation. */
export const signatureSchema = z.object({
  signerName: createTextSchema(LIMITS.nameLength),
  svgPath: z
    .string()
    .max(LIMITS.signaturePathLength)
    .regex(/^[MLQ\d\s,.-]*$/, 'expected absolute M, L and Q commands'),
  imageId: makeOptional(idSchema),
  signedAt: instantSchema,
  snapshot: makeOptional(signatureSnapshotSchema),
});
export type Signature = z.output<typeof signatureSchema>;
