import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Species} from '@frondlet/core/documents';
import {
  DeleteRecordRow,
  ErrorBanner,
  MenuGroup,
  MenuRow,
  ModalPanel,
  OptionPicker,
} from '../../../shared/components';
import {useIsOnline, usePermission} from '../../../shared/hooks/data';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {usePlantIndex} from '../../plants/hooks/usePlantIndex';
import {useSpeciesMerge} from '../hooks/useSpeciesMerge';
import {useSpeciesOptions} from '../hooks/useSpeciesOptions';

export function SpeciesActions({species}: {species: Species}): ReactNode {
  const {t} = useTranslation();
  const speciesId = species.id;
  const plantCount = usePlantIndex({speciesId}).length;
  const canDelete = usePermission('species.delete');
  const targetOptions = useSpeciesOptions(speciesId);
  const canMerge = usePermission('species.merge') && targetOptions.length > 0;
  const merge = useSpeciesMerge(species);
  const targetPicker = useDisclosure();
  const isOnline = useIsOnline();
  const isInUse = plantCount > 0;
  if (!isInUse && !canDelete && !canMerge) {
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
        {canMerge && (
          <MenuRow
            icon="call-merge"
            label={t('species.merge.label')}
            description={t(
              isOnline ? 'species.merge.hint' : 'species.merge.offline',
            )}
            isDisabled={!isOnline}
            isLoading={merge.isRunning}
            onPress={targetPicker.onOpen}
          />
        )}
        {canDelete && (
          <DeleteRecordRow
            collection="species"
            docId={speciesId}
            name={species.commonName}
            refusalText={isInUse && t('species.deletion.blocked')}
          />
        )}
      </MenuGroup>
      <ErrorBanner message={merge.errorText} />
      <ModalPanel
        title={t('species.merge.pickerTitle')}
        isOpen={targetPicker.isOpen}
        onClose={targetPicker.onClose}>
        <OptionPicker
          options={targetOptions}
          value={undefined}
          onSelect={targetSpeciesId => {
            targetPicker.onClose();
            void merge.runAction(targetSpeciesId);
          }}
        />
      </ModalPanel>
    </>
  );
}
