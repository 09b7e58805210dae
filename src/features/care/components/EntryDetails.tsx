import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  RENTAL_SIDES,
  type CareEntry,
  type ConditionEntry,
} from '@frondlet/core/documents';
import {isRentalOverdue} from '@frondlet/core/rentals';
import {
  AppText,
  Card,
  Columns,
  DetailRow,
  IconTile,
  ListCard,
  PlantRatingChip,
  PlantStatusChip,
  PotRatingChip,
  Stack,
} from '../../../shared/components';
import {
  useDocument,
  useHistoryDocument,
  useToday,
} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {CARE_TYPE_ICONS} from '../../../shared/utils/appearance.utils';
import {LocationText} from '../../location/components/LocationText';
import {PhotoGrid} from '../../photos/components/PhotoGrid';
import {PlantCard} from '../../plants/components/PlantCard';
import {RentalChip} from '../../rentals/components/RentalChip';
import {EntryDeletionMenu} from './EntryDeletionMenu';
import {VisitSection} from './VisitSection';

interface EntryDetailsProps {
  entry: CareEntry | ConditionEntry;
}

export function EntryDetails({entry}: EntryDetailsProps): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const {formatDate, formatDateTime} = useFormatters();
  const plant = useDocument('plants', entry.plantId);
  const author = useDocument('users', entry.userId);
  const {document: rental, status: rentalStatus} = useHistoryDocument(
    'rentals',
    entry.rentalId,
  );
  const customer = useDocument('customers', rental?.customerId);
  const documentedSide = RENTAL_SIDES.find(
    side => rental?.[`${side}ConditionId`] === entry.id,
  );
  const isCare = 'type' in entry;
  const menuProps = {entry, documentsRental: documentedSide !== undefined};

  return (
    <Columns>
      <Stack gap="lg">
        <Card
          icon={
            isCare ? CARE_TYPE_ICONS[entry.type] : 'clipboard-check-outline'
          }
          title={
            isCare
              ? t(`domain.careType.${entry.type}`)
              : t(`care.entry.conditionCheck.${documentedSide ?? 'other'}`)
          }
          accessory={
            isCare && entry.inCare && <PlantStatusChip status="inCare" />
          }>
          {!isCare && (
            <>
              <DetailRow
                label={t('care.fields.plantRating')}
                value={<PlantRatingChip rating={entry.plantRating} />}
              />
              <DetailRow
                label={t('care.fields.potRating')}
                value={<PotRatingChip rating={entry.potRating} />}
              />
            </>
          )}
          <DetailRow
            label={t('care.entry.time')}
            value={formatDateTime(entry.capturedAt)}
          />
          <DetailRow
            label={t('care.entry.author')}
            value={author?.displayName}
          />
          <DetailRow
            label={t('location.address')}
            value={<LocationText location={entry.location} />}
          />
        </Card>
        {entry.note ? (
          <Card title={t('care.fields.note')}>
            <AppText selectable>{entry.note}</AppText>
          </Card>
        ) : null}
        {entry.photoIds.length > 0 && (
          <Card title={t('photos.label')}>
            <PhotoGrid photoIds={entry.photoIds} hasCover />
          </Card>
        )}
      </Stack>
      <Stack gap="lg">
        <Stack gap="sm">
          {plant && <PlantCard plant={plant} detail={[]} />}
          {rental && (
            <ListCard
              leading={<IconTile icon="truck-outline" />}
              title={customer?.name ?? ''}
              metadata={[
                rental.startDate &&
                  t('care.entry.rental', {date: formatDate(rental.startDate)}),
              ]}
              trailing={
                <RentalChip
                  rental={rental}
                  isOverdue={isRentalOverdue(rental, today)}
                />
              }
              link={{name: 'RentalDetail', params: {rentalId: rental.id}}}
            />
          )}
        </Stack>
        {entry.visitId ? (
          <VisitSection {...menuProps} visitId={entry.visitId} />
        ) : (
          rentalStatus !== 'loading' && <EntryDeletionMenu {...menuProps} />
        )}
      </Stack>
    </Columns>
  );
}
