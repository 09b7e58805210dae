import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Plant} from '@frondlet/core/documents';
import {Field, Stack, StatusChip} from '../../../../shared/components';
import {useDisclosure} from '../../../../shared/hooks/useDisclosure';
import {usePlantCautions} from '../../hooks/usePlantCautions';
import {usePlantSelection} from '../../hooks/usePlantSelection';
import type {RentalFlow} from '../../hooks/useRentalFlow';
import {selectOutPlants} from '../../utils/flowDetails.utils';
import {OutPlantWarnings} from './OutPlantWarnings';
import {SelectedPlants} from './SelectedPlants';
import {SelectionButtons} from './SelectionButtons';
import {SpeciesQuantityPanel} from './SpeciesQuantityPanel';

interface OutPlantsFieldProps {
  flow: RentalFlow;
  label: string;
  isSingle?: boolean;
}

/** Selects the available plants that a flow hands out. */
export function OutPlantsField({
  flow,
  label,
  isSingle,
}: OutPlantsFieldProps): ReactNode {
  const {t} = useTranslation();
  const speciesPanel = useDisclosure();
  const {outPlants, savedDraft} = flow.values.details;
  const cautions = usePlantCautions(savedDraft?.groupId);
  const count = outPlants.length;
  const selection = usePlantSelection({
    plantIds: outPlants.map(outPlant => outPlant.plantId),
    isSingle,
    onChange: plantIds =>
      flow.changeDetails(details =>
        selectOutPlants(details, plantIds, flow.references),
      ),
    describeRefusal: ({code, status}) =>
      status === 'available'
        ? undefined
        : t(`rentals.selection.refusals.${status}`, {code}),
  });
  const multipleLabelKey = count > 0 ? 'addMore' : 'choose';

  function renderCaution({id}: Plant): ReactNode {
    const cautionText = cautions.findPoorCondition(id)
      ? t('rentals.warnings.poorChip')
      : cautions.isInOtherDraft(id) && t('rentals.warnings.inOtherDraftChip');
    return cautionText && <StatusChip label={cautionText} tone="warning" />;
  }

  return (
    <Field label={count > 1 ? t('rentals.selection.count', {count}) : label}>
      <Stack gap="sm">
        <SelectedPlants selection={selection} />
        <OutPlantWarnings
          flow={flow}
          cautions={cautions}
          onRemovePlants={selection.removePlants}
        />
        <SelectionButtons
          selection={selection}
          describePlant={plant => ({
            metadata: [plant.potDescription],
            trailing: renderCaution(plant),
          })}
          checklistLabel={t(
            `rentals.selection.${isSingle ? 'chooseOne' : multipleLabelKey}`,
          )}
          furtherAction={
            isSingle
              ? undefined
              : {
                  label: t('rentals.bySpecies.action'),
                  icon: 'leaf',
                  onPress: speciesPanel.onOpen,
                }
          }
        />
      </Stack>
      {speciesPanel.isOpen && (
        <SpeciesQuantityPanel
          selection={selection}
          cautions={cautions}
          onClose={speciesPanel.onClose}
        />
      )}
    </Field>
  );
}
