import {createAuditEvent} from '@frondlet/core/audit';
import type {DeletionRequest} from '@frondlet/core/documents';
import {anonymizeValues} from '@frondlet/core/erasure';
import type {ErasurePreview} from '@frondlet/core/privacy';
import type {Database} from '../database/database.types';
import {
  loadDocument,
  runDocumentTransaction,
  type DocumentTransaction,
} from '../documents';
import {createConflictError, createNotFoundError} from '../http/ApiError';
import type {RequestAuth} from '../http/http.types';
import {markMediaErased} from '../media/media.service';
import {createLastAdminError} from '../users/users.service';
import {anonymizeAuditEvents} from './auditAnonymization';
import {planErasure} from './erasurePlan';
import type {ErasureHandler} from './privacy.types';

async function loadRequest(
  database: Database,
  orgId: string,
  requestId: string,
): Promise<DeletionRequest> {
  const request = await loadDocument(
    database,
    orgId,
    'deletionRequests',
    requestId,
  );
  if (!request) {
    throw createNotFoundError('deletion request', requestId);
  }
  return request;
}

export async function previewErasure(
  database: Database,
  orgId: string,
  requestId: string,
): Promise<ErasurePreview> {
  const request = await loadRequest(database, orgId, requestId);
  const plan = await planErasure(database, request, new Date().toISOString());
  return plan.preview;
}

/** Repeating a resolution changes nothing; the opposite resolution is a conflict. */
function resolveRequest(
  database: Database,
  orgId: string,
  requestId: string,
  state: 'completed' | 'rejected',
  applyResolution: (
    transaction: DocumentTransaction,
    request: DeletionRequest,
  ) => Promise<void>,
): Promise<DeletionRequest> {
  return runDocumentTransaction(database, orgId, async transaction => {
    const request = await loadRequest(transaction.database, orgId, requestId);
    if (request.state === state) {
      return request;
    }
    if (request.state !== 'open') {
      throw createConflictError(
        'request_resolved',
        `deletion request id=${requestId} has state=${request.state}`,
      );
    }
    await applyResolution(transaction, request);
    return loadRequest(transaction.database, orgId, requestId);
  });
}

/** Completes every open request about the subject, and removes the notes of all of them. */
async function completeSubjectRequests(
  transaction: DocumentTransaction,
  {subjectType, subjectId}: DeletionRequest,
): Promise<DeletionRequest[]> {
  const {orgId, currentTime} = transaction;
  const rows = await transaction.database
    .selectFrom('deletionRequests')
    .select('document')
    .where(({and}) => and({orgId, subjectType, subjectId}))
    .execute();
  return transaction.writeDocuments(
    'deletionRequests',
    rows.map(({document}) => ({
      ...anonymizeValues('deletionRequests', document),
      ...(document.state === 'open' && {
        state: 'completed' as const,
        resolvedAt: currentTime,
      }),
      updatedAt: currentTime,
    })),
  );
}

export function completeDeletionRequest(
  database: Database,
  {orgId, userId}: RequestAuth,
  requestId: string,
  erasureHandlers: readonly ErasureHandler[],
): Promise<DeletionRequest> {
  const eraseSubject = async (
    transaction: DocumentTransaction,
    request: DeletionRequest,
  ): Promise<void> => {
    const {subjectType, subjectId} = request;
    const {preview, writes, mediaIds} = await planErasure(
      transaction.database,
      request,
      transaction.currentTime,
    );
    if (preview.blockedReason === 'last_admin') {
      throw createLastAdminError(subjectId);
    }
    if (preview.blockedReason === 'active_rentals') {
      throw createConflictError(
        'active_rentals',
        `customer id=${subjectId} has activeRentalCount=${preview.activeRentalCount}`,
      );
    }
    await transaction.applyWrites(writes);
    const requests = await completeSubjectRequests(transaction, request);
    const auditedMediaIds = await anonymizeAuditEvents(
      transaction.database,
      orgId,
      subjectId,
      [...writes.map(write => write.document), ...requests].map(({id}) => id),
    );
    await markMediaErased(transaction.database, orgId, [
      ...mediaIds,
      ...auditedMediaIds,
    ]);
    for (const eraseAreaData of erasureHandlers) {
      await eraseAreaData(transaction, {subjectType, subjectId});
    }
    const collection = subjectType === 'user' ? 'users' : 'customers';
    await transaction.appendAuditEvents([
      {action: 'erase', collection, docId: subjectId, userId},
    ]);
  };
  return resolveRequest(database, orgId, requestId, 'completed', eraseSubject);
}

export function rejectDeletionRequest(
  database: Database,
  {orgId, userId}: RequestAuth,
  requestId: string,
): Promise<DeletionRequest> {
  const markRejected = async (
    transaction: DocumentTransaction,
    previous: DeletionRequest,
  ): Promise<void> => {
    const next = await transaction.writeDocument('deletionRequests', {
      ...previous,
      state: 'rejected',
      resolvedAt: transaction.currentTime,
      updatedAt: transaction.currentTime,
    });
    await transaction.appendAuditEvents([
      createAuditEvent({
        action: 'update',
        collection: 'deletionRequests',
        docId: requestId,
        userId,
        previous,
        next,
      }),
    ]);
  };
  return resolveRequest(database, orgId, requestId, 'rejected', markRejected);
}
