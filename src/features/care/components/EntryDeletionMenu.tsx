import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CareEntry, ConditionEntry} from '@frondlet/core/documents';
import {ErrorBanner, MenuGroup, MenuRow} from '../../../shared/components';
import {useEntryDeletion} from '../hooks/useEntryDeletion';
import type {VisitEntries} from '../hooks/useVisitEntries';

export interface EntryDeletionMenuProps {
  entry: CareEntry | ConditionEntry;
  documentsRental: boolean;
  visit?: VisitEntries;
}

/** Renders nothing for a user who may not delete `entry`. */
export function EntryDeletionMenu({
  entry,
  documentsRental,
  visit,
}: EntryDeletionMenuProps): ReactNode {
  const {t} = useTranslation();
  const deletions = {
    entry: useEntryDeletion('entry', [entry]),
    visit: useEntryDeletion('visit', visit?.entries ?? []),
  };
  const errorText = deletions.entry.errorText ?? deletions.visit.errorText;
  if (!deletions.entry.isPermitted) {
    return null;
  }

  function renderRow(
    scope: keyof typeof deletions,
    refusalText: string | false,
  ): ReactNode {
    return (
      <MenuRow
        icon={scope === 'entry' ? 'trash-can-outline' : 'delete-sweep-outline'}
        tone={refusalText ? 'neutral' : 'danger'}
        label={t(`care.deletion.${scope}.action`)}
        description={refusalText || t(`care.deletion.${scope}.description`)}
        isDisabled={Boolean(refusalText)}
        onPress={deletions[scope].runAction}
      />
    );
  }

  return (
    <>
      <MenuGroup title={t('care.deletion.title')}>
        {renderRow(
          'entry',
          documentsRental && t('care.deletion.documentsRental'),
        )}
        {visit &&
          deletions.visit.isPermitted &&
          renderRow(
            'visit',
            !visit.isComplete && t('care.deletion.needsConnection'),
          )}
      </MenuGroup>
      <ErrorBanner message={errorText} />
    </>
  );
}
