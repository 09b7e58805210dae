import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Plant} from '@frondlet/core/documents';
import {Card} from '../../../shared/components';
import {useDocument} from '../../../shared/hooks/data';
import {useCareForm} from '../hooks/useCareForm';
import {AttachmentFields} from './AttachmentFields';
import {CareNotes} from './CareNotes';
import {CareTypeField} from './CareTypeField';
import {InCareField} from './InCareField';
import {EntryFormScreen} from './EntryFormScreen';

export function PlantCareForm({plant}: {plant: Plant}): ReactNode {
  const {t} = useTranslation();
  const {id: plantId, currentRentalId: rentalId} = plant;
  const rental = useDocument('openRentals', rentalId);
  const form = useCareForm({
    subject: {plantId, customerId: rental?.customerId},
    getInitialTargets: () => [{plantId, rentalId}],
    deliveryLocations: rental ? [rental.deliveryLocation] : [],
  });
  return (
    <EntryFormScreen title={t('care.form.title')} plant={plant} form={form}>
      <Card>
        <CareTypeField form={form} />
        <CareNotes speciesId={plant.speciesId} />
        <InCareField
          status={plant.status}
          value={form.values.inCare}
          onChange={inCare => form.changeValues({inCare})}
        />
      </Card>
      <Card>
        <AttachmentFields form={form} />
      </Card>
    </EntryFormScreen>
  );
}
