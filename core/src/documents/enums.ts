export const ROLES = ['staff', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['en', 'es', 'fr', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const PLANT_STATUSES = [
  'available',
  'rented',
  'inCare',
  'retired',
] as const;
export type PlantStatus = (typeof PLANT_STATUSES)[number];

export const RENTAL_STATES = [
  'draft',
  'active',
  'returned',
  'cancelled',
] as const;
export type RentalState = (typeof RENTAL_STATES)[number];

/** The two signed halves of a rental: the handover and the return. */
export const RENTAL_SIDES = ['out', 'return'] as const;
export type RentalSide = (typeof RENTAL_SIDES)[number];

export const CARE_TYPES = [
  'watering',
  'fertilizing',
  'trimming',
  'repotting',
  'pestTreatment',
  'other',
] as const;
export type CareType = (typeof CARE_TYPES)[number];

export const PLANT_RATINGS = ['good', 'fair', 'poor', 'dead'] as const;
export type PlantRating = (typeof PLANT_RATINGS)[number];

export const POT_RATINGS = ['intact', 'damaged', 'broken'] as const;
export type PotRating = (typeof POT_RATINGS)[number];

export const LOCATION_SOURCES = ['gps', 'manual', 'none'] as const;

export const DELETION_SUBJECT_TYPES = ['user', 'customer'] as const;
export const DELETION_REQUEST_STATES = [
  'open',
  'completed',
  'rejected',
] as const;
export type DeletionRequestState = (typeof DELETION_REQUEST_STATES)[number];

export const CONFLICT_REASONS = [
  'plant_already_rented',
  'plant_not_available',
  'rental_already_returned',
  'duplicate_plant_code',
  'in_use',
  'stale_write',
  'missing_reference',
] as const;
export type ConflictReason = (typeof CONFLICT_REASONS)[number];

export const INVALID_REASONS = [
  'validation_failed',
  'missing_documentation',
  'forbidden',
  'invalid_transition',
] as const;
export type InvalidReason = (typeof INVALID_REASONS)[number];

export const PUSH_COLLECTIONS = [
  'species',
  'plants',
  'customers',
  'rentals',
  'careEntries',
  'conditionEntries',
  'deletionRequests',
] as const;
export type PushCollection = (typeof PUSH_COLLECTIONS)[number];

export const COLLECTIONS = [
  'organisations',
  'users',
  ...PUSH_COLLECTIONS,
] as const;
export type Collection = (typeof COLLECTIONS)[number];
