import {useMemo} from 'react';
import {
  deletionRequestFieldsSchema,
  type DeletionRequest,
  type DeletionRequestFields,
} from '@frondlet/core/documents';
import {compareKeys, createSortKey} from '@frondlet/core/text';
import type {PickerOption} from '../../../shared/components';
import {
  createId,
  useCollection,
  usePermission,
  useSession,
} from '../../../shared/hooks/data';
import {
  useAppNavigation,
  useRouteParams,
} from '../../../shared/hooks/useAppNavigation';
import {useDiscardGuard} from '../../../shared/hooks/useDiscardGuard';
import {
  useFormSubmission,
  type FormSubmission,
} from '../../../shared/hooks/useFormSubmission';
import {useSaveOrThrow} from '../../../shared/hooks/useSaveOrThrow';
import {useSchemaForm} from '../../../shared/hooks/useSchemaForm';
import {useDeletionRequests} from './useDeletionRequests';

type SubjectType = DeletionRequest['subjectType'];
type RequestValues = Required<DeletionRequestFields>;

interface DeletionRequestForm extends FormSubmission<
  RequestValues,
  DeletionRequestFields
> {
  subjectType: SubjectType;
  selectSubjectType: (subjectType: SubjectType) => void;
  /** Absent when the request is about the signed-in user. */
  subjectOptions?: PickerOption[];
  /** The subject's open request, or else their latest one. */
  existingRequest?: DeletionRequest;
  canResolve: boolean;
}

function useSubjectOptions(subjectType: SubjectType): PickerOption[] {
  const subjects = useCollection(
    subjectType === 'user' ? 'users' : 'customers',
  );
  return useMemo(
    () =>
      [...subjects.values()]
        .filter(subject => !subject.erasedAt)
        .map(subject => {
          const [label, description] =
            'displayName' in subject
              ? [subject.displayName, subject.email]
              : [subject.name, subject.billingAddress];
          return {
            value: subject.id,
            label,
            description,
            sortKey: createSortKey(label),
          };
        })
        .sort((left, right) => compareKeys(left.sortKey, right.sortKey)),
    [subjects],
  );
}

export function useDeletionRequestForm(): DeletionRequestForm {
  const {user} = useSession();
  const saveOrThrow = useSaveOrThrow();
  const {replaceWith} = useAppNavigation();
  const [params] = useRouteParams<'RequestDeletion'>();
  const canResolve = usePermission('deletionRequests.resolve');
  const canChooseSubject =
    usePermission('deletionRequests.createAny') &&
    Boolean(params.customerId ?? params.subjectType);
  const form = useSchemaForm<RequestValues, DeletionRequestFields>(
    deletionRequestFieldsSchema,
    {
      subjectType: canChooseSubject ? 'customer' : 'user',
      subjectId: canChooseSubject ? (params.customerId ?? '') : user.id,
      note: '',
    },
  );
  const {subjectType, subjectId, note} = form.watch();
  const subjectOptions = useSubjectOptions(subjectType);
  const existingRequest = useDeletionRequests().find(
    request => request.subjectId === subjectId,
  );
  const {disableGuard} = useDiscardGuard(
    Boolean(note) && existingRequest?.state !== 'open',
  );

  const submission = useFormSubmission(form, async fields => {
    const requestId = createId();
    await saveOrThrow({
      kind: 'requestDeletion',
      changes: [
        {
          op: 'upsert',
          collection: 'deletionRequests',
          docId: requestId,
          fields,
        },
      ],
    });
    if (canResolve) {
      disableGuard();
      replaceWith({name: 'DeletionRequestDetail', params: {requestId}});
    }
  });

  return {
    ...submission,
    subjectType,
    selectSubjectType: selectedType => {
      if (selectedType !== subjectType) {
        form.setValue('subjectType', selectedType);
        form.setValue('subjectId', '');
      }
    },
    subjectOptions: canChooseSubject ? subjectOptions : undefined,
    existingRequest,
    canResolve,
  };
}
