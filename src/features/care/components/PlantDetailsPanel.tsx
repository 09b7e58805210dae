import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Plant} from '@frondlet/core/documents';
import {
  ButtonBar,
  ModalPanel,
  OverlayContent,
} from '../../../shared/components';
import {useDocument, useLatestEntries} from '../../../shared/hooks/data';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {PhotoField} from '../../photos/components/PhotoField';
import type {PlantDetails} from '../care.types';
import type {CareVisit} from '../hooks/useCareVisit';
import {CareNotes} from './CareNotes';
import {ConditionFields, type ConditionValues} from './ConditionFields';
import {NoteField} from './NoteField';

interface PlantDetailsPanelProps {
  visit: CareVisit;
  plant: Plant;
  onClose: () => void;
}

/** The rating, note and photos of one plant of a visit. Changes apply at once. */
export function PlantDetailsPanel({
  visit,
  plant,
  onClose,
}: PlantDetailsPanelProps): ReactNode {
  const {t} = useTranslation();
  const species = useDocument('species', plant.speciesId);
  const latestCondition = useLatestEntries()?.get(plant.id)?.conditionEntry;
  const details = visit.form.values.detailsByPlantId[plant.id] ?? {};
  const changeDetails = (changes: PlantDetails): void =>
    visit.changePlantDetails(plant.id, changes);

  // A condition entry needs both ratings, so choosing one preselects the other.
  function changeRatings({
    plantRating = latestCondition?.plantRating ?? 'good',
    potRating = latestCondition?.potRating ?? 'intact',
  }: ConditionValues): void {
    changeDetails({plantRating, potRating});
  }

  return (
    <ModalPanel
      title={joinMetadata([plant.code, species?.commonName])}
      isOpen
      onClose={onClose}
      footer={
        <ButtonBar
          buttons={[
            details.plantRating && {
              label: t('care.visit.removeRating'),
              onPress: () =>
                changeDetails({plantRating: undefined, potRating: undefined}),
            },
            {label: t('common.done'), onPress: onClose},
          ]}
        />
      }>
      <OverlayContent>
        <ConditionFields
          value={details}
          onChange={changeRatings}
          hasNote={false}
        />
        <NoteField
          value={details.note ?? ''}
          onChangeText={note => changeDetails({note})}
        />
        <PhotoField
          isOptional
          photoIds={details.photoIds ?? []}
          onChange={photoIds => changeDetails({photoIds})}
          onBusyChange={visit.form.setIsStoringPhotos}
        />
        <CareNotes speciesId={plant.speciesId} />
      </OverlayContent>
    </ModalPanel>
  );
}
