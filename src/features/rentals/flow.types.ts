import type {CalendarDate, Instant} from '@frondlet/core/dates';
import type {
  Location,
  Organisation,
  RentalFields,
  RentalSide,
  SignatureSnapshot,
} from '@frondlet/core/documents';
import type {DocumentationItem} from '@frondlet/core/rentals';
import type {ResidentCollections} from '../../services/documents/documents.types';
import type {PlantDetails} from '../care/care.types';

// A flow hands plants out, takes plants back, or does both, under one signature.

export const FLOW_ROUTE_NAMES = {
  rentOut: 'RentOut',
  returnRental: 'ReturnRental',
  replacePlant: 'ReplacePlant',
} as const;
export type FlowKind = keyof typeof FLOW_ROUTE_NAMES;

export interface FlowParams {
  plantId?: string;
  rentalId?: string;
  customerId?: string;
  /** The key of the flow's form draft on this device. */
  formId?: string;
}

/** As typed. */
export interface PlantTerms {
  dailyRate: string;
  placement: string;
}

export interface OutPlant extends PlantTerms {
  plantId: string;
  /** The id of the new rental, unless a saved draft already has one for the plant. */
  rentalId: string;
}

export type Condition = PlantDetails;

export interface Evidence {
  photoIds: string[];
  condition: Condition;
  exceptionsByPlantId: Record<string, Condition | undefined>;
}

/** The synced draft rentals that a flow continues. They share one outSignatureGroupId. */
export interface SavedDraft {
  groupId: string;
  rentalIdsByPlantId: Record<string, string>;
}

export interface FlowDetails {
  /** The day on which the flow was opened; startDate and returnDate begin with this value. */
  defaultDate: CalendarDate;
  customerId?: string;
  outPlants: OutPlant[];
  /** Typed for all plants; a plant that is added later starts with these. */
  sharedTerms: Partial<PlantTerms>;
  startDate?: CalendarDate;
  plannedReturnDate?: CalendarDate;
  savedDraft?: SavedDraft;
  returnRentalIds: string[];
  /** True when the flow was opened for one rental and so has no selection step. */
  isRentalFixed: boolean;
  returnDate?: CalendarDate;
  /** Puts the plants that come back in poor condition in care. */
  isCareRequested: boolean;
  evidence: Record<RentalSide, Evidence>;
}

export interface CapturedSignature {
  svgPath: string;
  signedAt: Instant;
  /** Of the summary above the pad. The signature counts only while they match. */
  summaryChecksum: number;
  /** False when the customer signed before any address was known. */
  hasAddress: boolean;
}

export interface FlowValues {
  details: FlowDetails;
  signerName: string;
  signature?: CapturedSignature;
}

/** A flow's form draft. */
export interface StoredFlow extends FlowValues {
  stepIndex?: number;
  location?: Location;
}

export interface FlowStart {
  kind: FlowKind;
  formId: string;
  origin: 'new' | 'formDraft' | 'savedDraft';
  values: StoredFlow;
}

export interface FlowReferences extends Pick<
  ResidentCollections,
  'plants' | 'species' | 'customers' | 'openRentals'
> {
  organisation: Organisation;
  today: CalendarDate;
}

/** One side of one rental. */
export interface FlowLine {
  side: RentalSide;
  rentalId: string;
  plantId: string;
  fields: Partial<RentalFields>;
  condition: Condition;
  snapshot: SignatureSnapshot;
}

export type RequiredItem = DocumentationItem | 'plant' | 'availablePlants';
