import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Plant} from '@frondlet/core/documents';
import {Card} from '../../../shared/components';
import {FactRow} from '../../../shared/components/ui/FactRow';
import {useFormatters} from '../../../shared/hooks/useFormatters';

interface PlantFactsCardProps {
  plant: Plant;
  careNotes: string | undefined;
}

export function PlantFactsCard({
  plant: {potDescription, notes, purchaseDate},
  careNotes,
}: PlantFactsCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  if (!potDescription && !notes && !careNotes && !purchaseDate) {
    return null;
  }
  return (
    <Card title={t('plants.details')}>
      <FactRow
        icon="cup-outline"
        label={t('plants.fields.potDescription')}
        text={potDescription}
      />
      <FactRow
        icon="note-text-outline"
        label={t('plants.fields.notes')}
        text={notes}
      />
      <FactRow
        icon="leaf"
        label={t('species.fields.careNotes')}
        text={careNotes}
      />
      <FactRow
        icon="calendar-outline"
        label={t('plants.fields.purchaseDate')}
        text={purchaseDate && formatDate(purchaseDate)}
      />
    </Card>
  );
}
