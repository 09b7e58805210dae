import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useRecordDeletion,
  type DeletableCollection,
} from '../../hooks/useRecordDeletion';
import {MenuRow} from './Menu';

interface DeleteRecordRowProps {
  collection: DeletableCollection;
  docId: string;
  name: string;
  description?: string;
  /** Why the record cannot be deleted; disables the row. */
  refusalText?: string | false;
}

export function DeleteRecordRow({
  collection,
  docId,
  name,
  description,
  refusalText,
}: DeleteRecordRowProps): ReactNode {
  const {t} = useTranslation();
  const deletion = useRecordDeletion(collection, docId, name);
  return (
    <MenuRow
      icon="trash-can-outline"
      tone={refusalText ? 'neutral' : 'danger'}
      label={t(`${collection}.deletion.label`)}
      description={refusalText || description}
      isDisabled={Boolean(refusalText)}
      {...deletion}
    />
  );
}
