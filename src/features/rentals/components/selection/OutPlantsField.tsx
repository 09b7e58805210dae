import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Plant} from '@frondlet/core/documents';
import {Button, Field, Row, Stack} from '../../../../shared/components';
import {useDisclosure} from '../../../../shared/hooks/useDisclosure';
import {usePlantCautions} from '../../hooks/usePlantCautions';
import {usePlantSelection} from '../../hooks/usePlantSelection';
import type {RentalFlow} from '../../hooks/useRentalFlow';
import {selectOutPlants} from '../../utils/flowDetails.utils';
import {OutPlantWarnings} from './OutPlantWarnings';
import type {PlantDescription} from './SelectablePlantCard';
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
  // A flow that opens with its one plant shows the tools for more only on request.
  const [isCollapsed, setIsCollapsed] = useState(count === 1 && !isSingle);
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

  function describePlant({id, potDescription}: Plant): PlantDescription {
    const cautionText = cautions.findPoorCondition(id)
      ? t('rentals.warnings.poorLabel')
      : cautions.isInOtherDraft(id) && t('rentals.warnings.inOtherDraftLabel');
    return {
      detail: [cautionText, potDescription],
      alertTone: cautionText ? 'warning' : undefined,
    };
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
        {isCollapsed && count === 1 ? (
          <Row>
            <Button
              variant="text"
              size="compact"
              icon="plus"
              label={t('rentals.selection.deliverMore')}
              onPress={() => setIsCollapsed(false)}
            />
          </Row>
        ) : (
          <SelectionButtons
            selection={selection}
            describePlant={describePlant}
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
        )}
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
