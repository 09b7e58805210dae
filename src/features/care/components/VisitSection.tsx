import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CARE_TYPES} from '@frondlet/core/documents';
import {Card, DetailRow} from '../../../shared/components';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {useVisitEntries} from '../hooks/useVisitEntries';
import {
  EntryDeletionMenu,
  type EntryDeletionMenuProps,
} from './EntryDeletionMenu';

/** Summarises the entries that were saved together with `entry`, and offers their deletion. */
export function VisitSection({
  visitId,
  ...menuProps
}: EntryDeletionMenuProps & {visitId: string}): ReactNode {
  const {t} = useTranslation();
  const visit = useVisitEntries(visitId, menuProps.entry.capturedAt);
  const {entries} = visit;
  if (entries.length < 2) {
    return !visit.isLoading && <EntryDeletionMenu {...menuProps} />;
  }
  const plantCount = new Set(entries.map(({plantId}) => plantId)).size;
  const careTypes = CARE_TYPES.filter(type =>
    entries.some(entry => 'type' in entry && entry.type === type),
  );
  return (
    <>
      <Card title={t('care.entry.visit')}>
        <DetailRow
          label={t('care.entry.visitScope')}
          value={joinMetadata([
            t('domain.plantCount', {count: plantCount}),
            t('care.entries.count', {count: entries.length}),
          ])}
        />
        <DetailRow
          label={t('care.entry.visitCare')}
          value={joinMetadata(
            careTypes.map(type => t(`domain.careType.${type}`)),
          )}
        />
      </Card>
      <EntryDeletionMenu {...menuProps} visit={visit} />
    </>
  );
}
