import type {
  CareEntryRow,
  ConditionEntryRow,
  ReportCollection,
  ReportRow,
} from './report.types';

type ReportEnumType =
  'plantStatus' | 'rentalState' | 'careType' | 'plantRating' | 'potRating';

export type ReportValueType =
  | 'id'
  | 'text'
  | 'integer'
  | 'decimal'
  | 'money'
  | 'date'
  | 'instant'
  | 'boolean'
  | ReportEnumType;

type ReportValue = string | number | boolean | undefined;

interface ColumnDefinition<Row> {
  type: ReportValueType;
  /** The column's key is a valid `sort`. */
  isSortable?: true;
  /** Defaults to the row's field with the column's key. */
  getValue?: (row: Row) => ReportValue;
}

type ColumnDefinitions<Row> = Record<string, ColumnDefinition<Row>>;

const ID = {type: 'id'} as const;
const TEXT = {type: 'text'} as const;

function defineSortable(type: ReportValueType): {
  type: ReportValueType;
  isSortable: true;
} {
  return {type, isSortable: true};
}

const ENTRY_LEADING_COLUMNS = {
  capturedAt: defineSortable('instant'),
  plantCode: defineSortable('text'),
  speciesName: defineSortable('text'),
};

const ENTRY_TRAILING_COLUMNS = {
  note: TEXT,
  customerName: defineSortable('text'),
  rentalStartDate: defineSortable('date'),
  userName: defineSortable('text'),
  address: {...TEXT, getValue: entry => entry.location.address},
  latitude: {type: 'decimal', getValue: entry => entry.location.lat},
  longitude: {type: 'decimal', getValue: entry => entry.location.lng},
  photoCount: {type: 'integer', getValue: entry => entry.photoIds.length},
  id: ID,
  plantId: ID,
  speciesId: ID,
  rentalId: defineSortable('id'),
  customerId: ID,
  userId: ID,
} satisfies ColumnDefinitions<CareEntryRow | ConditionEntryRow>;

/** In the order of an exported file. */
const REPORT_COLUMNS = {
  plants: {
    code: defineSortable('text'),
    speciesName: defineSortable('text'),
    status: defineSortable('plantStatus'),
    customerName: defineSortable('text'),
    plannedReturnDate: defineSortable('date'),
    rentalCount: defineSortable('integer'),
    plantRating: defineSortable('plantRating'),
    potRating: defineSortable('potRating'),
    conditionCapturedAt: defineSortable('instant'),
    potDescription: defineSortable('text'),
    purchaseDate: defineSortable('date'),
    notes: TEXT,
    createdAt: defineSortable('instant'),
    updatedAt: defineSortable('instant'),
    id: ID,
    speciesId: ID,
    customerId: ID,
    currentRentalId: ID,
  },
  rentals: {
    plantCode: defineSortable('text'),
    speciesName: defineSortable('text'),
    customerName: defineSortable('text'),
    lenderName: defineSortable('text'),
    state: defineSortable('rentalState'),
    isOverdue: {type: 'boolean'},
    startDate: defineSortable('date'),
    plannedReturnDate: defineSortable('date'),
    returnDate: defineSortable('date'),
    dayCount: defineSortable('integer'),
    dailyRate: defineSortable('money'),
    amountDue: defineSortable('money'),
    amount: defineSortable('money'),
    placement: TEXT,
    deliveryAddress: {
      ...TEXT,
      getValue: rental => rental.deliveryLocation.address,
    },
    outSignerName: {
      ...TEXT,
      getValue: rental => rental.outSignature?.signerName,
    },
    outSignedAt: {
      type: 'instant',
      getValue: rental => rental.outSignature?.signedAt,
    },
    returnAddress: {
      ...TEXT,
      getValue: rental => rental.returnLocation?.address,
    },
    returnSignerName: {
      ...TEXT,
      getValue: rental => rental.returnSignature?.signerName,
    },
    returnedAt: defineSortable('instant'),
    createdAt: defineSortable('instant'),
    updatedAt: defineSortable('instant'),
    id: ID,
    plantId: ID,
    speciesId: ID,
    customerId: ID,
    lenderUserId: ID,
  },
  careEntries: {
    ...ENTRY_LEADING_COLUMNS,
    type: defineSortable('careType'),
    inCare: {type: 'boolean'},
    ...ENTRY_TRAILING_COLUMNS,
  },
  conditionEntries: {
    ...ENTRY_LEADING_COLUMNS,
    plantRating: defineSortable('plantRating'),
    potRating: defineSortable('potRating'),
    ...ENTRY_TRAILING_COLUMNS,
  },
  customers: {
    name: defineSortable('text'),
    contact: defineSortable('text'),
    email: defineSortable('text'),
    billingAddress: defineSortable('text'),
    activeRentalCount: defineSortable('integer'),
    overdueRentalCount: defineSortable('integer'),
    createdAt: defineSortable('instant'),
    updatedAt: defineSortable('instant'),
    id: ID,
  },
  species: {
    commonName: defineSortable('text'),
    botanicalName: defineSortable('text'),
    careNotes: TEXT,
    defaultDailyRate: defineSortable('money'),
    careIntervalDays: defineSortable('integer'),
    plantCount: defineSortable('integer'),
    availablePlantCount: defineSortable('integer'),
    createdAt: defineSortable('instant'),
    updatedAt: defineSortable('instant'),
    id: ID,
  },
} satisfies {[Name in ReportCollection]: ColumnDefinitions<ReportRow<Name>>};

