import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  plantFieldsSchema,
  type Plant,
  type PlantFields,
} from '@frondlet/core/documents';
import {useDataReader} from '../../../shared/hooks/data';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';
import {
  useRecordForm,
  type RecordForm,
} from '../../../shared/hooks/useRecordForm';

interface PlantValues {
  code: string;
  speciesId: string;
  potDescription: string;
  purchaseDate: string;
  notes: string;
  photoIds: string[];
}

export interface PlantForm extends RecordForm<PlantValues, PlantFields> {
  setIsStoringPhotos: (isStoringPhotos: boolean) => void;
}

export function usePlantForm(plant: Plant | undefined): PlantForm {
  const {t} = useTranslation();
  const {returnTo} = useAppNavigation();
  const reader = useDataReader();
  const [isStoringPhotos, setIsStoringPhotos] = useState(false);
  const form = useRecordForm<PlantValues, PlantFields>({
    collection: 'plants',
    docId: plant?.id,
    schema: plantFieldsSchema,
    storedValues: {
      code: plant?.code ?? '',
      speciesId: plant?.speciesId ?? '',
      potDescription: plant?.potDescription ?? '',
      purchaseDate: plant?.purchaseDate ?? '',
      notes: plant?.notes ?? '',
      photoIds: plant?.photoIds ?? [],
    },
    findFieldError: ({code}) => {
      const plantWithCode = reader.findPlantByCode(code);
      return plantWithCode && plantWithCode.id !== plant?.id
        ? {name: 'code', message: t('errors.duplicate_plant_code')}
        : undefined;
    },
    onSaved: plantId => returnTo({name: 'PlantDetail', params: {plantId}}),
  });

  return {
    ...form,
    isSaving: form.isSaving || isStoringPhotos,
    submitForm: async () => {
      if (!isStoringPhotos) {
        await form.submitForm();
      }
    },
    setIsStoringPhotos,
  };
}
