import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Plant} from '@frondlet/core/documents';
import {NotFoundScreen} from '../../../shared/components';
import {RecordFormScreen} from '../../../shared/components/forms/RecordForm';
import {useDocument} from '../../../shared/hooks/data';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';
import {PlantFormFields} from '../components/PlantFormFields';
import {usePlantForm} from '../hooks/usePlantForm';

function PlantFormPage({plant}: {plant: Plant | undefined}): ReactNode {
  const {t} = useTranslation();
  const form = usePlantForm(plant);
  return (
    <RecordFormScreen
      title={t(plant ? 'plants.edit' : 'plants.add')}
      form={form}>
      <PlantFormFields form={form} />
    </RecordFormScreen>
  );
}

export function PlantFormScreen(): ReactNode {
  const [{plantId}] = useRouteParams<'PlantCreate' | 'PlantEdit'>();
  const plant = useDocument('plants', plantId);
  return plantId && !plant ? (
    <NotFoundScreen />
  ) : (
    <PlantFormPage key={plantId} plant={plant} />
  );
}
