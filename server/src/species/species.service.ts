import {
  createAuditEvent,
  listChangedFields,
  type AuditEvent,
} from '@frondlet/core/audit';
import type {Species, SyncedDocument} from '@frondlet/core/documents';
import type {SpeciesMergeResult} from '@frondlet/core/species';
import type {Database} from '../database/database.types';
import {runDocumentTransaction, type DocumentTransaction} from '../documents';
import {ApiError, createNotFoundError} from '../http/ApiError';
import type {RequestAuth} from '../http/http.types';

async function loadSpecies(
  transaction: DocumentTransaction,
  speciesId: string,
): Promise<Species> {
  const species = await transaction.loadDocument('species', speciesId);
  if (!species || species.deleted) {
    throw createNotFoundError('species', speciesId);
  }
  return species;
}

function fillEmptyFields(target: Species, source: Species): Species {
  return {
    ...target,
    botanicalName: target.botanicalName ?? source.botanicalName,
    careNotes: target.careNotes ?? source.careNotes,
    defaultDailyRate: target.defaultDailyRate ?? source.defaultDailyRate,
    careIntervalDays: target.careIntervalDays ?? source.careIntervalDays,
  };
}

export function mergeSpecies(
  database: Database,
  {orgId, userId}: RequestAuth,
  sourceSpeciesId: string,
  targetSpeciesId: string,
): Promise<SpeciesMergeResult> {
  function createMergeEvent(
    collection: 'plants' | 'species',
    previous: SyncedDocument,
    next: object,
  ): AuditEvent {
    return createAuditEvent({
      action: 'merge',
      collection,
      docId: previous.id,
      userId,
      previous,
      next,
    });
  }

  return runDocumentTransaction(database, orgId, async transaction => {
    const source = await loadSpecies(transaction, sourceSpeciesId);
    const target = await loadSpecies(transaction, targetSpeciesId);
    if (source.id === target.id) {
      throw new ApiError(
        'invalid_request',
        `targetSpeciesId=${targetSpeciesId} must differ from the merged species' id`,
      );
    }
    const speciesId = target.id;
    const updatedAt = transaction.currentTime;
    // Tombstones move too: restoring one would otherwise restore the source species.
    const rows = await transaction.database
      .selectFrom('plants')
      .select('document')
      .where('orgId', '=', orgId)
      .where('speciesId', '=', source.id)
      .execute();
    const plants = rows.map(row => row.document);
    await transaction.writeDocuments(
      'plants',
      plants.map(plant => ({...plant, speciesId, updatedAt})),
    );
    const events = plants.map(plant =>
      createMergeEvent('plants', plant, {...plant, speciesId}),
    );

    const filledTarget = fillEmptyFields(target, source);
    if (listChangedFields(target, filledTarget).length > 0) {
      await transaction.writeDocument('species', {...filledTarget, updatedAt});
      events.push(createMergeEvent('species', target, filledTarget));
    }

    await transaction.writeDocument('species', {
      ...source,
      deleted: true,
      updatedAt,
    });
    // This event keeps every field of the source, and names the target as speciesId.
    events.push(createMergeEvent('species', source, {speciesId}));
    await transaction.appendAuditEvents(events);
    return {movedPlantCount: plants.filter(plant => !plant.deleted).length};
  });
}
