import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import type {
  DataReader,
  LatestEntriesByPlantId,
  ResidentCollection,
  ResidentCollections,
  ResidentDocuments,
} from '../../../services/documents/documents.types';
import {useUserServices} from './useSession';

export function useCollection<Name extends ResidentCollection>(
  collection: Name,
): ResidentCollections[Name] {
  return useStore(
    useUserServices().state,
    state => state.collections[collection],
  );
}

export function useDocument<Name extends ResidentCollection>(
  collection: Name,
  docId: string | undefined,
): ResidentDocuments[Name] | undefined {
  return useStore(useUserServices().state, state =>
    docId === undefined ? undefined : state.collections[collection].get(docId),
  );
}

/** Returns each plant's latest entries by plant id, or undefined while they load. */
export function useLatestEntries(
  shouldLoad = true,
): LatestEntriesByPlantId | undefined {
  const {reader, state} = useUserServices();
  const [readError, setReadError] = useState<unknown>();
  useEffect(() => {
    if (shouldLoad) {
      reader.loadLatestEntries().catch(setReadError);
    }
  }, [reader, shouldLoad]);
  const latestEntries = useStore(state, current =>
    shouldLoad ? current.latestEntries : undefined,
  );
  if (readError) {
    throw readError;
  }
  return latestEntries;
}

export function useDataReader(): DataReader {
  return useUserServices().reader;
}
