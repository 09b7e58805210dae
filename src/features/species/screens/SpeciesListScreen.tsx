import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, IconTile, ListCard} from '../../../shared/components';
import {DirectoryScreen} from '../../../shared/components/lists/DirectoryScreen';
import {useCollection} from '../../../shared/hooks/data';
import {
  countPlantsBySpecies,
  getSpeciesName,
  matchSpecies,
} from '../utils/species.utils';
import {FirstSyncProgress} from '../../sync/components/FirstSyncProgress';

export function SpeciesListScreen(): ReactNode {
  const {t} = useTranslation();
  const plants = useCollection('plants');
  const plantCounts = useMemo(() => countPlantsBySpecies(plants), [plants]);
  return (
    <DirectoryScreen
      collection="species"
      documents={useCollection('species')}
      getName={getSpeciesName}
      matchTerm={matchSpecies}
      icon="leaf"
      loadingNotice={<FirstSyncProgress />}
      createLink={{name: 'SpeciesCreate'}}
      renderItem={({id, commonName, botanicalName}) => (
        <ListCard
          leading={<IconTile icon="leaf" />}
          title={commonName}
          metadata={[botanicalName]}
          trailing={
            <AppText variant="hint">
              {t('domain.plantCount', {count: plantCounts.get(id) ?? 0})}
            </AppText>
          }
          link={{name: 'SpeciesEdit', params: {speciesId: id}}}
        />
      )}
    />
  );
}
