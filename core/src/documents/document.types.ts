import type * as z from 'zod';
import type {Instant} from '../dates';
import type {Money} from '../money';
import type {
  Collection,
  ConflictReason,
  DeletionRequestState,
  PlantStatus,
} from './enums';
import type {
  careEntryFieldsSchema,
  conditionEntryFieldsSchema,
  customerFieldsSchema,
  deletionRequestFieldsSchema,
  organisationFieldsSchema,
  plantFieldsSchema,
  rentalFieldsSchema,
  speciesFieldsSchema,
  userFieldsSchema,
} from './payload.schemas';

export type OrganisationFields = z.output<typeof organisationFieldsSchema>;
export type UserFields = z.output<typeof userFieldsSchema>;
export type SpeciesFields = z.output<typeof speciesFieldsSchema>;
export type PlantFields = z.output<typeof plantFieldsSchema>;
export type CustomerFields = z.output<typeof customerFieldsSchema>;
export type RentalFields = z.output<typeof rentalFieldsSchema>;
export type CareEntryFields = z.output<typeof careEntryFieldsSchema>;
export type ConditionEntryFields = z.output<typeof conditionEntryFieldsSchema>;
export type DeletionRequestFields = z.output<
  typeof deletionRequestFieldsSchema
>;

export interface SyncedDocument {
  id: string;
  /** Client time of the last edit; decides last write wins. */
  updatedAt: Instant;
  /** Logical clock value with microseconds; absent until the server stores the document. */
  serverUpdatedAt?: string;
  deleted?: boolean;
}

export interface OrganisationDocument extends SyncedDocument {
  orgId: string;
}

export interface Organisation extends SyncedDocument, OrganisationFields {
  planActive: boolean;
  planCheckedAt: Instant;
}

export interface User extends OrganisationDocument, UserFields {
  createdAt: Instant;
  lastSignInAt?: Instant;
  /** Set when a deletion request has erased the personal data. */
  erasedAt?: Instant;
}

export interface Species extends OrganisationDocument, SpeciesFields {
  createdBy: string;
  createdAt: Instant;
}

export interface Plant extends OrganisationDocument, PlantFields {
  status: PlantStatus;
  /** Capture time of the latest status change; earlier care entries do not change `status`. */
  statusChangedAt?: Instant;
  /** Set while the plant is retired. */
  retiredAt?: Instant;
  currentRentalId?: string;
  rentalCount: number;
  /** The duplicate code that was pushed, while `code` carries a suffix in its stead. */
  requestedCode?: string;
  createdBy: string;
  createdAt: Instant;
}

export interface Customer extends OrganisationDocument, CustomerFields {
  createdAt: Instant;
  /** Set when a deletion request has erased the personal data. */
  erasedAt?: Instant;
}

export interface Rental extends OrganisationDocument, RentalFields {
  /** The user who captured outSignature; the author while the rental is a draft. */
  lenderUserId: string;
  /** The user who captured returnSignature. */
  returnUserId?: string;
  /** Server time of the return; set only when a fast device clock put returnedAt after it. */
  returnRecordedAt?: Instant;
  amountDue?: Money;
  /** Set on a draft whose activation the server rejected. */
  conflictReason?: ConflictReason;
  /** The plant that was signed for, once a conflict resolution has assigned another. */
  originalPlantId?: string;
  createdAt: Instant;
}

export interface CareEntry extends OrganisationDocument, CareEntryFields {
  userId: string;
}

export interface ConditionEntry
  extends OrganisationDocument, ConditionEntryFields {
  userId: string;
}

export interface DeletionRequest
  extends OrganisationDocument, DeletionRequestFields {
  requestedBy: string;
  state: DeletionRequestState;
  createdAt: Instant;
  resolvedAt?: Instant;
}

export interface DocumentsByCollection {
  organisations: Organisation;
  users: User;
  species: Species;
  plants: Plant;
  customers: Customer;
  rentals: Rental;
  careEntries: CareEntry;
  conditionEntries: ConditionEntry;
  deletionRequests: DeletionRequest;
}

export type DocumentOf<Name extends Collection> = DocumentsByCollection[Name];
