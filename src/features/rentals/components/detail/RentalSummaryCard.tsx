import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Rental} from '@frondlet/core/documents';
import {isRentalOverdue} from '@frondlet/core/rentals';
import {
  AppText,
  Card,
  Columns,
  DetailRow,
  Row,
  Stack,
  TextLink,
} from '../../../../shared/components';
import {useDocument, useToday} from '../../../../shared/hooks/data';
import {useFormatters} from '../../../../shared/hooks/useFormatters';
import {PlantThumbnail} from '../../../plants/components/PlantThumbnail';
import {useRentalTexts} from '../../hooks/useRentalTexts';
import {RentalChip} from '../RentalChip';
import {RentalAmount} from './RentalAmount';

export function RentalSummaryCard({rental}: {rental: Rental}): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {formatAmount} = useRentalTexts();
  const today = useToday();
  const plant = useDocument('plants', rental.plantId);
  const species = useDocument('species', plant?.speciesId);
  const customer = useDocument('customers', rental.customerId);
  const {startDate, plannedReturnDate, returnDate, replacesRentalId} = rental;
  const signedReturnDate = rental.outSignature?.snapshot?.plannedReturnDate;

  return (
    <Card>
      <Columns gap="xl">
        <Stack gap="lg">
          <Row gap="md">
            <PlantThumbnail plant={plant} size={56} />
            <Stack gap="xs" isFlexible>
              <Row isWrapping>
                {plant && (
                  <TextLink
                    variant="heading"
                    label={plant.code}
                    link={{name: 'PlantDetail', params: {plantId: plant.id}}}
                  />
                )}
                <RentalChip
                  rental={rental}
                  isOverdue={isRentalOverdue(rental, today)}
                />
              </Row>
              <AppText variant="hint">{species?.commonName}</AppText>
            </Stack>
          </Row>
          <RentalAmount rental={rental} today={today} />
        </Stack>
        <Stack gap="sm">
          <DetailRow
            label={t('rentals.fields.customer')}
            value={
              customer ? (
                <TextLink
                  label={customer.name}
                  link={{
                    name: 'CustomerDetail',
                    params: {customerId: customer.id},
                  }}
                />
              ) : (
                t('rentals.noCustomer')
              )
            }
          />
          <DetailRow
            label={t('rentals.fields.placement')}
            value={rental.placement}
          />
          <DetailRow
            label={t('rentals.fields.startDate')}
            value={startDate && formatDate(startDate)}
          />
          <DetailRow
            label={t('rentals.detail.plannedReturn')}
            value={
              plannedReturnDate && (
                <>
                  <AppText>{formatDate(plannedReturnDate)}</AppText>
                  {signedReturnDate &&
                    signedReturnDate !== plannedReturnDate && (
                      <AppText variant="metadata">
                        {t('rentals.detail.signedReturnDate', {
                          date: formatDate(signedReturnDate),
                        })}
                      </AppText>
                    )}
                </>
              )
            }
          />
          <DetailRow
            label={t('rentals.fields.returnDate')}
            value={returnDate && formatDate(returnDate)}
          />
          <DetailRow
            label={t('rentals.fields.dailyRate')}
            value={rental.dailyRate && formatAmount(rental.dailyRate)}
          />
          <DetailRow
            label={t('rentals.detail.replaces')}
            value={
              replacesRentalId && (
                <TextLink
                  label={t('rentals.detail.earlierRental')}
                  link={{
                    name: 'RentalDetail',
                    params: {rentalId: replacesRentalId},
                  }}
                />
              )
            }
          />
        </Stack>
      </Columns>
    </Card>
  );
}
