import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {DeletionRequest} from '@frondlet/core/documents';
import {compareKeys} from '@frondlet/core/text';
import {useCollection} from '../../../shared/hooks/data';

export interface NamedDeletionRequest extends DeletionRequest {
  subjectName: string;
  /** The e-mail or billing address, which tells namesakes apart. */
  subjectAddress?: string;
  requesterName: string;
}

/** Lists the open requests first, and within each group the newest first. */
export function useDeletionRequests(): NamedDeletionRequest[] {
  const {t} = useTranslation();
  const requests = useCollection('deletionRequests');
  const users = useCollection('users');
  const customers = useCollection('customers');
  return useMemo(() => {
    function describeSubject(
      subjectType: DeletionRequest['subjectType'],
      subjectId: string,
    ): Pick<NamedDeletionRequest, 'subjectName' | 'subjectAddress'> {
      const subject = (subjectType === 'user' ? users : customers).get(
        subjectId,
      );
      if (!subject || subject.erasedAt) {
        return {subjectName: t(`privacy.removedSubject.${subjectType}`)};
      }
      return 'displayName' in subject
        ? {subjectName: subject.displayName, subjectAddress: subject.email}
        : {
            subjectName: subject.name,
            subjectAddress: subject.billingAddress ?? subject.email,
          };
    }

    return [...requests.values()]
      .map(request => ({
        ...request,
        ...describeSubject(request.subjectType, request.subjectId),
        requesterName: describeSubject('user', request.requestedBy).subjectName,
      }))
      .sort(
        (left, right) =>
          Number(right.state === 'open') - Number(left.state === 'open') ||
          compareKeys(right.createdAt, left.createdAt),
      );
  }, [requests, users, customers, t]);
}
