import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConditionEntry, Plant, Species} from '@frondlet/core/documents';
import {isPlantEventAllowed} from '@frondlet/core/plants';
import type {Action} from '../../../shared/components';
import {
  useDocument,
  usePlantHistory,
  type PlantHistoryResult,
} from '../../../shared/hooks/data';
import {listTimelineEvents, type TimelineEvent} from '../utils/timeline.utils';

interface PlantDetail {
  species: Species | undefined;
  history: PlantHistoryResult;
  events: readonly TimelineEvent[];
  latestCondition: ConditionEntry | undefined;
  /** The last one is the main action. */
  actions: Action[];
}

export function usePlantDetail(plant: Plant): PlantDetail {
  const {t} = useTranslation();
  const {id: plantId, status, currentRentalId} = plant;
  const history = usePlantHistory(plantId);
  const {rentals, careEntries, conditionEntries} = history;
  const events = useMemo(
    () => listTimelineEvents({rentals, careEntries, conditionEntries}),
    [rentals, careEntries, conditionEntries],
  );
  const actions: Action[] = [
    {
      label: t('plants.actions.recordCare'),
      icon: 'watering-can-outline',
      link: {name: 'RecordCare', params: {plantId}},
    },
  ];
  if (isPlantEventAllowed(status, 'activateRental')) {
    actions.push({
      label: t('plants.actions.rentOut'),
      icon: 'truck-delivery-outline',
      link: {name: 'RentOut', params: {plantId}},
    });
  }
  if (isPlantEventAllowed(status, 'returnRental') && currentRentalId) {
    actions.push({
      label: t('plants.actions.collect'),
      icon: 'keyboard-return',
      link: {name: 'ReturnRental', params: {rentalId: currentRentalId}},
    });
  }

  return {
    species: useDocument('species', plant.speciesId),
    history,
    events,
    latestCondition: events.find(
      event => event.collection === 'conditionEntries',
    )?.entry,
    actions,
  };
}
