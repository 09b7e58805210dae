import type {
  Collection,
  DocumentOf,
  SyncedDocument,
} from '@frondlet/core/documents';
import {queryPrepared} from '../database/database';
import type {Database} from '../database/database.types';
import {
  COLUMNS_BY_COLLECTION,
  COMMON_COLUMNS,
  TABLE_NAMES,
  type ColumnDefinitions,
} from './documentColumns';

/** Selects (collection, document) for the ids in idsParameter, in the organisation $1. */
export function buildLookupSql(
  collection: Collection,
  idsParameter: string,
): string {
  // OFFSET 0 forces one primary key lookup per id, whatever the table statistics say.
  return `SELECT '${collection}' AS collection, document
    FROM unnest(${idsParameter}::uuid[]) AS doc_id, LATERAL (
      SELECT org_id, document FROM ${TABLE_NAMES[collection]} WHERE id = doc_id OFFSET 0
    ) AS stored WHERE org_id = $1`;
}

/** Returns the documents that exist among `docIds`, tombstones included, in no defined order. */
export async function loadDocuments<Name extends Collection>(
  database: Database,
  orgId: string,
  collection: Name,
  docIds: readonly string[],
): Promise<DocumentOf<Name>[]> {
  if (docIds.length === 0) {
    return [];
  }
  const rows = await queryPrepared<{document: DocumentOf<Name>}>(
    database,
    `load_${collection}`,
    buildLookupSql(collection, '$2'),
    [orgId, [...new Set(docIds)]],
  );
  return rows.map(row => row.document);
}

export async function loadDocument<Name extends Collection>(
  database: Database,
  orgId: string,
  collection: Name,
  docId: string,
): Promise<DocumentOf<Name> | undefined> {
  const [document] = await loadDocuments(database, orgId, collection, [docId]);
  return document;
}

/** Upserts `documents` in one statement; the document at index N gets firstClockValue + N. */
export async function upsertDocuments(
  database: Database,
  orgId: string,
  collection: Collection,
  documents: readonly SyncedDocument[],
  firstClockValue: number,
): Promise<void> {
  const columns = {
    ...COMMON_COLUMNS,
    ...COLUMNS_BY_COLLECTION[collection],
  } as ColumnDefinitions<SyncedDocument>;
  const names = Object.keys(columns).join(', ');
  const definitions = Object.values(columns);
  const arrays = definitions.map(
    ([sqlType], index) => `$${index + 4}::${sqlType}[]`,
  );
  const assignments = [...Object.keys(columns), 'server_updated_at', 'document']
    .map(name => `${name} = excluded.${name}`)
    .join(', ');
  // The documents travel as JSON lines, which unlike an array literal need no escaping.
  await queryPrepared(
    database,
    `upsert_${collection}`,
    `INSERT INTO ${TABLE_NAMES[collection]} AS stored
       (org_id, server_updated_at, document, ${names})
     SELECT $1, $2::bigint + row_number - 1, json_line::json, ${names}
     FROM unnest(string_to_array($3, chr(10)), ${arrays.join(', ')})
       WITH ORDINALITY AS input (json_line, ${names}, row_number)
     ON CONFLICT (id, org_id) DO UPDATE
       SET version = stored.version + 1, ${assignments}`,
    [
      orgId,
      firstClockValue,
      documents.map(document => JSON.stringify(document)).join('\n'),
      ...definitions.map(([, getValue]) => documents.map(getValue)),
    ],
  );
}
