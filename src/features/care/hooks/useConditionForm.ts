import {useTranslation} from 'react-i18next';
import type {Plant} from '@frondlet/core/documents';
import {createId, useDocument} from '../../../shared/hooks/data';
import type {EntryTarget, PlantDetails} from '../care.types';
import {useEntryForm, type EntryForm} from './useEntryForm';

type ConditionFormValues = EntryTarget & PlantDetails;

interface ConditionForm extends EntryForm<ConditionFormValues> {
  errors: {plantRating?: string; potRating?: string};
}

function listMediaIds({photoIds = []}: ConditionFormValues): string[] {
  return photoIds;
}

export function useConditionForm(plant: Plant): ConditionForm {
  const {t} = useTranslation();
  const rental = useDocument('openRentals', plant.currentRentalId);
  const form = useEntryForm<ConditionFormValues>({
    kind: 'logCondition',
    subject: {plantId: plant.id, customerId: rental?.customerId},
    getBlankValues: () => ({
      plantId: plant.id,
      rentalId: plant.currentRentalId,
      note: '',
      photoIds: [],
    }),
    deliveryLocations: rental ? [rental.deliveryLocation] : [],
    listMediaIds,
    checkValues: ({plantRating, potRating}) =>
      Boolean(plantRating && potRating),
    createChanges: (values, {pendingLocation, ...capture}) => [
      {
        op: 'upsert',
        collection: 'conditionEntries',
        docId: createId(),
        fields: {...values, ...capture},
        pendingLocation,
      },
    ],
    describeSave: () => t('care.condition.saved'),
  });
  const findErrorText = (
    field: keyof ConditionForm['errors'],
  ): string | undefined =>
    form.wasSubmitted && !form.values[field]
      ? t(`care.condition.errors.${field}`)
      : undefined;

  return {
    ...form,
    errors: {
      plantRating: findErrorText('plantRating'),
      potRating: findErrorText('potRating'),
    },
  };
}
