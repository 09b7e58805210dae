import type {AuditEvent} from '../../audit';
import type {Collection, Payload} from '../../documents';
import type {DocumentReference, PushBatchInput} from '../pushBatch.types';
import type {DocumentOverlay} from './DocumentOverlay';

/** The items of the batch that have no result yet. */
export interface PendingItems {
  /** Applies the pending upserts of one document ahead of their turn, until isDone returns true. */
  applyUpserts(
    reference: DocumentReference<Collection>,
    isDone: () => boolean,
  ): void;
  peekConditionEntry(docId: string): Payload<'conditionEntries'> | undefined;
}

export interface PushContext extends Pick<
  PushBatchInput,
  'actor' | 'organisation' | 'currentTime'
> {
  documents: DocumentOverlay;
  pendingItems: PendingItems;
  auditEvents: AuditEvent[];
  erasedMediaIds: string[];
}
