import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Plant} from '@frondlet/core/documents';
import {
  Button,
  ButtonBar,
  Field,
  Icon,
  ListCard,
  ModalPanel,
  OverlayContent,
  Row,
} from '../../../../shared/components';
import {joinMetadata} from '../../../../shared/utils/metadata.utils';
import {ConditionFields} from '../../../care/components/ConditionFields';
import {PhotoField} from '../../../photos/components/PhotoField';
import type {Condition, Evidence, FlowLine} from '../../flow.types';
import {useRentalTexts} from '../../hooks/useRentalTexts';
import {PlantSearchList} from '../selection/PlantSearchList';
import {SelectablePlantCard} from '../selection/SelectablePlantCard';

interface ConditionExceptionsProps {
  /** The lines of one side. */
  lines: readonly FlowLine[];
  evidence: Evidence;
  onChange: (changes: Partial<Evidence>) => void;
}

/** The plants whose condition differs from the one that was chosen for all. */
export function ConditionExceptions({
  lines,
  evidence: {condition, exceptionsByPlantId},
  onChange,
}: ConditionExceptionsProps): ReactNode {
  const {t} = useTranslation();
  const {formatCondition} = useRentalTexts();
  const [panel, setPanel] = useState<{plantId?: string}>();
  const [isStoringPhotos, setIsStoringPhotos] = useState(false);
  const candidateIds = useMemo(
    () => new Set(lines.map(line => line.plantId)),
    [lines],
  );
  const editedId = panel?.plantId ?? '';
  const exception = exceptionsByPlantId[editedId];
  const {plantCode, speciesName} =
    lines.find(line => line.plantId === editedId)?.snapshot ?? {};

  function changeException(plantId: string, value?: Condition): void {
    onChange({exceptionsByPlantId: {...exceptionsByPlantId, [plantId]: value}});
  }

  function editException({id}: Plant): void {
    changeException(id, exceptionsByPlantId[id] ?? condition);
    setPanel({plantId: id});
  }

  function closePanel(): void {
    if (!isStoringPhotos) {
      setPanel(undefined);
    }
  }

  return (
    <Field
      label={t('rentals.exceptions.label')}
      hint={t('rentals.exceptions.hint')}
      isOptional>
      {lines
        .filter(line => exceptionsByPlantId[line.plantId])
        .map(({plantId, snapshot}) => (
          <ListCard
            key={plantId}
            title={joinMetadata([snapshot.plantCode, snapshot.speciesName])}
            metadata={[
              snapshot.plantRating && snapshot.potRating
                ? formatCondition(snapshot)
                : t('rentals.exceptions.incomplete'),
              snapshot.conditionNote,
            ]}
            trailing={<Icon name="pencil-outline" />}
            onPress={() => setPanel({plantId})}
          />
        ))}
      <Row>
        <Button
          variant="secondary"
          size="compact"
          icon="plus"
          label={t('rentals.exceptions.add')}
          onPress={() => setPanel({})}
        />
      </Row>
      <ModalPanel
        title={
          joinMetadata([plantCode, speciesName]) || t('rentals.exceptions.add')
        }
        isOpen={panel !== undefined}
        onClose={closePanel}
        footer={
          exception && (
            <ButtonBar
              buttons={[
                {
                  label: t('rentals.exceptions.remove'),
                  isDisabled: isStoringPhotos,
                  onPress: () => {
                    changeException(editedId, undefined);
                    closePanel();
                  },
                },
                {
                  label: t('common.done'),
                  isLoading: isStoringPhotos,
                  onPress: closePanel,
                },
              ]}
            />
          )
        }>
        {exception ? (
          <OverlayContent>
            <ConditionFields
              value={exception}
              onChange={value => changeException(editedId, value)}
            />
            <PhotoField
              isOptional
              photoIds={exception.photoIds ?? []}
              onChange={photoIds =>
                changeException(editedId, {...exception, photoIds})
              }
              onBusyChange={setIsStoringPhotos}
            />
          </OverlayContent>
        ) : (
          <PlantSearchList
            candidateIds={candidateIds}
            renderPlant={plant => (
              <SelectablePlantCard
                plant={plant}
                detail={[plant.potDescription]}
                onPress={() => editException(plant)}
              />
            )}
            onScanPlant={plant =>
              candidateIds.has(plant.id)
                ? editException(plant)
                : {
                    tone: 'warning',
                    message: t('rentals.exceptions.notListed', {
                      code: plant.code,
                    }),
                  }
            }
          />
        )}
      </ModalPanel>
    </Field>
  );
}
