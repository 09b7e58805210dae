import {randomUUID} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import type {DocumentOf} from '@frondlet/core/documents';
import type {
  ImportCollection,
  ImportResult,
  ImportRowStatus,
  ImportValues,
} from '@frondlet/core/imports';
import type {Database} from '../database/database.types';
import {waitForEnqueued} from '../database/statements';
import {
  runDocumentTransaction,
  type CollectionWrite,
  type DocumentTransaction,
} from '../documents';
import type {ParsedFile} from './importFile.worker';
import {planImport, type ImportPlan} from './importPlan';
import {discardCachedPlans} from './imports.repository';
import type {SpreadsheetTexts} from './importTexts';

const ROWS_PER_WRITE = 1_000;
/** Node serialises at most this many rows ahead of PostgreSQL. */
const ROWS_PER_WAIT = 3_000;

export interface ImportRequest {
  orgId: string;
  userId: string;
  collection: ImportCollection;
  parsedFile: ParsedFile;
  texts: SpreadsheetTexts;
  isDryRun: boolean;
  onProgress: (storedCount: number) => void;
}

/** Converts validated values to the fields of a new document. */
function convertToFields(
  {collection, userId}: ImportRequest,
  {speciesIdsByName}: ImportPlan,
  {species, careIntervalDays, ...values}: ImportValues,
): object {
  switch (collection) {
    case 'plants':
      return {
        ...values,
        speciesId: speciesIdsByName.get(species!),
        photoIds: [],
        status: 'available',
        rentalCount: 0,
        createdBy: userId,
      };
    case 'species':
      return {
        ...values,
        careIntervalDays: careIntervalDays && Number(careIntervalDays),
        createdBy: userId,
      };
    case 'customers':
      return values;
  }
}

async function insertDocuments(
  transaction: DocumentTransaction,
  userId: string,
  collection: ImportCollection,
  documentFields: object[],
): Promise<void> {
  const {orgId, currentTime} = transaction;
  const documents = documentFields.map(
    fields =>
      ({
        id: randomUUID(),
        orgId,
        createdAt: currentTime,
        updatedAt: currentTime,
        ...fields,
      }) as DocumentOf<ImportCollection>,
  );
  const stagedChunks = transaction.stageWrites(
    documents.map(document => ({collection, document}) as CollectionWrite),
  );
  await transaction.enqueueChunks(stagedChunks, () => true);
  await transaction.appendAuditEvents(
    documents.map(({id}) => ({
      action: 'import',
      collection,
      docId: id,
      userId,
    })),
  );
}

async function storePlan(
  transaction: DocumentTransaction,
  request: ImportRequest,
  plan: ImportPlan,
): Promise<void> {
  const {collection, userId, onProgress} = request;
  await insertDocuments(
    transaction,
    userId,
    'species',
    plan.newSpecies.map(species => ({...species, createdBy: userId})),
  );
  const createdRows = plan.rows.filter(row => row.status === 'created');
  for (let start = 0; start < createdRows.length; start += ROWS_PER_WRITE) {
    const documentFields = createdRows
      .slice(start, start + ROWS_PER_WRITE)
      .map(row => convertToFields(request, plan, row.fieldValues));
    await insertDocuments(transaction, userId, collection, documentFields);
    if (start % ROWS_PER_WAIT === 0) {
      await waitForEnqueued(transaction.database);
      onProgress(start + documentFields.length);
    } else {
      await setImmediate();
    }
  }
  await discardCachedPlans(transaction.database);
  onProgress(createdRows.length);
}

/** Duplicates are checked under the organisation's write lock, so concurrent imports create nothing twice. */
export async function runImport(
  database: Database,
  request: ImportRequest,
): Promise<ImportResult> {
  const {orgId, collection, parsedFile, texts} = request;
  const createPlan = (reader: Database): Promise<ImportPlan> =>
    planImport(reader, orgId, collection, parsedFile.rows, texts);
  const {rows, newSpecies} = request.isDryRun
    ? await createPlan(database)
    : await runDocumentTransaction(database, orgId, async transaction => {
        const plan = await createPlan(transaction.database);
        await storePlan(transaction, request, plan);
        return plan;
      });
  const countRows = (status: ImportRowStatus): number =>
    rows.filter(row => row.status === status).length;
  return {
    createdCount: countRows('created'),
    skippedCount: countRows('skipped'),
    invalidCount: countRows('invalid'),
    newSpeciesNames: newSpecies.map(species => species.commonName),
    layout: parsedFile.layout,
    rows,
  };
}
