import {useDeferredValue, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Plant} from '@frondlet/core/documents';
import {
  Banner,
  CardList,
  EmptyState,
  LIST_CARD_HEIGHTS,
  NoMatchState,
  SearchField,
  Stack,
} from '../../../../shared/components';
import {useIsDesktop} from '../../../../shared/hooks/useIsDesktop';
import {spacing} from '../../../../theme';
import {usePlantIndex} from '../../../plants/hooks/usePlantIndex';
import {useResolveScannedPlant} from '../../../scanning/hooks/useResolveScannedPlant';
import type {
  ScanFeedback,
  ScanPlantHandler,
} from '../../../scanning/scanning.types';

interface PlantSearchListProps {
  /** The plants to choose from; all available plants by default. */
  candidateIds?: ReadonlySet<string>;
  renderPlant: (plant: Plant) => ReactNode;
  renderToolbar?: (matchingPlants: readonly Plant[]) => ReactNode;
  /** Receives the plant whose code or label was submitted in the search field. */
  onScanPlant: ScanPlantHandler;
}

/** The content of a ModalPanel. */
export function PlantSearchList({
  candidateIds,
  renderPlant,
  renderToolbar,
  onScanPlant,
}: PlantSearchListProps): ReactNode {
  const {t} = useTranslation();
  const isDesktop = useIsDesktop();
  const resolveScannedPlant = useResolveScannedPlant();
  const [inputText, setInputText] = useState('');
  const [feedback, setFeedback] = useState<ScanFeedback | void>();
  const search = useDeferredValue(inputText);
  const plants = usePlantIndex({
    search,
    status: candidateIds ? undefined : 'available',
  });
  const matchingPlants = useMemo(
    () =>
      candidateIds ? plants.filter(({id}) => candidateIds.has(id)) : plants,
    [plants, candidateIds],
  );

  function changeText(text: string): void {
    setInputText(text);
    setFeedback(undefined);
  }

  function submitText(): void {
    const plant = resolveScannedPlant(inputText);
    if (plant) {
      setInputText('');
      setFeedback(onScanPlant(plant));
    }
  }

  return (
    <>
      <Stack gap="xs" style={styles.controls}>
        <SearchField
          label={t('rentals.selection.search')}
          value={inputText}
          onChangeText={changeText}
          onSubmitEditing={submitText}
          submitBehavior="submit"
          autoFocus={isDesktop}
        />
        {feedback ? <Banner {...feedback} /> : null}
        {renderToolbar?.(matchingPlants)}
      </Stack>
      <CardList
        items={matchingPlants}
        getItemKey={plant => plant.id}
        itemHeight={LIST_CARD_HEIGHTS.threeLines}
        renderItem={renderPlant}
        emptyState={
          search || candidateIds ? (
            <NoMatchState />
          ) : (
            <EmptyState
              icon="sprout-outline"
              title={t('rentals.selection.noneAvailable')}
              hint={t('rentals.selection.noneAvailableHint')}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {paddingTop: spacing.md, paddingHorizontal: spacing.lg},
});
