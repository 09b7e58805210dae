import type {CalendarDate, Instant} from '../dates';
import type {
  CareEntry,
  ConditionEntry,
  Customer,
  Plant,
  PlantRating,
  PotRating,
  Rental,
  Species,
} from '../documents';
import type {Money} from '../money';

export const REPORT_COLLECTIONS = [
  'plants',
  'rentals',
  'careEntries',
  'conditionEntries',
  'customers',
  'species',
] as const;
export type ReportCollection = (typeof REPORT_COLLECTIONS)[number];

export const SORT_ORDERS = ['asc', 'desc'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

interface PlantNames {
  plantCode: string;
  speciesId: string;
  speciesName: string;
}

interface CustomerNames {
  customerId?: string;
  customerName?: string;
}

/** The customer and plannedReturnDate are the current rental's; the ratings are the latest condition entry's. */
interface PlantRow extends Plant, PlantNames, CustomerNames {
  plannedReturnDate?: CalendarDate;
  plantRating?: PlantRating;
  potRating?: PotRating;
  conditionCapturedAt?: Instant;
}

export interface RentalRow extends Rental, PlantNames {
  customerName?: string;
  lenderName: string;
  isOverdue: boolean;
  /** Up to the return, or up to today while active. Absent for a draft or cancelled rental. */
  dayCount?: number;
  /** amountDue once returned; dailyRate times dayCount while active. */
  amount?: Money;
}

/** The customer is that of the entry's rental. */
interface EntryNames extends PlantNames, CustomerNames {
  rentalStartDate?: CalendarDate;
  userName: string;
}

export interface CareEntryRow extends CareEntry, EntryNames {}

export interface ConditionEntryRow extends ConditionEntry, EntryNames {}

export interface CustomerRow extends Customer {
  activeRentalCount: number;
  overdueRentalCount: number;
}

interface SpeciesRow extends Species {
  plantCount: number;
  availablePlantCount: number;
}

interface ReportRows {
  plants: PlantRow;
  rentals: RentalRow;
  careEntries: CareEntryRow;
  conditionEntries: ConditionEntryRow;
  customers: CustomerRow;
  species: SpeciesRow;
}

export type ReportRow<Name extends ReportCollection = ReportCollection> =
  ReportRows[Name];

/** Computed over every matching row. */
export interface ReportTotals {
  totalCount: number;
  /** Rentals only: the sum of `amount`. */
  totalAmount?: Money;
  /** Rentals only: the part of totalAmount that belongs to returned rentals. */
  totalAmountDue?: Money;
}

export interface ReportPage<Row> extends ReportTotals {
  rows: Row[];
  nextCursor: string | null;
  previousCursor: string | null;
}

export interface ReportResponse<Row> extends ReportPage<Row> {
  /** The page reflects every change up to this serverUpdatedAt. */
  lastServerUpdatedAt: string;
}
