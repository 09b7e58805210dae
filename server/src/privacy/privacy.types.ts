import type {DeletionRequest} from '@frondlet/core/documents';
import type {DocumentTransaction} from '../documents';

export type ErasureSubject = Pick<DeletionRequest, 'subjectType' | 'subjectId'>;

/**
 * Removes the subject's personal data from one area's tables, in the erasure's
 * transaction. An area that stores such data pushes its handler to
 * `app.erasureHandlers` in its routes file.
 */
export type ErasureHandler = (
  transaction: DocumentTransaction,
  subject: ErasureSubject,
) => Promise<void>;
