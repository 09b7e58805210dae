import type {
  CareType,
  ConditionEntryFields,
  Location,
} from '@frondlet/core/documents';

export type EntryFormKind = 'recordCare' | 'logCondition';

/** The ratings, note and photos of one plant. */
export type PlantDetails = Partial<
  Pick<ConditionEntryFields, 'plantRating' | 'potRating' | 'note' | 'photoIds'>
>;

/** The plant that an entry is for, and the rental that it is out on. */
export interface EntryTarget {
  plantId: string;
  rentalId?: string;
}

export interface CareFormValues {
  targets: EntryTarget[];
  careTypes: CareType[];
  note: string;
  photoIds: string[];
  /** When absent, every plant keeps its status. */
  inCare?: boolean;
  detailsByPlantId: Record<string, PlantDetails>;
}

/** What a form is for: one plant, or a visit to a customer. An erasure finds a draft by customerId. */
export interface EntrySubject {
  plantId?: string;
  customerId?: string;
}

export interface EntryDraft<Values = unknown> extends EntrySubject {
  values: Values;
  location: Location;
}
