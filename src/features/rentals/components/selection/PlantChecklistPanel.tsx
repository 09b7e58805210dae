import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Plant} from '@frondlet/core/documents';
import {
  AppText,
  Button,
  ErrorBanner,
  ModalPanel,
  Pill,
  Row,
  Stack,
} from '../../../../shared/components';
import type {ScanPlantHandler} from '../../../scanning/scanning.types';
import type {PlantSelection} from '../../hooks/usePlantSelection';
import {PlantSearchList} from './PlantSearchList';
import {
  SelectablePlantCard,
  type PlantDescription,
} from './SelectablePlantCard';

export interface PlantChecklistProps {
  selection: PlantSelection;
  /** The plants to choose from; all available plants by default. */
  candidateIds?: ReadonlySet<string>;
  describePlant: (plant: Plant) => PlantDescription;
}

interface PlantChecklistPanelProps extends PlantChecklistProps {
  onScanPlant: ScanPlantHandler;
  onClose: () => void;
}

export function PlantChecklistPanel({
  selection,
  candidateIds,
  describePlant,
  onScanPlant,
  onClose,
}: PlantChecklistPanelProps): ReactNode {
  const {t} = useTranslation();
  const {plantIds, isSingle, limitError} = selection;
  // A copy, so that an unticked plant stays in view and can be ticked again.
  const [reviewedIds, setReviewedIds] = useState<ReadonlySet<string>>();

  function renderToolbar(plants: readonly Plant[]): ReactNode {
    return (
      <Row justify="space-between" isWrapping>
        <Pill
          role="checkbox"
          label={t('rentals.selection.onlySelected')}
          isSelected={reviewedIds !== undefined}
          onPress={() => setReviewedIds(reviewedIds ? undefined : plantIds)}
        />
        {plants.length > 0 && (
          <Button
            variant="text"
            size="compact"
            {...selection.createToggleAllAction(plants)}
          />
        )}
      </Row>
    );
  }

  return (
    <ModalPanel
      title={t(
        isSingle ? 'rentals.selection.chooseOne' : 'rentals.selection.choose',
      )}
      isOpen
      onClose={onClose}
      footer={
        !isSingle && (
          <>
            <ErrorBanner message={limitError} />
            <Row gap="md">
              <Stack isFlexible>
                <AppText variant="bodyStrong" aria-live="polite">
                  {t('rentals.selection.count', {count: plantIds.size})}
                </AppText>
              </Stack>
              <Button
                label={t('common.done')}
                onPress={onClose}
                style={styles.doneButton}
              />
            </Row>
          </>
        )
      }>
      <PlantSearchList
        candidateIds={reviewedIds ?? candidateIds}
        renderToolbar={isSingle ? undefined : renderToolbar}
        renderPlant={plant => (
          <SelectablePlantCard
            plant={plant}
            {...describePlant(plant)}
            isChecked={plantIds.has(plant.id)}
            onPress={() => {
              selection.togglePlant(plant.id);
              if (isSingle) {
                onClose();
              }
            }}
          />
        )}
        onScanPlant={onScanPlant}
      />
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  doneButton: {minWidth: 120},
});
