import * as z from 'zod';
import {LIMITS} from '../limits';
import {
  defaultedLocationSchema,
  locationSchema,
  signatureSchema,
} from './embedded.schemas';
import {
  CARE_TYPES,
  DELETION_SUBJECT_TYPES,
  LANGUAGES,
  PLANT_RATINGS,
  PLANT_STATUSES,
  POT_RATINGS,
  RENTAL_STATES,
  ROLES,
  type PushCollection,
} from './enums';
import {
  calendarDateSchema,
  careIntervalDaysSchema,
  createTextSchema,
  currencySchema,
  emailSchema,
  idSchema,
  instantSchema,
  makeOptional,
  moneySchema,
  nameSchema,
  optionalEmailSchema,
  optionalTextSchema,
  photoIdsSchema,
  timeZoneSchema,
} from './field.schemas';

// Each schema lists the fields that a client may write. Forms, imports and the
// push route all validate with them. Other keys, derived fields included, are dropped.

export const organisationFieldsSchema = z.object({
  name: nameSchema,
  timeZone: timeZoneSchema,
  currency: currencySchema,
  /** The language of mails and PDFs; English when absent. */
  language: makeOptional(z.enum(LANGUAGES)),
  address: optionalTextSchema,
  rentalTerms: optionalTextSchema,
  careIntervalDays: careIntervalDaysSchema,
  billingStartDate: makeOptional(calendarDateSchema),
});

export const userFieldsSchema = z.object({
  displayName: nameSchema,
  email: emailSchema.toLowerCase(),
  role: z.enum(ROLES),
  active: z.boolean(),
});

export const speciesFieldsSchema = z.object({
  commonName: createTextSchema(LIMITS.speciesNameLength).min(1),
  botanicalName: optionalTextSchema,
  careNotes: optionalTextSchema,
  defaultDailyRate: makeOptional(moneySchema),
  careIntervalDays: makeOptional(careIntervalDaysSchema),
});

export const plantFieldsSchema = z.object({
  code: createTextSchema(LIMITS.plantCodeLength).min(1),
  speciesId: idSchema,
  potDescription: optionalTextSchema,
  purchaseDate: makeOptional(calendarDateSchema),
  notes: optionalTextSchema,
  photoIds: photoIdsSchema,
  /** Derived by the server; a change to "retired" is the retire action. */
  status: makeOptional(z.enum(PLANT_STATUSES)),
});

export const customerFieldsSchema = z.object({
  name: nameSchema,
  contact: optionalTextSchema,
  email: optionalEmailSchema,
  billingAddress: optionalTextSchema,
});

export const rentalFieldsSchema = z.object({
  plantId: idSchema,
  customerId: makeOptional(idSchema),
  state: z
    .enum(RENTAL_STATES)
    .nullish()
    .transform(state => state ?? 'draft'),
  startDate: makeOptional(calendarDateSchema),
  plannedReturnDate: makeOptional(calendarDateSchema),
  dailyRate: makeOptional(moneySchema),
  placement: optionalTextSchema,
  replacesRentalId: makeOptional(idSchema),
  deliveryLocation: defaultedLocationSchema,
  outPhotoIds: photoIdsSchema,
  outConditionId: makeOptional(idSchema),
  outSignature: makeOptional(signatureSchema),
  outSignatureGroupId: makeOptional(idSchema),
  returnDate: makeOptional(calendarDateSchema),
  returnedAt: makeOptional(instantSchema),
  returnLocation: makeOptional(locationSchema),
  returnPhotoIds: photoIdsSchema,
  returnConditionId: makeOptional(idSchema),
  returnSignature: makeOptional(signatureSchema),
  returnSignatureGroupId: makeOptional(idSchema),
});

const entryFieldsSchema = z.object({
  plantId: idSchema,
  rentalId: makeOptional(idSchema),
  /** Shared by the entries of one care visit. */
  visitId: makeOptional(idSchema),
  note: optionalTextSchema,
  photoIds: photoIdsSchema,
  location: defaultedLocationSchema,
  capturedAt: instantSchema,
});

export const careEntryFieldsSchema = entryFieldsSchema.extend({
  type: z.enum(CARE_TYPES),
  inCare: z
    .boolean()
    .nullish()
    .transform(inCare => inCare ?? false),
});

export const conditionEntryFieldsSchema = entryFieldsSchema.extend({
  plantRating: z.enum(PLANT_RATINGS),
  potRating: z.enum(POT_RATINGS),
});

export const deletionRequestFieldsSchema = z.object({
  subjectType: z.enum(DELETION_SUBJECT_TYPES),
  subjectId: idSchema,
  note: optionalTextSchema,
});

const TIMESTAMP_SHAPE = {
  createdAt: makeOptional(instantSchema),
  updatedAt: instantSchema,
};

// Append-only documents never take part in last write wins, so updatedAt is optional.
const APPEND_ONLY_TIMESTAMP_SHAPE = {updatedAt: makeOptional(instantSchema)};

export const PAYLOAD_SCHEMAS = {
  species: speciesFieldsSchema.extend(TIMESTAMP_SHAPE),
  plants: plantFieldsSchema.extend({
    ...TIMESTAMP_SHAPE,
    /** Marks a copy of a retired plant, whose `status` is not the retire action. */
    retiredAt: makeOptional(instantSchema),
  }),
  customers: customerFieldsSchema.extend(TIMESTAMP_SHAPE),
  rentals: rentalFieldsSchema.extend(TIMESTAMP_SHAPE),
  careEntries: careEntryFieldsSchema.extend(APPEND_ONLY_TIMESTAMP_SHAPE),
  conditionEntries: conditionEntryFieldsSchema.extend(
    APPEND_ONLY_TIMESTAMP_SHAPE,
  ),
  deletionRequests: deletionRequestFieldsSchema.extend({
    ...TIMESTAMP_SHAPE,
    ...APPEND_ONLY_TIMESTAMP_SHAPE,
  }),
} satisfies Record<PushCollection, z.ZodType>;

export type Payload<Name extends PushCollection> = z.output<
  (typeof PAYLOAD_SCHEMAS)[Name]
>;
