import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CARE_TYPES} from '@frondlet/core/documents';
import {Card, DetailRow} from '../../../shared/components';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {useVisitEntries} from '../hooks/useVisitEntries';
import {DeleteEntriesButton} from './DeleteEntriesButton';

interface VisitCardProps {
  visitId: string;
  capturedAt: string;
}

/** Summarises the entries that were saved together; nothing for a single entry. */
export function VisitCard({visitId, capturedAt}: VisitCardProps): ReactNode {
  const {t} = useTranslation();
  const {careEntries, conditionEntries, isComplete, isLoading} =
    useVisitEntries(visitId, capturedAt);
  const entries = [...careEntries, ...conditionEntries];
  if (isLoading || entries.length < 2) {
    return null;
  }
  const plantCount = new Set(entries.map(({plantId}) => plantId)).size;
  return (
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
          CARE_TYPES.map(
            type =>
              careEntries.some(entry => entry.type === type) &&
              t(`domain.careType.${type}`),
          ),
        )}
      />
      <DeleteEntriesButton
        scope="visit"
        entries={entries}
        refusalText={
          isComplete ? undefined : t('care.deletion.needsConnection')
        }
      />
    </Card>
  );
}
