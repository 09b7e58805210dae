import type {AuditAction, FieldValues} from '@frondlet/core/audit';
import type {CalendarDate, Instant} from '@frondlet/core/dates';
import type {
  CareType,
  Collection,
  ConflictReason,
  DeletionRequest,
  DeletionRequestState,
  DocumentOf,
  Language,
  PlantRating,
  PlantStatus,
  PotRating,
  RentalState,
  Role,
} from '@frondlet/core/documents';
import type {Money} from '@frondlet/core/money';
import type {PushResult} from '@frondlet/core/sync';
import type {Generated} from 'kysely';

// Read these tables with Kysely. Write them only through runDocumentTransaction.

export interface DocumentColumns<Name extends Collection = Collection> {
  orgId: string;
  id: string;
  /** Microseconds since the epoch. */
  serverUpdatedAt: string;
  updatedAt: Instant;
  /** The number of times that the row has been written. */
  version: number;
  deleted: boolean;
  document: DocumentOf<Name>;
}

interface NameKeyColumns {
  sortKey: string;
  searchKey: string;
}

interface OrganisationsTable extends DocumentColumns<'organisations'> {
  name: string;
  planActive: boolean;
  timeZone: string;
  currency: string;
  language: Language | null;
}

interface UsersTable extends DocumentColumns<'users'>, NameKeyColumns {
  displayName: string;
  email: string;
  role: Role;
  active: boolean;
  erasedAt: Instant | null;
}

interface SpeciesTable extends DocumentColumns<'species'>, NameKeyColumns {
  commonName: string;
  botanicalName: string | null;
}

interface CustomersTable extends DocumentColumns<'customers'>, NameKeyColumns {
  name: string;
  billingAddress: string | null;
  erasedAt: Instant | null;
}

interface PlantsTable extends DocumentColumns<'plants'>, NameKeyColumns {
  code: string;
  /** normalizePlantCode(code); null for a deleted plant, whose code is free again. */
  normalizedCode: string | null;
  speciesId: string;
  status: PlantStatus;
  currentRentalId: string | null;
  rentalCount: number;
  purchaseDate: CalendarDate | null;
  potDescription: string | null;
  createdAt: Instant;
}

interface RentalsTable extends DocumentColumns<'rentals'> {
  plantId: string;
  customerId: string | null;
  lenderUserId: string;
  state: RentalState;
  startDate: CalendarDate | null;
  plannedReturnDate: CalendarDate | null;
  returnDate: CalendarDate | null;
  /** outSignature.signedAt. */
  signedAt: Instant | null;
  returnedAt: Instant | null;
  dailyRate: Money | null;
  amountDue: Money | null;
  outConditionId: string | null;
  returnConditionId: string | null;
  outSignatureGroupId: string | null;
  returnSignatureGroupId: string | null;
  replacesRentalId: string | null;
  conflictReason: ConflictReason | null;
  createdAt: Instant;
}

interface EntryColumns {
  plantId: string;
  rentalId: string | null;
  userId: string;
  visitId: string | null;
  capturedAt: Instant;
  searchKey: string;
}

interface CareEntriesTable
  extends DocumentColumns<'careEntries'>, EntryColumns {
  type: CareType;
}

interface ConditionEntriesTable
  extends DocumentColumns<'conditionEntries'>, EntryColumns {
  plantRating: PlantRating;
  potRating: PotRating;
}

interface DeletionRequestsTable extends DocumentColumns<'deletionRequests'> {
  requestedBy: string;
  subjectType: DeletionRequest['subjectType'];
  subjectId: string;
  state: DeletionRequestState;
}

interface AuditEventsTable {
  orgId: string;
  id: Generated<string>;
  occurredAt: Instant;
  userId: string | null;
  action: AuditAction;
  collection: Collection;
  docId: string;
  conflictReason: ConflictReason | null;
  note: string | null;
  previousValues: FieldValues | null;
  newValues: FieldValues | null;
  subjectIds: string[] | null;
}

declare module '../database/database.types' {
  interface Tables {
    organisations: OrganisationsTable;
    users: UsersTable;
    species: SpeciesTable;
    customers: CustomersTable;
    plants: PlantsTable;
    rentals: RentalsTable;
    careEntries: CareEntriesTable;
    conditionEntries: ConditionEntriesTable;
    deletionRequests: DeletionRequestsTable;
    auditEvents: AuditEventsTable;
    syncClocks: {orgId: string; clock: string};
    syncClockRanges: {orgId: string; firstValue: string; lastValue: string};
    pushResults: {orgId: string; itemId: string; result: PushResult};
  }
}
