export const IMPORT_COLLECTIONS = ['plants', 'customers', 'species'] as const;
export type ImportCollection = (typeof IMPORT_COLLECTIONS)[number];

/** In the order of the template. The first field names the record. */
export const IMPORT_FIELDS = {
  plants: ['code', 'species', 'potDescription', 'purchaseDate', 'notes'],
  customers: ['name', 'contact', 'email', 'billingAddress'],
  species: [
    'commonName',
    'botanicalName',
    'careNotes',
    'defaultDailyRate',
    'careIntervalDays',
  ],
} as const satisfies Record<ImportCollection, readonly string[]>;

export type ImportField<Name extends ImportCollection = ImportCollection> =
  (typeof IMPORT_FIELDS)[Name][number];

/** Maps fields to zero-based column indexes. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

export type ImportValues = Partial<Record<ImportField, string>>;

export function listImportFields(
  collection: ImportCollection,
): readonly ImportField[] {
  return IMPORT_FIELDS[collection];
}

export function isRequiredField(field: ImportField): boolean {
  return ['code', 'species', 'name', 'commonName'].includes(field);
}

export function listMissingFields(
  collection: ImportCollection,
  columnMapping: ColumnMapping,
): ImportField[] {
  return listImportFields(collection).filter(
    field => isRequiredField(field) && columnMapping[field] === undefined,
  );
}
