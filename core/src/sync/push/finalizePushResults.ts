import type {PushResult} from '../protocol.types';
import type {DocumentReader, ParsedItem} from '../pushBatch.types';

export interface FinalPushResults {
  results: PushResult[];
  /** The results to record, by idempotency key. */
  newResultsByKey: Map<string, PushResult>;
}

/** Adds serverUpdatedAt to the results, once `reader` returns the batch's writes as stored. */
export function finalizePushResults(
  items: readonly ParsedItem[],
  appliedResults: readonly PushResult[],
  reader: DocumentReader,
): FinalPushResults {
  const newResultsByKey = new Map<string, PushResult>();
  const results = appliedResults.map((result, index) => {
    const item = items[index];
    const key = item?.idempotencyKey;
    const isRetryable =
      result.status === 'conflict' && result.reason === 'missing_reference';
    if (!item || !key || isRetryable || reader.getRecordedResult?.(key)) {
      return result;
    }
    const firstResult = newResultsByKey.get(key);
    if (firstResult) {
      return {...firstResult, id: item.id};
    }
    const serverUpdatedAt =
      item.op === 'malformed' || result.status === 'invalid'
        ? undefined
        : reader.getDocument(item.collection, item.docId)?.serverUpdatedAt;
    const finalResult = {...result, serverUpdatedAt};
    newResultsByKey.set(key, finalResult);
    return finalResult;
  });
  return {results, newResultsByKey};
}
