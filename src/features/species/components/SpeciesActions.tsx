import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Species} from '@frondlet/core/documents';
import {Banner, MenuGroup, MenuRow} from '../../../shared/components';
import {usePermission} from '../../../shared/hooks/data';
import {useRecordDeletion} from '../../../shared/hooks/useRecordDeletion';
import {usePlantIndex} from '../../plants/hooks/usePlantIndex';

export function SpeciesActions({species}: {species: Species}): ReactNode {
  const {t} = useTranslation();
  const speciesId = species.id;
  const plantCount = usePlantIndex({speciesId}).length;
  const canDelete = usePermission('species.delete');
  const deletion = useRecordDeletion('species', speciesId, species.commonName);
  const isInUse = plantCount > 0;
  if (!isInUse && !canDelete) {
    return null;
  }
  return (
    <>
      <MenuGroup>
        {isInUse && (
          <MenuRow
            icon="sprout-outline"
            label={t('species.showPlants')}
            description={t('domain.plantCount', {count: plantCount})}
            link={{name: 'PlantList', params: {speciesId}}}
          />
        )}
        {canDelete && (
          <MenuRow
            icon="trash-can-outline"
            tone={isInUse ? 'neutral' : 'danger'}
            label={t('species.deletion.label')}
            description={isInUse ? t('species.deletion.blocked') : undefined}
            isDisabled={isInUse}
            onPress={deletion.runAction}
          />
        )}
      </MenuGroup>
      {deletion.errorText ? (
        <Banner tone="danger" message={deletion.errorText} />
      ) : null}
    </>
  );
}
