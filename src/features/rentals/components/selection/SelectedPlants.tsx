import {useDeferredValue, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  CodeText,
  IconButton,
  ListCard,
} from '../../../../shared/components';
import {useCollection} from '../../../../shared/hooks/data';
import {groupItems} from '../../../../shared/utils/group.utils';
import {PlantThumbnail} from '../../../plants/components/PlantThumbnail';
import type {PlantSelection} from '../../hooks/usePlantSelection';
import {abbreviateList} from '../../utils/summary.utils';

const MAX_CARD_COUNT = 6;

/** A few plants are listed singly, more by species. The checklist shows all of them. */
export function SelectedPlants({
  selection,
}: {
  selection: PlantSelection;
}): ReactNode {
  const {t} = useTranslation();
  const plants = useCollection('plants');
  const species = useCollection('species');
  const selectedPlants = [...selection.plantIds].flatMap(
    plantId => plants.get(plantId) ?? [],
  );
  const groups = groupItems(selectedPlants, plant =>
    selectedPlants.length > MAX_CARD_COUNT ? plant.speciesId : plant.id,
  );
  const omittedCount = groups.slice(MAX_CARD_COUNT).flat().length;

  // The cards are usually behind the checklist whose tick changes them.
  return useDeferredValue(
    <>
      {groups.slice(0, MAX_CARD_COUNT).map(group => {
        const [plant] = group;
        const speciesName = species.get(plant.speciesId)?.commonName;
        const isSingle = group.length === 1;
        const title = isSingle
          ? plant.code
          : `${group.length} × ${speciesName}`;
        return (
          <ListCard
            key={plant.id}
            leading={<PlantThumbnail plant={plant} />}
            title={isSingle ? <CodeText code={plant.code} /> : title}
            metadata={
              isSingle
                ? [speciesName, plant.potDescription]
                : [abbreviateList(group.map(({code}) => code))]
            }
            trailing={
              <IconButton
                icon="close"
                label={t('rentals.selection.remove', {name: title})}
                onPress={() => selection.removePlants(group.map(({id}) => id))}
              />
            }
          />
        );
      })}
      {omittedCount > 0 && (
        <AppText variant="hint">
          {t('rentals.selection.omitted', {count: omittedCount})}
        </AppText>
      )}
    </>,
  );
}
