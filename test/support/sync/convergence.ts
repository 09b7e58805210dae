import type {SyncedDocument} from '@frondlet/core/documents';
import type {DocumentChanges} from '@frondlet/core/sync';
import {expect} from 'expect';
import {
  summarizeEntry,
  summarizeRental,
} from '../../../src/services/documents/document.utils';
import type {UserServices} from '../../../src/services/session/session.types';

function indexDocuments(documents: Iterable<SyncedDocument>) {
  return Object.fromEntries(
    [...documents]
      .filter(document => !document.deleted)
      .map(document => [document.id, document]),
  );
}

/** Asserts that everything the screens can read equals the server's `documents`. */
export async function expectConvergence(
  {reader, state}: UserServices,
  documents: DocumentChanges,
): Promise<void> {
  const expectDocuments = (
    actual: Iterable<SyncedDocument>,
    expected: SyncedDocument[],
  ) => expect(indexDocuments(actual)).toEqual(indexDocuments(expected));
  const readHistory = async (
    name: 'rentals' | 'careEntries' | 'conditionEntries',
    plantId?: string,
  ) => (await reader.createHistoryReader(name, {plantId})()).documents;

  for (const name of ['species', 'plants', 'customers'] as const) {
    expectDocuments(reader.getCollection(name).values(), documents[name]);
  }
  const summaries = documents.rentals.map(summarizeRental);
  expectDocuments(await readHistory('rentals'), summaries);
  expectDocuments(
    reader.getCollection('openRentals').values(),
    summaries.filter(rental => ['draft', 'active'].includes(rental.state)),
  );
  expectDocuments(
    await reader.readDocuments(
      'rentals',
      summaries.map(rental => rental.id),
    ),
    documents.rentals,
  );

  await reader.loadLatestEntries();
  for (const {id: plantId} of documents.plants) {
    const latest = state.getState().latestEntries?.get(plantId);
    for (const [name, latestEntry] of [
      ['careEntries', latest?.careEntry],
      ['conditionEntries', latest?.conditionEntry],
    ] as const) {
      const entries = documents[name]
        .filter(entry => entry.plantId === plantId && !entry.deleted)
        .sort((left, right) =>
          left.capturedAt + left.id < right.capturedAt + right.id ? -1 : 1,
        );
      expectDocuments(await readHistory(name, plantId), entries);
      expect(latestEntry).toEqual(entries.map(summarizeEntry).at(-1));
    }
  }
}
