import {randomUUID} from 'node:crypto';
import type {
  CareEntry,
  ConditionEntry,
  Customer,
  DeletionRequest,
  Organisation,
  Plant,
  Rental,
  Signature,
  Species,
  User,
} from '@frondlet/core/documents';
import {confirmRental} from '@frondlet/core/rentals';

// Each builder returns a complete document, which also serves as a push payload.
// The server replaces the placeholder organisation and user ids with the token's.

export const TEST_ORG_ID = '00000000-0000-4000-8000-000000000001';
export const TEST_USER_ID = '00000000-0000-4000-8000-000000000002';

const CREATED_AT = '2026-02-01T08:00:00.000Z';
const HANDOVER_AT = '2026-03-01T10:00:00.000Z';
const RETURNED_AT = '2026-03-10T10:00:00.000Z';

/** One signed side of a rental. */
export interface SignedRental {
  rental: Rental;
  condition: ConditionEntry;
}

function buildIdentity(updatedAt = CREATED_AT) {
  return {id: randomUUID(), orgId: TEST_ORG_ID, updatedAt};
}

export function buildOrganisation(
  overrides: Partial<Organisation> = {},
): Organisation {
  return {
    id: randomUUID(),
    updatedAt: CREATED_AT,
    name: 'Greenhouse Hire',
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
    careIntervalDays: 14,
    planActive: true,
    planCheckedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    ...buildIdentity(),
    createdAt: CREATED_AT,
    displayName: 'Sam Field',
    email: `${randomUUID()}@example.test`,
    role: 'staff',
    active: true,
    ...overrides,
  };
}

export function buildSpecies(overrides: Partial<Species> = {}): Species {
  return {
    ...buildIdentity(),
    createdAt: CREATED_AT,
    createdBy: TEST_USER_ID,
    commonName: 'Ficus',
    ...overrides,
  };
}

export function buildPlant(
  overrides: Partial<Plant> & Pick<Plant, 'speciesId'>,
): Plant {
  return {
    ...buildIdentity(),
    createdAt: CREATED_AT,
    createdBy: TEST_USER_ID,
    code: `P-${randomUUID().slice(-12)}`,
    status: 'available',
    rentalCount: 0,
    photoIds: [],
    ...overrides,
  };
}

export function buildCustomer(overrides: Partial<Customer> = {}): Customer {
  return {
    ...buildIdentity(),
    createdAt: CREATED_AT,
    name: 'Harbour Hotel',
    ...overrides,
  };
}

function buildEntryFields(capturedAt = HANDOVER_AT) {
  return {
    ...buildIdentity(capturedAt),
    userId: TEST_USER_ID,
    capturedAt,
    photoIds: [],
    location: {source: 'none' as const},
  };
}

export function buildCareEntry(
  overrides: Partial<CareEntry> & Pick<CareEntry, 'plantId'>,
): CareEntry {
  return {
    ...buildEntryFields(overrides.capturedAt),
    type: 'watering',
    inCare: false,
    ...overrides,
  };
}

export function buildConditionEntry(
  overrides: Partial<ConditionEntry> & Pick<ConditionEntry, 'plantId'>,
): ConditionEntry {
  return {
    ...buildEntryFields(overrides.capturedAt),
    plantRating: 'good',
    potRating: 'intact',
    ...overrides,
  };
}

export function buildDeletionRequest(
  overrides: Partial<DeletionRequest> & Pick<DeletionRequest, 'subjectId'>,
): DeletionRequest {
  return {
    ...buildIdentity(),
    createdAt: CREATED_AT,
    requestedBy: TEST_USER_ID,
    subjectType: 'customer',
    state: 'open',
    ...overrides,
  };
}

export function buildSignature(overrides: Partial<Signature> = {}): Signature {
  return {
    signerName: 'Robin Signer',
    svgPath: 'M40 200 Q120 60 200 180 L320 120',
    imageId: randomUUID(),
    signedAt: HANDOVER_AT,
    ...overrides,
  };
}

export function buildDraftRental(
  overrides: Partial<Rental> & Pick<Rental, 'plantId'>,
): Rental {
  return {
    ...buildIdentity(),
    createdAt: CREATED_AT,
    lenderUserId: TEST_USER_ID,
    state: 'draft',
    deliveryLocation: {source: 'none'},
    outPhotoIds: [],
    returnPhotoIds: [],
    ...overrides,
  };
}

function buildRentalCondition(
  rental: Rental,
  id: string,
  capturedAt: string,
): ConditionEntry {
  const {orgId, plantId, id: rentalId, lenderUserId: userId} = rental;
  return buildConditionEntry({
    id,
    orgId,
    plantId,
    rentalId,
    userId,
    capturedAt,
  });
}

/** An active rental at 2.50 a day from 1 March 2026, with its handover condition. */
export function buildHandover({
  signedAt = HANDOVER_AT,
  ...overrides
}: Partial<Rental> &
  Pick<Rental, 'plantId' | 'customerId'> & {signedAt?: string}): SignedRental {
  const conditionId = randomUUID();
  const rental = buildDraftRental({
    state: 'active',
    updatedAt: signedAt,
    startDate: '2026-03-01',
    plannedReturnDate: '2026-03-31',
    dailyRate: '2.50',
    outPhotoIds: [randomUUID()],
    outConditionId: conditionId,
    outSignature: buildSignature({signedAt}),
    ...overrides,
  });
  return {
    rental,
    condition: buildRentalCondition(rental, conditionId, signedAt),
  };
}

/** The return of `activeRental`, by default on 10 March 2026, with its return condition. */
export function buildReturn(
  activeRental: Rental,
  overrides: Partial<Rental> = {},
): SignedRental {
  const {returnedAt = RETURNED_AT} = overrides;
  const conditionId = randomUUID();
  const returnFields = {
    updatedAt: returnedAt,
    returnedAt,
    returnDate: overrides.returnDate ?? returnedAt.slice(0, 10),
    returnUserId: activeRental.lenderUserId,
    returnPhotoIds: [randomUUID()],
    returnConditionId: conditionId,
    returnSignature: buildSignature({signedAt: returnedAt}),
  };
  const rental = {
    ...confirmRental({...activeRental, ...returnFields}),
    ...overrides,
  };
  return {
    rental,
    condition: buildRentalCondition(rental, conditionId, returnedAt),
  };
}
