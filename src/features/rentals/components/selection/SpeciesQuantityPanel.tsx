import {startTransition, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ButtonBar,
  IconTile,
  ListCard,
  ModalPanel,
  OptionPicker,
  OverlayContent,
  TextField,
} from '../../../../shared/components';
import type {PlantCautions} from '../../hooks/usePlantCautions';
import type {PlantSelection} from '../../hooks/usePlantSelection';
import {useSpeciesQuantity} from '../../hooks/useSpeciesQuantity';

interface SpeciesQuantityPanelProps {
  selection: PlantSelection;
  cautions: PlantCautions;
  onClose: () => void;
}

/** Adds a number of available plants of one species. */
export function SpeciesQuantityPanel({
  selection,
  cautions,
  onClose,
}: SpeciesQuantityPanelProps): ReactNode {
  const {t} = useTranslation();
  const form = useSpeciesQuantity(selection, cautions);
  const {selectedOption, selectSpecies} = form;

  function submitQuantity(): void {
    if (form.canAdd) {
      form.addPlants();
      onClose();
    }
  }

  return (
    <ModalPanel
      title={t('rentals.bySpecies.title')}
      isOpen
      onClose={onClose}
      fitsContent={selectedOption !== undefined}
      footer={
        selectedOption && (
          <ButtonBar
            buttons={[
              {
                label: t('common.back'),
                onPress: () => selectSpecies(undefined),
              },
              {
                label: t('common.add'),
                isDisabled: !form.canAdd,
                onPress: submitQuantity,
              },
            ]}
          />
        )
      }>
      {selectedOption ? (
        <OverlayContent>
          <ListCard
            leading={<IconTile icon="leaf" />}
            title={selectedOption.label}
            metadata={[selectedOption.description]}
          />
          <TextField
            label={t('rentals.bySpecies.quantity')}
            hint={t('rentals.bySpecies.hint')}
            inputType="integer"
            value={form.quantityText}
            onChangeText={form.changeQuantity}
            onSubmitEditing={submitQuantity}
            error={form.error}
            autoFocus
          />
        </OverlayContent>
      ) : (
        <OptionPicker
          options={form.options}
          value={undefined}
          onSelect={speciesId =>
            startTransition(() => selectSpecies(speciesId))
          }
        />
      )}
    </ModalPanel>
  );
}
