import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Plant} from '@frondlet/core/documents';
import {isPlantEventAllowed} from '@frondlet/core/plants';
import {DeleteRecordRow, MenuGroup, MenuRow} from '../../../shared/components';
import {usePermission} from '../../../shared/hooks/data';
import {useRetirePlant} from '../hooks/useRetirePlant';

interface PlantAdministrationProps {
  plant: Plant;
  isHistoryEmpty: boolean;
}

export function PlantAdministration({
  plant,
  isHistoryEmpty,
}: PlantAdministrationProps): ReactNode {
  const {t} = useTranslation();
  const retirement = useRetirePlant(plant);
  const offersRetirement =
    usePermission('plants.retire') && plant.status !== 'retired';
  const offersDeletion =
    usePermission('plants.delete') && isHistoryEmpty && plant.rentalCount === 0;
  const isRetirable = isPlantEventAllowed(plant.status, 'retire');

  if (!offersRetirement && !offersDeletion) {
    return null;
  }
  return (
    <MenuGroup title={t('navigation.groups.administration')}>
      {offersRetirement && (
        <MenuRow
          icon="archive-outline"
          tone="neutral"
          label={t('plants.retirement.label')}
          description={t(
            isRetirable
              ? 'plants.retirement.description'
              : 'plants.retirement.blocked',
          )}
          isDisabled={!isRetirable}
          {...retirement}
        />
      )}
      {offersDeletion && (
        <DeleteRecordRow
          collection="plants"
          docId={plant.id}
          name={plant.code}
          description={t('plants.deletion.description')}
        />
      )}
    </MenuGroup>
  );
}
