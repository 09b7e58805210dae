import {
  COLLECTIONS,
  type Collection,
  type DocumentOf,
  type SyncedDocument,
} from '@frondlet/core/documents';
import {
  encodeUuidArray,
  formatArrayLiteral,
  formatJsonLines,
} from '../database/arrayParameters';
import {queryPrepared, type PreparedStatement} from '../database/statements';
import type {Database} from '../database/database.types';
import {
  COLUMNS_BY_COLLECTION,
  COMMON_COLUMNS,
  TABLE_NAMES,
  type ColumnDefinitions,
} from './documentColumns';

/** Selects the collection and `columns` for the ids in the array idsExpression, in the organisation $1. */
export function buildLookupSql(
  collection: Collection,
  idsExpression: string,
  columns = 'document',
): string {
  // OFFSET 0 forces one primary key lookup per id, whatever the table statistics say.
  return `SELECT '${collection}' AS collection, ${columns}
    FROM unnest(${idsExpression}) AS doc_id, LATERAL (
      SELECT org_id, ${columns} FROM ${TABLE_NAMES[collection]} WHERE id = doc_id OFFSET 0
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
    buildLookupSql(collection, '(SELECT $2::uuid[])'),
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

interface WriteStatement {
  definitions: ColumnDefinitions<SyncedDocument>[string][];
  insert: string;
  upsert: string;
}

/** `insert` is faster, and fails for a document that exists. */
export type WriteMode = 'insert' | 'upsert';

function buildWriteStatement(collection: Collection): WriteStatement {
  const columns = {
    ...COMMON_COLUMNS,
    ...COLUMNS_BY_COLLECTION[collection],
  } as ColumnDefinitions<SyncedDocument>;
  const names = [...Object.keys(columns), 'server_updated_at', 'document'];
  const definitions = Object.values(columns);
  const values = definitions.map(
    ([sqlType], index) => `unnest((SELECT $${index + 5}::${sqlType}[]))`,
  );
  const assignments = names.map(name => `${name} = excluded.${name}`);
  const insert = `
    INSERT INTO ${TABLE_NAMES[collection]} AS stored (org_id, ${names.join(', ')})
    SELECT $1, ${values.join(', ')},
      generate_series((SELECT $2::bigint), (SELECT $3::bigint)),
      string_to_table($4, chr(10))::json`;
  const upsert = `${insert} ON CONFLICT (id, org_id) DO UPDATE
    SET version = stored.version + 1, ${assignments.join(', ')}`;
  return {definitions, insert, upsert};
}

const WRITE_STATEMENTS = new Map(
  COLLECTIONS.map(collection => [collection, buildWriteStatement(collection)]),
);

/** Returns the statement that stores `documents`; the document at index N gets firstClockValue + N. */
export function bindWriteStatement(
  orgId: string,
  collection: Collection,
  documents: readonly SyncedDocument[],
  firstClockValue: number,
  writeMode: WriteMode,
): PreparedStatement {
  const statement = WRITE_STATEMENTS.get(collection)!;
  return [
    `${writeMode}_${collection}`,
    statement[writeMode],
    [
      orgId,
      firstClockValue,
      firstClockValue + documents.length - 1,
      formatJsonLines(documents),
      ...statement.definitions.map(([sqlType, getValue]) => {
        const values = documents.map(getValue);
        if (sqlType === 'uuid') {
          return encodeUuidArray(values as (string | undefined)[]);
        }
        return sqlType === 'text' ? values : formatArrayLiteral(values);
      }),
    ],
  ];
}
