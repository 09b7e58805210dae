import type {
  CareEntry,
  Collection,
  ConditionEntry,
  DocumentOf,
  SyncedDocument,
} from '@frondlet/core/documents';
import {
  createSearchKey,
  createSortKey,
  normalizePlantCode,
} from '@frondlet/core/text';

type ColumnValue = string | number | boolean | undefined;

/** Maps each column name to its SQL type and to the function that projects a document onto it. */
export type ColumnDefinitions<Document> = Record<
  string,
  [sqlType: string, getValue: (document: Document) => ColumnValue]
>;

export const TABLE_NAMES: Record<Collection, string> = {
  organisations: 'organisations',
  users: 'users',
  species: 'species',
  plants: 'plants',
  customers: 'customers',
  rentals: 'rentals',
  careEntries: 'care_entries',
  conditionEntries: 'condition_entries',
  deletionRequests: 'deletion_requests',
};

function joinSearchKeys(...texts: (string | undefined)[]): string {
  return texts.flatMap(text => (text ? createSearchKey(text) : [])).join('\n');
}

export const COMMON_COLUMNS: ColumnDefinitions<SyncedDocument> = {
  id: ['uuid', document => document.id],
  updated_at: ['timestamptz', document => document.updatedAt],
  deleted: ['boolean', document => document.deleted ?? false],
};

const ENTRY_COLUMNS: ColumnDefinitions<CareEntry | ConditionEntry> = {
  plant_id: ['uuid', entry => entry.plantId],
  rental_id: ['uuid', entry => entry.rentalId],
  user_id: ['uuid', entry => entry.userId],
  visit_id: ['uuid', entry => entry.visitId],
  captured_at: ['timestamptz', entry => entry.capturedAt],
  search_key: ['text', entry => joinSearchKeys(entry.note)],
};

export const COLUMNS_BY_COLLECTION: {
  [Name in Collection]: ColumnDefinitions<DocumentOf<Name>>;
} = {
  organisations: {
    name: ['text', organisation => organisation.name],
    plan_active: ['boolean', organisation => organisation.planActive],
    time_zone: ['text', organisation => organisation.timeZone],
    currency: ['text', organisation => organisation.currency],
    language: ['text', organisation => organisation.language],
  },
  users: {
    display_name: ['text', user => user.displayName],
    email: ['text', user => user.email],
    role: ['text', user => user.role],
    active: ['boolean', user => user.active],
    erased_at: ['timestamptz', user => user.erasedAt],
    sort_key: ['text', user => createSortKey(user.displayName)],
    search_key: ['text', user => joinSearchKeys(user.displayName)],
  },
  species: {
    common_name: ['text', species => species.commonName],
    botanical_name: ['text', species => species.botanicalName],
    sort_key: ['text', species => createSortKey(species.commonName)],
    search_key: [
      'text',
      species => joinSearchKeys(species.commonName, species.botanicalName),
    ],
  },
  customers: {
    name: ['text', customer => customer.name],
    billing_address: ['text', customer => customer.billingAddress],
    erased_at: ['timestamptz', customer => customer.erasedAt],
    sort_key: ['text', customer => createSortKey(customer.name)],
    search_key: [
      'text',
      ({name, contact, email, billingAddress}) =>
        joinSearchKeys(name, contact, email, billingAddress),
    ],
  },
  plants: {
    code: ['text', plant => plant.code],
    normalized_code: [
      'text',
      plant => (plant.deleted ? undefined : normalizePlantCode(plant.code)),
    ],
    species_id: ['uuid', plant => plant.speciesId],
    status: ['text', plant => plant.status],
    current_rental_id: ['uuid', plant => plant.currentRentalId],
    rental_count: ['integer', plant => plant.rentalCount],
    purchase_date: ['date', plant => plant.purchaseDate],
    pot_description: ['text', plant => plant.potDescription],
    created_at: ['timestamptz', plant => plant.createdAt],
    sort_key: ['text', plant => createSortKey(plant.code)],
    search_key: ['text', plant => joinSearchKeys(plant.code)],
  },
  rentals: {
    plant_id: ['uuid', rental => rental.plantId],
    customer_id: ['uuid', rental => rental.customerId],
    lender_user_id: ['uuid', rental => rental.lenderUserId],
    state: ['text', rental => rental.state],
    start_date: ['date', rental => rental.startDate],
    planned_return_date: ['date', rental => rental.plannedReturnDate],
    return_date: ['date', rental => rental.returnDate],
    signed_at: ['timestamptz', rental => rental.outSignature?.signedAt],
    returned_at: ['timestamptz', rental => rental.returnedAt],
    daily_rate: ['numeric', rental => rental.dailyRate],
    amount_due: ['numeric', rental => rental.amountDue],
    out_condition_id: ['uuid', rental => rental.outConditionId],
    return_condition_id: ['uuid', rental => rental.returnConditionId],
    out_signature_group_id: ['uuid', rental => rental.outSignatureGroupId],
    return_signature_group_id: [
      'uuid',
      rental => rental.returnSignatureGroupId,
    ],
    replaces_rental_id: ['uuid', rental => rental.replacesRentalId],
    conflict_reason: ['text', rental => rental.conflictReason],
    created_at: ['timestamptz', rental => rental.createdAt],
  },
  careEntries: {...ENTRY_COLUMNS, type: ['text', entry => entry.type]},
  conditionEntries: {
    ...ENTRY_COLUMNS,
    plant_rating: ['text', entry => entry.plantRating],
    pot_rating: ['text', entry => entry.potRating],
  },
  deletionRequests: {
    requested_by: ['uuid', request => request.requestedBy],
    subject_type: ['text', request => request.subjectType],
    subject_id: ['uuid', request => request.subjectId],
    state: ['text', request => request.state],
  },
};