const ENTRY_FIELD_SORTS = [
  'plantId',
  'speciesId',
  'customerId',
  'userId',
  'updatedAt',
  'note',
] as const;

/** The further fields that `sort` may name. No table offers them, and some are slow. */
const FIELD_SORTS = {
  plants: ['speciesId', 'customerId', 'currentRentalId', 'notes', 'createdBy'],
  rentals: [
    'plantId',
    'speciesId',
    'customerId',
    'lenderUserId',
    'isOverdue',
    'placement',
    'conflictReason',
  ],
  careEntries: [...ENTRY_FIELD_SORTS, 'inCare'],
  conditionEntries: ENTRY_FIELD_SORTS,
  customers: [],
  species: ['careNotes', 'createdBy'],
} as const;

const COMMON_FIELD_SORTS = ['id', 'serverUpdatedAt'] as const;

type Columns = typeof REPORT_COLUMNS;

export type ReportColumnKey<Name extends ReportCollection = ReportCollection> =
  {[Collection in Name]: keyof Columns[Collection] & string}[Name];

export type ReportSortKey<Name extends ReportCollection = ReportCollection> =
  | {
      [Collection in Name]: {
        [Key in keyof Columns[Collection]]: Columns[Collection][Key] extends {
          isSortable: true;
        }
          ? Key & string
          : never;
      }[keyof Columns[Collection]];
    }[Name]
  | (typeof FIELD_SORTS)[Name][number]
  | (typeof COMMON_FIELD_SORTS)[number];

export interface ReportColumn<
  Name extends ReportCollection = ReportCollection,
> {
  key: ReportColumnKey<Name>;
  type: ReportValueType;
  isSortable: boolean;
  getValue: (row: ReportRow<Name>) => ReportValue;
}

export function listReportColumns<Name extends ReportCollection>(
  collection: Name,
): ReportColumn<Name>[] {
  const definitions = REPORT_COLUMNS[collection] as ColumnDefinitions<
    ReportRow<Name>
  >;
  return Object.entries(definitions).map(([key, definition]) => ({
    key: key as ReportColumnKey<Name>,
    isSortable: false,
    getValue: row => row[key as keyof typeof row] as ReportValue,
    ...definition,
  }));
}

export function listReportSortKeys(collection: ReportCollection): string[] {
  return listReportColumns(collection)
    .filter(column => column.isSortable)
    .map(column => column.key);
}

export function listFieldSortKeys(collection: ReportCollection): string[] {
  return [...FIELD_SORTS[collection], ...COMMON_FIELD_SORTS];
}
